import { feedApi } from '@fault-tracker/contract';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { assets, assetStatuses } from '../../src/features/assets/tables';
import { readFeedHealth } from '../../src/features/feed/health';
import { pointsSamples, rejectedEvents } from '../../src/features/feed/tables';
import { addToTree } from '../support/asset-tree';
import { eventOf, minutesAgo, newRailway } from '../support/railway';

const addSignals = (scope, ids) =>
  scope.write((tx) =>
    addToTree(
      tx,
      ids.map((id) => ({
        id,
        parentId: 'quarry-signals',
        level: 'asset',
        name: id,
        lat: 60,
        lng: 25,
      })),
    ),
  );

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
  expect((await readFeedHealth(scope, scope.now, 60_000)).rejectedCount).toBe(
    7,
  );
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
  const { feed, alarms, scope } = await newRailway();
  const events = Array.from({ length: 1001 }, () => eventOf('raise'));
  const { status } = await feed.send(feedApi.events, { body: { events } });
  expect(status).toBe(413);
  expect(await scope.select(rejectedEvents)).toMatchObject([
    { code: 'refused_call', detail: 'events: At most 1000 in a batch' },
  ]);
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

test('a repeated status sends phones nothing', async () => {
  const { post, scope } = await newRailway();
  await post(eventOf('status', { status: 'ok', at: minutesAgo(1) }));
  const statuses = () => scope.select(assetStatuses).orderBy(assetStatuses.id);
  const before = await statuses();
  await post(eventOf('status', { status: 'ok' }));
  expect(await statuses()).toEqual(before);
});

test('an id that is used again for other content is a new event', async () => {
  const { post, statusOf } = await newRailway();
  const ok = eventOf('status', { status: 'ok', eventId: '1' });
  await post(ok);
  expect(await post(eventOf('raise', { eventId: '1' }), ok)).toMatchObject({
    accepted: 1,
    duplicates: 1,
  });
  expect(await statusOf('P1')).toBe('failed');
});

test.each([
  [{ kind: 'Raise', severity: ' CRITICAL' }, { severity: 'critical' }],
  [{ assetId: 'p1' }, { assetId: 'P1' }],
  [{ assetId: 4711, eventId: 7, faultCode: 12 }, { assetId: '4711' }],
  [{ description: undefined }, { description: 'PTS-NO-DET' }],
  [{ description: ' ' }, { description: 'PTS-NO-DET' }],
  [{ description: 'a\0b' }, { description: 'a b' }],
  [{ description: 'x'.repeat(1001) }, { description: `${'x'.repeat(999)}…` }],
])('a fault is not refused for its form (%#)', async (fields, expected) => {
  const { post, alarms, scope } = await newRailway();
  await addSignals(scope, ['4711']);
  await post(eventOf('raise', fields));
  expect(await alarms()).toMatchObject([expected]);
});

test('an id in another case is refused where two assets fit', async () => {
  const { post, scope } = await newRailway();
  await addSignals(scope, ['Sig', 'SIG']);
  expect(await post(eventOf('raise', { assetId: 'sig' }))).toMatchObject({
    rejected: [{ code: 'unknown_asset' }],
  });
});

test.each([
  '"__proto__": { "a": 1 }',
  '"constructor": { "prototype": {} }',
  `"extra": ${'['.repeat(100)}${']'.repeat(100)}`,
])('an odd field does not fail its batch (%#)', async (field) => {
  const { feed, alarms } = await newRailway();
  const event = JSON.stringify(eventOf('raise')).replace('{', `{${field},`);
  await feed.request('/api/feed/events', {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: `{"events": [${event}]}`,
  });
  expect(await alarms()).toHaveLength(1);
});
