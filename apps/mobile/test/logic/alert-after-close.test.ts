import { expect, test } from 'vitest';

import { announcementsSince } from '../../src/features/alerts/domain/replica-news';
import { aClosedAlarm, aUser, minutesAgo } from '../support/records';

test('a closed alarm is announced only when its fault is back', () => {
  const closed = aClosedAlarm(1, { notice: 1 });
  const at = minutesAgo(1);
  const returned = {
    kind: 'returned',
    chatter: false,
    at,
    recordedAt: at,
    actorId: null,
  };
  const back = {
    ...closed,
    notice: 2,
    clearedAt: null,
    events: [...closed.events, returned],
  };
  const noticesOf = (before, alarm) =>
    announcementsSince(new Map(before.map((known) => [known.id, known])), {
      user: aUser({ role: 'manager' }),
      alarms: [alarm],
      assetOf: () => undefined,
    }).map(({ notice }) => notice);

  expect(noticesOf([closed], back)).toEqual([2]);
  expect(noticesOf([closed], { ...closed, workOrderSync: 'sent' })).toEqual([]);
  expect(noticesOf([], closed)).toEqual([]);
});
