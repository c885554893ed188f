import { feedApi } from '@fault-tracker/contract';
import { feedAdminApi } from '@fault-tracker/contract/admin';
import { expect, test } from 'vitest';

import { messages } from '../../src/features/alerts/tables';
import { seenEvents } from '../../src/features/feed/tables';
import { clientOf } from '../support';
import { eventOf, newRailway } from '../support/railway';
import { startTimedServer } from '../support/server';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

async function timedRailway() {
  const { server, clock } = await startTimedServer();
  const railway = await newRailway({}, server);
  const { admin, manager, scope } = railway;
  return {
    ...railway,
    clock,
    health: () => admin.call(feedAdminApi.health),
    async addKey(name) {
      const key = await admin.call(feedAdminApi.createKey, { body: { name } });
      return { id: key.id, ...clientOf(server.url, key.secret) };
    },
    async toldToManager() {
      const all = await scope.select(messages).orderBy(messages.sentAt);
      return all
        .filter(({ userIds }) => userIds.includes(manager.id))
        .map(({ texts: { en } }) => `${en.title} ${en.body}`);
    },
  };
}

test('each key is judged by itself, and managers hear once an hour at most', async () => {
  const { post, clock, health, addKey, admin, toldToManager } =
    await timedRailway();
  const depot = await addKey('Depot');
  const callFromDepot = () =>
    depot.call(feedApi.events, { body: { events: [] } });
  async function pass(minutes) {
    for (let left = minutes; left > 0; left -= 6) {
      await post();
      await clock.advance(6 * MINUTE);
    }
  }
  expect(await health()).toMatchObject({ silent: true, lastContactAt: null });

  await callFromDepot();
  const { lastContactAt } = await health();
  await pass(6);
  expect((await health()).silent).toBe(false);
  await pass(6);
  expect(await health()).toMatchObject({
    silentKeys: ['Depot'],
    lastContactAt,
  });
  expect(await toldToManager()).toEqual([expect.stringContaining('Depot')]);

  await callFromDepot();
  await pass(48);
  expect(await toldToManager()).toHaveLength(1);
  await pass(84);
  expect(await toldToManager()).toHaveLength(2);

  await admin.call(feedAdminApi.revokeKey, { params: { id: depot.id } });
  expect((await health()).silent).toBe(false);
});

test('a call dated by a fast server clock hides no silence', async () => {
  const { post, clock, health, toldToManager } = await timedRailway();
  await clock.jump(DAY);
  await post();
  await clock.jump(-DAY);
  await clock.advance(13 * MINUTE);
  expect((await health()).silent).toBe(true);
  expect(await toldToManager()).toHaveLength(1);
});

test('a webhook key is silent only once it has sent a heartbeat', async () => {
  const { feed, clock, health } = await timedRailway();
  async function isSilentAfter(labels) {
    await feed.call(feedApi.alertmanager, { body: { alerts: [{ labels }] } });
    await clock.jump(11 * MINUTE);
    return (await health()).silent;
  }
  expect(await isSilentAfter({ alertname: 'A', asset_id: 'P1' })).toBe(false);
  expect(await isSilentAfter({ alertname: 'Watchdog' })).toBe(true);
  expect((await health()).rejectedCount).toBe(0);
});

test('managers hear of a lost serious raise, once an hour at most', async () => {
  const { post, feed, clock, health, toldToManager } = await timedRailway();
  await post(eventOf('raise', { assetId: 'X1', severity: 'minor' }));
  await post(eventOf('clear', { assetId: 'X1' }));
  expect(await toldToManager()).toEqual([]);

  await post(eventOf('raise', { assetId: 'X2' }));
  await post(eventOf('raise', { assetId: 'X3' }));
  expect(await toldToManager()).toEqual([expect.stringContaining('X2')]);

  await clock.jump(60 * MINUTE);
  await feed.request('/api/feed/events', {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: '{"events": [',
  });
  expect(await toldToManager()).toContainEqual(expect.stringContaining('JSON'));
  expect((await health()).rejectedCount).toBe(5);
});

test('events are forgotten after 30 days', async () => {
  const { post, clock, scope } = await timedRailway();
  await post(eventOf('clear'));
  await clock.jump(29 * DAY);
  await post(eventOf('clear', { eventId: 'recent' }));
  // The nightly job counts ages up to when it was due.
  for (let day = 0; day < 3; day++) {
    await clock.settle();
    await clock.jump(DAY);
  }
  await clock.settle();
  expect(await scope.select(seenEvents)).toMatchObject([{ eventId: 'recent' }]);
});
