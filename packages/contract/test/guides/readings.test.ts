import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  answerIndexFor,
  findRangeFault,
  isAmbiguousReading,
  parseReading,
  placeInRange,
} from '../../src';
import { sampleDraft } from './sample';

test.each([
  ['38.5', 38.5],
  ['38,5', 38.5],
  [' 12 ', 12],
  ['-17,25', -17.25],
  ['−3', -3],
  [',5', 0.5],
  ['5,', 5],
  ['-0', 0],
  ['1.200', 1.2],
  ['0,200', 0.2],
  ['1,2000', 1.2],
])('"%s" reads as %d', (typed, reading) => {
  expect(parseReading(typed, 'en')).toBe(reading);
});

test.each(['', '-', ',', '1.2,3', '1 200', '1e3', '0x10', '5 V', 'Infinity'])(
  '"%s" is not a reading',
  (typed) => expect(parseReading(typed, 'en')).toBeNull(),
);

test.each([
  ['en', '1,200', '1.200'],
  ['de', '1.200', '1,200'],
  ['fr', '1.200', '1,200'],
])('in %s, %s is ambiguous and %s is 1.2', (language, grouped, decimal) => {
  expect(isAmbiguousReading(grouped, language)).toBe(true);
  expect(parseReading(`-${grouped}`, language)).toBeNull();
  expect(parseReading(decimal, language)).toBe(1.2);
});

test('both ends of "45 to 55" take the expected branch', () => {
  const volts = sampleDraft().nodes[3];
  expect(
    [-1, 44.999, 45, 55, 55.001].map((each) => answerIndexFor(volts, each)),
  ).toEqual([0, 0, 1, 1, 2]);
});

test('ranges pass exactly when every reading has one branch', () => {
  const end = fc.option(fc.integer({ min: 0, max: 1 }), { freq: 3 });
  const range = fc.record({
    min: end,
    max: end,
    minIncluded: fc.boolean(),
    maxIncluded: fc.boolean(),
  });
  const readings = [-1, 0, 0.5, 1, 2];
  const holds = (each, reading) => placeInRange(reading, each) === 'within';
  let sound = 0;

  fc.assert(
    fc.property(fc.array(range, { minLength: 1, maxLength: 3 }), (ranges) => {
      const isSound =
        readings.every((x) => ranges.filter((r) => holds(r, x)).length === 1) &&
        ranges.every((r) => readings.some((x) => holds(r, x)));
      sound += Number(isSound);
      return (findRangeFault(ranges) === null) === isSound;
    }),
    { seed: 4, numRuns: 10_000 },
  );
  expect(sound).toBeGreaterThan(100);
});
