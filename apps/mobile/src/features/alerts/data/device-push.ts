import { pushMessageSchema, TEST_PUSH_TAG } from '@fault-tracker/contract';
import { withTimeout } from 'es-toolkit/promise/withTimeout';
import * as Notifications from 'expo-notifications';

import type { PushChannel, Tap } from '../domain/push-channel';
import { createListeners } from './listeners';

/** Without signal, iOS neither gives a token nor fails. */
const TOKEN_TIMEOUT_MS = 30_000;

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

/** Of a push that Android itself showed, only the identifier holds the tag. */
const isTest = ({ request }: Notifications.Notification) =>
  request.identifier.includes(TEST_PUSH_TAG) ||
  request.content.data?.tag === TEST_PUSH_TAG;

const shownTests = async () =>
  (await Notifications.getPresentedNotificationsAsync()).filter(isTest);

const taps = createListeners<Tap>();
const tests = createListeners<Notifications.Notification>();

function reportTap(response: Notifications.NotificationResponse | null) {
  if (!response) return;
  const { notification } = response;
  const message = messageOf(notification);
  const tapId = `${notification.request.identifier} ${notification.date}`;
  if (message) taps.emit({ ...message, tapId });
  if (isTest(notification)) tests.emit(notification);
  Notifications.clearLastNotificationResponse();
}

// The tap that started the app comes by one of these ways, or by both.
Notifications.addNotificationResponseReceivedListener(reportTap);
reportTap(Notifications.getLastNotificationResponse());

Notifications.addNotificationReceivedListener((notification) => {
  if (isTest(notification)) tests.emit(notification);
});

export const push: PushChannel = {
  async register() {
    const { data } = await withTimeout(
      Notifications.getDevicePushTokenAsync,
      TOKEN_TIMEOUT_MS,
    );
    return String(data);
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
  onTest: tests.add,
  isTestShown: async () => (await shownTests()).length > 0,
  async dismissTest() {
    for (const { request } of await shownTests()) {
      await Notifications.dismissNotificationAsync(request.identifier);
    }
  },
};
