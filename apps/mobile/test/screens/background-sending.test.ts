import { alarmsApi } from '@fault-tracker/contract';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { waitFor } from 'expo-router/testing-library';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import '@/index';
import { background } from '@/features/unsent/data/device-background';
import { createServices } from '@/wiring';
import { deviceServices } from '@/wiring/device-services';

import { memoryPorts } from '../support/memory-ports';
import { anAlarm, fakeServer, problem, signInBefore } from './support';

// Shaped after the libraries' types.
jest.mock('expo-router/entry', () => ({}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => {
  const scheduled = new Map();
  return {
    scheduled,
    AndroidImportance: { HIGH: 6 },
    SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
    setNotificationChannelAsync: jest.fn(),
    scheduleNotificationAsync: async (request) =>
      scheduled.set(request.identifier, request),
    cancelScheduledNotificationAsync: async (id) => scheduled.delete(id),
    dismissNotificationAsync: jest.fn(),
  };
});

const [[taskName, runTask]] = defineTask.mock.calls;
const reminders = () => [...Notifications.scheduled.values()];

let running;
afterEach(async () => {
  await running.stop();
  Notifications.scheduled.clear();
});

/** An app on screen, with an alarm acknowledged and closed in a tunnel. */
async function closeInTunnel() {
  const alarm = anAlarm();
  const server = fakeServer({ alarms: [alarm] });
  const ports = { ...memoryPorts(), httpAdapter: server.adapter, background };
  await signInBefore(ports);
  function loadBundle() {
    const services = createServices(ports);
    jest.mocked(deviceServices).mockReturnValue(services);
    return services;
  }
  const services = loadBundle();
  server.isReachable = false;
  running = services.start();
  await running.ready;
  await services.sync.syncNow();
  const seen = { alarmId: alarm.id, updatedAt: alarm.updatedAt };
  await services.enqueue({ kind: 'acknowledge', ...seen });
  await services.enqueue({ kind: 'close', ...seen, resolutionCode: 'RESET' });

  function setActive(isActive) {
    ports.foreground.isActive = () => isActive;
    ports.foreground.emit(isActive);
  }
  return {
    ...{ alarm, server, services, setActive },
    sent: () =>
      [alarmsApi.acknowledge, alarmsApi.close].map(
        (call) => server.callsTo(call).length,
      ),
    /** The user leaves the app, and the system ends it. */
    async pocket() {
      setActive(false);
      await waitFor(() => expect(reminders()).toHaveLength(1));
      await running.stop();
      loadBundle();
    },
  };
}

test('leaving the app sends what is waiting, and no reminder stays', async () => {
  const { server, setActive, sent } = await closeInTunnel();
  server.isReachable = true;
  // Android stops the timers of an app that is left.
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  setActive(false);
  await new Promise(setImmediate);
  jest.useRealTimers();

  expect(sent()).toEqual([1, 1]);
  expect(reminders()).toEqual([]);
});

test('work that cannot leave is reminded of, until the user is back', async () => {
  const { setActive } = await closeInTunnel();
  expect(reminders()).toEqual([]);
  setActive(false);
  await waitFor(() =>
    expect(reminders()).toMatchObject([
      { content: { title: 'Work is not sent yet' }, trigger: { seconds: 300 } },
    ]),
  );
  expect(Notifications.setNotificationChannelAsync.mock.calls.length > 0).toBe(
    Platform.OS === 'android',
  );
  setActive(true);
  await waitFor(() => expect(reminders()).toEqual([]));
});

test('the task sends the queue of an app that was ended, once there is signal', async () => {
  const { alarm, server, pocket, sent } = await closeInTunnel();
  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, {
    minimumInterval: 15,
  });
  await pocket();
  expect(await runTask()).toBe(BackgroundTaskResult.Failed);
  expect(reminders()).toHaveLength(1);

  server.isReachable = true;
  expect(await runTask()).toBe(BackgroundTaskResult.Success);
  expect(alarm.state).toBe('closed');
  expect(reminders()).toEqual([]);
  await runTask();
  expect(sent()).toEqual([1, 1]);
});

test('a write that is refused in the background keeps the reminder', async () => {
  const { server, pocket } = await closeInTunnel();
  await pocket();
  server.isReachable = true;
  server.on(alarmsApi.close, () => Promise.reject(problem('conflict')));
  await runTask();
  await runTask();
  expect(reminders()).toHaveLength(1);
});

test('the task joins a foreground that is sending, and leaves it running', async () => {
  const { alarm, server, services, sent } = await closeInTunnel();
  let answer;
  server.on(alarmsApi.acknowledge, () => new Promise((to) => (answer = to)));
  server.isReachable = true;
  void services.sync.syncNow();
  await waitFor(() => expect(sent()).toEqual([1, 0]));

  const task = runTask();
  await new Promise(setImmediate);
  expect(sent()).toEqual([1, 0]);
  answer(alarm);
  expect(await task).toBe(BackgroundTaskResult.Success);
  expect(sent()).toEqual([1, 1]);
  expect((await services.sync.syncNow()).isOk()).toBe(true);
});
