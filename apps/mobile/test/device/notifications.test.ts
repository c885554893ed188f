import './support/notification-centre';

import { accountsApi, pushApi, TEST_PUSH_TAG } from '@fault-tracker/contract';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking, Platform } from 'react-native';

import { notifier } from '@/features/alerts/data/device-notifier';
import { push } from '@/features/alerts/data/device-push';

import {
  anAlarm,
  aUser,
  fakeServer,
  openApp,
  restartApp,
  signInBefore,
  tap,
} from '../screens/support';
import { memoryPorts } from '../support/memory-ports';
import {
  aPush,
  build,
  emitter,
  handler,
  phone,
  receiveInForeground,
  showInBackground,
} from './support/notification-centre';

const isIos = Platform.OS === 'ios';
const TEST = [TEST_PUSH_TAG, { tag: TEST_PUSH_TAG }];
const messageOf = ({ id, severity }) => ({ alarmId: id, severity, notice: 1 });
const railway = (given = {}) =>
  fakeServer({ user: aUser({ areaIds: ['east-jn'] }), ...given });

/** Starts the signed-in app on the phone's own notification code. */
async function startApp(url, server = railway(), given = {}) {
  const ports = { ...memoryPorts(), httpAdapter: server.adapter };
  await signInBefore(ports);
  const app = await openApp(url, {
    server,
    signedIn: false,
    ports: { ...ports, push, notifier, ...given },
  });
  const comeBack = () => act(async () => ports.foreground.emit(true));
  return { ...app, comeBack };
}

function allowEverything() {
  build.hasIosCriticalAlerts = true;
  phone.hasDoNotDisturbAccess = true;
}

const lastRegistration = (server) =>
  server.callsTo(pushApi.registerToken).at(-1).body;

test('a tap on a push starts the killed app at its alarm, once', async () => {
  const alarm = anAlarm();
  const response = { notification: aPush(alarm.id, messageOf(alarm)) };
  phone.lastResponse = response;
  // The earlier copy of the module would keep this tap for the next test.
  push.onOpen(() => undefined);
  let newPush;
  const library = jest.requireActual('expo-notifications');
  jest.isolateModules(() => {
    jest.doMock('expo-notifications', () => library);
    newPush = jest.requireActual('@/features/alerts/data/device-push').push;
  });
  expect(phone.lastResponse).toBeNull();

  await startApp('/', railway({ alarms: [alarm] }), { push: newPush });
  await screen.findByRole('button', { name: 'Acknowledge' });
  await act(async () => router.back());
  // The library may report the same tap as an event too.
  await act(async () =>
    emitter.emit('onDidReceiveNotificationResponse', response),
  );
  await screen.findByText('Active alarms');
  expect(router.canGoBack()).toBe(false);
});

test('the first start asks once, and a refusal leads to the settings', async () => {
  phone.answer = 'denied';
  const { comeBack, server } = await startApp('/');
  await tap(/You could miss an alarm. Notifications are off/);
  await tap('Open settings');
  expect(phone.prompts).toMatchObject([
    isIos
      ? { options: { allowSound: true, allowCriticalAlerts: false } }
      : { channelIds: ['critical-alarms', 'alarms'] },
  ]);
  expect(isIos ? Linking.openSettings : Linking.sendIntent).toHaveBeenCalled();

  phone.permission = 'granted';
  await comeBack();
  await screen.findByText('This phone is registered');
  expect(lastRegistration(server)).toEqual({
    token: 'phone-token',
    platform: Platform.OS,
    allowsCriticalAlerts: false,
  });
});

test('an open app shows each push once, as loud as its severity', async () => {
  allowEverything();
  await startApp('/notifications');
  await screen.findByText('This phone is registered');
  await act(async () => {
    for (const severity of ['critical', 'critical', 'major']) {
      receiveInForeground(aPush(severity, { alarmId: severity, severity }));
    }
  });
  const shown = (id) => phone.scheduled.filter((one) => one.identifier === id);
  await waitFor(() => expect(phone.scheduled).toHaveLength(2));
  expect([...shown('critical'), ...shown('major')]).toMatchObject(
    isIos
      ? [
          { interruptionLevel: 'critical', sound: 'defaultCritical' },
          { interruptionLevel: 'timeSensitive', sound: true },
        ]
      : [{ channelId: 'critical-alarms' }, { channelId: 'alarms' }],
  );
  expect(handler.handleNotificationAsync).toHaveBeenLastCalledWith(
    'task',
    expect.objectContaining({ shouldShowBanner: false }),
  );
});

test('a phone without a token says so, and registers when it has one', async () => {
  allowEverything();
  phone.token = null;
  await startApp('/');
  await tap(/This phone has no push address/);
  await screen.findByText(/Do not rely on it/);
  phone.token = 'late-token';
  await tap('Register again');
  await screen.findByText('This phone is registered');
});

test('a test counts only once it has arrived, in the open app or behind it', async () => {
  allowEverything();
  const server = railway();
  server.on(pushApi.sendTest, () => ({ outcome: 'sent' }));
  const app = await startApp('/notifications', server);
  await screen.findByText('Not tested yet');

  await tap('Send a test notification');
  await screen.findByText('Waiting for the test');
  showInBackground(...TEST);
  await app.comeBack();
  await screen.findByText(/^Yes\. /);

  // The first test is still on screen, and must not pass for the second.
  await tap('Send a test notification');
  await screen.findByText('Waiting for the test');
  server.now = () => Date.now() + 5 * 60_000;
  await restartApp('/notifications', app);
  await screen.findByText('The last test did not arrive');

  await act(async () => receiveInForeground(aPush(...TEST)));
  await screen.findByText('The last test arrived');
  expect(handler.handleNotificationAsync).toHaveBeenLastCalledWith(
    'task',
    expect.objectContaining({ shouldShowBanner: true, shouldPlaySound: true }),
  );
});

test('being off duty and alerts that are off each have their mend', async () => {
  allowEverything();
  const user = aUser({
    areaIds: ['east-jn'],
    offDutyUntil: new Date(Date.now() + 3_600_000).toISOString(),
    notifications: { critical: false, major: true, assigned: true },
  });
  const { server } = await startApp('/', railway({ user }));
  await tap(/You are off duty/);
  await tap('Go on duty');
  await tap('Switch all on');
  await screen.findByText('You are on duty');
  await waitFor(() =>
    expect(server.callsTo(accountsApi.updateMe)).toMatchObject([
      { body: { offDutyUntil: null } },
      { body: { notifications: { critical: true } } },
    ]),
  );
});

if (isIos) {
  test('a build without critical alerts warns of the mute switch', async () => {
    await startApp('/notifications');
    await screen.findByText('A muted phone stays silent');
    await notifier.show({ title: 'Critical', body: '' });
    expect(phone.scheduled).toMatchObject([
      { interruptionLevel: 'timeSensitive', sound: 'critical_alarm.wav' },
    ]);
  });

  test('a new build asks for critical alerts, and the server follows the setting', async () => {
    allowEverything();
    phone.permission = 'granted';
    const { comeBack, server } = await startApp('/notifications');
    await screen.findByText('This phone is registered');
    expect(lastRegistration(server).allowsCriticalAlerts).toBe(true);

    Object.assign(phone, { allowsCriticalAlerts: false, allowsSound: false });
    await comeBack();
    await screen.findByText('Critical alerts are off');
    await screen.findByText('Alarms are silenced on this phone');
    await waitFor(() =>
      expect(lastRegistration(server).allowsCriticalAlerts).toBe(false),
    );
  });
} else {
  test('the critical channel is an alarm, and passes Do Not Disturb once allowed', async () => {
    const { comeBack } = await startApp('/');
    await tap(/Do Not Disturb can silence critical alarms/);
    await tap('Alarm settings');
    expect(Linking.sendIntent).toHaveBeenLastCalledWith(
      'android.settings.CHANNEL_NOTIFICATION_SETTINGS',
      [
        {
          key: 'android.provider.extra.APP_PACKAGE',
          value: 'org.faulttracker.app',
        },
        { key: 'android.provider.extra.CHANNEL_ID', value: 'critical-alarms' },
      ],
    );
    phone.hasDoNotDisturbAccess = true;
    await comeBack();
    await screen.findByText('Critical alarms pass Do Not Disturb');
    expect(phone.channels.get('critical-alarms')).toMatchObject({
      sound: 'critical_alarm.wav',
      enableVibrate: true,
      audioAttributes: { usage: 4 },
    });
  });

  test('with its channel switched off, an alarm comes in the app', async () => {
    phone.channels.set('critical-alarms', { importance: 2 });
    await startApp('/');
    await screen.findByText(/Alarms are silenced on this phone/);
    const alarm = anAlarm();
    await act(async () =>
      receiveInForeground(aPush(alarm.id, messageOf(alarm))),
    );
    await screen.findByRole('button', { name: 'Open alarm' });
    expect(phone.scheduled).toEqual([]);
  });
}
