// Shaped after expo-notifications' native modules and their serialisers.
import { Platform } from 'react-native';

import { fakeNativeModule } from './native-module';

// The preset poses as Expo Go, which has no push.
jest.mock('expo/src/environment/ExpoGo', () => ({
  isRunningInExpoGo: () => false,
  getExpoGoProjectConfig: () => null,
}));

const isIos = Platform.OS === 'ios';

const newPhone = () => ({
  permission: 'undetermined',
  /** What the user answers at the prompt. */
  answer: 'granted',
  /** Each prompt's options, and the channels that existed by then. */
  prompts: [],
  allowsSound: true,
  allowsCriticalAlerts: null,
  hasDoNotDisturbAccess: false,
  channels: new Map(),
  token: 'phone-token',
  /** The app's own notifications. */
  scheduled: [],
  /** The pushes that the system shows. */
  presented: [],
  lastResponse: null,
});

export const phone = newPhone();
export const build = { hasIosCriticalAlerts: false };

beforeEach(() => {
  Object.assign(phone, newPhone());
  build.hasIosCriticalAlerts = false;
});

fakeNativeModule('ExponentConstants', {
  manifest: { android: { package: 'org.faulttracker.app' }, extra: build },
});

function permissions() {
  const { permission, allowsSound, allowsCriticalAlerts } = phone;
  const granted = permission === 'granted';
  const canAskAgain = permission !== 'denied';
  return isIos
    ? {
        status: permission,
        granted,
        canAskAgain,
        ios: { allowsSound, allowsCriticalAlerts },
      }
    : { status: granted ? 'granted' : 'denied', granted, canAskAgain };
}

fakeNativeModule('ExpoNotificationPermissionsModule', {
  getPermissionsAsync: async () => permissions(),
  async requestPermissionsAsync(options) {
    if (phone.permission === 'undetermined') {
      phone.prompts.push({ options, channelIds: [...phone.channels.keys()] });
      phone.permission = phone.answer;
    }
    if (options?.allowCriticalAlerts) phone.allowsCriticalAlerts ??= true;
    return permissions();
  },
});

fakeNativeModule('ExpoNotificationChannelManager', {
  getNotificationChannelAsync: async (id) => phone.channels.get(id) ?? null,
  async setNotificationChannelAsync(id, options) {
    const channel = phone.channels.get(id) ?? { sound: 'default', ...options };
    channel.bypassDnd = !!options.bypassDnd && phone.hasDoNotDisturbAccess;
    phone.channels.set(id, channel);
    return channel;
  },
});

fakeNativeModule('ExpoNotificationChannelGroupManager');

fakeNativeModule('ExpoPushTokenManager', {
  getDevicePushTokenAsync: async () =>
    phone.token ?? Promise.reject(new Error('No push credentials')),
});

fakeNativeModule('NotificationsServerRegistrationModule', {
  getRegistrationInfoAsync: async () => null,
});

fakeNativeModule('ExpoNotificationScheduler', {
  scheduleNotificationAsync: async (identifier, content, trigger) =>
    phone.scheduled.push({ identifier, ...content, ...trigger }),
});

fakeNativeModule('ExpoNotificationPresenter', {
  getPresentedNotificationsAsync: async () => phone.presented,
  async dismissNotificationAsync(id) {
    phone.presented = phone.presented.filter(
      ({ request }) => request.identifier !== id,
    );
  },
});

export const emitter = fakeNativeModule('ExpoNotificationsEmitter', {
  getLastNotificationResponse: () => phone.lastResponse,
  clearLastNotificationResponse: () => void (phone.lastResponse = null),
});

export const handler = fakeNativeModule('ExpoNotificationsHandlerModule', {
  handleNotificationAsync: jest.fn(),
});

/** A push as the library reports it. On Android its data is all text. */
export function aPush(tag, data) {
  const asText = Object.entries(data).map(([key, value]) => [key, `${value}`]);
  return {
    date: Date.now(),
    request: {
      identifier: isIos ? tag : '0:1700000000%message-id',
      trigger: { type: 'push' },
      content: {
        title: 'Pushed',
        body: 'Text',
        data: isIos ? data : Object.fromEntries(asText),
      },
    },
  };
}

/** Android shows a push to a closed app itself, and keeps only its tag. */
export function showInBackground(tag, data) {
  const identifier = `expo-notifications://foreign_notifications?tag=${tag}&id=0`;
  const foreign = { request: { identifier, trigger: null, content: {} } };
  phone.presented.push(isIos ? aPush(tag, data) : foreign);
}

export function receiveInForeground(notification) {
  emitter.emit('onDidReceiveNotification', notification);
  handler.emit('onHandleNotification', { id: 'task', notification });
}
