import fc from 'fast-check';
import { expect, test } from 'vitest';

import { nearestOnSegment, segmentsOf, simplifyLine } from '../src';

test('a degree of longitude is half as long at 60° north', () => {
  const nearest = nearestOnSegment([10.002, 60], [10, 59.999], [10, 60.001]);
  expect(nearest.fraction).toBeCloseTo(0.5);
  expect(nearest.offsetM).toBeCloseTo(111.3, 1);
});

test('the nearest point is never past an end, even with no length', () => {
  expect(nearestOnSegment([0, 3], [0, 0], [0, 1]).point).toEqual([0, 1]);
  expect(nearestOnSegment([0, 3], [0, 1], [0, 1]).point).toEqual([0, 1]);
});

test('a simplified line keeps its ends and stays within the tolerance', () => {
  const degrees = fc.nat(1000).map((n) => 50 + n / 100_000);
  const lines = fc.array(fc.tuple(degrees, degrees), { minLength: 2 });
  fc.assert(
    fc.property(lines, fc.nat(300), (line, toleranceM) => {
      const simple = simplifyLine(line, toleranceM);
      expect([simple[0], simple.at(-1)]).toEqual([line[0], line.at(-1)]);
      for (const point of line) {
        const offsets = segmentsOf(simple).map(
          (segment) => nearestOnSegment(point, ...segment).offsetM,
        );
        expect(Math.min(...offsets)).toBeLessThan(toleranceM + 0.001);
      }
    }),
    { seed: 1 },
  );
});
