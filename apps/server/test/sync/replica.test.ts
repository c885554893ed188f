import { randomUUID } from 'node:crypto';

import {
  accountsApi,
  alarmSchema,
  RECENTLY_CLOSED,
  toAssetRow,
} from '@fault-tracker/contract';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { updateAlarms } from '../../src/features/alarms/store';
import { readAsset } from '../../src/features/assets/records';
import { logbookEntries } from '../../src/features/logbook/tables';
import { newOrganisation } from '../support';
import { addAlarms, addAssets, replicaOf } from './support';

function closed(daysAgo, fields = {}) {
  const at = new Date(Date.now() - daysAgo * 86_400_000).toISOString();
  return { state: 'closed', closedAt: at, clearedAt: at, ...fields };
}

const addEntry = (scope, author, alarm?) =>
  scope.write((tx) =>
    tx.insert(logbookEntries, {
      id: randomUUID(),
      assetId: 'A0',
      alarmId: alarm?.id,
      authorId: author.id,
      text: 'Checked',
      photoUrls: [],
      guidedPath: [],
      createdAt: tx.now,
      updatedAt: tx.now,
    }),
  );

const idsOf = (records) => new Set([...records].map(({ id }) => id));

test('a small organisation fits in one page', async () => {
  const { scope, maintainer, orgId } = await newOrganisation();
  await addAssets(scope, 1, {
    accessLat: 60.1,
    accessLng: 24.9,
    kmPost: 1.5,
    guidePhotos: ['/a'],
  });
  const [alarm] = await addAlarms(scope, [{}]);

  const page = await replicaOf(maintainer).page();
  expect(page).toMatchObject({
    hasMore: false,
    reset: false,
    user: maintainer.user,
    orgConfig: { orgId },
  });
  expect(page.colleagues).toHaveLength(4);
  expect(page.assets).toEqual([toAssetRow(await readAsset(scope, 'A0'))]);
  expect(page.alarms).toEqual([alarmSchema.parse(alarm)]);
});

test('a sync with no change is under 1 KB, and a change sends only its part', async () => {
  const { scope, maintainer } = await newOrganisation();
  await addAssets(scope, 50);
  const replica = await replicaOf(maintainer).sync();
  expect(JSON.stringify(await replica.page()).length).toBeLessThan(1000);

  await maintainer.call(accountsApi.updateMe, { body: { language: 'de' } });
  const page = await replica.page();
  expect(page).toMatchObject({ user: { language: 'de' }, assets: [] });
  expect(page.orgConfig).toBeUndefined();
});

test('an old closed alarm is sent only while it needs attention, or when it changes', async () => {
  const { scope, maintainer } = await newOrganisation();
  const [old, ...kept] = await addAlarms(scope, [
    closed(40),
    {},
    closed(2),
    closed(40, { clearedAt: null }),
    closed(40, { workOrderSync: 'failed' }),
  ]);
  const replica = await replicaOf(maintainer).sync();
  expect(idsOf(replica.alarms.values())).toEqual(idsOf(kept));

  await scope.write((tx) =>
    updateAlarms(tx, [old.id], (alarm) => ({ ...alarm, workOrderId: '7' })),
  );
  expect((await replica.page()).alarms).toMatchObject([
    { id: old.id, workOrderId: '7' },
  ]);
});

test('only the newest of many closed alarms are sent', async () => {
  const { scope, maintainer } = await newOrganisation();
  const alarms = await addAlarms(
    scope,
    Array.from({ length: RECENTLY_CLOSED.count + 5 }, (_, index) =>
      closed(index / 100),
    ),
  );
  const replica = await replicaOf(maintainer).sync();
  expect(idsOf(replica.alarms.values())).toEqual(idsOf(alarms.slice(0, -5)));
});

test("the logbook holds one's own entries and those on current alarms", async () => {
  const { scope, maintainer, colleague } = await newOrganisation();
  const [current, past] = await addAlarms(scope, [{}, closed(1)]);
  const own = await addEntry(scope, maintainer);
  const shared = await addEntry(scope, colleague, current);
  await addEntry(scope, colleague, past);
  await addEntry(scope, colleague);
  const replica = await replicaOf(maintainer).sync();
  expect(idsOf(replica.logbook.values())).toEqual(idsOf([own, shared]));

  await addEntry(scope, colleague);
  await scope.write(async (tx) => {
    await updateAlarms(tx, [current.id], (alarm) => ({
      ...alarm,
      ...closed(0),
    }));
    await tx.update(logbookEntries, eq(logbookEntries.id, shared.id), {
      deleted: true,
    });
  });
  expect(await replica.page()).toMatchObject({
    logbook: [],
    removed: { logbook: [shared.id] },
  });
});
