import path from 'node:path';

import { alarmsApi } from '@fault-tracker/contract';
import { expect, onTestFinished, test } from 'vitest';

import { loadConfig } from '../../src/core/config';
import { operations } from '../../src/operations/operations';
import { restore } from '../../src/operations/restore';
import { clientOf, startTestServer, tempFolder } from '../support';
import { act } from '../support/railway';
import { connectedRailway, SENT } from './support';

test('an order sent after the backup is not doubled where the search cannot find it', async () => {
  const before = await startTestServer();
  const { raise, until, system, manager } = await connectedRailway(
    undefined,
    before,
  );
  system.orders.push({ number: '7', reference: 'OTHER', fields: {} });
  system.controls.ignoresFilter = true;
  const alarm = await raise({ severity: 'minor' });
  const file = path.join(tempFolder(), 'backup');
  await operations.backup(before.runtime, { file });
  await act(manager, 'close', alarm);
  await until(alarm, SENT);
  await before.close();

  await restore(loadConfig(before.settings), file, { replace: true });
  const after = await startTestServer(before.settings);
  onTestFinished(after.close);
  const client = clientOf(after.url, manager.token);
  await act(client, 'close', alarm);

  await expect
    .poll(() => client.call(alarmsApi.get, { params: { id: alarm.id } }))
    .toMatchObject({
      workOrderError: expect.stringMatching(/^search_ignored/),
    });
  expect(system.orders).toHaveLength(2);
});
