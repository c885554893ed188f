import { applyAlarmCommand, pushApi } from '@fault-tracker/contract';
import { expect, onTestFinished, test } from 'vitest';

import { createServices } from '@/wiring/services';

import { fakeServer } from '../screens/support/fake-server';
import { emptyDisk, memoryPorts } from '../support/memory-ports';
import { aClosedAlarm, anAlarm, aUser, minutesAgo } from '../support/records';

const newServer = () => fakeServer({ user: aUser({ areaIds: ['east-jn'] }) });

async function startApp(server = newServer(), disk = emptyDisk()) {
  server.on(pushApi.registerToken, () => ({ ok: true }));
  const ports = { ...memoryPorts(disk), httpAdapter: server.adapter };
  const { start, session, sync, alerts } = createServices(ports);
  const { ready, stop } = start();
  onTestFinished(stop);
  await ready;
  const signIn = () =>
    session.signIn({
      serverUrl: ports.defaultServerUrl,
      email: 'maintainer@example.test',
      password: 'password',
    });
  if (!session.account()) await signIn();
  await sync.syncNow();
  const { pushScript: script } = ports;

  return {
    ...{ server, disk, ports, script, alerts, session, sync, signIn, stop },
    async raise(...alarms) {
      server.data.alarms.push(...alarms);
      await sync.syncNow();
    },
    /** All that has been shown: alerts are handled in order. */
    async shown() {
      const alarmId = `last ${Math.random()}`;
      script.receive({ alarmId, severity: 'major' });
      await expect.poll(() => script.shown.at(-1)?.title).toBe(alarmId);
      return script.shown.filter(({ title }) => !title.startsWith('last '));
    },
  };
}

const message = { alarmId: 'a1', severity: 'critical' };

test('a duplicate is ignored, also after a restart, unless it is news', async () => {
  const first = await startApp();
  first.script.receive(message);
  first.script.receive({ ...message, notice: 1 });
  expect(await first.shown()).toHaveLength(1);
  await first.stop();

  const second = await startApp(first.server, first.disk);
  second.script.receive(message);
  second.script.receive({ ...message, notice: 2 });
  expect(await second.shown()).toMatchObject([{ message: { notice: 2 } }]);
});

test('a tap that the system repeats after a restart opens nothing', async () => {
  const first = await startApp();
  first.script.tap(message, 'tap');
  expect(await first.alerts.takeTap()).toBe('a1');
  await first.stop();

  const second = await startApp(first.server, first.disk);
  second.script.tap(message, 'tap');
  expect(await second.alerts.takeTap()).toBeNull();
  second.script.tap(message, 'another tap');
  expect(await second.alerts.takeTap()).toBe('a1');
});

test('a first sync alerts of a new alarm before it ends, and not of its history', async () => {
  const app = await startApp();
  await app.session.signOut();
  const answer = app.server.holdSync();
  await app.signIn();
  const [urgent, later, fresh] = [anAlarm(), anAlarm(), anAlarm()];
  await answer({ hasMore: true, hasAllAlarms: false, alarms: [urgent] });
  await answer({ hasMore: true, alarms: [later] });
  await answer({ hasMore: true, alarms: [fresh], serverTime: minutesAgo(-1) });
  expect(await app.shown()).toMatchObject([{ message: { alarmId: fresh.id } }]);

  const { events } = fresh;
  await answer({
    alarms: [aClosedAlarm(1, { events })],
    serverTime: minutesAgo(-2),
  });
  expect(await app.shown()).toHaveLength(1);
});

test('while the replica is fetched anew, the old one stays and shows new alarms', async () => {
  const app = await startApp();
  const [old, fresh] = [anAlarm(), anAlarm()];
  await app.raise(old);
  const answer = app.server.holdSync();
  void app.sync.syncNow();
  await answer({ reset: true, hasMore: true, alarms: [fresh] });
  await expect
    .poll(() => app.sync.view.getState().alarms.all())
    .toEqual([old, fresh]);

  await answer({ alarms: [], serverTime: minutesAgo(-1) });
  expect(await app.shown()).toMatchObject(
    [old, fresh].map(({ id }) => ({ message: { alarmId: id } })),
  );
});

test('an open app alerts from its sync, and then ignores the push', async () => {
  const server = newServer();
  server.data.alarms.push(anAlarm({ description: 'From before the start' }));
  const { raise, script, shown } = await startApp(server);
  const alarm = anAlarm();
  await raise(
    alarm,
    anAlarm({ assetId: 'N41' }),
    anAlarm({ severity: 'minor' }),
  );
  script.receive({ alarmId: alarm.id, severity: 'critical' });

  expect(await shown()).toEqual([
    {
      title: 'Critical · Points 214A',
      body: 'No detection in reverse\nEast Jn · km 12.480\n1 other serious alarm is untaken',
      message: { alarmId: alarm.id, severity: 'critical', notice: 1 },
    },
  ]);
});

test('a storm is one summary that opens the worst alarm', async () => {
  const { raise, shown } = await startApp();
  const worst = anAlarm();
  const others = Array.from({ length: 10 }, () =>
    anAlarm({ severity: 'major' }),
  );
  await raise(...others, worst);
  expect(await shown()).toMatchObject([
    { title: '11 alarms at East Jn', message: { alarmId: worst.id } },
  ]);
});

test('what came in the background is shown as missed, without a second sound', async () => {
  const { ports, server, raise, shown, script, alerts } = await startApp();
  const tapped = anAlarm();
  ports.foreground.emit(false);
  const taken = anAlarm({ state: 'acknowledged' });
  server.data.alarms.push(anAlarm(), anAlarm(), taken, tapped);
  script.tap({ ...message, alarmId: tapped.id });
  ports.foreground.emit(true);
  await raise();
  expect(await shown()).toEqual([]);
  expect(alerts.takeUnshown()).toMatchObject([
    { isMissed: true, text: { title: '2 alarms need attention' } },
  ]);
});

test('so is what came while the app was not running', async () => {
  const first = await startApp();
  await first.stop();
  const alarm = anAlarm();
  first.server.data.alarms.push(alarm);
  const { shown, alerts } = await startApp(first.server, first.disk);
  expect(await shown()).toEqual([]);
  expect(alerts.takeUnshown()).toMatchObject([
    { isMissed: true, alarmId: alarm.id },
  ]);
});

test('and what a background run fetched before the app was ended', async () => {
  const first = await startApp();
  first.ports.foreground.isActive = () => false;
  first.server.now = () => Date.now() + 60_000;
  const at = new Date(first.server.now()).toISOString();
  const event = { kind: 'raised', at, recordedAt: at, actorId: null };
  const alarm = anAlarm({
    updatedAt: at,
    events: [{ ...event, severity: 'critical' }],
  });
  await first.raise(alarm);
  await first.sync.sendQueue();
  await first.stop();

  const missedAtStart = async () => {
    const { shown, alerts, stop } = await startApp(first.server, first.disk);
    await shown();
    const missed = alerts.takeUnshown();
    await stop();
    return missed;
  };
  expect(await missedAtStart()).toMatchObject([
    { isMissed: true, alarmId: alarm.id },
  ]);
  expect(await missedAtStart()).toEqual([]);
});

test('a worsening is not hidden by an acknowledge that was queued before it', async () => {
  const { ports, server, raise, shown, alerts } = await startApp();
  ports.foreground.emit(false);
  const alarm = anAlarm({
    state: 'acknowledged',
    assigneeId: server.data.user.id,
  });
  const [raised] = alarm.events;
  const worsened = { ...raised, kind: 'worsened', recordedAt: minutesAgo(0) };
  server.data.alarms.push({ ...alarm, events: [raised, worsened] });
  ports.foreground.emit(true);
  await raise();
  await shown();
  expect(alerts.takeUnshown()).toMatchObject([{ alarmId: alarm.id }]);
});

test('a message for the user is shown once, by sync or by push', async () => {
  const { server, raise, script, shown } = await startApp();
  const text = { title: 'Monitoring is silent', body: 'For 10 min' };
  const stored = (id, userIds) => ({
    ...{ id, userIds, sentAt: minutesAgo(0), alarmId: null },
    ...{
      severity: 'critical',
      notice: 1,
      texts: { en: text, de: text, fr: text },
    },
  });
  server.data.messages = [
    stored('own', [server.data.user.id]),
    stored('other', []),
  ];
  await raise();
  await expect.poll(() => script.shown).toHaveLength(1);
  script.receive({ messageId: 'own', severity: 'critical' });
  expect(await shown()).toMatchObject([
    { ...text, message: { messageId: 'own' } },
  ]);
});

test('what was seen is not shown as missed after a restart from an older cache', async () => {
  const first = await startApp();
  await first.sync.sendQueue();
  const isCache = ([key]) => key.startsWith('cache/');
  const olderCache = [...first.disk.values].filter(isCache);
  const text = { title: 'Monitoring is silent', body: 'For 10 min' };
  const { data } = first.server;
  data.messages = [
    {
      ...{ id: 'silent', userIds: [data.user.id], sentAt: minutesAgo(0) },
      ...{ alarmId: null, severity: 'critical', notice: 1 },
      texts: { en: text, de: text, fr: text },
    },
  ];
  await first.raise(anAlarm());
  expect(await first.shown()).toHaveLength(2);
  await first.stop();

  for (const [key, value] of olderCache) first.disk.values.set(key, value);
  const unseen = anAlarm({ severity: 'major' });
  data.alarms.push(unseen);
  const { shown, alerts } = await startApp(first.server, first.disk);
  await shown();
  expect(alerts.takeUnshown()).toMatchObject([{ alarmId: unseen.id }]);
});

test("whoever started on an alarm is told when it turns out to be a colleague's", async () => {
  const colleague = aUser({ id: 'colleague', displayName: 'Colleague' });
  const alarm = anAlarm();
  const server = fakeServer({ colleagues: [colleague], alarms: [alarm] });
  const { raise, alerts } = await startApp(server);
  const startedBy = (before, actor) => {
    const at = minutesAgo(0);
    return applyAlarmCommand(
      before,
      { kind: 'start' },
      { actor, at, recordedAt: at },
    );
  };
  server.data.alarms = [];
  await raise(startedBy(startedBy(alarm, colleague), server.data.user));
  expect(alerts.takeUnshown()).toMatchObject([
    {
      text: {
        title: 'Colleague is working on it too · Critical · Points 214A',
      },
    },
  ]);
});

test('each sign-in claims the token anew', async () => {
  const { server, session, signIn } = await startApp();
  const claims = () => server.callsTo(pushApi.registerToken);
  await expect
    .poll(claims)
    .toMatchObject([
      { body: { token: 'scripted-push-token', platform: 'android' } },
    ]);
  await session.signOut();
  await signIn();
  await expect.poll(claims).toHaveLength(2);
});

test('signing out takes the alerts off the screen; closing the app does not', async () => {
  const first = await startApp();
  first.script.receive(message);
  await first.shown();
  await first.stop();
  expect(first.script.shown).not.toEqual([]);

  const { script, shown, session } = await startApp();
  script.receive(message);
  await shown();
  await session.signOut();
  expect(script.shown).toEqual([]);
});
