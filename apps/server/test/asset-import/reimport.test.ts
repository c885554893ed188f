import { assetsApi, feedApi } from '@fault-tracker/contract';
import { expect, test } from 'vitest';

import { newImporter } from './import-file';

const full = `id,name,type,region,line,section,group,lat,lng,accessLat,accessLng,kmPost,trackSide
P1,Points 1,points,North,Main,East,Points,52,1,52.1,1.1,3.5,left`;

test('a second import keeps the status and what the file leaves out', async () => {
  const { run, asset, pathOf, feed } = await newImporter();
  await run(full);
  const at = new Date().toISOString();
  const events = [
    { kind: 'status', eventId: '1', assetId: 'P1', at, status: 'degraded' },
  ];
  await feed.call(feedApi.events, { body: { events } });
  const oldGroup = (await asset('P1')).parentId;

  const result = await run('id,name,section,lat,lng,kmPost\nP1,P 1,West,53,1,');

  expect(result).toMatchObject({ created: 0, updated: 1 });
  const moved = await asset('P1');
  expect(moved).toMatchObject({
    name: 'P 1',
    lat: 53,
    type: 'points',
    status: 'degraded',
    kmPost: 3.5,
    trackSide: 'left',
    accessPoint: { lat: 52.1, lng: 1.1 },
  });
  expect(await pathOf('P1')).toEqual(['North', 'Main', 'West', 'Points']);
  expect((await asset(moved.parentId)).status).toBe('degraded');
  expect(await asset(oldGroup)).toMatchObject({
    retired: true,
    status: 'unknown',
  });
});

test('rows without ids or levels import once, under default nodes', async () => {
  const { run, admin, pathOf } = await newImporter();
  const file = 'name,lat,lng\nA,52,1\nA,52,2\nA,52,2';

  expect(await run(file)).toMatchObject({ created: 2, rejected: [] });
  expect(await run(file)).toMatchObject({ created: 0, unchanged: 2 });

  const { items } = await admin.call(assetsApi.list, { query: {} });
  expect(items).toHaveLength(2 + 4);
  expect(await pathOf(items.find(({ name }) => name === 'A').id)).toEqual([
    'Network',
    'Unassigned line',
    'Unassigned section',
    'Equipment',
  ]);
});

test('a dry run counts and stores nothing', async () => {
  const { run, admin } = await newImporter();

  expect(await run(full, { dryRun: 'true' })).toMatchObject({ created: 1 });
  expect((await admin.call(assetsApi.list, { query: {} })).items).toEqual([]);
});

test('foreign headers are mapped, and constants fill a column', async () => {
  const { run, asset } = await newImporter();

  await run('Nr;Bezeichnung;Breite;Länge\n7;Bü 7;52,5;9,25', {
    columns: JSON.stringify({
      id: 'Nr',
      name: 'BEZEICHNUNG',
      lat: 'Breite',
      lng: 'Länge',
    }),
    values: JSON.stringify({ type: 'level_crossing' }),
  });

  expect(await asset('7')).toMatchObject({
    name: 'Bü 7',
    type: 'level_crossing',
    lng: 9.25,
  });
});
