import path from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { writeBackup } from '../../../../server/src/core/backup/backup';
import { restoreBackup } from '../../../../server/src/core/backup/restore';
import { loadConfig } from '../../../../server/src/core/config';
import {
  clientOf,
  newInstallation,
  startTestServer,
  tempFolder,
} from '../../../../server/test/support';
import { newPhone, newRailway } from './support/phone';
import { textsOn } from './support/server';

test('after a restore the phone takes the older data and keeps its queue', async () => {
  const before = await startTestServer();
  const railway = await newRailway({}, before);
  const alarm = await railway.raise();
  const phone = await newPhone(railway);
  const backup = path.join(tempFolder(), 'backup');
  await writeBackup(before.runtime, backup);

  await phone.act('acknowledge', alarm);
  await phone.log('Made after the backup');
  await phone.settle();
  phone.goOffline();
  await phone.log('Still queued');
  await before.close();

  const settings = await newInstallation();
  await restoreBackup(loadConfig(settings), backup);
  const after = await startTestServer(settings);
  onTestFinished(after.close);
  phone.network.on(/./, (config, forward) => {
    config.url = config.url.replace(before.url, after.url);
    return forward();
  });
  phone.goOnline();
  await phone.settle();

  const manager = clientOf(after.url, railway.manager.token);
  expect(await textsOn({ manager })).toEqual(['Still queued']);
  expect(phone.view.logbook.all()).toMatchObject([{ text: 'Still queued' }]);
  expect(phone.view.alarms.get(alarm.id).state).toBe('raised');
});
