import { expect, test } from 'vitest';

import { distanceAndBearing } from '@/features/location/domain/bearing';

import { at } from '../../support/routes';

test.each([
  [0, 100, 0, 'n'],
  [100, 100, 45, 'ne'],
  [0, -100, 180, 's'],
  [-100, 0, 270, 'w'],
  [-10, 100, 354, 'n'],
  [-0.1, 100, 0, 'n'],
])('%d m east and %d m north is %d°, %s', (east, north, bearing, point) => {
  expect(distanceAndBearing(at(0, 0), at(east, north))).toEqual({
    bearing,
    compassPoint: point,
    distanceM: expect.closeTo(Math.hypot(east, north), 0),
  });
});
