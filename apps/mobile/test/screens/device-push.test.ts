import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { notifier, push } from '@/features/alerts/data/device-push';

// Shaped after the library's types and its native serialisers.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2 },
  getPermissionsAsync: async () => ({ granted: true }),
  getNotificationChannelAsync: async () => ({ importance: 2 }),
  setNotificationHandler: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: () => ({
    notification: {
      date: 7,
      request: {
        identifier: 'cold',
        content: { data: { alarmId: 'a1', severity: 'major', notice: '2' } },
      },
    },
  }),
}));

const [[{ handleNotification }]] =
  Notifications.setNotificationHandler.mock.calls;

test('the tap that started the app is kept for the first listener', () => {
  const taps = [];
  push.onOpen((tap) => taps.push(tap));
  expect(taps).toEqual([
    { alarmId: 'a1', severity: 'major', notice: 2, tapId: 'cold 7' },
  ]);
});

test.each([
  [
    'a pushed alert',
    { type: 'push' },
    { alarmId: 'a', severity: 'major' },
    false,
  ],
  ['a pushed test', { type: 'push' }, {}, true],
  ['its own alert', null, { alarmId: 'a', severity: 'major' }, true],
])(
  'an open app lets the system show %s or not',
  async (_, trigger, data, isShown) => {
    expect(
      await handleNotification({ request: { trigger, content: { data } } }),
    ).toMatchObject({ shouldShowBanner: isShown });
  },
);

test("switching off Android's alarm channel counts as denying permission", async () => {
  expect(await notifier.permission()).toBe(
    Platform.OS === 'android' ? 'denied' : 'granted',
  );
});
