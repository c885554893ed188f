import { describe, expect, test } from 'vitest';

import { clear, inMemoryAsset, minute, raise, status } from './in-memory-asset';

const DAY = 24 * 60;
const lastEvent = ({ alarm }) => alarm.events.at(-1);

describe("monitoring's clock steps back", () => {
  test('a failed status is believed, and a later ok ends it', () => {
    const it = inMemoryAsset().feed(status(100, 'ok'));
    it.at(111).feed(status(51, 'failed'));
    expect([it.asset.status, it.news.length]).toEqual(['failed', 1]);
    expect(lastEvent(it)).toMatchObject({
      at: minute(111),
      doubtfulTime: true,
    });

    it.at(115).feed(status(55, 'ok'));
    expect(it.alarm.clearedAt).toBe(minute(115));
  });

  test('a raise is believed, and a later clear ends it', () => {
    const it = inMemoryAsset().feed(raise(90), clear(100));
    it.at(111).feed(raise(51));
    expect(it.alarm).toMatchObject({ state: 'raised', raisedAt: minute(90) });
    expect(lastEvent(it)).toMatchObject({
      at: minute(111),
      doubtfulTime: true,
    });

    it.at(115).feed(clear(55));
    expect(it.alarm.clearedAt).toBe(minute(115));
  });

  test('within 10 minutes of a clear, a raise still alerts', () => {
    const it = inMemoryAsset().feed(raise(90), clear(100)).act('close', 101);
    it.at(110).feed(raise(50));
    expect([it.alarm.state, it.news.length]).toEqual(['cleared', 2]);
  });

  test('by years, a raise is believed at once', () => {
    const it = inMemoryAsset().feed(clear(100), raise(-9000 * DAY));
    expect(it.alarms).toMatchObject([
      { state: 'raised', raisedAt: minute(100) },
    ]);
  });

  test.each([raise(-9000 * DAY), status(-9000 * DAY, 'failed')])(
    'by years, a first failure is dated at its arrival',
    (failure) => {
      const it = inMemoryAsset().at(100).feed(failure);
      expect([it.alarm.raisedAt, it.news.length]).toEqual([minute(100), 1]);
      expect(lastEvent(it).doubtfulTime).toBe(true);

      const end = -9000 * DAY + 5;
      it.at(105).feed([clear(end), status(end, 'ok')]);
      expect(it.alarm.clearedAt).toBe(minute(105));
    },
  );

  test('by years, a raise after a close is no repeat of the closed alarm', () => {
    const it = inMemoryAsset().feed(raise(0)).act('close', 10);
    it.at(20).feed(raise(-9000 * DAY));
    expect([it.alarm.state, it.news.length]).toEqual(['raised', 2]);
  });

  test('a repeat moves raisedAt back by a day at most', () => {
    const it = inMemoryAsset().feed(raise(0), raise(-DAY), raise(-DAY - 1));
    expect(it.alarm).toMatchObject({ raisedAt: minute(-DAY), occurrences: 3 });
  });
});

describe("monitoring's clock is fast", () => {
  test('no time is shown in the future, and stated times keep their order', () => {
    const it = inMemoryAsset().at(0).feed(raise(2));
    expect(it.at(0.5).feed(clear(1.9)).alarm).toMatchObject({
      raisedAt: minute(0),
      clearedAt: null,
    });
    expect(it.at(1).feed(clear(3)).alarm.clearedAt).toBe(minute(1));
  });

  test.each([60, 3 * DAY])('by %i minutes, a batch keeps its order', (by) => {
    const it = inMemoryAsset().at(0);
    expect(it.feed([clear(by + 1), raise(by)]).alarm.state).toBe('cleared');
  });

  test('by more than a day, a time counts as the arrival', () => {
    const it = inMemoryAsset()
      .at(0)
      .feed(raise(DAY + 1));
    expect(it.at(1).feed(clear(1)).alarm.state).toBe('cleared');
  });
});

describe('history', () => {
  test.each([
    [[[raise(0), clear(1)]]],
    [[clear(1), raise(0)]],
    [[[status(0, 'failed'), status(1, 'ok')]]],
  ])('is recorded and wakes nobody, but a live return does', (batches) => {
    const it = inMemoryAsset()
      .at(120 * DAY)
      .feed(...batches);
    expect(it.alarms).toMatchObject([
      { raisedAt: minute(0), state: 'cleared' },
    ]);
    expect(it.news).toEqual([]);
    it.feed(raise(2, 'critical', it.alarm.faultCode));
    expect(it.news).toMatchObject([{ reason: 'returned' }]);
  });

  test('does not use up the worsening of a live alarm', () => {
    const it = inMemoryAsset().feed(raise(200, 'minor'), [raise(0), clear(1)]);
    expect(it.news).toEqual([]);
    expect(it.feed(raise(201)).news).toMatchObject([{ reason: 'worsened' }]);
  });
});

describe("the server's clock was a day fast", () => {
  test('at a close, which hides no later raise', () => {
    const it = inMemoryAsset().feed(raise(0)).act('close', DAY);
    expect(it.at(5).feed(raise(5)).alarm.state).toBe('raised');
  });

  test('at a clear, which hides no later raise', () => {
    const it = inMemoryAsset().feed(raise(0), clear(DAY));
    it.at(20).feed(raise(20));
    expect([it.alarm.state, it.news.length]).toEqual(['raised', 2]);
  });

  test.each([
    [raise(DAY), clear(5)],
    [status(DAY, 'failed'), status(5, 'ok')],
  ])('at a failure, which can still end', (failure, end) => {
    const it = inMemoryAsset().feed(failure).at(5).feed(end);
    expect([it.asset.status, it.alarm.clearedAt]).toEqual(['ok', minute(5)]);
    expect(it.alarm.raisedAt < minute(5)).toBe(true);
  });
});

test('a slow server clock lets no stale clear end a fault', () => {
  const it = inMemoryAsset().feed(raise(10));
  it.at(12 - DAY).feed(raise(13));
  expect(it.at(14).feed(clear(9)).alarm.clearedAt).toBeNull();
});

test('good news that was stored without its arrival overrules nothing', () => {
  const it = inMemoryAsset().at(11);
  const at = Date.parse(minute(10));
  it.asset.monitoring = {
    reported: { status: 'ok', at },
    clears: [['NO-DET', at]],
  };
  expect(it.feed(status(9, 'failed'), raise(9)).alarms).toMatchObject([
    { state: 'raised' },
    { state: 'raised' },
  ]);
});
