import { describe, expect, test } from 'vitest';

import { spellsOf } from '../../src/features/alarms/spells';
import { clear, inMemoryAsset, minute, raise } from './in-memory-asset';

const reasons = ({ news }) =>
  news.map(({ reason, alarm }) => `${reason} ${alarm.notice}`);

describe('a repeated raise', () => {
  test('counts on the open alarm and alerts nobody', () => {
    const it = inMemoryAsset().feed(raise(0), raise(30));
    expect(it.alarms).toMatchObject([{ occurrences: 2, raisedAt: minute(0) }]);
    expect(reasons(it)).toEqual(['raised 1']);
  });

  test('raises the severity but never lowers it', () => {
    const it = inMemoryAsset().feed(
      ...['info', 'minor', 'major', 'critical', 'minor'].map((severity, at) =>
        raise(at, severity),
      ),
    );
    expect(it.alarm.severity).toBe('critical');
    expect(reasons(it)).toEqual(['worsened 2', 'worsened 3']);
  });

  test('of another fault code is another alarm', () => {
    const it = inMemoryAsset().feed(raise(0), raise(1, 'major', 'SLOW'));
    expect(it.alarms).toHaveLength(2);
  });
});

describe('a raise after the clear', () => {
  const inProgressThenCleared = () =>
    inMemoryAsset().feed(raise(0)).act('start', 1).feed(clear(2));

  test('reopens the alarm as raised and alerts again', () => {
    const it = inProgressThenCleared().feed(raise(10));
    expect(it.alarms).toMatchObject([
      {
        state: 'raised',
        acknowledgedAt: null,
        clearedAt: null,
        assigneeId: 'maintainer',
      },
    ]);
    expect(reasons(it)).toEqual(['raised 1', 'returned 2']);
  });

  test('is chatter within 10 minutes of the last alert', () => {
    const it = inProgressThenCleared().feed(raise(9.99));
    expect(it.alarm).toMatchObject({ state: 'in_progress', clearedAt: null });
    expect(reasons(it)).toEqual(['raised 1']);
  });

  test('alerts every 10 minutes while the chatter lasts', () => {
    const it = inMemoryAsset();
    for (let at = 0; at < 25; at++) it.feed(raise(at), clear(at + 0.5));
    expect(reasons(it)).toEqual(['raised 1', 'returned 2', 'returned 3']);
    expect(spellsOf(it.alarm.signals)).toHaveLength(25);
  });

  test('keeps an acknowledgement made while it was cleared', () => {
    const it = inMemoryAsset().feed(raise(0), clear(1)).act('acknowledge', 2);
    expect(it.feed(raise(3)).alarm.state).toBe('acknowledged');
  });

  test('alerts even as chatter when it is worse', () => {
    const it = inMemoryAsset().feed(raise(0, 'major'), clear(1), raise(2));
    expect(reasons(it)).toEqual(['raised 1', 'worsened 2']);
  });
});

describe('late events', () => {
  test('a raise after its own clear is recorded as a cleared alarm', () => {
    const it = inMemoryAsset().feed(clear(5), raise(0));
    expect(it.alarms).toMatchObject([
      { state: 'cleared', raisedAt: minute(0), clearedAt: minute(5) },
    ]);
    expect(it.asset.status).toBe('ok');
  });

  test('an old clear leaves a newer raise standing', () => {
    const it = inMemoryAsset().feed(raise(5), clear(4));
    expect(it.alarm.state).toBe('raised');
  });

  test.each([
    [[raise(5), clear(5)]],
    [[clear(5), raise(5)]],
    [[raise(0), clear(5), raise(5)]],
  ])('a raise wins a tie', (events) => {
    expect(inMemoryAsset().feed(...events).alarm.clearedAt).toBeNull();
  });
});

describe('after the close', () => {
  const closedWhileFailing = () =>
    inMemoryAsset().feed(raise(0)).act('acknowledge', 1).act('close', 20);

  test('the asset stays failed until the feed clears it', () => {
    const it = closedWhileFailing().feed([]);
    expect(it.asset.status).toBe('failed');
    it.feed(clear(30));
    expect(it.alarm).toMatchObject({ state: 'closed', clearedAt: minute(30) });
    expect(it.asset.status).toBe('ok');
  });

  test('a repeat dated before it makes no new alarm', () => {
    const it = closedWhileFailing().feed(raise(15), raise(20), raise(-5));
    expect(it.alarms).toMatchObject([
      { state: 'closed', occurrences: 4, raisedAt: minute(0) },
    ]);
    expect(reasons(it)).toEqual(['raised 1']);
  });

  test('a raise dated after it does, and one clear ends both', () => {
    const it = closedWhileFailing().feed(raise(21), raise(15), clear(30));
    expect(it.alarms).toMatchObject([
      { state: 'closed', occurrences: 2, clearedAt: minute(30) },
      { state: 'cleared', occurrences: 1, raisedAt: minute(21) },
    ]);
    expect(reasons(it)).toEqual(['raised 1', 'raised 1']);
  });

  test('a return dated before it makes a new alarm, even as chatter', () => {
    const it = inMemoryAsset().feed(raise(0), clear(1)).act('close', 3);
    expect(it.feed(raise(2)).alarms).toMatchObject([
      { state: 'closed', clearedAt: minute(1) },
      { state: 'raised', raisedAt: minute(2) },
    ]);
    expect(reasons(it)).toEqual(['raised 1', 'raised 1']);
  });

  test('a worsening dated before it makes a new alarm', () => {
    const it = inMemoryAsset().feed(raise(0, 'minor')).act('close', 20);
    expect(it.feed(raise(19)).alarms).toMatchObject([
      { state: 'closed', severity: 'minor' },
      { state: 'raised', severity: 'critical' },
    ]);
    expect(reasons(it)).toEqual(['raised 1']);
  });

  test('a late repeat within its spell counts on it', () => {
    const it = inMemoryAsset().feed(raise(0), clear(5)).act('close', 6);
    expect(it.feed(raise(3)).alarms).toMatchObject([{ occurrences: 2 }]);
  });
});

test('a worsening to major makes an alarm raised again, with its assignee', () => {
  const it = inMemoryAsset().feed(raise(0, 'info')).act('start', 1);
  expect(it.feed(raise(2, 'minor')).alarm.state).toBe('in_progress');
  expect(it.feed(raise(3, 'major')).alarm).toMatchObject({
    state: 'raised',
    acknowledgedAt: null,
    assigneeId: 'maintainer',
  });
});

test('fault codes are compared without regard to letter case', () => {
  const it = inMemoryAsset().feed(raise(0), raise(1, 'critical', 'no-det'));
  expect(it.feed(clear(2, 'No-Det')).alarms).toMatchObject([
    { faultCode: 'NO-DET', occurrences: 2, state: 'cleared' },
  ]);
});
