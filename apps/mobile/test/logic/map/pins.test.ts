import fc from 'fast-check';
import { expect, test } from 'vitest';

import { uncovered } from '@/features/map/domain/bounds';
import { createClusterer, MAX_PINS } from '@/features/map/domain/clusters';
import { pinOf, worstAssetsOf } from '@/features/map/domain/pin';

const assets = Array.from({ length: 50_000 }, (_, n) => ({
  id: String(n),
  lat: 48 + ((n * 0.618_034) % 1) * 6,
  lng: 6 + (n / 50_000) * 8,
}));
const clustersIn = createClusterer(assets);
function withFailure(failedId) {
  const statusOf = (id) => (id === failedId ? 'failed' : 'ok');
  return { statusOf, get: (id) => ({ ...assets[id], status: statusOf(id) }) };
}

/** A window of 1,200 points on each side. */
function viewAround({ lat, lng }, zoom) {
  const half = (360 * 600) / (256 * 2 ** zoom);
  const [west, east] = [lng - half, lng + half];
  return { west, east, south: lat - half * 0.6, north: lat + half * 0.6, zoom };
}

test('at any zoom the pins are few, and a failure in view is among them', () => {
  const asset = fc.nat(assets.length - 1).map((n) => assets[n]);
  fc.assert(
    fc.property(asset, fc.integer({ min: 2, max: 21 }), (failed, zoom) => {
      const pins = clustersIn(viewAround(failed, zoom)).map((cluster) =>
        pinOf(cluster, withFailure(failed.id)),
      );
      expect(pins.length).toBeLessThanOrEqual(MAX_PINS);
      expect(pins.filter((pin) => pin.status === 'failed')).toHaveLength(1);
    }),
    { seed: 1, numRuns: 40 },
  );
});

test('the whole network counts every asset once, and lists the worst first', () => {
  const lookUp = withFailure('31234');
  const pins = clustersIn(viewAround(assets[25_000], 5)).map((cluster) =>
    pinOf(cluster, lookUp),
  );
  expect(pins.reduce((sum, pin) => sum + pin.counts.ok, 0)).toBe(49_999);
  expect(worstAssetsOf(pins, lookUp, 2)).toMatchObject([
    { id: '31234' },
    { status: 'ok' },
  ]);
});

test('assets at one place stay one pin, so that none covers another', () => {
  const place = { lat: 50, lng: 8 };
  const twins = createClusterer(['a', 'b'].map((id) => ({ id, ...place })));
  expect(twins(viewAround(place, 22))).toMatchObject([
    { assetIds: ['a', 'b'] },
  ]);
});

test('what lies behind the panels is not in view', () => {
  const view = { west: 0, east: 10, south: 0, north: 60 };
  const open = uncovered(view, { top: 0, bottom: 0.5, left: 0.4 });
  expect(open.west).toBe(4);
  // Halfway up a Mercator map from the equator to 60° north.
  expect(open.south).toBeCloseTo(35.26, 2);
  expect(open.north).toBeCloseTo(60, 6);
});
