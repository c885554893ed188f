import { setTimeout } from 'node:timers/promises';

import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { anyOf } from '../../src/core/database/columns';
import { encodeCursor } from '../../src/core/paging';
import { assets } from '../../src/features/assets/tables';
import { PAGE_ROWS } from '../../src/features/sync/streams';
import { newOrganisation } from '../support';
import { addAlarms, addAssets, replicaOf } from './support';

test('pages miss nothing that changes between them', async () => {
  const { scope, maintainer } = await newOrganisation();
  const count = PAGE_ROWS.assets + 500;
  await addAssets(scope, count);
  await addAlarms(scope, [{ assetId: 'A999' }]);
  const replica = replicaOf(maintainer);

  expect(await replica.page()).toMatchObject({
    hasMore: true,
    alarms: [{ assetId: 'A999' }],
  });
  expect(['A0', 'A998', 'A999'].map((id) => replica.assets.has(id))).toEqual([
    true,
    false,
    true,
  ]);

  await scope.write((tx) =>
    tx.update(assets, anyOf(assets.id, ['A0', 'A998']), { name: 'Renamed' }),
  );
  await addAlarms(
    scope,
    Array.from({ length: PAGE_ROWS.alarms + 1 }, () => ({})),
  );
  await replica.sync();

  expect(replica.assets.size).toBe(count);
  expect(replica.assets.get('A0')).toContain('Renamed');
  expect(replica.assets.get('A998')).toContain('Renamed');
  expect(replica.alarms.size).toBe(PAGE_ROWS.alarms + 2);
});

test('a write that commits late is not skipped', async () => {
  const { scope, maintainer } = await newOrganisation();
  await addAssets(scope, 2);
  const replica = await replicaOf(maintainer).sync();
  const rename = (id, holdMs) =>
    scope.write(async (tx) => {
      await tx.update(assets, eq(assets.id, id), { name: 'Renamed' });
      await setTimeout(holdMs);
    });

  await Promise.all([
    rename('A0', 200),
    setTimeout(20).then(() => rename('A1', 0)),
    setTimeout(80).then(() => replica.sync()),
  ]);
  await replica.sync();
  expect([...replica.assets.values()].map((row) => row[3])).toEqual([
    'Renamed',
    'Renamed',
  ]);
});

test('a cursor that cannot be trusted starts the replica anew', async () => {
  const [ours, theirs] = [await newOrganisation(), await newOrganisation()];
  await addAssets(ours.scope);
  const cursorOf = async (client) => (await replicaOf(client).sync()).cursor;
  const own = JSON.parse(
    Buffer.from(await cursorOf(ours.maintainer), 'base64url'),
  );

  for (const cursor of [
    'nonsense',
    await cursorOf(theirs.maintainer),
    encodeCursor({ ...own, since: own.since + 1 }),
    encodeCursor({ ...own, day: own.day - 40 }),
    encodeCursor({
      ...own,
      round: { upTo: 1, after: { alarms: [1, 'no uuid'] } },
    }),
  ]) {
    const page = await replicaOf(ours.maintainer, cursor).page();
    expect(page).toMatchObject({
      reset: true,
      user: { id: ours.maintainer.id },
    });
    expect(page.assets).toHaveLength(1);
  }
});
