import { expect, test } from 'vitest';

import { createRouter } from '../../src/features/routing/router';
import { at, block, roadFile, way } from './roads';

const stepsOf = (ways, from, to) =>
  createRouter(roadFile(...ways))(at(...from), at(...to), 'en').route.steps;
const spoken = (...drive) => stepsOf(...drive).map((step) => step.instruction);

test('each turn has its side, its street and the distance to the next', () => {
  expect(stepsOf(block(), [100, 0], [200, 300])).toMatchObject([
    { instruction: 'Head west on South Street', distanceM: 100 },
    { instruction: 'Turn right onto West Street', distanceM: 300 },
    { maneuver: 'right', pointIndex: 2, distanceM: 200 },
    { maneuver: 'arrive', pointIndex: 3, distanceM: 0 },
  ]);
  expect(stepsOf(block(), [0, 100], [100, 0])[1].maneuver).toBe('left');
});

test('a bend and a side street passed are not announced', () => {
  const ways = [
    way({ name: 'Long Lane' }, [0, 0], [200, 0], [400, 0], [400, 300]),
    way({ name: 'Side Street' }, [200, 0], [200, -200]),
  ];
  expect(spoken(ways, [0, 0], [400, 300])).toHaveLength(2);
});

test('a fork says which side to keep to', () => {
  const ways = [
    way({}, [0, 0], [200, 0], [400, 40]),
    way({}, [200, 0], [400, -40]),
  ];
  expect(spoken(ways, [0, 0], [400, 40])[1]).toBe('Keep left at the fork');
  expect(spoken(ways, [0, 0], [400, -40])[1]).toBe('Keep right at the fork');
});

test('a roundabout counts the exits, but not a road that only enters', () => {
  const ring = { junction: 'roundabout' };
  const ways = [
    way(ring, [0, -20], [20, 0], [0, 20], [-20, 0], [0, -20]),
    way({ name: 'South Road' }, [0, -300], [0, -20]),
    way({ name: 'East Road', oneway: 'yes' }, [300, 0], [20, 0]),
    way({ name: 'North Road' }, [0, 20], [0, 300]),
    way({ name: 'West Road' }, [-20, 0], [-300, 0]),
  ];
  expect(spoken(ways, [0, -300], [-300, 0]).slice(1, 3)).toEqual([
    'Enter the roundabout and take the 2nd exit onto West Road',
    'Exit the roundabout onto West Road',
  ]);
});
