import { expect, test } from 'vitest';

import { act, eventOf, minutesAgo, newRailway } from '../support/railway';

const reason = 'The sensor was removed';

test("a manager's clear ends every alarm of the fault, until it is raised again", async () => {
  const { raise, alarms, manager, maintainer, statusOf } = await newRailway();
  await act(manager, 'close', await raise({ severity: 'major' }));
  const open = await raise();
  expect((await act(maintainer, 'clear', open, { reason })).status).toBe(403);
  expect((await act(manager, 'clear', open, { reason: '' })).status).toBe(400);

  const { body } = await act(manager, 'clear', open, { reason });
  expect(body.state).toBe('cleared');
  for (const { events } of await alarms()) {
    expect(events).toContainEqual(
      expect.objectContaining({ reason, actorId: manager.id }),
    );
  }
  expect(await statusOf('P1')).toBe('ok');
  expect((await act(manager, 'clear', body, { reason })).status).toBe(409);

  expect(await raise()).toMatchObject({ id: open.id, state: 'raised' });
});

test('it ends a failed status too', async () => {
  const { post, alarms, manager, statusOf } = await newRailway();
  await post(eventOf('status', { status: 'failed', at: minutesAgo(30) }));
  await act(manager, 'clear', (await alarms())[0], { reason });
  expect(await statusOf('P1')).toBe('ok');
  await post(eventOf('status', { status: 'failed' }));
  expect(await alarms()).toMatchObject([{ state: 'raised' }]);
});

test('it conflicts with a worsening that the manager has not seen', async () => {
  const { raise, manager } = await newRailway();
  const seen = await raise({ severity: 'minor' });
  await raise();
  const { body } = await act(manager, 'clear', seen, { reason });
  expect(body.changedBy.kind).toBe('worsened');
});
