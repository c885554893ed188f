import { segmentsOf } from '@fault-tracker/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createRouter } from '../../src/features/routing/router';

const SIZE = 8;
const BLOCK = 0.001;
const DRIVABLE = ['primary', 'residential', 'service', 'unclassified'];
const NOT_DRIVABLE = ['footway', 'steps', 'cycleway', 'pedestrian'];

const corner = (x, y) => [24.9 + x * BLOCK, 60.1 + y * BLOCK];
const range = (length) => Array.from({ length }, (_, index) => index);

const anyStreet = fc.record({
  highway: fc.constantFrom(...DRIVABLE, ...NOT_DRIVABLE),
  oneway: fc.constantFrom('yes', '-1', 'no', undefined),
  maxspeed: fc.constantFrom('30', '50', '20 mph', undefined),
});
const ringRoad = fc.constant({ highway: 'primary' });

/** A grid of streets, one feature a block, inside a two-way ring road. */
const anyTown = fc.tuple(
  ...range(SIZE + 1).flatMap((line) =>
    range(SIZE).flatMap((step) =>
      [
        [corner(line, step), corner(line, step + 1)],
        [corner(step, line), corner(step + 1, line)],
      ].map((coordinates) =>
        (line % SIZE === 0 ? ringRoad : anyStreet).map((properties) => ({
          type: 'Feature',
          properties,
          geometry: { type: 'LineString', coordinates },
        })),
      ),
    ),
  ),
);

const anyPlace = fc.record({
  lng: fc.nat(SIZE * 100).map((n) => corner(n / 100, 0)[0]),
  lat: fc.nat(SIZE * 100).map((n) => corner(0, n / 100)[1]),
});

function legalMoves(features) {
  const moves = new Set();
  for (const { geometry, properties } of features) {
    if (!DRIVABLE.includes(properties.highway)) continue;
    const [a, b] = geometry.coordinates;
    if (properties.oneway !== '-1') moves.add(`${a} ${b}`);
    if (properties.oneway !== 'yes') moves.add(`${b} ${a}`);
  }
  return moves;
}

test('in a town of one-way streets and footpaths, every drive keeps to roads, the right way', () => {
  let checked = 0;
  fc.assert(
    fc.property(anyTown, anyPlace, anyPlace, (features, from, to) => {
      const router = createRouter(
        JSON.stringify({ type: 'FeatureCollection', features }),
      );
      const { geometry, steps } = router(from, to, 'fr').route;
      const firstOnRoad = steps[0].maneuver === 'unmapped' ? 1 : 0;
      const moves = segmentsOf(geometry.coordinates.slice(firstOnRoad + 1, -1));
      const legal = legalMoves(features);
      expect(moves.filter(([a, b]) => !legal.has(`${a} ${b}`))).toEqual([]);
      checked += moves.length;
    }),
    { seed: 1 },
  );
  expect(checked).toBeGreaterThan(500);
});
