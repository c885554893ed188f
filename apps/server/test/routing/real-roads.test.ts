import { existsSync, readFileSync } from 'node:fs';

import { segmentsOf } from '@fault-tracker/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createRouter } from '../../src/features/routing/router';

const file = new URL(
  '../../../../../shared/data/helsinki-roads.geojson',
  import.meta.url,
);

test('in central Helsinki every drive keeps to roads, the right way', (t) => {
  t.skip(!existsSync(file), 'The Helsinki road file is not on this machine');
  const text = readFileSync(file, 'utf8');
  const allowed = new Set();
  for (const { geometry, properties } of JSON.parse(text).features) {
    const { highway, oneway } = properties;
    if (/foot|steps|cycle|path|trail|pedestrian/.test(highway)) continue;
    for (const [a, b] of segmentsOf(geometry.coordinates)) {
      allowed.add(`${a} ${b}`);
      if (oneway !== 'yes') allowed.add(`${b} ${a}`);
    }
  }

  const router = createRouter(text);
  const place = fc.record({
    lat: fc.nat(1400).map((n) => 60.1645 + n / 100_000),
    lng: fc.nat(1700).map((n) => 24.936 + n / 100_000),
  });
  fc.assert(
    fc.property(place, place, (from, to) => {
      const { coordinates } = router(from, to, 'fr').route.geometry;
      const illegal = segmentsOf(coordinates.slice(1, -1)).filter(
        ([a, b]) => !allowed.has(`${a} ${b}`),
      );
      expect(illegal).toEqual([]);
    }),
    { seed: 1 },
  );
});
