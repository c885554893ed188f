import { eq } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';

import { anyOf } from '../../src/core/database/columns';
import { encodeCursor } from '../../src/core/paging';
import { assets } from '../../src/features/assets/tables';
import { PAGE_ROWS } from '../../src/features/sync/streams';
import {
  newOrganisation,
  startTestServer,
  TEST_DATABASE_URL,
} from '../support';
import { addAlarms, addAssets, replicaOf } from './support';

test.each([
  ['a first sync', false],
  ['a later sync', true],
])(
  'the pages of %s miss nothing that changes between them',
  async (_, isLater) => {
    const { scope, maintainer } = await newOrganisation();
    const replica = replicaOf(maintainer);
    if (isLater) await replica.sync();
    const count = PAGE_ROWS.assets + 500;
    await addAssets(scope, count);

    expect(await replica.page()).toMatchObject({ hasMore: true });
    expect(['A0', 'A998'].map((id) => replica.assets.has(id))).toEqual([
      true,
      false,
    ]);

    await scope.write((tx) =>
      tx.update(assets, anyOf(assets.id, ['A0', 'A998']), { name: 'Renamed' }),
    );
    await addAlarms(scope, Array(PAGE_ROWS.alarms + 1).fill({}));
    expect(await replica.page()).toMatchObject({ hasAllAlarms: false });
    await replica.sync();

    expect(replica.assets.size).toBe(count);
    expect(replica.assets.get('A0')).toContain('Renamed');
    expect(replica.assets.get('A998')).toContain('Renamed');
    expect(replica.alarms.size).toBe(PAGE_ROWS.alarms + 1);
  },
);

// The embedded database runs one transaction at a time, so it has no such race.
test.runIf(TEST_DATABASE_URL)(
  'a write that another instance commits late is not skipped',
  async () => {
    const first = await startTestServer();
    onTestFinished(first.close);
    const second = await startTestServer(first.settings);
    onTestFinished(second.close);
    const { scope, maintainer } = await newOrganisation({}, first);
    await addAssets(scope, 2);
    const replica = await replicaOf(maintainer).sync();
    const rename = (tx, id) =>
      tx.update(assets, eq(assets.id, id), { name: 'Renamed' });

    let commitEarlier;
    const earlier = scope.write(async (tx) => {
      await rename(tx, 'A0');
      await new Promise((resolve) => (commitEarlier = resolve));
    });
    await expect.poll(() => commitEarlier).toBeDefined();
    let hasLaterCommitted = false;
    const later = second.runtime
      .scopeOf(scope.orgId)
      .write((tx) => rename(tx, 'A1'))
      .then(() => (hasLaterCommitted = true));
    // The later write goes as far as the database lets it, and then a phone syncs.
    await expect
      .poll(async () => hasLaterCommitted || (await isWaitingForLock(first)))
      .toBe(true);
    await replica.sync();

    commitEarlier();
    await Promise.all([earlier, later]);
    await replica.sync();
    expect([...replica.assets.values()].map((row) => row[3])).toEqual([
      'Renamed',
      'Renamed',
    ]);
  },
);

async function isWaitingForLock({ runtime }) {
  const waiting = await runtime.database.query(
    `select from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'`,
  );
  return waiting.length > 0;
}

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
    encodeCursor({ ...own, since: 0 }),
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
