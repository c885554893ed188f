import { setImmediate } from 'node:timers/promises';

import { ok } from 'neverthrow';
import { expect, test, vi } from 'vitest';

import { fail } from '@/core/failures';
import { createGuidance } from '@/features/navigation/domain/guidance';

import { at, routeThrough } from '../../support/routes';

const eastThenNorth = routeThrough([0, 0], [1000, 0], [1000, 500]);

function startTrip(trip = {}, route = eastThenNorth) {
  const findRoute = vi.fn(async () => ok(route));
  const guidance = createGuidance({
    destination: at(1000, 510),
    isAccessPoint: true,
    findRoute,
    ...trip,
  });
  async function driveTo(east, north, accuracyM = 5) {
    guidance.moveTo({ ...at(east, north), accuracyM });
    await setImmediate();
    return guidance.store.getState();
  }
  return { ...guidance, findRoute, driveTo };
}

test('the next turn, the distance and the time follow the van', async () => {
  const { driveTo, findRoute } = startTrip();
  expect((await driveTo(0, 0)).progress.stepsAhead[0].maneuver).toBe('depart');

  const { progress } = await driveTo(700, 10);
  expect(progress.stepsAhead.map((step) => step.maneuver)).toEqual([
    'left',
    'arrive',
  ]);
  expect(progress.toNextStepM).toBeCloseTo(300, 0);
  expect(progress.remainingM).toBeCloseTo(800, 0);
  expect(progress.remainingS).toBeCloseTo(80, 0);

  expect((await driveTo(1000, 490)).status).toBe('arrived');
  expect(findRoute).toHaveBeenCalledTimes(1);
});

test('off course it routes again, but not for a poor fix', async () => {
  const { driveTo, findRoute } = startTrip();
  await driveTo(0, 0);
  await driveTo(400, -120, 150);
  expect(findRoute).toHaveBeenCalledTimes(1);

  const detour = routeThrough([400, -120], [1000, -120], [1000, 500]);
  findRoute.mockResolvedValue(ok(detour));
  expect(await driveTo(400, -120)).toMatchObject({
    status: 'driving',
    route: detour,
  });
});

test('standing in a yard far from the road asks only once', async () => {
  const { driveTo, findRoute } = startTrip();
  await driveTo(0, -300);
  expect((await driveTo(5, -295)).status).toBe('driving');
  expect(findRoute).toHaveBeenCalledTimes(1);
});

test('off course with no signal, the old route can be rejoined', async () => {
  const { driveTo, findRoute } = startTrip();
  await driveTo(0, 0);
  findRoute.mockResolvedValue(fail('offline'));
  expect((await driveTo(400, -200)).status).toBe('noRoute');
  expect((await driveTo(600, 0)).status).toBe('driving');
});

test('a retry asks again from the same place', async () => {
  const { driveTo, findRoute, retry } = startTrip();
  findRoute.mockResolvedValueOnce(fail('timeout'));
  await driveTo(0, 0);
  expect((await driveTo(1, 0)).status).toBe('noRoute');
  let answer;
  findRoute.mockReturnValueOnce(new Promise((resolve) => (answer = resolve)));
  retry();
  // The straight line stays for as long as the call hangs.
  expect(await driveTo(1, 0)).toMatchObject({
    status: 'noRoute',
    isRetrying: true,
  });
  answer(ok(eastThenNorth));
  expect((await driveTo(1, 0)).status).toBe('driving');
});

test('with no route at all, reaching the access point still counts', async () => {
  const { driveTo } = startTrip({ findRoute: async () => fail('offline') });
  await driveTo(0, 0);
  expect((await driveTo(1000, 500, 400)).status).toBe('noRoute');
  expect((await driveTo(1000, 500)).status).toBe('arrived');
});

test('passing the gate on the wrong side of the line is no arrival', async () => {
  const hairpin = routeThrough([0, 0], [1000, 0], [1000, 30], [200, 30]);
  const { driveTo } = startTrip({ destination: at(200, 35) }, hairpin);
  await driveTo(0, 0);
  const { progress } = await driveTo(200, 17);
  expect(progress.remainingM).toBeCloseTo(1630, 0);
});

test.each([
  ['no access point', { isAccessPoint: false }],
  ['an access point far from the road', { destination: at(1000, 900) }],
])('with %s the road just ends', async (_, trip) => {
  const { driveTo } = startTrip(trip);
  await driveTo(0, 0);
  expect((await driveTo(1000, 500)).status).toBe('roadEnded');
});

test('the way to the first road counts down, and then the road begins', async () => {
  const route = routeThrough([0, -1050], [0, 0], [500, 0]);
  route.steps[0].maneuver = 'unmapped';
  route.steps[1].maneuver = 'depart';
  const { driveTo } = startTrip({ destination: at(500, 10) }, route);
  await driveTo(0, -1050);
  const { progress } = await driveTo(0, -400);
  expect(progress.stepsAhead[0].maneuver).toBe('unmapped');
  expect(progress.toNextStepM).toBeCloseTo(400, 0);
  expect(progress.remainingM).toBeCloseTo(900, 0);
  expect((await driveTo(5, 0)).progress.stepsAhead[0].maneuver).toBe('depart');
});
