import { expect, test } from 'vitest';

import { act, eventOf, minutesAgo, newRailway } from '../support/railway';

test('of two who acknowledge at once, one is told of the other', async () => {
  const { raise, maintainer, colleague } = await newRailway();
  const alarm = await raise();
  const rivals = [maintainer, colleague];
  const replies = await Promise.all(
    rivals.map((user) => act(user, 'acknowledge', alarm)),
  );
  const won = replies.findIndex(({ status }) => status === 200);
  expect(replies[1 - won].body).toMatchObject({
    status: 409,
    code: 'conflict',
    current: { assigneeId: rivals[won].id },
    changedBy: {
      kind: 'acknowledged',
      userId: rivals[won].id,
      displayName: rivals[won].user.displayName,
      at: replies[won].body.acknowledgedAt,
    },
  });
});

test('a close that lost to a handover can be made again', async () => {
  const { raise, maintainer, colleague, manager } = await newRailway();
  const { body: seen } = await act(maintainer, 'acknowledge', await raise());
  await act(manager, 'assign', seen, { assigneeId: colleague.id });
  const { body: refusal } = await act(maintainer, 'close', seen);
  expect(refusal.changedBy).toMatchObject({ kind: 'assigned' });
  expect((await act(maintainer, 'close', refusal.current)).status).toBe(200);
});

test('a close conflicts while a fault that came back is live', async () => {
  const { raise, post, maintainer } = await newRailway();
  const { body: seen } = await act(maintainer, 'acknowledge', await raise());
  await post(eventOf('clear', { at: minutesAgo(30) }));
  await post(eventOf('raise', { at: minutesAgo(20) }));
  expect((await act(maintainer, 'close', seen)).body.changedBy).toMatchObject({
    kind: 'returned',
    userId: null,
  });
  await post(eventOf('clear'));
  expect((await act(maintainer, 'close', seen)).status).toBe(200);
});

test('a close whose reply was lost succeeds again, once', async () => {
  const { raise, manager } = await newRailway();
  const alarm = await raise({ severity: 'minor' });
  const first = await act(manager, 'close', alarm, {}, 'key');
  const second = await act(manager, 'close', alarm, {}, 'key');
  expect([second.status, second.body]).toEqual([200, first.body]);
});

test('acknowledging twice, with no key, changes nothing', async () => {
  const { raise, maintainer } = await newRailway();
  const alarm = await raise({ severity: 'minor' });
  const first = await act(maintainer, 'acknowledge', alarm);
  const second = await act(maintainer, 'acknowledge', alarm);
  expect([second.status, second.body]).toEqual([200, first.body]);
});
