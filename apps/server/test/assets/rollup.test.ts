import { assetsApi, worstStatus } from '@fault-tracker/contract';
import { assetAdminApi } from '@fault-tracker/contract/admin';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { readNodes } from '../../src/features/assets/records';
import { assets } from '../../src/features/assets/tables';
import { eventOf, minutesAgo, newRailway } from '../support/railway';

test('a failed asset fails its group, section, line and region', async () => {
  const { raise, maintainer } = await newRailway();
  await raise();
  const { items } = await maintainer.call(assetsApi.list, {
    query: { status: 'failed' },
  });
  expect(items.map(({ id }) => id).sort()).toEqual([
    'P1',
    'coast-line',
    'harbour',
    'harbour-points',
    'north',
  ]);
});

test('the rollup leaves out a retired asset', async () => {
  const { post, admin, statusOf, maintainer } = await newRailway();
  await post(...['P1', 'P2'].map((id) => eventOf('clear', { assetId: id })));
  const retire = (retired) =>
    admin.call(assetAdminApi.update, {
      params: { id: 'S1' },
      body: { retired },
    });

  await retire(true);
  expect(await statusOf('north')).toBe('ok');
  const sections = await maintainer.call(assetsApi.list, {
    query: { parentId: 'coast-line' },
  });
  expect(sections.items).toMatchObject([{ id: 'harbour' }]);

  await retire(false);
  expect(await statusOf('north')).toBe('unknown');
});

test('rolling up step by step gives what working it out afresh does', async () => {
  const { post, scope } = await newRailway();
  const batch = fc.array(
    fc.record({
      assetId: fc.constantFrom('P1', 'P2', 'S1'),
      status: fc.constantFrom('ok', 'unknown', 'degraded', 'failed'),
    }),
    { minLength: 1, maxLength: 3 },
  );
  let minutes = 100;
  for (const events of fc.sample(batch, { seed: 1, numRuns: 15 })) {
    const at = minutesAgo(minutes--);
    await post(...events.map((event) => eventOf('status', { ...event, at })));
    const nodes = await readNodes(scope, undefined);
    for (const node of nodes.filter(({ level }) => level !== 'asset')) {
      const below = nodes.filter(
        ({ level, ancestorIds }) =>
          level === 'asset' && ancestorIds.includes(node.id),
      );
      expect(node.status).toBe(worstStatus(below.map(({ status }) => status)));
    }
  }
});

test('the feed writes nothing to the register', async () => {
  const { raise, scope } = await newRailway();
  const register = () => scope.select(assets).orderBy(assets.id);
  const before = await register();
  await raise();
  expect(await register()).toEqual(before);
});

test('the list comes in pages', async () => {
  const { maintainer } = await newRailway();
  const query = { level: 'asset', limit: 2 };
  const first = await maintainer.call(assetsApi.list, { query });
  const second = await maintainer.call(assetsApi.list, {
    query: { ...query, cursor: first.nextCursor },
  });
  expect(first.items).toMatchObject([{ id: 'P1' }, { id: 'P2' }]);
  expect(second).toMatchObject({ items: [{ id: 'S1' }], nextCursor: null });
});
