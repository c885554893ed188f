import { pointsApi, riskBandOf } from '@fault-tracker/contract';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { assets } from '../../src/features/assets/tables';
import { pointsSamples } from '../../src/features/feed/tables';
import { predictFailures } from '../../src/features/points/predict';
import { assessRisk } from '../../src/features/points/risk';
import { pointsPredictions } from '../../src/features/points/tables';
import { newMachine } from './machine';

async function predict({ scope, maintainer, params }) {
  await predictFailures(scope);
  const reply = await maintainer.send(pointsApi.prediction, { params });
  return reply.status === 404 ? null : reply.body;
}

test('one slow throw, or a direction that was always slower, is no risk', async () => {
  const machine = await newMachine();
  await machine.addThrows(140, 35, ({ index }) =>
    index === 2 ? { throwTimeMs: 20_000 } : {},
  );
  expect(await predict(machine)).toMatchObject({
    failureProb7d: 0.03,
    drivers: [],
  });
});

test('drift in one direction is a high risk, with its drivers in order', async () => {
  const machine = await newMachine();
  await machine.addThrows(140, 35, ({ daysAgo, direction }) =>
    daysAgo < 7 && direction === 'normal'
      ? { throwTimeMs: 3750, peakCurrentA: 4.6 }
      : {},
  );
  const { failureProb7d, drivers } = await predict(machine);
  expect(riskBandOf(failureProb7d)).toBe('high');
  expect(drivers).toEqual(['throw_time_normal', 'current_normal']);
});

test('only serious faults of the last 30 days raise the risk', async () => {
  const machine = await newMachine();
  await machine.addThrows(140, 35);
  await machine.addFault({ daysAgo: 31, hours: 1 });
  await machine.addFault({ daysAgo: 9, hours: 1, severity: 'minor' });
  expect((await predict(machine)).drivers).toEqual([]);

  for (const daysAgo of [2, 4, 6])
    await machine.addFault({ daysAgo, hours: 1 });
  const { failureProb7d, drivers } = await predict(machine);
  expect(riskBandOf(failureProb7d)).toBe('raised');
  expect(drivers).toEqual(['recent_faults']);
});

test.each([
  ['too few throws', 30, 35],
  ['no baseline', 200, 6],
])('with %s there is no prediction', async (_, count, days) => {
  const machine = await newMachine();
  await machine.addThrows(count, days);
  expect(await predict(machine)).toBeNull();
});

test('a feed that measures no current still gets a prediction', async () => {
  const machine = await newMachine();
  await machine.addThrows(140, 35, () => ({ peakCurrentA: 0 }));
  expect((await predict(machine)).drivers).toEqual([]);
});

test('every machine is reached, and an unfounded prediction goes', async () => {
  const machine = await newMachine();
  await machine.addMachines(Array.from({ length: 120 }, (_, n) => `Q${n}`));
  await machine.addThrows(140, 35, () => ({ assetId: 'Q99' }));
  const last = { ...machine, params: { assetId: 'Q99' } };
  expect(await predict(last)).not.toBeNull();

  await machine.scope.write((tx) => tx.delete(pointsSamples, undefined));
  expect(await predict(last)).toBeNull();
});

test('more drift or more faults never lower the risk', () => {
  const drift = fc.nat(300).map((percent) => percent / 100);
  const risk = (throwTime, current, faults) =>
    assessRisk([{ direction: 'normal', throwTime, current }], faults)
      .failureProb7d;
  fc.assert(
    fc.property(drift, drift, fc.nat(9), drift, (time, amps, faults, more) => {
      const before = risk(time, amps, faults);
      const after = [
        risk(time + more, amps, faults),
        risk(time, amps + more, faults),
        risk(time, amps, faults + 1),
      ];
      expect(Math.min(...after)).toBeGreaterThanOrEqual(before);
      expect(Math.max(...after)).toBeLessThan(1);
    }),
    { seed: 1 },
  );
});

test('the machines at risk are listed highest first, without the retired', async () => {
  const { scope, manager, addMachines } = await newMachine();
  const risks = { A: 0.29, B: 0.3, C: 0.9, D: 0.3, retired: 0.95 };
  await addMachines(Object.keys(risks));
  await scope.write(async (tx) => {
    await tx.update(assets, eq(assets.id, 'retired'), { retired: true });
    await tx.insertMany(
      pointsPredictions,
      Object.entries(risks).map(([assetId, failureProb7d]) => ({
        assetId,
        failureProb7d,
        computedAt: tx.now,
        drivers: [],
      })),
    );
  });
  const page = (cursor) =>
    manager.call(pointsApi.atRisk, { query: { limit: 2, cursor } });
  const first = await page();
  const second = await page(first.nextCursor);
  expect([...first.items, ...second.items].map((item) => item.assetId)).toEqual(
    ['C', 'D', 'B'],
  );
  expect(second.nextCursor).toBeNull();
});
