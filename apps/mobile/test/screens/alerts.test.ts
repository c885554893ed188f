import {
  accountsApi,
  alarmsApi,
  applyAlarmCommand,
  pushApi,
  syncApi,
} from '@fault-tracker/contract';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Modal, Platform } from 'react-native';

import { createScriptedPush } from '@/features/alerts/data/scripted-push';

import { memoryPorts } from '../support/memory-ports';
import {
  anAlarm,
  aUser,
  fakeServer,
  openApp,
  problem,
  tap,
  type,
} from './support';

const messageOf = ({ id, severity }) => ({ alarmId: id, severity });
const isOnAlarm = () => screen.findByRole('button', { name: 'Acknowledge' });

/** One step back from the alarm is Overview, and there is no other. */
async function expectOpenedOnce() {
  await isOnAlarm();
  await act(async () => router.back());
  await screen.findByText('Active alarms');
  expect(router.canGoBack()).toBe(false);
}

test('a tap that starts the app, reported twice, opens the alarm once', async () => {
  const alarm = anAlarm();
  const server = fakeServer({ alarms: [alarm] });
  const { disk } = (await openApp('/', { server })).ports;
  await act(async () => screen.unmount());

  const ports = memoryPorts(disk);
  ports.pushScript.tap(messageOf(alarm), 'tap');
  await openApp('/', { server, ports, signedIn: false });
  await act(async () => ports.pushScript.tap(messageOf(alarm), 'tap'));
  await expectOpenedOnce();
});

test('a tap outlasts a sign-in, and fetches an alarm that is not synced', async () => {
  const alarm = anAlarm();
  const server = fakeServer();
  server.on(alarmsApi.get, () => alarm);
  const ports = memoryPorts();
  ports.pushScript.tap(messageOf(alarm));
  await openApp('/', { server, ports, signedIn: false });

  await type('E-mail', 'maintainer@example.test');
  await type('Password', 'password');
  await tap('Sign in');
  await expectOpenedOnce();
});

test('without permission, Overview links to settings and alerts come in the app', async () => {
  const ports = createScriptedPush();
  ports.pushScript.permission = 'denied';
  const alarm = anAlarm();
  await openApp('/', { server: fakeServer({ alarms: [alarm] }), ports });
  await tap(/You could miss an alarm. Notifications are off/);
  await tap('Open settings');
  expect(ports.pushScript.settingsOpened).toBe(1);

  await act(async () => ports.pushScript.receive(messageOf(alarm)));
  await tap('Open alarm');
  await isOnAlarm();
});

test('an open sheet makes way for a tapped alarm, and comes back with its text', async () => {
  const [first, second] = [anAlarm({ state: 'acknowledged' }), anAlarm()];
  const server = fakeServer({ alarms: [first, second] });
  const { ports } = await openApp(`/alarm/${first.id}`, { server });
  await tap('Close alarm');
  await type('Note (optional)', 'Half written');

  await act(async () => ports.pushScript.tap(messageOf(second)));
  await isOnAlarm();
  expect(screen.UNSAFE_queryAllByType(Modal)).toEqual([]);

  await act(async () => router.back());
  await screen.findByDisplayValue('Half written');
  await tap('Cancel');
  await tap('Close alarm');
  await tap('Discard draft');
  await screen.findByText('Discard what you entered?');
  // iOS cannot close two modals at once.
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(
    Platform.OS === 'ios' ? 1 : 2,
  );
  await tap('Discard');
  expect(screen.queryByDisplayValue('Half written')).toBeNull();
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(1);
});

test('an alert shown in the app leaves when the user takes its alarm', async () => {
  const ports = createScriptedPush();
  ports.pushScript.permission = 'denied';
  const [first, second] = [anAlarm(), anAlarm()];
  const server = fakeServer({ alarms: [first, second] });
  await openApp(`/alarm/${first.id}`, { server, ports });
  for (const alarm of [first, second]) {
    await act(async () => ports.pushScript.receive(messageOf(alarm)));
  }

  await tap('Acknowledge');
  await waitFor(() => expect(screen.queryByText(first.id)).toBeNull());
  expect(screen.getByText(second.id)).toBeVisible();
});

test('an alert shown in the app does not outlast the session', async () => {
  const ports = createScriptedPush();
  ports.pushScript.permission = 'denied';
  const { server, sync } = await openApp('/', { ports });
  await act(async () => ports.pushScript.receive(messageOf(anAlarm())));
  await screen.findByRole('button', { name: 'Open alarm' });

  server.on(syncApi.changes, () => Promise.reject(problem('licence_inactive')));
  await sync();
  await screen.findByRole('button', { name: 'Sign in' });
  expect(screen.queryByRole('button', { name: 'Open alarm' })).toBeNull();
});

test('the settings go to the server, and a test says what came of it', async () => {
  const server = fakeServer({ user: aUser({ areaIds: ['east-jn'] }) });
  server.on(pushApi.status, () => ({ gatewayConfigured: false }));
  server.on(pushApi.sendTest, () => ({ outcome: 'no_gateway' }));
  const { ports } = await openApp('/notifications', { server });
  await screen.findByText('East Jn');
  await screen.findByText('The server has no push gateway');

  await tap(/Major alarms/, 'switch');
  await waitFor(() =>
    expect(server.callsTo(accountsApi.updateMe)).toMatchObject([
      { body: { notifications: { critical: true, major: false } } },
    ]),
  );
  await tap('Send a test notification');
  await screen.findByText(/cannot reach a closed app/);
  expect(ports.pushScript.shown).toMatchObject([
    { title: 'Test notification' },
  ]);
});

test('a later notice hides no unread one, and the worst is first', async () => {
  const ports = createScriptedPush();
  ports.pushScript.permission = 'denied';
  await openApp('/', { ports });
  for (const [alarmId, severity] of [
    ['First', 'major'],
    ['Worst', 'critical'],
    ['Last', 'major'],
  ]) {
    await act(async () => ports.pushScript.receive({ alarmId, severity }));
    await screen.findByText(alarmId);
  }
  const titles = screen.getAllByText(/^(First|Worst|Last)$/);
  expect(titles.map(({ props }) => props.children)).toEqual([
    'Worst',
    'First',
    'Last',
  ]);
});

test('whoever loses an alarm is told on the open screen', async () => {
  const user = aUser();
  const colleague = aUser({ id: 'colleague', displayName: 'Colleague' });
  const alarm = anAlarm({ state: 'acknowledged', assigneeId: user.id });
  const server = fakeServer({ user, colleagues: [colleague], alarms: [alarm] });
  const { sync } = await openApp('/more', { server });

  const at = new Date().toISOString();
  const context = { actor: colleague, at, recordedAt: at };
  server.data.alarms = [applyAlarmCommand(alarm, { kind: 'take' }, context)];
  await sync();
  await screen.findByText(/^Colleague took over from you/);
});
