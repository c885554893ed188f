import { plannedWorkApi, syncApi } from '@fault-tracker/contract';
import { expect, test } from 'vitest';

import { act, eventOf, minutesAgo, newRailway } from '../support/railway';
import { timedRailway } from './support';

const work = { nodeId: 'harbour', reason: 'Tamping' };

test('planned work silences its node, and its end alerts what is live and untaken', async () => {
  const { addPhone, raise, post, manager, notified, wait, inMinutes } =
    await timedRailway();
  const phone = await addPhone({ areaIds: ['north'] });
  const body = { ...work, until: inMinutes(30) };
  await manager.call(plannedWorkApi.create, { body });
  const lasting = await raise();
  await raise({ faultCode: 'BRIEF' });
  await post(eventOf('clear', { faultCode: 'BRIEF' }));
  await act(phone, 'take', await raise({ faultCode: 'TAKEN' }));
  await act(phone, 'take', await raise({ assetId: 'S1' }));
  await wait(29);
  expect(phone.titles()).toEqual(['Critical · Name of S1']);
  expect(await notified(lasting)).toEqual([]);
  expect((await phone.call(syncApi.changes)).plannedWork).toMatchObject([body]);

  await wait(2);
  expect(phone.titles().slice(1)).toEqual([
    'Still failing after planned work · Critical · Name of P1',
  ]);
  expect((await phone.call(syncApi.changes)).plannedWork).toEqual([]);
});

test('ending it alerts at once, unless other work still covers the alarm', async () => {
  const { addPhone, raise, manager, wait, inMinutes } = await timedRailway();
  const phone = await addPhone();
  const plan = (fields) =>
    manager.call(plannedWorkApi.create, {
      body: { ...work, until: inMinutes(60), ...fields },
    });
  const works = [await plan({}), await plan({ nodeId: 'north' })];
  await plan({ from: inMinutes(30) });
  await raise();
  const counts = [];
  for (const { id } of works) {
    await manager.call(plannedWorkApi.end, { params: { id } });
    await wait(0.1);
    counts.push(phone.pushes().length);
  }
  expect(counts).toEqual([0, 1]);
});

test('it needs a manager, a node and an end within 24 hours', async () => {
  const { manager, addUser } = await newRailway();
  const statusOf = async (user, fields) => {
    const body = { ...work, until: minutesAgo(-60), ...fields };
    return (await user.send(plannedWorkApi.create, { body })).status;
  };
  expect(await statusOf(await addUser(), {})).toBe(403);
  expect(await statusOf(manager, { nodeId: 'nowhere' })).toBe(404);
  expect(await statusOf(manager, { until: minutesAgo(-24 * 60 - 1) })).toBe(
    400,
  );
  expect(
    await statusOf(manager, { from: minutesAgo(9), until: minutesAgo(1) }),
  ).toBe(400);
});

test('a fault that it silenced is no chatter when it returns afterwards', async () => {
  const { addPhone, post, manager, wait, inMinutes } = await timedRailway();
  const phone = await addPhone();
  const body = { ...work, until: inMinutes(3) };
  await manager.call(plannedWorkApi.create, { body });
  for (const kind of ['raise', 'clear', 'raise']) {
    await post(eventOf(kind, { severity: 'major', at: inMinutes(0) }));
    await wait(2);
  }
  expect(phone.pushes()).toHaveLength(1);
});
