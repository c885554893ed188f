import { expect, onTestFinished, test } from 'vitest';

import { alarms } from '../../src/features/alarms/tables';
import { spawnServer, startTestServer } from '../support';
import { newRailway } from '../support/railway';
import { startWriteLoad } from '../support/write-load';

test('after kill -9 under load, every answered write is there, once', async () => {
  const first = await startTestServer();
  const { maintainer, orgId } = await newRailway({}, first);
  await first.close();

  const doomed = await spawnServer(first.settings);
  let { url } = doomed;
  const load = startWriteLoad(() => url, maintainer.token);
  await expect.poll(() => load.answered.length).toBeGreaterThan(100);
  await doomed.kill('SIGKILL');

  const next = await startTestServer(first.settings);
  onTestFinished(next.close);
  url = next.url;
  const answered = await load.finish();
  const stored = await next.runtime.scopeOf(orgId).select(alarms);
  expect(stored.map(({ id }) => id).sort()).toEqual(answered);
}, 180_000);
