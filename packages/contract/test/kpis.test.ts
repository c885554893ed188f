import fc from 'fast-check';
import { expect, test } from 'vitest';

import { computeKpis, riskBandOf, SEVERITIES } from '../src';

const HOUR = 3_600_000;
const period = { from: 1000 * HOUR, to: 1720 * HOUR };
const at = (hour) => (hour === null ? null : period.from + hour * HOUR);

const alarm = (raised, closed, rest = {}) => ({
  severity: rest.severity ?? 'critical',
  raisedAt: at(raised),
  closedAt: at(closed),
  isStillFailing: rest.isStillFailing ?? false,
  spells: (rest.spells ?? [[raised, null]]).map(([start, clear]) => ({
    startedAt: at(start),
    clearedAt: at(clear),
  })),
});
const kpisOf = (alarms) => computeKpis(alarms, period, period.to);

test('alarms of 1 h and 3 h in 30 days give 2 h, 360 h and 99.4 %', () => {
  expect(kpisOf([alarm(10, 11), alarm(100, 103)])).toMatchObject({
    mttrHours: 2,
    mtbfHours: 360,
    availabilityPercent: 99.4,
  });
});

test('a closed fault that still fails has a second availability, equal to the one after its clear', () => {
  const failing = kpisOf([alarm(600, 601, { isStillFailing: true })]);
  expect(failing).toMatchObject({
    availabilityPercent: 99.9,
    byMonitoring: { availabilityPercent: 83.3, downtimeHours: 120 },
  });
  expect(kpisOf([alarm(600, 601, { spells: [[600, 720]] })])).toMatchObject({
    availabilityPercent: 83.3,
    byMonitoring: null,
  });
  expect(
    kpisOf([alarm(600, null, { isStillFailing: true })]).byMonitoring,
  ).toBeNull();
});

test('with nothing to average there is no mean', () => {
  expect(kpisOf([])).toMatchObject({
    mttrHours: null,
    mtbfHours: null,
    availabilityPercent: 100,
  });
});

test('a minor alarm is a repair, but neither a failure nor downtime', () => {
  expect(kpisOf([alarm(0, 5, { severity: 'minor' })])).toMatchObject({
    mttrHours: 5,
    failures: 0,
    downtimeHours: 0,
  });
});

test.each([
  ['the clear', alarm(10, 20, { spells: [[10, 12]] }), 2],
  ['the close', alarm(10, 20), 10],
  ['now', alarm(700, null), 20],
])('a spell ends at %s', (_, failure, hours) => {
  expect(kpisOf([failure]).downtimeHours).toBe(hours);
});

test('a failure from before the period is downtime, but not a new failure', () => {
  expect(kpisOf([alarm(-50, null)])).toMatchObject({
    failures: 0,
    availabilityPercent: 0,
  });
});

test('downtime is the number of hours in which any serious fault was live', () => {
  const spell = fc
    .tuple(fc.integer({ min: -100, max: 800 }), fc.nat(200))
    .map(([start, length]) => [start, start + length]);
  const faults = fc.array(
    fc.record({
      severity: fc.constantFrom(...SEVERITIES),
      spells: fc.array(spell, { minLength: 1, maxLength: 3 }),
    }),
  );
  fc.assert(
    fc.property(faults, (list) => {
      const live = list
        .filter(({ severity }) => ['critical', 'major'].includes(severity))
        .flatMap(({ spells }) => spells);
      const hoursDown = [...Array(720).keys()].filter((hour) =>
        live.some(([start, end]) => start <= hour && hour < end),
      ).length;
      const kpis = kpisOf(list.map((f) => alarm(f.spells[0][0], null, f)));
      expect(kpis.downtimeHours).toBe(hoursDown);
      expect(
        Math.abs(kpis.availabilityPercent - (100 - hoursDown / 7.2)),
      ).toBeLessThan(0.0501);
    }),
    { seed: 1 },
  );
});

test.each([
  [0.29, 'low'],
  [0.3, 'raised'],
  [0.599, 'raised'],
  [0.6, 'high'],
])('a probability of %d is %s risk', (probability, band) => {
  expect(riskBandOf(probability)).toBe(band);
});
