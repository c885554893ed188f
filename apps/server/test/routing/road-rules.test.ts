import { expect, test } from 'vitest';

import { createRouter } from '../../src/features/routing/router';
import { at, block, roadFile, way } from './roads';

const drive = (ways, from, to) =>
  createRouter(roadFile(...ways))(at(...from), at(...to), 'en');

test.each([
  [{}, 1000, 1000],
  [{ oneway: 'yes' }, 1000, 1600],
  [{ oneway: true }, 1000, 1600],
  [{ oneway: '-1' }, 1600, 1000],
  [{ oneway: -1 }, 1600, 1000],
  [{ junction: 'roundabout' }, 1000, 1600],
  [{ highway: 'motorway' }, 1000, 1600],
  [{ highway: 'motorway', oneway: 'no' }, 1000, 1000],
  [{ highway: 'footway' }, 1600, 1600],
  [{ highway: 'steps' }, 1600, 1600],
  [{ highway: 'constructor' }, 1600, 1600],
  [{ highway: null }, 1600, 1600],
  [{ access: 'no' }, 1600, 1600],
  [{ access: 'no', motor_vehicle: 'yes' }, 1000, 1000],
  [{ access: 'private' }, 1600, 1600],
  [{ maxspeed: '5' }, 1600, 1600],
  [{ maxspeed: 'signals' }, 1000, 1000],
])('a street tagged %j gives %d m along it and %d m back', (tags, a, b) => {
  expect(drive(block(tags), [0, 0], [1000, 0]).route.distanceM).toBe(a);
  expect(drive(block(tags), [1000, 0], [0, 0]).route.distanceM).toBe(b);
});

test('a speed limit in miles an hour is converted', () => {
  const seconds = (maxspeed) =>
    drive(block({ maxspeed }), [0, 0], [1000, 0]).route.durationS;
  expect([seconds('50'), seconds('50 mph')]).toEqual([90, 56]);
});

test('a route starts and ends at the nearest point, between two vertices', () => {
  expect(drive(block(), [200, -35], [700, 30]).route.distanceM).toBe(500);
  expect(drive(block(), [700, -35], [200, 30]).route.distanceM).toBe(500);
});

test('a place just behind on a one-way street is reached round the block', () => {
  const { route } = drive(block({ oneway: 'yes' }), [700, 0], [600, 0]);
  expect(route.distanceM).toBe(2500);
});

test('a private road is used to reach a place on it', () => {
  const ways = [...block(), way({ access: 'private' }, [0, 0], [0, -400])];
  expect(drive(ways, [100, 0], [0, -400]).route.distanceM).toBe(500);
});

test('a yard that joins no road gives way to the nearest road that does', () => {
  const ways = [...block(), way({}, [480, -60], [520, -60])];
  expect(drive(ways, [0, 0], [500, -55]).route.distanceM).toBe(500);
  expect(drive(ways, [500, -55], [0, 0]).route.distanceM).toBe(55 + 500);
});

test('a one-way street with no way out is an end, but not a start', () => {
  const ways = [...block(), way({ oneway: 'yes' }, [0, 0], [0, -400])];
  expect(drive(ways, [100, 0], [0, -200]).route.distanceM).toBe(300);
  expect(drive(ways, [0, -200], [100, 0]).route.steps).toMatchObject([
    { maneuver: 'unmapped', distanceM: 200 },
    { maneuver: 'depart', distanceM: 100 },
    { maneuver: 'arrive' },
  ]);
});

test('separate districts are routed within, but not between', () => {
  const ways = [...block(), way({}, [9000, 0], [9500, 0])];
  expect(drive(ways, [9000, 0], [9400, 0]).route.distanceM).toBe(400);
  expect(drive(ways, [0, 0], [9400, 0])).toEqual({ kind: 'no_route' });
});

test('a route to where one stands has no length', () => {
  const { route } = drive(block(), [300, 10], [300, -10]);
  expect(route.distanceM).toBe(0);
  expect(route.geometry.coordinates).toHaveLength(2);
});
