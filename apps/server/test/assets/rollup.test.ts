import { assetsApi } from '@fault-tracker/contract';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { refreshAssetTree } from '../../src/features/assets/rollup';
import { assets } from '../../src/features/assets/tables';
import { eventOf, minutesAgo, newRailway } from '../support/railway';

const edit = (scope, id, values) =>
  scope.write(async (tx) => {
    await tx.update(assets, eq(assets.id, id), values);
    await refreshAssetTree(tx);
  });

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

test('the rollup follows an asset that is moved or retired', async () => {
  const { raise, post, scope, statusOf, maintainer } = await newRailway();
  await raise({ assetId: 'S1' });
  await edit(scope, 'S1', { parentId: 'harbour-points' });
  expect(await statusOf('harbour')).toBe('failed');
  const sections = await maintainer.call(assetsApi.list, {
    query: { parentId: 'coast-line' },
  });
  expect(sections.items).toMatchObject([{ id: 'harbour' }]);

  await edit(scope, 'S1', { retired: true });
  expect(await statusOf('north')).toBe('unknown');
  await post(
    ...['P1', 'P2', 'S1'].map((id) => eventOf('clear', { assetId: id })),
  );
  expect(await statusOf('north')).toBe('ok');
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
    const stepwise = await scope.select(assets).orderBy(assets.id);
    await scope.write(refreshAssetTree);
    expect(await scope.select(assets).orderBy(assets.id)).toEqual(stepwise);
  }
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
