import { watchPositionAsync } from 'expo-location';

import { deviceLocation } from '@/features/location/data/device-location';

jest.mock('expo-location', () => ({
  Accuracy: {},
  getForegroundPermissionsAsync: async () => ({ granted: true }),
  hasServicesEnabledAsync: async () => true,
  watchPositionAsync: jest.fn(async () => ({ remove: () => undefined })),
}));

test('a position that stops coming is no longer reported as found', async () => {
  jest.useFakeTimers();
  let status;
  const stop = deviceLocation.watch((state) => (status = state.status), {
    ask: false,
  });
  await jest.advanceTimersByTimeAsync(0);
  const [, report] = watchPositionAsync.mock.lastCall;
  async function statusAfter(seconds) {
    report({ coords: { latitude: 60, longitude: 25, accuracy: 5 } });
    await jest.advanceTimersByTimeAsync(seconds * 1000);
    return status;
  }

  expect(await statusAfter(15)).toBe('found');
  expect(await statusAfter(15)).toBe('found');
  expect(await statusAfter(21)).toBe('searching');
  expect(await statusAfter(1)).toBe('found');
  stop();
});
