import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { routingApi } from '@fault-tracker/contract';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { OperatorError } from '../../src/core/errors';
import { routingFeature } from '../../src/features/routing/feature';
import { newOrganisation, startTestServer } from '../support';
import { at, block, roadFile, way } from './roads';

const folder = mkdtempSync(join(tmpdir(), 'roads-'));
function written(name, content) {
  writeFileSync(join(folder, name), content);
  return join(folder, name);
}
const place = (east, north) => `${at(east, north).lat},${at(east, north).lng}`;
const trip = { from: place(100, 0), to: place(200, 300) };

let server, driver;
beforeAll(async () => {
  const ROADS_FILE = written('roads.geojson', roadFile(...block()));
  server = await startTestServer({ ROADS_FILE });
  const { addUser } = await newOrganisation({}, server);
  driver = await addUser({ language: 'de-CH' });
});
afterAll(async () => {
  await server.close();
  rmSync(folder, { recursive: true });
});

test("a route speaks the user's language, unless another is asked for", async () => {
  const route = await driver.call(routingApi.route, { query: trip });
  expect(route).toMatchObject({ distanceM: 600, durationS: 86 });
  expect(route.geometry.coordinates).toHaveLength(4);
  expect(route.steps[1].instruction).toBe('Rechts abbiegen auf West Street');

  const query = { ...trip, language: 'fr' };
  const { steps } = await driver.call(routingApi.route, { query });
  expect(steps[1].instruction).toMatch(/^Tourner à droite/);
});

test('the way to the first mapped road is part of the route', async () => {
  const query = { from: place(100, -1050), to: trip.from, language: 'en' };
  const route = await driver.call(routingApi.route, { query });
  expect(route).toMatchObject({ distanceM: 1051, durationS: 252 });
  expect(route.steps).toMatchObject([
    { maneuver: 'unmapped', instruction: 'Head north', distanceM: 1051 },
    { maneuver: 'arrive', pointIndex: 2 },
  ]);

  const onward = await driver.call(routingApi.route, {
    query: { ...query, to: trip.to },
  });
  expect(onward.distanceM).toBe(1651);
  expect(onward.steps[1]).toMatchObject({ maneuver: 'depart', pointIndex: 1 });
});

test.each([
  [{ to: place(0, 2400) }, 422, 'no_road_nearby', 'to'],
  [{ from: '90,180' }, 422, 'no_road_nearby', 'from'],
  [{ from: '91,0' }, 400, 'invalid_request', 'from'],
  [{ from: ',' }, 400, 'invalid_request', 'from'],
  [{ to: undefined }, 400, 'invalid_request', 'to'],
])('%j is refused with its cause', async (change, status, code, field) => {
  const query = { ...trip, ...change };
  const { body } = await driver.send(routingApi.route, { query });
  expect(body).toMatchObject({ status, code });
  expect(body.detail).toContain(field);
});

test('a server without a road file says so', async () => {
  const { maintainer } = await newOrganisation();
  const { body } = await maintainer.send(routingApi.route, { query: trip });
  expect(body).toMatchObject({ status: 422, code: 'no_road_map' });
});

test.each([
  [join(folder, 'missing.geojson'), 'no such file'],
  [written('roads.osm', '<osm/>'), 'not JSON'],
  [
    written('paths.json', roadFile(way({ highway: 'path' }, [0, 0], [9, 0]))),
    'drivable road',
  ],
])('a bad road file stops the start with one line: %#', (roadsFile, reason) => {
  const start = () => routingFeature({ roadsFile });
  expect(start).toThrow(OperatorError);
  expect(start).toThrow(new RegExp(`^ROADS_FILE .*${reason}.*$`));
});
