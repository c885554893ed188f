import { logbookApi } from '@fault-tracker/contract';
import { expect, test } from 'vitest';

import {
  act,
  eventOf,
  minutesAgo,
  newRailway,
  queuedFor,
} from '../support/railway';

const age = (time) => Math.round((Date.now() - Date.parse(time)) / 60_000);

test('a repair without signal lands with the times it was done at', async () => {
  const { raise, post, maintainer } = await newRailway();
  const seen = await raise();
  await post(eventOf('clear', { at: minutesAgo(25) }));

  const log = (waited) =>
    maintainer.call(logbookApi.create, {
      body: {
        assetId: 'P1',
        alarmId: seen.id,
        text: 'Done',
        ...queuedFor(waited),
      },
    });

  // One entry overtakes the acknowledgement, and the close overtakes the other.
  const early = await log(40);
  await act(maintainer, 'acknowledge', seen, queuedFor(50));
  const { body } = await act(maintainer, 'close', seen, queuedFor(20));
  const late = await log(30);
  const times = [
    body.acknowledgedAt,
    early.createdAt,
    late.createdAt,
    body.closedAt,
  ];
  expect(times.map(age)).toEqual([50, 40, 30, 20]);
});

test("an action is not before the raise or the user's last, nor after now", async () => {
  const { raise, maintainer, colleague } = await newRailway();
  const alarm = await raise();
  const lastEventAfter = async (user, action, waited) => {
    const { body } = await act(user, action, alarm, queuedFor(waited));
    return age(body.events.findLast(({ actorId }) => actorId).at);
  };
  expect(await lastEventAfter(maintainer, 'acknowledge', 500)).toBe(60);
  expect(await lastEventAfter(colleague, 'start', -500)).toBe(0);
  expect(await lastEventAfter(maintainer, 'start', 10)).toBe(10);
  expect(await lastEventAfter(maintainer, 'close', 40)).toBe(10);
});
