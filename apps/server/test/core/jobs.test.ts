import { expect, onTestFinished, test } from 'vitest';

import { iso } from '../../src/core/clock';
import { defineJob } from '../../src/core/jobs/job';
import { takeLeases } from '../../src/core/jobs/leases';
import { jobs } from '../../src/core/jobs/tables';
import { scheduled, worker } from '../../src/core/jobs/worker';
import {
  newOrganisation,
  startTestServer,
  startTimedServer,
  TEST_DATABASE_URL,
} from '../support';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;
const job = defineJob('note');

async function setUp(handle = async () => {}, limits = { batchSize: 10 }) {
  const runs = [];
  const hourly = [];
  const note = worker(
    job,
    async (context, items) => {
      await handle(context, items);
      runs.push(items);
    },
    limits,
  );
  const everyHour = scheduled('hourly', '0 * * * *', async ({ scope }) => {
    hourly.push(scope.now);
  });
  const features = [{ workers: [note, everyHour] }];
  const { server, clock } = await startTimedServer(
    { LOG_LEVEL: 'silent' },
    { features },
  );
  const { scope } = await newOrganisation({}, server);
  const enqueue = (items, options?) =>
    scope.write(async (tx) =>
      items.forEach((item) => tx.enqueue(job, item, options)),
    );
  async function startAnother() {
    const other = await startTestServer(server.settings, { features, clock });
    onTestFinished(other.close);
  }
  return { server, clock, scope, note, runs, hourly, enqueue, startAnother };
}

test('jobs exist only once committed, and run once each, in batches', async () => {
  const { scope, enqueue, runs } = await setUp();
  await expect(
    scope.write(async (tx) => {
      tx.enqueue(job, 'rolled back');
      throw new Error('Refused');
    }),
  ).rejects.toThrow('Refused');
  const items = Array.from({ length: 35 }, (_, index) => `${index}`).sort();
  await enqueue(items);
  await expect.poll(() => runs.flat().sort()).toEqual(items);
  expect(runs.map((run) => run.length)).toEqual([10, 10, 10, 5]);
});

test('a job waits for its time, and can be replaced or cancelled by its key', async () => {
  const { scope, clock, enqueue, runs } = await setUp();
  await enqueue(['replaced'], { key: 'a', delayMs: MINUTE });
  await enqueue(['delayed'], { key: 'a', delayMs: 10 * MINUTE });
  await enqueue(['fixed'], { at: iso(clock.now() + 20 * MINUTE) });
  await enqueue(['cancelled'], { key: 'b', delayMs: MINUTE });
  await scope.write(async (tx) => tx.cancel(job, 'b'));
  await clock.advance(9 * MINUTE);
  expect(runs).toEqual([]);
  await clock.advance(20 * MINUTE);
  expect(runs).toEqual([['delayed'], ['fixed']]);
  expect(await scope.count(jobs)).toBe(0);
});

test('a job that is cancelled or replaced during its run is not finished by it', async () => {
  const finished = [];
  const { scope, clock } = await setUp(async ({ scope, finish }, items) => {
    if (items.includes('old')) {
      await scope.write(async (tx) => {
        tx.cancel(job, 'cancelled');
        tx.enqueue(job, 'new', { key: 'old' });
      });
    }
    await finish((_, current) => finished.push(current));
  });
  await scope.write(async (tx) => {
    for (const key of ['kept', 'cancelled', 'old'])
      tx.enqueue(job, key, { key });
  });
  await clock.settle();
  expect(finished).toEqual([['kept'], ['new']]);
});

test('a job that keeps failing is kept, and frees the rest of its batch', async () => {
  let isBroken = true;
  const { clock, enqueue, runs } = await setUp(async (_, items) => {
    if (isBroken && items.includes('bad')) throw new Error('As planned');
  });
  await enqueue(['a', 'bad', 'b']);
  await clock.advance(10 * MINUTE);
  expect(runs.flat().sort()).toEqual(['a', 'b']);
  isBroken = false;
  await clock.advance(5 * MINUTE);
  expect(runs.flat().sort()).toEqual(['a', 'b', 'bad']);
});

test('what a killed or stopped server was running runs again', async () => {
  let isWaiting = false;
  const { server, scope, clock, note, runs, enqueue, startAnother } =
    await setUp(async ({ signal }, [item]) => {
      if (item !== 'stopped' || isWaiting) return;
      isWaiting = true;
      await new Promise((resolve) => signal.addEventListener('abort', resolve));
    });
  await scope.write(async (tx) => {
    await tx.insert(jobs, {
      name: job.name,
      key: 'a',
      data: 'killed',
      dueAt: tx.now,
    });
    expect(await takeLeases(tx, note)).toHaveLength(1);
  });
  await clock.advance(MINUTE);
  await enqueue(['stopped']);
  await expect.poll(() => isWaiting).toBe(true);
  await server.close();
  await startAnother();
  await clock.settle();
  expect(runs.flat()).toEqual(['killed', 'stopped', 'stopped']);
});

test('a recurring job runs on time, and once for all that an outage missed', async () => {
  const { clock, hourly } = await setUp();
  await clock.set('2040-01-01T00:30:00Z');
  await clock.advance(100 * MINUTE);
  expect(hourly.slice(-3).map((time) => time.slice(0, 16))).toEqual([
    '2040-01-01T00:30',
    '2040-01-01T01:00',
    '2040-01-01T02:00',
  ]);
});

test('once a fast clock is corrected, its delays, leases and schedules go on', async () => {
  const { scope, clock, note, enqueue, runs, hourly } = await setUp();
  await clock.jump(DAY);
  await enqueue(['delayed'], { delayMs: 10 * MINUTE });
  await scope.write(async (tx) => {
    const row = { key: 'a', data: 'killed', dueAt: tx.now, delayedAt: tx.now };
    await tx.insert(jobs, { name: job.name, ...row });
    await takeLeases(tx, note);
  });
  await clock.jump(-DAY);
  hourly.length = 0;
  await clock.advance(9 * MINUTE);
  expect(runs).toEqual([['killed']]);
  await clock.advance(52 * MINUTE);
  expect(runs).toEqual([['killed'], ['delayed']]);
  expect(hourly).not.toEqual([]);
});

test.runIf(TEST_DATABASE_URL)(
  'two instances run each job once, and keep to the limit together',
  async () => {
    let running = 0;
    let most = 0;
    const { clock, enqueue, runs, hourly, startAnother } = await setUp(
      async ({ scope }) => {
        most = Math.max(most, ++running);
        await scope.count(jobs);
        running -= 1;
      },
      { concurrency: 3 },
    );
    await startAnother();
    await clock.set('2040-01-01T00:30:00Z');
    hourly.length = 0;
    const items = Array.from({ length: 60 }, (_, index) => `${index}`).sort();
    await enqueue(items, { delayMs: MINUTE });
    await clock.advance(60 * MINUTE);
    expect(runs.flat().sort()).toEqual(items);
    expect(most).toBe(3);
    expect(hourly).toHaveLength(1);
  },
);
