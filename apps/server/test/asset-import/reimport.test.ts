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

test('a recognised header that is "not in the file" is left unread', async () => {
  const { run, asset } = await newImporter();
  await run('ID,Name,Type,lat,lng\n1,First register,signal,50,8');
  const columns = JSON.stringify({ id: null, type: null });

  expect(
    await run('ID,Name,Type,lat,lng\n1,Second register,Ks-Signal,51,9', {
      columns,
    }),
  ).toEqual({
    created: 1,
    updated: 0,
    unchanged: 0,
    rejected: [],
  });
  expect((await asset('1')).name).toBe('First register');
});

test('without ids, a corrected position updates its asset and a possible double is named', async () => {
  const { run } = await newImporter();
  await run('name,lat,lng\nA,52,1\nB,52,1\nC,52,1\nD,52,1');
  const file =
    'name,lat,lng\nA,52.00001,1\nB,52.002,1\nC,53,1\nD,52,1\nD,52.00001,1';

  const counts = { created: 3, updated: 1, unchanged: 1 };
  expect(await run(file, { dryRun: 'true' })).toMatchObject({
    ...counts,
    preview: {
      nearMatches: [
        { row: 2, detail: expect.stringContaining('corrects its position') },
        { row: 3, detail: expect.stringMatching(/223 m .* a second one/) },
      ],
    },
  });
  expect(await run(file)).toMatchObject(counts);
  expect(await run(file)).toMatchObject({ created: 0, unchanged: 5 });
});

test('two imports of one file at once store each asset once', async () => {
  const { run, asset } = await newImporter();
  const results = await Promise.all([run(full), run(full)]);
  expect(results.map(({ created }) => created).sort()).toEqual([0, 1]);
  expect((await asset('P1')).name).toBe('Points 1');
});
