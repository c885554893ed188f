import { accountsApi, pushApi } from '@fault-tracker/contract';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { users } from '../../src/features/accounts/tables';
import { act, eventOf, minutesAgo, newRailway } from '../support/railway';
import { withGateway } from './support';

const setUp = withGateway();

test('the area and the managers hear what and where, in their language', async () => {
  const { addPhone, raise, allSent, notified } = await setUp();
  const local = await addPhone();
  const regional = await addPhone({ areaIds: ['north'], language: 'de-CH' });
  const manager = await addPhone({
    role: 'manager',
    areaIds: [],
    platform: 'ios',
    language: 'sv',
  });
  const elsewhere = await addPhone({ areaIds: ['quarry'] });
  const alarm = await raise();
  await allSent();

  const message = { alarmId: alarm.id, severity: 'critical', notice: 1 };
  expect(local.pushes()).toMatchObject([
    {
      title: 'Critical · Name of P1',
      message: 'No detection\nName of harbour',
      data: message,
      android: { notification: { tag: alarm.id } },
    },
  ]);
  expect(regional.pushes()).toMatchObject([{ title: 'Kritisch · Name of P1' }]);
  expect(manager.pushes()).toMatchObject([
    {
      title: 'Critical · Name of P1',
      data: { body: message },
      collapse_id: alarm.id,
    },
  ]);
  expect(elsewhere.pushes()).toEqual([]);
  await expect.poll(() => notified(alarm)).toMatchObject([{ userCount: 3 }]);
  expect((await notified(alarm))[0].userIds.sort()).toEqual(
    [local.id, regional.id, manager.id].sort(),
  );
});

test('only news raises the notice and alerts again', async () => {
  const { addPhone, post, allSent } = await setUp();
  const phone = await addPhone();
  for (const [kind, minutes, severity] of [
    ['raise', 60, 'major'],
    ['raise', 59, 'major'],
    ['raise', 58, 'critical'],
    ['clear', 57],
    ['raise', 56, 'critical'],
    ['clear', 55],
    ['raise', 30, 'critical'],
  ]) {
    await post(eventOf(kind, { at: minutesAgo(minutes), severity }));
    await allSent();
  }
  expect(phone.pushes().map(({ title, data }) => [data.notice, title])).toEqual(
    [
      [1, 'Major · Name of P1'],
      [2, 'Got worse · Critical · Name of P1'],
      [3, 'Back again · Critical · Name of P1'],
    ],
  );
});

test('a minor alarm alerts only the user who is assigned it', async () => {
  const { addPhone, raise, allSent, manager } = await setUp();
  const local = await addPhone();
  const assignee = await addPhone({ areaIds: [] });
  const alarm = await raise({ severity: 'minor' });
  await act(manager, 'assign', alarm, { assigneeId: assignee.id });
  await allSent();
  expect(local.pushes()).toEqual([]);
  expect(assignee.pushes()).toMatchObject([
    { title: 'Assigned to you · Minor · Name of P1', data: { notice: 2 } },
  ]);
});

test('settings, deactivation and the licence are honoured', async () => {
  const { addPhone, raise, allSent, scope } = await setUp();
  const [choosy, gone, unlicensed] = await Promise.all([1, 2, 3].map(addPhone));
  await choosy.call(accountsApi.updateMe, {
    body: { notifications: { critical: true, major: false, assigned: true } },
  });
  await scope.write(async (tx) => {
    await tx.update(users, eq(users.id, gone.id), { active: false });
    await tx.update(users, eq(users.id, unlicensed.id), {
      contractActive: false,
    });
  });
  await raise({ severity: 'major', faultCode: 'A' });
  await raise({ severity: 'critical', faultCode: 'B' });
  await allSent();
  expect(choosy.pushes()).toMatchObject([{ data: { severity: 'critical' } }]);
  expect([...gone.pushes(), ...unlicensed.pushes()]).toEqual([]);
});

test("a phone gets its last user's alerts only, across organisations", async () => {
  const [first, second] = [await setUp(), await setUp()];
  const { pushToken, pushes } = await first.addPhone();
  await second.addPhone({ pushToken });
  await first.raise();
  const alarm = await second.raise();
  await Promise.all([first.allSent(), second.allSent()]);
  expect(pushes()).toMatchObject([{ data: { alarmId: alarm.id } }]);
});

test('the longest description still fits a push', async () => {
  const { addPhone, raise, allSent } = await setUp();
  const phone = await addPhone();
  await raise({ description: '\u0001障'.repeat(500) });
  await allSent();
  expect(phone.pushes()).toHaveLength(1);
});

test('the history says when nobody could be notified', async () => {
  const { raise, notified } = await setUp();
  const alarm = await raise();
  await expect.poll(() => notified(alarm)).toMatchObject([{ userCount: 0 }]);
});

test('without a gateway, a registered phone is not counted as notified', async () => {
  const { manager, raise, alarms } = await newRailway();
  const body = { token: 'no-gateway', platform: 'ios' };
  await manager.call(pushApi.registerToken, { body });
  await raise();
  await expect
    .poll(async () => (await alarms())[0].events.at(-1))
    .toMatchObject({ kind: 'notified', userCount: 0 });
  expect(await manager.call(pushApi.status)).toEqual({
    gatewayConfigured: false,
  });
  expect(await manager.call(pushApi.sendTest)).toEqual({
    outcome: 'no_gateway',
  });
});
