import { expect, test } from 'vitest';

import { newPhone, newRailway } from './support/phone';
import { textsOn } from './support/server';
import { assetRow, copiesOf, syncWith } from './support/network-pages';

const nationalNetwork = () => ({
  assets: Array.from({ length: 50_000 }, (_, n) => assetRow(n)),
});
const used = ({ values }) =>
  [...values.values()].reduce((sum, { length }) => sum + length, 0);
const cacheKeys = ({ values }) =>
  [...values.keys()].filter((key) => key.startsWith('cache/'));

async function setUp(records = {}, options) {
  const railway = await newRailway();
  // A minor fault alerts nobody, so no job changes its alarm later.
  const alarm = await railway.raise({ severity: 'minor' });
  const phone = await newPhone(railway, railway.maintainer, options);
  await syncWith(phone, records);
  await phone.cached();
  return { railway, alarm, phone };
}

async function restartOffline(phone) {
  phone.goOffline();
  await phone.restart();
}

test('50,000 assets fit Android’s value limit, and a change rewrites little', async () => {
  const { phone } = await setUp(nationalNetwork());
  const before = new Set(cacheKeys(phone.disk));

  await syncWith(phone, { assets: [assetRow(31_000, 'failed')] });
  await phone.cached();
  await restartOffline(phone);

  const rewritten = cacheKeys(phone.disk).filter((key) => !before.has(key));
  expect(rewritten).toHaveLength(1);
  expect(phone.view.assets.all()).toHaveLength(50_003);
  expect(phone.view.assets.get('A31000').status).toBe('failed');
});

test('a record larger than a value is cut, between whole characters', async () => {
  const { alarm, phone } = await setUp();
  const huge = copiesOf(alarm, 2, (index) => ({
    description: 'x'.repeat(index + 1) + '🚦'.repeat(700_000),
  }));
  await syncWith(phone, { alarms: huge });
  await phone.cached();
  await restartOffline(phone);

  for (const { id, description } of huge) {
    expect(phone.view.alarms.get(id).description === description).toBe(true);
  }
});

test('on a full disk the cache gives way to the queue: first its reserve, then itself', async () => {
  const timing = { firstRetry: 500, longestRetry: 60_000 };
  const { railway, phone } = await setUp(nationalNetwork(), { timing });
  await restartOffline(phone);
  phone.disk.capacity = used(phone.disk);
  const text = 'x'.repeat(4000);

  await phone.log(text);
  await phone.restart();
  expect(phone.view.assets.all()).toHaveLength(50_003);

  for (let count = 1; count < 70; count++) await phone.log(text);
  expect(cacheKeys(phone.disk)).toEqual([]);
  await phone.restart();
  phone.goOnline();
  await phone.settle();
  expect(await textsOn(railway)).toHaveLength(70);
});

test('a write that cannot be stored at all fails at once', async () => {
  const { alarm, phone } = await setUp();
  phone.disk.capacity = 0;

  const { error } = await phone.core.enqueue({
    kind: 'acknowledge',
    alarmId: alarm.id,
    updatedAt: alarm.updatedAt,
  });

  expect(error.kind).toBe('storageFull');
  expect(phone.view.alarms.get(alarm.id).state).toBe('raised');
  await expect.poll(() => phone.view.isCacheBehind).toBe(true);
});

test.each([
  ['cut short', (values, key) => values.set(key, values.get(key).slice(0, -9))],
  ['missing', (values, key) => values.delete(key)],
])(
  'a cache with a part %s is fetched again, and the queue is left alone',
  async (_, damage) => {
    const { railway, alarm, phone } = await setUp();
    await restartOffline(phone);
    await phone.log('Survives');
    const intact = new Map(phone.disk.values);

    for (const key of cacheKeys(phone.disk)) {
      phone.kill();
      phone.disk.values = new Map(intact);
      damage(phone.disk.values, key);
      await phone.start();
      expect(phone.view.lastSyncAt).toBeNull();
      expect(phone.waiting).toHaveLength(1);
    }
    phone.goOnline();
    await phone.settle();

    expect(phone.view.alarms.get(alarm.id)).toBeDefined();
    expect(await textsOn(railway)).toEqual(['Survives']);
  },
);

test('killed at any step of a save, the cache matches its cursor', async () => {
  let disks = [];
  const adjust = ({ storage, disk }) => ({
    storage: {
      ...storage,
      async set(key, value) {
        await storage.set(key, value);
        disks.push(new Map(disk.values));
      },
    },
  });
  const { railway, phone } = await setUp({}, { adjust });
  disks = [];
  const added = await railway.raise({ assetId: 'S1' });
  await phone.settle();
  await phone.cached();
  const steps = [...disks];
  expect(steps.length).toBeGreaterThan(2);

  for (const values of steps) {
    phone.goOffline();
    phone.kill();
    phone.disk.values = values;
    await phone.start();
    expect(phone.view.lastSyncAt).not.toBeNull();
    expect(phone.view.assets.get('S1').status === 'failed').toBe(
      phone.view.alarms.get(added.id) !== undefined,
    );
    phone.goOnline();
    await phone.settle();
    expect(phone.view.alarms.get(added.id)).toBeDefined();
  }
});

test('old closed alarms are pruned, unless they still need attention', async () => {
  const { alarm, phone } = await setUp();
  const closed = (daysAgo, fields) => () => {
    const at = new Date(Date.now() - daysAgo * 86_400_000).toISOString();
    return { state: 'closed', closedAt: at, clearedAt: at, ...fields };
  };
  const needed = [
    ...copiesOf(alarm, 1, closed(90, { clearedAt: null })),
    ...copiesOf(alarm, 1, closed(90, { workOrderSync: 'failed' })),
  ];
  const [old] = copiesOf(alarm, 1, closed(31));
  await syncWith(phone, { alarms: [old, ...needed] });
  await expect.poll(() => phone.view.alarms.get(old.id)).toBeUndefined();

  await syncWith(phone, { alarms: copiesOf(alarm, 1200, closed(1)) });
  await expect.poll(() => phone.view.alarms.all().length).toBe(1003);
  for (const { id } of needed) expect(phone.view.alarms.get(id)).toBeDefined();
});
