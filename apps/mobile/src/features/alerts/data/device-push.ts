import {
  ALERT_CHANNEL_ID,
  pushKeyOf,
  pushMessageSchema,
} from '@fault-tracker/contract';
import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '@/core/translations';

import type { Notifier, PushChannel, Tap } from '../domain/push-channel';
import { createListeners } from './listeners';

const isAndroid = Platform.OS === 'android';

const messageOf = ({ request }: Notifications.Notification) =>
  pushMessageSchema.safeParse(request.content.data).data;

/** The message of a notification that the gateway sent, not this app. */
function pushedMessageOf(notification: Notifications.Notification) {
  const { trigger } = notification.request;
  const isPush = trigger && 'type' in trigger && trigger.type === 'push';
  return isPush ? messageOf(notification) : undefined;
}

// An open app shows a pushed alert itself, unless it is a duplicate.
Notifications.setNotificationHandler({
  async handleNotification(notification) {
    const isShown = !pushedMessageOf(notification);
    return {
      shouldShowBanner: isShown,
      shouldShowList: isShown,
      shouldPlaySound: isShown,
      shouldSetBadge: false,
    };
  },
});

const taps = createListeners<Tap>();

function reportTap(response: Notifications.NotificationResponse | null) {
  const message = response && messageOf(response.notification);
  if (!message) return;
  const { request, date } = response.notification;
  taps.emit({ ...message, tapId: `${request.identifier} ${date}` });
  Notifications.clearLastNotificationResponse();
}

// The tap that started the app comes by one of these ways, or by both.
Notifications.addNotificationResponseReceivedListener(reportTap);
reportTap(Notifications.getLastNotificationResponse());

/** Android neither asks for permission nor gives a token without a channel. */
async function createChannel() {
  if (!isAndroid) return;
  await Notifications.setNotificationChannelAsync(ALERT_CHANNEL_ID, {
    name: i18n.t('channel', { ns: 'alerts' }),
    importance: Notifications.AndroidImportance.MAX,
  });
}

export const push: PushChannel = {
  async register() {
    await createChannel();
    return String((await Notifications.getDevicePushTokenAsync()).data);
  },
  onMessage(listener) {
    const subscription = Notifications.addNotificationReceivedListener(
      (notification) => {
        const message = pushedMessageOf(notification);
        const { title, body } = notification.request.content;
        const text = { title: title ?? '', body: body ?? '' };
        if (message) listener({ ...message, text });
      },
    );
    return () => subscription.remove();
  },
  onOpen: taps.add,
};

/** Android lets a user switch off one channel and keep the app's permission. */
async function isChannelOff() {
  if (!isAndroid) return false;
  const channel =
    await Notifications.getNotificationChannelAsync(ALERT_CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function permissionOf(
  answer: Notifications.NotificationPermissionsStatus,
) {
  if (answer.granted) return (await isChannelOff()) ? 'denied' : 'granted';
  return answer.canAskAgain ? 'undetermined' : 'denied';
}

export const notifier: Notifier = {
  platform: isAndroid ? 'android' : 'ios',
  permission: () => Notifications.getPermissionsAsync().then(permissionOf),
  async requestPermission() {
    await createChannel();
    return permissionOf(await Notifications.requestPermissionsAsync());
  },
  async show({ title, body }, message) {
    await Notifications.scheduleNotificationAsync({
      identifier: message && pushKeyOf(message),
      content: {
        title,
        body,
        data: message,
        sound: true,
        interruptionLevel: 'timeSensitive',
      },
      trigger: isAndroid ? { channelId: ALERT_CHANNEL_ID } : null,
    });
  },
  dismissAll: () => void Notifications.dismissAllNotificationsAsync(),
  openSettings: () => void openSettings(),
};
