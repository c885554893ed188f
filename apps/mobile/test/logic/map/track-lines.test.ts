import { expect, test } from 'vitest';

import {
  boxLines,
  DRAWN_TRACK_LIMITS,
  trackIn,
} from '@/features/map/domain/track-lines';

const eastward = (lat, degrees, points) =>
  Array.from({ length: points }, (_, n) => [
    8 + (n * degrees) / (points - 1),
    lat,
  ]);
const view = { west: 7, east: 12, south: 49, north: 52, zoom: 7 };

test('only lines in view are drawn, also one that merely crosses it', () => {
  const lines = boxLines([eastward(50, 10, 2), eastward(60, 1, 2)]);
  const drawn = trackIn(lines, { ...view, west: 10 });
  expect(drawn.map((line) => line.id)).toEqual([0]);
});

test('a dense network is drawn within the limits, its main line end to end', () => {
  const sidings = Array.from({ length: 700 }, (_, n) =>
    eastward(50 + n / 1000, 0.3, 100),
  );
  const drawn = trackIn(boxLines([...sidings, eastward(51, 3, 200)]), view);

  expect(drawn).toHaveLength(DRAWN_TRACK_LIMITS.lines);
  expect(drawn.flatMap((line) => line.points).length).toBeLessThanOrEqual(
    DRAWN_TRACK_LIMITS.points,
  );
  const { points } = drawn.find((line) => line.id === 700);
  expect([points[0][0], points.at(-1)[0]]).toEqual([8, 11]);
});
