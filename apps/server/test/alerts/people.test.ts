import { accountsApi, syncApi } from '@fault-tracker/contract';
import { eq } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';

import { endIdleSessions } from '../../src/features/accounts/sessions';
import { sessions } from '../../src/features/accounts/tables';
import { sendMessage } from '../../src/features/alerts/send-message';
import { startTestServer } from '../support';
import { act, minutesAgo } from '../support/railway';
import { timedRailway, withGateway } from './support';

const setUp = withGateway();

const reasons = (phone) => phone.titles().map((title) => title.split(' · ')[0]);
const goOffDuty = (user, minutes = 60) =>
  user.send(accountsApi.updateMe, {
    body: { offDutyUntil: minutesAgo(-minutes) },
  });

test('whoever loses or shares an alarm is told, and a release alerts the area', async () => {
  const { addPhone, raise, allSent } = await setUp();
  const ann = await addPhone({ displayName: 'Ann' });
  const ben = await addPhone({ displayName: 'Ben' });
  const boss = await addPhone({ displayName: 'Boss', role: 'manager' });
  let alarm = await raise();
  for (const [user, action, body] of [
    [ann, 'acknowledge'],
    [ben, 'start'],
    [ben, 'start'],
    [ben, 'take'],
    [boss, 'assign', { assigneeId: ann.id }],
    [boss, 'release'],
  ]) {
    await allSent();
    alarm = (await act(user, action, alarm, body)).body;
  }
  await allSent();

  expect(reasons(ann).slice(1)).toEqual([
    'Ben is working on it too',
    'Ben took over from you',
    'Assigned to you',
    'Boss took you off this alarm',
  ]);
  expect(reasons(ben).slice(1)).toEqual([
    'Boss took you off this alarm',
    'Released by Boss',
  ]);
  expect(reasons(boss)).toEqual(['Critical']);
});

test('off duty, a user hears only of their own alarms', async () => {
  const { addPhone, raise, allSent, manager } = await setUp();
  const [asleep, awake] = [await addPhone(), await addPhone()];
  const boss = await addPhone({ role: 'manager' });
  await Promise.all([goOffDuty(asleep), goOffDuty(boss)]);
  const alarm = await raise();
  await allSent();
  await act(manager, 'assign', alarm, { assigneeId: asleep.id });
  await allSent();
  expect([asleep, awake, boss].map(reasons)).toEqual([
    ['Assigned to you'],
    ['Critical'],
    [],
  ]);
  expect((await goOffDuty(awake, 32 * 24 * 60)).status).toBe(400);
});

test('with nobody else to alert, managers off duty are told that no maintainer can be reached', async () => {
  const { addPhone, addUser, raise, allSent } = await setUp();
  const asleep = await addPhone();
  await addUser({ areaIds: ['harbour'] });
  const boss = await addPhone({ role: 'manager' });
  await Promise.all([goOffDuty(asleep), goOffDuty(boss)]);
  await raise();
  await allSent();
  expect(asleep.pushes()).toEqual([]);
  expect(boss.pushes()).toMatchObject([
    { message: 'No maintainer can be reached\nNo detection\nName of harbour' },
  ]);
});

test('a message reaches its people by push and by sync, in their language', async () => {
  const { addPhone, raise, allSent, scope } = await setUp();
  const actor = await addPhone({ displayName: 'Ann' });
  const boss = await addPhone({ role: 'manager', language: 'de' });
  const alarm = await raise({ severity: 'minor' });
  const topic = {
    kind: 'escalated',
    alarmId: alarm.id,
    actorId: actor.id,
    summary: 'Rod bent',
  };
  await scope.write((tx) => sendMessage(tx, { managers: true }, topic));
  await allSent();

  const title = 'Von Ann eskaliert · Name of P1';
  expect(actor.pushes()).toEqual([]);
  expect(boss.pushes()).toMatchObject([
    { title, message: 'Rod bent', data: { alarmId: alarm.id, notice: 2 } },
  ]);
  expect((await boss.call(syncApi.changes)).messages).toMatchObject([
    { id: boss.pushes()[0].data.messageId, texts: { de: { title } } },
  ]);
});

async function isReachable(manager, user, cursor) {
  const page = await manager.call(syncApi.changes, { query: { cursor } });
  return page.roster?.find(({ id }) => id === user.id).reachable;
}

test("managers' phones learn that a purged session took its phone with it", async () => {
  const { addPhone, manager, scope } = await setUp();
  const phone = await addPhone();
  await scope.write((tx) =>
    tx.update(sessions, eq(sessions.userId, phone.id), {
      refreshedAt: minutesAgo(181 * 24 * 60),
    }),
  );
  const { cursor } = await manager.call(syncApi.changes);
  await endIdleSessions.run({ scope }, scope.now);
  expect(await isReachable(manager, phone, cursor)).toBe(false);
});

test('they also learn what a start without a gateway changes', async () => {
  const { manager, maintainer, server, clock } = await timedRailway();
  const { cursor } = await manager.call(syncApi.changes);
  expect(await isReachable(manager, maintainer)).toBe(false);
  const { port } = new URL(server.url);
  await server.close();
  const { PUSH_GATEWAY_URL, ...settings } = server.settings;
  onTestFinished(
    (await startTestServer({ ...settings, PORT: port }, { clock })).close,
  );
  expect(await isReachable(manager, maintainer, cursor)).toBe(true);
});
