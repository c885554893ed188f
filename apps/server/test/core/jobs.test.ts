import { afterAll, beforeAll, expect, test } from 'vitest';

import { defineJob } from '../../src/core/jobs/job';
import { worker } from '../../src/core/jobs/worker';
import {
  newOrganisation,
  startTestServer,
  TEST_DATABASE_URL,
} from '../support';

const job = defineJob('note');
const runs = [];
let server;

beforeAll(async () => {
  const note = async ({ scope }, items) => {
    const firstTry = !runs.some((run) => run.orgId === scope.orgId);
    runs.push({ orgId: scope.orgId, items, at: Date.now() });
    if (firstTry && items.includes('fail')) throw new Error('As planned');
  };
  server = await startTestServer(
    { LOG_LEVEL: 'silent' },
    { features: [{ workers: [worker(job, note, { batchSize: 10 })] }] },
  );
});
afterAll(() => server.close());

async function organisation() {
  const org = await newOrganisation({}, server);
  const own = () => runs.filter((run) => run.orgId === org.orgId);
  const done = () => own().flatMap((run) => run.items);
  const enqueue = (items, options) =>
    org.scope.write(async (tx) =>
      items.forEach((item) => tx.enqueue(job, item, options)),
    );
  return { ...org, own, done, enqueue };
}

test('a job exists only if its transaction commits', async () => {
  const { scope, enqueue, done } = await organisation();
  await expect(
    scope.write(async (tx) => {
      tx.enqueue(job, 'rolled back');
      throw new Error('Refused');
    }),
  ).rejects.toThrow('Refused');
  await enqueue(['kept']);
  await expect.poll(done).toEqual(['kept']);
});

test('a backlog is worked off in batches, each job once', async () => {
  const { enqueue, done, own } = await organisation();
  const items = Array.from({ length: 35 }, (_, index) => index);
  await enqueue(items);
  await expect.poll(() => done().sort((a, b) => a - b)).toEqual(items);
  expect(own().map((run) => run.items.length)).toEqual([10, 10, 10, 5]);
});

test('a delayed job does not run early', async () => {
  const { enqueue, done, own } = await organisation();
  const queuedAt = Date.now();
  await enqueue(['later'], { delayMs: 200 });
  await expect.poll(done).toEqual(['later']);
  expect(own()[0].at).toBeGreaterThanOrEqual(queuedAt + 200);
});

test('a job whose handler throws runs again', async () => {
  const { enqueue, done } = await organisation();
  await enqueue(['fail']);
  await expect.poll(done).toEqual(['fail', 'fail']);
});

test.runIf(TEST_DATABASE_URL)(
  'a job of a server that died runs again',
  async () => {
    const { enqueue, done } = await organisation();
    await enqueue(['orphan'], { delayMs: 60_000 });
    await server.runtime.database.query(`
    update pgboss.job set state = 'active', start_after = now(), started_on = now() - interval '1 hour'
    where name = 'note'`);
    await expect.poll(done).toEqual(['orphan']);
  },
);
