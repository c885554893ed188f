import { feedApi } from '@fault-tracker/contract';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { assets, assetStatuses } from '../../src/features/assets/tables';
import { readFeedHealth } from '../../src/features/feed/health';
import { forgetOldEvents } from '../../src/features/feed/seen-events';
import {
  pointsSamples,
  rejectedEvents,
  seenEvents,
} from '../../src/features/feed/tables';
import { eventOf, minutesAgo, newRailway } from '../support/railway';

const aThrow = (fields) =>
  eventOf('throw', {
    direction: 'normal',
    throwTimeMs: 3200.5,
    peakCurrentA: 4.2,
    ...fields,
  });

test('an event counts once, in one batch, in two, or in two at once', async () => {
  const { post, alarms } = await newRailway();
  const event = eventOf('raise');
  const results = await Promise.all([post(event, event), post(event)]);
  expect(results[0].accepted + results[1].accepted).toBe(1);
  expect(results[0].duplicates + results[1].duplicates).toBe(2);
  expect(await alarms()).toMatchObject([
    {
      state: 'raised',
      occurrences: 1,
      reference: expect.stringMatching(/^[A-HJ-NP-Z2-9]{10}$/),
    },
  ]);
});

test('bad events are named and kept, and spare their batch', async () => {
  const { post, scope, alarms } = await newRailway();
  await scope.write((tx) =>
    tx.update(assets, eq(assets.id, 'P2'), { retired: true }),
  );
  const unknown = eventOf('raise', { assetId: 'X9' });
  const result = await post(
    unknown,
    eventOf('raise', { severity: 'awful' }),
    null,
    eventOf('raise', { eventId: 'a\0b', assetId: '\ud800' }),
    eventOf('raise', { assetId: 'north' }),
    eventOf('raise', { assetId: 'P2' }),
    aThrow({ assetId: 'S1' }),
    eventOf('clear', { assetId: 'P2' }),
    eventOf('raise'),
  );

  expect(result.accepted).toBe(2);
  expect(result.rejected.map(({ index, code }) => `${index} ${code}`)).toEqual([
    '0 unknown_asset',
    '1 invalid_event',
    '2 invalid_event',
    '3 invalid_event',
    '4 not_an_asset',
    '5 retired_asset',
    '6 not_points',
  ]);
  expect(result.rejected[1].detail).toMatch(/^severity: /);
  expect(await alarms()).toHaveLength(1);
  expect((await readFeedHealth(scope, 60_000)).rejectedCount).toBe(7);
  expect((await post({ ...unknown, assetId: 'S1' })).accepted).toBe(1);
});

test('only the newest 1,000 rejections are kept', async () => {
  const { post, scope } = await newRailway();
  await post(...Array(1000).fill('junk'));
  await post(eventOf('raise', { assetId: 'X9' }));
  const kept = await scope.select(rejectedEvents);
  expect(kept).toHaveLength(1000);
  expect(kept.filter(({ assetId }) => assetId === 'X9')).toHaveLength(1);
});

test('more than 1,000 events are refused whole', async () => {
  const { feed, alarms } = await newRailway();
  const events = Array.from({ length: 1001 }, () => eventOf('raise'));
  const { status } = await feed.send(feedApi.events, { body: { events } });
  expect(status).toBe(413);
  expect(await alarms()).toEqual([]);
});

test('a throw is a sample, and says nothing of the status', async () => {
  const { post, scope, statusOf } = await newRailway();
  const event = aThrow({ at: '2026-03-01T12:00:00+02:00' });
  await post(event, event);
  expect(await scope.select(pointsSamples)).toMatchObject([
    { assetId: 'P1', at: '2026-03-01T10:00:00.000Z', throwTimeMs: 3200.5 },
  ]);
  expect(await statusOf('P1')).toBe('unknown');
});

test('an empty batch is a heartbeat', async () => {
  const { post, scope } = await newRailway();
  const silent = async (afterMs) =>
    (await readFeedHealth(scope, afterMs)).silent;
  expect(await silent(600_000)).toBe(true);
  expect(await post()).toEqual({ accepted: 0, duplicates: 0, rejected: [] });
  expect(await silent(600_000)).toBe(false);
  await expect.poll(() => silent(1)).toBe(true);
});

test('a repeated status sends phones nothing', async () => {
  const { post, scope } = await newRailway();
  await post(eventOf('status', { status: 'ok', at: minutesAgo(1) }));
  const statuses = () => scope.select(assetStatuses).orderBy(assetStatuses.id);
  const before = await statuses();
  await post(eventOf('status', { status: 'ok' }));
  expect(await statuses()).toEqual(before);
});

test('event ids are forgotten after 30 days', async () => {
  const { scope } = await newRailway();
  await scope.write((tx) =>
    tx.insertMany(seenEvents, [
      { eventId: 'old', receivedAt: minutesAgo(31 * 24 * 60) },
      { eventId: 'recent', receivedAt: minutesAgo(29 * 24 * 60) },
    ]),
  );
  await forgetOldEvents(scope);
  expect(await scope.select(seenEvents)).toMatchObject([{ eventId: 'recent' }]);
});
