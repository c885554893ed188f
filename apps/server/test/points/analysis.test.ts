import { alarmsApi, pointsApi } from '@fault-tracker/contract';
import { expect, test } from 'vitest';

import { MAX_SERIES_POINTS } from '../../src/features/points/throws';
import { startTimedServer } from '../support';
import { newRailway } from '../support/railway';
import { DAY, newMachine } from './machine';

const analyse = ({ maintainer, params }, query = {}) =>
  maintainer.call(pointsApi.analysis, { params, query });

test('the figures cover the alarms of the chosen period', async () => {
  const machine = await newMachine();
  await machine.addFault({ daysAgo: 3, hours: 1 });
  await machine.addFault({ daysAgo: 20, hours: 3 });
  await machine.addFault({ daysAgo: 40, hours: 2, lateHours: 6 });

  expect((await analyse(machine)).kpis).toMatchObject({
    mttrHours: 2,
    mtbfHours: 360,
    availabilityPercent: 99.4,
  });
  const to = new Date(Date.now() - 35 * DAY).toISOString();
  expect((await analyse(machine, { days: 10, to })).kpis).toMatchObject({
    mttrHours: 8,
    downtimeHours: 2,
  });
});

test('a fault closed before the period counts by monitoring while it still fails', async () => {
  const { server, clock } = await startTimedServer();
  const railway = await newRailway({}, server);
  const alarm = await railway.raise({ severity: 'critical' });
  await railway.manager.call(alarmsApi.close, {
    params: { id: alarm.id },
    body: { updatedAt: alarm.updatedAt, resolutionCode: 'REPAIRED' },
  });
  await clock.jump(2 * DAY);
  const { kpis } = await analyse(
    { ...railway, params: { assetId: alarm.assetId } },
    { days: 1 },
  );
  expect(kpis).toMatchObject({
    availabilityPercent: 100,
    byMonitoring: { availabilityPercent: 0, downtimeHours: 24 },
  });
});

test('a machine with no past has no means, series or prediction', async () => {
  expect(await analyse(await newMachine())).toMatchObject({
    kpis: { mttrHours: null, mtbfHours: null, availabilityPercent: 100 },
    movements: { normal: 0, reverse: 0 },
    series: [],
    prediction: null,
  });
});

test('a few throws are given as they are', async () => {
  const machine = await newMachine();
  await machine.addThrows(60, 60);
  const { movements, series, thinned } = await analyse(machine, { days: 7 });
  expect(movements).toEqual({ normal: 4, reverse: 3 });
  expect([series.length, thinned]).toEqual([7, false]);
});

test('many throws are thinned, and every spike stays', async () => {
  const machine = await newMachine();
  const spikes = { 100: { throwTimeMs: 9000 }, 3001: { peakCurrentA: 11 } };
  await machine.addThrows(5000, 29, ({ index }) => spikes[index]);

  const { movements, series, thinned } = await analyse(machine);

  expect(movements).toEqual({ normal: 2500, reverse: 2500 });
  expect([series.length, thinned]).toEqual([2 * MAX_SERIES_POINTS, true]);
  expect(series.map((p) => p.at)).toEqual(series.map((p) => p.at).sort());
  expect(
    series.filter((p) => p.throwTimeMs > 4500 || p.peakCurrentA > 4),
  ).toMatchObject([
    { direction: 'reverse', peakCurrentA: 11 },
    { direction: 'normal', throwTimeMs: 9000 },
  ]);
});

test('samples come in pages, none twice even at one instant', async () => {
  const { maintainer, params, addThrows } = await newMachine();
  await addThrows(5, 0);
  const ids = [];
  let cursor;
  do {
    const query = { limit: 2, cursor };
    const page = await maintainer.call(pointsApi.samples, { params, query });
    ids.push(...page.items.map((item) => item.id));
    cursor = page.nextCursor;
  } while (cursor);
  expect([ids.length, new Set(ids).size]).toEqual([5, 5]);
});

test("another organisation's machine is not found", async () => {
  const { params } = await newMachine('theirs');
  const { maintainer } = await newMachine('ours');
  for (const call of Object.values(pointsApi).filter((call) => call.params)) {
    expect((await maintainer.send(call, { params })).status).toBe(404);
  }
});

test.each([
  [{ days: 0 }, 400],
  [{ days: 367 }, 400],
  [{ to: 'yesterday' }, 400],
  [{ days: 366, to: '1970-01-01T00:00:00+00:00' }, 200],
])('the period %j is answered with %d', async (query, status) => {
  const { maintainer, params } = await newMachine();
  const reply = await maintainer.send(pointsApi.analysis, { params, query });
  expect(reply.status).toBe(status);
});
