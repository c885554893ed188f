import { fromAssetRow } from '@fault-tracker/contract';
import { assetAdminApi } from '@fault-tracker/contract/admin';
import { expect, test } from 'vitest';

import { uploadPhoto } from '../media/photos';
import { newOrganisation } from '../support';
import { act, newRailway } from '../support/railway';
import { phoneOf } from './phone';

const change = (admin, id, body) =>
  admin.send(assetAdminApi.update, { params: { id }, body });

const idsOf = async (admin, query) =>
  (await admin.call(assetAdminApi.search, { query })).items.map(({ id }) => id);

test('a search matches part of a name or id, and ignores punctuation', async () => {
  const { admin } = await newRailway();
  await change(admin, 'S1', { name: 'Übergang 100%' });
  expect(await idsOf(admin, { search: 'OF P' })).toEqual(['P1', 'P2']);
  expect(await idsOf(admin, { search: 'p2' })).toEqual(['P2']);
  expect(await idsOf(admin, { search: 'übergang' })).toEqual(['S1']);
  expect(await idsOf(admin, { search: '%über_gang' })).toEqual(['S1']);
  for (const search of ['p_p', 'p%2p', '(?x)[\\']) {
    expect(await idsOf(admin, { search })).toEqual([]);
  }
  expect(await idsOf(admin, { type: 'signal' })).toEqual(['S1']);

  const first = await admin.call(assetAdminApi.search, { query: { limit: 1 } });
  expect(first.items[0].place).toBe(
    'Name of north › Name of coast-line › Name of harbour › Name of harbour-points',
  );
  expect(await idsOf(admin, { cursor: first.nextCursor })).toEqual([
    'P2',
    'S1',
  ]);
});

test('assets are listed by name', async () => {
  const { admin } = await newRailway();
  await change(admin, 'S1', { name: 'Down signal' });
  expect(await idsOf(admin, {})).toEqual(['S1', 'P1', 'P2']);
});

test('areas come widest first', async () => {
  const { admin } = await newRailway();
  const areas = (query) =>
    admin.call(assetAdminApi.areas, { query: { limit: 2, ...query } });
  const first = await areas({});
  const second = await areas({ cursor: first.nextCursor });
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual([
    'north',
    'coast-line',
    'harbour',
    'quarry',
  ]);
});

test('an edit reaches phones and leaves the other fields', async () => {
  const { admin, maintainer, orgId } = await newRailway();
  const phone = await phoneOf(maintainer);
  const edit = {
    accessPoint: { lat: 48.11, lng: 11.11 },
    kmPost: 12.48,
    guidePhotos: [await uploadPhoto(admin)],
  };
  await change(admin, 'S1', edit);
  await change(admin, 'S1', { name: 'Signal 1' });
  expect(
    (await phone()).assets.map((row) => fromAssetRow(row, orgId)),
  ).toMatchObject([{ ...edit, name: 'Signal 1', lat: 60 }]);
  expect(
    (await change(admin, 'S1', { accessPoint: null })).body.accessPoint,
  ).toBeNull();
});

test("a bad coordinate, another organisation's photo and a parent are refused", async () => {
  const { admin } = await newRailway();
  const foreign = await uploadPhoto((await newOrganisation()).admin);
  for (const [id, body] of [
    ['P1', { lat: 91 }],
    ['P1', { guidePhotos: [foreign] }],
    ['P1', { status: 'ok' }],
    ['harbour', { retired: true }],
  ]) {
    expect((await change(admin, id, body)).status).toBe(400);
  }
});

test('a retired asset leaves the rollup and keeps its history', async () => {
  const { admin, raise, alarms, statusOf } = await newRailway();
  const alarm = await raise();

  const refusal = await change(admin, 'P1', { retired: true });
  expect(refusal).toMatchObject({
    status: 409,
    body: { detail: expect.stringContaining('open alarm') },
  });
  await act(admin, 'close', alarm);
  expect(await statusOf('north')).toBe('failed');

  await change(admin, 'P1', { retired: true });
  expect(await statusOf('north')).toBe('unknown');
  expect(await idsOf(admin, { service: 'retired' })).toEqual(['P1']);
  expect(await alarms({ assetId: 'P1' })).toHaveLength(1);

  await change(admin, 'P1', { retired: false });
  expect(await statusOf('north')).toBe('failed');
});

test('a section goes and returns with its last asset, also on phones', async () => {
  const { admin, maintainer, orgId } = await newRailway();
  const phone = await phoneOf(maintainer);
  for (const retired of [true, false]) {
    await change(admin, 'S1', { retired });
    const changed = (await phone()).assets.map((row) =>
      fromAssetRow(row, orgId),
    );
    expect(
      Object.fromEntries(changed.map((node) => [node.id, node.retired])),
    ).toEqual({
      S1: retired,
      'quarry-signals': retired,
      quarry: retired,
    });
  }
});
