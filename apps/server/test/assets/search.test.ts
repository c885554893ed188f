import { assetsApi, syncApi } from '@fault-tracker/contract';
import { assetAdminApi } from '@fault-tracker/contract/admin';
import { expect, test } from 'vitest';

import { newRailway } from '../support/railway';

const idsOf = ({ items }) => items.map(({ id }) => id);

async function searchedRailway() {
  const railway = await newRailway();
  const page = (query) => railway.admin.call(assetAdminApi.search, { query });
  return {
    ...railway,
    page,
    search: async (query) => idsOf(await page(query)),
    change: (id, body) =>
      railway.admin.call(assetAdminApi.update, { params: { id }, body }),
  };
}

test('a search follows a rename, a new type and a retirement', async () => {
  const { search, change } = await searchedRailway();
  expect(await search({ search: 'harbour' })).toEqual(['P1', 'P2']);

  await change('S1', { name: 'Down loop Mühlenstraße', type: 'power' });
  await change('P2', { retired: true });
  expect(await search({})).toEqual(['S1', 'P1']);
  expect(await search({ search: 'harbour' })).toEqual(['P1']);
  expect(await search({ search: 'muehlenstrasse down' })).toEqual(['S1']);
  expect(await search({ search: 'loop', type: 'signal' })).toEqual([]);
  expect(await search({ service: 'retired' })).toEqual(['P2']);
});

test('words side by side come first, page after page', async () => {
  const { page, search, change } = await searchedRailway();
  await change('P1', { name: 'Down loop' });
  await change('P2', { name: 'Yard loop, down' });
  await change('S1', { name: 'Down goods loop' });
  const query = { search: 'loop down', limit: 1 };
  const first = await page(query);
  expect(idsOf(first)).toEqual(['P2']);
  expect(
    await search({ ...query, limit: 9, cursor: first.nextCursor }),
  ).toEqual(['S1', 'P1']);
});

test('a list goes on from where it was when its last asset is renamed', async () => {
  const { page, search, change } = await searchedRailway();
  const { nextCursor: cursor } = await page({ limit: 1 });
  await change('P1', { name: 'Yard points' });
  expect(await search({ cursor })).toEqual(['P2', 'S1', 'P1']);
});

test('a filter follows a change of status', async () => {
  const { admin, raise } = await searchedRailway();
  const query = { level: 'asset', status: 'failed' };
  expect(idsOf(await admin.call(assetsApi.list, { query }))).toEqual([]);
  await raise();
  expect(idsOf(await admin.call(assetsApi.list, { query }))).toEqual(['P1']);
});

test('phones get a node once, whether its register data, its status or both changed', async () => {
  const { admin, raise, change } = await searchedRailway();
  const { cursor } = await admin.call(syncApi.changes);
  await change('P1', { kmPost: 1 });
  await raise();
  await change('P2', { kmPost: 2 });
  const { assets } = await admin.call(syncApi.changes, { query: { cursor } });
  expect(
    assets
      .filter((row) => row[2] === 'asset')
      .map((row) => [row[0], row[5], row[9]]),
  ).toEqual([
    ['P1', 'failed', 1],
    ['P2', 'unknown', 2],
  ]);
});
