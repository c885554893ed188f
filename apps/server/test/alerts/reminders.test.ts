import { alarmsApi } from '@fault-tracker/contract';
import { expect, onTestFinished, test } from 'vitest';

import { startTestServer, TEST_DATABASE_URL } from '../support';
import { act, eventOf } from '../support/railway';
import { timedRailway } from './support';

const reasons = (phone) => phone.titles().map((title) => title.split(' · ')[0]);

test('an untaken critical alarm reminds thrice, then hourly, until it is taken', async () => {
  const { addPhone, raise, wait, inMinutes } = await timedRailway();
  const [phone, boss] = [await addPhone(), await addPhone({ role: 'manager' })];
  const elsewhere = await addPhone({ areaIds: ['quarry'] });
  await wait(2);
  const alarm = await raise({ at: inMinutes(0) });
  await wait(4.9);
  expect(reasons(phone)).toEqual(['Critical']);
  await wait(71);
  await act(phone, 'acknowledge', alarm);
  await wait(59.5);

  expect(reasons(phone).slice(1)).toEqual(
    ['5 min', '10 min', '15 min', '1 h 15 min'].map(
      (time) => `Untaken for ${time}`,
    ),
  );
  expect(phone.pushes().map(({ data }) => data.notice)).toEqual([
    1, 2, 3, 4, 5,
  ]);
  expect(boss.titles()).toEqual(phone.titles());
  expect(elsewhere.pushes()).toEqual([]);
});

test('an assigned major alarm reminds its assignee, and a cleared one nobody', async () => {
  const { addPhone, raise, post, manager, wait, inMinutes } =
    await timedRailway();
  const [local, assignee] = [await addPhone(), await addPhone({ areaIds: [] })];
  const alarm = await raise({ severity: 'major', at: inMinutes(0) });
  await wait(1);
  await act(manager, 'assign', alarm, { assigneeId: assignee.id });
  await wait(15);
  await post(eventOf('clear', { at: inMinutes(0) }));
  await wait(20);
  expect(reasons(local)).toEqual(['Major']);
  expect(reasons(assignee)).toEqual(['Assigned to you', 'Untaken for 15 min']);
});

test('a return starts the quick reminders again, however much it then chatters', async () => {
  const { addPhone, raise, post, wait, inMinutes } = await timedRailway();
  const phone = await addPhone();
  await raise({ at: inMinutes(0) });
  await wait(20);
  for (let flick = 0; flick < 12; flick++) {
    await post(
      eventOf('clear', { at: inMinutes(-0.01) }),
      eventOf('raise', { at: inMinutes(0) }),
    );
    await wait(0.1);
  }
  const { length } = phone.pushes();
  await wait(15);
  expect(phone.pushes().slice(length)).toHaveLength(3);
});

test('after a stop, all that is overdue makes one reminder', async () => {
  const { addPhone, post, server, clock, wait } = await timedRailway();
  const phone = await addPhone({ areaIds: ['north'] });
  await post(
    ...Array.from({ length: 30 }, (_, index) =>
      eventOf('raise', {
        faultCode: `F${index}`,
        assetId: index % 2 ? 'P1' : 'S1',
      }),
    ),
  );
  await wait(1);
  await server.close();
  await clock.jump(8 * 60 * 60_000);
  onTestFinished((await startTestServer(server.settings, { clock })).close);
  await wait(1);
  expect(phone.titles().slice(2)).toEqual(['30 alarms are still untaken']);
});

test.runIf(TEST_DATABASE_URL)('two instances double no reminder', async () => {
  const { addPhone, raise, server, clock, wait } = await timedRailway();
  onTestFinished((await startTestServer(server.settings, { clock })).close);
  const phone = await addPhone();
  await raise();
  await wait(16);
  expect(phone.pushes().map(({ data }) => data.notice)).toEqual([1, 2, 3, 4]);
});

test('a clock that was a day fast puts off no reminder', async () => {
  const { addPhone, raise, clock, wait } = await timedRailway();
  const phone = await addPhone();
  await clock.jump(24 * 60 * 60_000);
  await raise();
  await wait(6);
  await clock.jump(-24 * 60 * 60_000);
  const { length } = phone.pushes();
  await wait(5.5);
  expect(phone.pushes().length).toBeGreaterThan(length);
});

test('a stalled critical alarm, and one closed but failing, are told once each', async () => {
  const { addPhone, raise, wait } = await timedRailway();
  const [phone, other] = [await addPhone(), await addPhone()];
  const boss = await addPhone({ role: 'manager' });
  const { body: taken } = await act(phone, 'take', await raise());
  await wait(59);
  expect(reasons(boss)).toEqual(['Critical']);
  await wait(65);
  await act(phone, 'close', taken);
  await wait(35);

  const stalled = 'No progress for an hour';
  expect(reasons(boss)).toEqual(['Critical', stalled, 'Closed, still failing']);
  expect(reasons(phone)).toEqual(['Critical', stalled]);
  expect(reasons(other)).toEqual(['Critical']);
});

test('a hold silences reminders and returns, and its end is told', async () => {
  const { addPhone, raise, post, manager, wait, inMinutes } =
    await timedRailway();
  const phone = await addPhone();
  const alarm = await raise();
  await wait(1);
  await act(manager, 'hold', alarm, { reason: 'Part', until: inMinutes(30) });
  await post(eventOf('clear', { at: inMinutes(0) }));
  await wait(15);
  await post(eventOf('raise', { at: inMinutes(0) }));
  await wait(14);
  expect(reasons(phone)).toEqual(['Critical']);
  await wait(7);
  expect(reasons(phone)).toEqual([
    'Critical',
    'Hold ended',
    'Untaken for 20 min',
  ]);
});

test("the end of an assignee's hold is told to them alone, even on a minor alarm", async () => {
  const { addPhone, raise, wait, inMinutes } = await timedRailway();
  const [phone, other] = [await addPhone(), await addPhone()];
  const { body: taken } = await act(
    phone,
    'take',
    await raise({ severity: 'minor' }),
  );
  await act(phone, 'hold', taken, { reason: 'Part', until: inMinutes(2) });
  await wait(20);
  expect([reasons(phone), reasons(other)]).toEqual([['Hold ended'], []]);
  const { events } = await phone.call(alarmsApi.get, { params: taken });
  expect(events).toContainEqual(
    expect.objectContaining({ reason: 'hold_ended' }),
  );
});
