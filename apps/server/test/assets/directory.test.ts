import { assetsApi } from '@fault-tracker/contract';
import { assetAdminApi } from '@fault-tracker/contract/admin';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { assets } from '../../src/features/assets/tables';
import { newRailway } from '../support/railway';

const idsOf = ({ items }) => items.map(({ id }) => id);

// Each write goes past the routes, as one on another instance would.
async function searchedRailway() {
  const railway = await newRailway();
  return {
    ...railway,
    search: (query) => railway.admin.call(assetAdminApi.search, { query }),
    list: (query) => railway.admin.call(assetsApi.list, { query }),
    change: (id, fields) =>
      railway.scope.write((tx) => tx.update(assets, eq(assets.id, id), fields)),
  };
}

test('a search follows a rename, a new type and a retirement', async () => {
  const { search, change } = await searchedRailway();
  expect(idsOf(await search({ search: 'name of' }))).toEqual([
    'P1',
    'P2',
    'S1',
  ]);

  await change('S1', { name: 'Down loop', type: 'power' });
  await change('P2', { retired: true });
  expect(idsOf(await search({}))).toEqual(['S1', 'P1']);
  expect(idsOf(await search({ search: 'name of' }))).toEqual(['P1']);
  expect(idsOf(await search({ search: 'loop', type: 'power' }))).toEqual([
    'S1',
  ]);
  expect(idsOf(await search({ service: 'retired' }))).toEqual(['P2']);
});

test('a text is not found across two names', async () => {
  const { search } = await searchedRailway();
  for (const text of ['P1Name', 'P1 Name', 'P1\nName', 'P1P2']) {
    expect(idsOf(await search({ search: text }))).toEqual([]);
  }
});

test('filters follow a move and a change of status', async () => {
  const { list, change, raise, alarms } = await searchedRailway();
  const failed = { level: 'asset', status: 'failed' };
  expect(idsOf(await list(failed))).toEqual([]);
  await raise();
  expect(idsOf(await list(failed))).toEqual(['P1']);
  expect(await alarms({ areaId: 'quarry' })).toHaveLength(0);

  await change('P1', { parentId: 'quarry-signals' });
  expect(await alarms({ areaId: 'quarry' })).toHaveLength(1);
  expect(await alarms({ areaId: 'harbour' })).toHaveLength(0);
  expect(idsOf(await list({ parentId: 'quarry-signals' }))).toEqual([
    'P1',
    'S1',
  ]);
  expect(idsOf(await list({ parentId: 'nowhere' }))).toEqual([]);
});

test('a list goes on from where it was when its last asset is renamed', async () => {
  const { search, change } = await searchedRailway();
  const { nextCursor: cursor } = await search({ limit: 1 });
  await change('P1', { name: 'Yard points' });
  expect(idsOf(await search({ cursor }))).toEqual(['P2', 'S1', 'P1']);
});

test('one write of more nodes than are read at once is found whole', async () => {
  const { scope, search, list } = await searchedRailway();
  await list({});
  const ids = Array.from({ length: 5002 }, (_, place) => `N${10_000 + place}`);
  await scope.write((tx) =>
    tx.insertMany(
      assets,
      ids.map((id) => ({
        id,
        parentId: 'quarry-signals',
        level: 'asset',
        name: 'New',
        lat: 60,
        lng: 25,
        statusUpdatedAt: tx.now,
      })),
    ),
  );
  expect(idsOf(await search({ search: 'N1500' }))).toEqual(ids.slice(-2));
  expect(idsOf(await list({ limit: 2 }))).toEqual(ids.slice(0, 2));
});
