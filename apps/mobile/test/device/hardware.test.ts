import './support/hardware';

import {
  alarmsApi,
  feedbackApi,
  logbookApi,
  mediaApi,
} from '@fault-tracker/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { startOfToday } from 'date-fns/startOfToday';
import { Linking, Platform } from 'react-native';

import { photoFiles } from '@/core/ports/photo-files';
import { photoPicker } from '@/core/ports/photo-picker';
import { secretStore } from '@/core/ports/secret-store';
import { deviceLocation } from '@/features/location/data/device-location';

import {
  anAlarm,
  fakeServer,
  openApp,
  restartApp,
  tap,
  type,
} from '../screens/support';
import {
  browser,
  dateDialog,
  device,
  readImage,
  reportPosition,
} from './support/hardware';

jest.unmock('expo-video');
jest.unmock('@react-native-community/datetimepicker');

const isIos = Platform.OS === 'ios';
const MINUTE_MS = 60_000;
const ports = {
  secrets: secretStore,
  photoFiles,
  photoPicker,
  location: deviceLocation,
};

const startApp = (url, server = fakeServer()) =>
  openApp(url, { server, ports });

/** Takes uploads, and returns the list of the images that came. */
function acceptUploads(server) {
  const images = [];
  server.on(mediaApi.upload, ({ body }) => {
    const [{ uri, type }] = body.getParts();
    images.push({ ...readImage(uri), type });
    return { url: '/api/v1/media/stored' };
  });
  return images;
}

describe('the keychain', () => {
  async function acknowledgeAfterRestart(lock) {
    const alarm = anAlarm();
    const first = await startApp('/', fakeServer({ alarms: [alarm] }));
    device.lock = lock;
    const { server, sync } = await restartApp(`/alarm/${alarm.id}`, first);
    await tap('Acknowledge');
    return { sync, sent: () => server.callsTo(alarmsApi.acknowledge) };
  }

  test('opens on a phone that is locked in a pocket', async () => {
    const { sent } = await acknowledgeAfterRestart('locked');
    await waitFor(() => expect(sent()).toHaveLength(1));
  });

  test('signs nobody out while it is shut, and work waits for it', async () => {
    const { sent, sync } = await acknowledgeAfterRestart('restarted');
    await screen.findByRole('button', { name: 'Close alarm' });
    await sync();
    expect(sent()).toEqual([]);
    device.lock = 'unlocked';
    await sync();
    await waitFor(() => expect(sent()).toHaveLength(1));
  });
});

test('a refused camera is explained; a photo is resized and uploaded as JPEG', async () => {
  const server = fakeServer();
  const images = acceptUploads(server);
  server.on(logbookApi.create, () => Promise.reject({ status: 503 }));
  await startApp('/logbook/edit?assetId=P214A', server);
  device.allowsCamera = false;
  await tap('Camera');
  expect(await screen.findByRole('alert')).toHaveTextContent(/camera/i);

  device.allowsCamera = true;
  await tap('Camera');
  await screen.findByText('1 of 5 photos');
  await type('Note', 'Rod adjusted');
  await tap('Save');
  await waitFor(() =>
    expect(server.callsTo(logbookApi.create)[0].body.photoUrls).toEqual([
      '/api/v1/media/stored',
    ]),
  );
  expect(images).toEqual([
    { width: 1536, height: 2048, format: 'jpeg', type: 'image/jpeg' },
  ]);
});

test('feedback sends a picture of the screen that it came from', async () => {
  const server = fakeServer();
  const images = acceptUploads(server);
  server.on(feedbackApi.send, () => Promise.reject({ status: 503 }));
  await startApp('/more', server);
  await tap(/Report a bug/);
  await tap('Attach the previous screen');
  await screen.findByRole('button', { name: /^Remove/ });
  await type('What happened, or what would help?', 'This is cut off');
  await tap('Send feedback');
  await waitFor(() => expect(server.callsTo(feedbackApi.send)).not.toEqual([]));
  expect(images).toMatchObject([{ height: 2048, format: 'jpeg' }]);
});

test('support opens the dialler and the mail app, or says that there is none', async () => {
  jest.mocked(Linking.openURL).mockResolvedValue(true);
  await startApp('/support');
  await tap('Call support');
  await tap('E-mail support');
  expect(Linking.openURL.mock.calls).toEqual([
    ['tel:+442079460018'],
    [
      expect.stringMatching(
        /^mailto:support@example\.test\?subject=\S+&body=\S+$/,
      ),
    ],
  ]);

  jest.mocked(Linking.openURL).mockRejectedValue(new Error('No activity'));
  await tap('E-mail support');
  await screen.findByText('This device has no mail app');
});

test('a manual opens in the browser, where a video that will not play can too', async () => {
  const aDocument = (kind) => ({
    id: kind,
    kind,
    title: `Points ${kind}`,
    assetType: 'points',
    language: 'en',
    url: `https://manuals.example/${kind}`,
  });
  const documents = [aDocument('pdf'), aDocument('video')];
  const opened = () => browser.openBrowserAsync.mock.lastCall[0];
  await startApp('/documents?assetType=points', fakeServer({ documents }));
  await tap(/Points pdf/);
  expect(opened()).toBe('https://manuals.example/pdf');
  browser.openBrowserAsync.mockRejectedValueOnce(new Error('No activity'));
  await tap(/Points pdf/);
  await screen.findByText(/no browser/);

  await tap(/Points video/);
  const [player] = device.players;
  expect(player.source).toEqual({ uri: 'https://manuals.example/video' });
  await act(async () => player.emit('statusChange', { status: 'error' }));
  await tap('Open in the browser');
  expect(opened()).toBe('https://manuals.example/video');
  expect(player.release).toHaveBeenCalled();
});

test('the date picker sets any day, also the one that it opens on', async () => {
  const { server } = await startApp('/alarms?view=historic');
  const asksFrom = (day) =>
    waitFor(() =>
      expect(server.callsTo(alarmsApi.list).at(-1).query.from).toBe(
        day.toISOString(),
      ),
    );
  const confirm = (timestamp) => ({ action: 'dateSetAction', timestamp });
  dateDialog.open.mockImplementation(async ({ value }) => confirm(value));
  await tap('Filters');
  await tap(/^Raised from/);
  await asksFrom(startOfToday());

  const timestamp = new Date(2020, 2, 1, 23, 30).getTime();
  if (isIos) {
    const calendar = screen.UNSAFE_getByProps({ displayIOS: 'inline' });
    await act(async () =>
      fireEvent(calendar, 'change', { nativeEvent: { timestamp } }),
    );
  } else {
    dateDialog.open.mockResolvedValue(confirm(timestamp));
    await tap(/^Raised from/);
  }
  await asksFrom(new Date(2020, 2, 1));
});

describe('location', () => {
  afterEach(() => jest.useRealTimers());

  /** Returns the status some time after the system's next report, if any. */
  async function watch() {
    jest.useFakeTimers();
    let status;
    const stop = deviceLocation.watch((state) => (status = state.status), {
      ask: true,
    });
    await jest.advanceTimersByTimeAsync(0);
    async function statusAfter(ms, position) {
      if (position) reportPosition(position);
      await jest.advanceTimersByTimeAsync(ms);
      return status;
    }
    return { statusAfter, stop };
  }

  test('a refusal at the prompt is explained', async () => {
    device.locationAccuracy = 'refused';
    await startApp('/asset/P214A/trackside');
    await screen.findByText('Location is needed');
  });

  test('an approximate position is called imprecise', async () => {
    device.locationAccuracy = 'approximate';
    await startApp('/asset/P214A/trackside');
    await waitFor(() => expect(device.watchId).toBeDefined());
    await act(async () =>
      reportPosition({ accuracy: 3000, ageMs: 10 * MINUTE_MS }),
    );
    await screen.findByText(/too imprecise \(±3\.0 km\).*Allow precise/);
  });

  test('an approximate position lasts until the next is due', async () => {
    device.locationAccuracy = 'approximate';
    const { statusAfter, stop } = await watch();
    expect(await statusAfter(15 * MINUTE_MS, { accuracy: 3000 })).toBe('found');
    expect(await statusAfter(16 * MINUTE_MS)).toBe('searching');
    stop();
  });

  test('a position that stops coming is no longer current', async () => {
    const { statusAfter, stop } = await watch();
    expect(await statusAfter(15_000, {})).toBe('found');
    expect(await statusAfter(15_000, {})).toBe('found');
    expect(await statusAfter(6000)).toBe('searching');
    expect(await statusAfter(0, {})).toBe('found');
    stop();
    await statusAfter(0);
    expect(device.watchId).toBeUndefined();
  });

  test("iOS's cached position is not current, and a wrong clock costs Android none", async () => {
    const { statusAfter, stop } = await watch();
    expect(await statusAfter(0, { accuracy: -1 })).toBe('searching');
    expect(await statusAfter(0, { ageMs: 60 * MINUTE_MS })).toBe(
      isIos ? 'searching' : 'found',
    );
    stop();
  });
});
