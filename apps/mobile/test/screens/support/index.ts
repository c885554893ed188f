import {
  act,
  cleanupAsync,
  fireEvent,
  renderRouter,
  screen,
  waitFor,
} from 'expo-router/testing-library';
import { StyleSheet } from 'react-native';

import { dismissOverlays } from '@/core/components';
import { durations } from '@/core/theme';
import { createServices } from '@/wiring';
import { deviceServices } from '@/wiring/device-services';

import { memoryPorts } from '../../support/memory-ports';
import { fakeServer } from './fake-server';

export * from '../../support/records';
export * from './fake-server';

beforeEach(() => {
  jest.replaceProperty(durations, 'doubleTap', 0);
  // No tab is built in the background, at some moment outside `act`.
  jest.replaceProperty(durations, 'buildTab', 1_000_000);
});

afterEach(async () => {
  await cleanupAsync();
  dismissOverlays();
});

/** Leaves a session and a filled replica on the disk, as an earlier run would. */
export async function signInBefore(ports) {
  const services = createServices(ports);
  const running = services.start();
  await running.ready;
  await services.session.signIn({
    serverUrl: ports.defaultServerUrl,
    email: 'maintainer@example.test',
    password: 'password',
  });
  await services.sync.syncNow();
  await running.stop();
}

/** Starts the real app at a route, on ports in memory and a fake server. */
export async function openApp(
  url,
  { server = fakeServer(), signedIn = true, ports: overrides = {} } = {},
) {
  const ports = { ...memoryPorts(), httpAdapter: server.adapter, ...overrides };
  if (signedIn) await signInBefore(ports);
  jest.mocked(deviceServices).mockReturnValue(createServices(ports));
  renderRouter('src/app', { initialUrl: url });
  jest.useRealTimers();
  await screen.findAllByRole('button');
  return {
    server,
    ports,
    /** Makes the app fetch `server.data` again, or notice that it cannot. */
    sync: () => act(async () => ports.connectivity.emit(true)),
  };
}

/** Ends the app without a word to its screens, and starts it on the same disk. */
export function restartApp(url, { server, ports }) {
  screen.unmount();
  return openApp(url, { server, ports, signedIn: false });
}

const takesTaps = (element) =>
  !element ||
  (StyleSheet.flatten(element.props.style)?.pointerEvents !== 'none' &&
    takesTaps(element.parent));

export const tap = async (name, role = 'button') =>
  press(await screen.findByRole(role, { name }));

/** Waits until the element is no longer guarded against a double tap. */
export async function press(element) {
  if (!takesTaps(element)) {
    await waitFor(() => expect(takesTaps(element)).toBe(true), { interval: 5 });
  }
  // A handler that asks a question does not resolve until it is answered.
  await act(async () => void fireEvent.press(element));
}

export async function type(label, text) {
  const element = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(element, text));
}

/** Chooses the asset of a form by a part of its name. */
export async function pickAsset(name) {
  await tap(/^Asset:/);
  await type('Search by name or ID', name);
  await tap(new RegExp(name));
}
