import { syncApi, tracksApi } from '@fault-tracker/contract';
import { adminTracksApi, TRACK_LIMITS } from '@fault-tracker/contract/admin';
import { expect, test } from 'vitest';

import { formOf, newOrganisation } from '../support';

const feature = (type, coordinates) => ({
  type: 'Feature',
  properties: null,
  geometry: { type, coordinates },
});
const fileOf = (...features) =>
  JSON.stringify({ type: 'FeatureCollection', features });
const upload = (admin, file) =>
  admin.send(adminTracksApi.upload, { form: formOf(file) });

const line = [
  [8, 50],
  [8.1, 50.1],
];
const oneLine = fileOf(feature('LineString', line));

test('lines are stored without heights, and other features are skipped', async () => {
  const { admin, maintainer } = await newOrganisation();
  const withHeights = line.map((point) => [...point, 120]);
  const file = fileOf(
    feature('LineString', withHeights),
    feature('MultiLineString', [line, line]),
    feature('Point', [8, 50]),
  );

  const { body } = await upload(admin, `\uFEFF${file}`);

  expect(body).toMatchObject({ lines: 3, points: 6, skipped: 1 });
  const { geometry } = await maintainer.call(tracksApi.get);
  expect(geometry.coordinates).toEqual([line, line, line]);
});

test('phones learn of new and of removed lines, and only then', async () => {
  const { admin, maintainer } = await newOrganisation();
  let page = await maintainer.call(syncApi.changes);
  const versionNow = async () => {
    const query = { cursor: page.cursor };
    page = await maintainer.call(syncApi.changes, { query });
    return page.tracksVersion;
  };
  expect(page.tracksVersion).toBe('');

  await upload(admin, oneLine);
  const { version } = await maintainer.call(tracksApi.get);
  expect(version).not.toBe('');
  expect(await versionNow()).toBe(version);
  expect(await versionNow()).toBeUndefined();

  await admin.call(adminTracksApi.remove);
  expect(await versionNow()).toBe('');
});

test.each([
  ['id,name\n1,x', 'not JSON'],
  ['[]', 'not a GeoJSON'],
  ['['.repeat(1e6), 'nested more than'],
  [fileOf(null), 'Feature 1 is not'],
  [fileOf(feature('Point', [8, 50])), 'no LineString'],
  [fileOf(feature('LineString', [[8, 50]])), 'fewer than two'],
  [fileOf(feature('MultiLineString', 5)), 'fewer than two'],
  [fileOf(feature('LineString', [...line, [385000, 6672000]])), 'WGS 84'],
  [fileOf(feature('LineString', [...line, ['8', '50']])), 'WGS 84'],
])('a bad file is refused and the old lines stay: %#', async (file, reason) => {
  const { admin } = await newOrganisation();
  await upload(admin, oneLine);

  const { status, body } = await upload(admin, file);

  expect([status, body.code]).toEqual([400, 'invalid_file']);
  expect(body.detail).toContain(reason);
  expect((await admin.call(adminTracksApi.summary)).lines).toBe(1);
});

test('a finely surveyed line is simplified to fit a phone', async () => {
  const { admin } = await newOrganisation();
  const curve = Array.from({ length: TRACK_LIMITS.points * 2 }, (_, n) => [
    8 + n / 50_000,
    50 + Math.sin(n / 2000) / 100,
  ]);
  const { body } = await upload(admin, fileOf(feature('LineString', curve)));
  expect(body.points).toBeLessThan(TRACK_LIMITS.points);
});

test('more lines than a phone can keep are refused', async () => {
  const { admin } = await newOrganisation();
  const lines = Array(TRACK_LIMITS.points / 2 + 1).fill(line);
  const reply = await upload(admin, fileOf(feature('MultiLineString', lines)));
  expect([reply.status, reply.body.code]).toEqual([413, 'too_large']);
});
