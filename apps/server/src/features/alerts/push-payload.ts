import {
  alertChannelOf,
  CRITICAL_SOUND,
  type NotificationText,
  pushKeyOf,
  type PushMessage,
  pushSeverityOf,
  TEST_PUSH_TAG,
} from '@fault-tracker/contract';

/** One notification, for any number of phones that take the same format. */
export interface Push extends NotificationText {
  platform: 'ios' | 'android';
  allowsCriticalAlerts: boolean;
  tokens: string[];
  /** Null in a test notification, which opens nothing. */
  message: PushMessage | null;
}

/** A push in gorush's format. */
export function toNotification(push: Push, iosTopic: string) {
  const { tokens, title, body, message } = push;
  const common = { tokens, title, message: body, priority: 'high' };
  // The phone replaces a notification that has the same tag or collapse id.
  const tag = message ? pushKeyOf(message) : TEST_PUSH_TAG;
  const data = message ?? { tag };
  return push.platform === 'ios'
    ? {
        ...common,
        ...iosUrgencyOf(push),
        platform: 1,
        topic: iosTopic,
        collapse_id: tag,
        // expo-notifications reads custom data on iOS only from `body`.
        data: { body: data },
      }
    : {
        ...common,
        platform: 2,
        // Before 1.21.3, gorush ignores the other priority beside this object.
        android: {
          priority: 'high',
          notification: {
            channel_id: alertChannelOf(pushSeverityOf(message)),
            tag,
          },
        },
        data,
      };
}

/** Only a critical alert sounds on a muted iPhone. */
function iosUrgencyOf({ message, allowsCriticalAlerts }: Push) {
  const isCritical = pushSeverityOf(message) === 'critical';
  return isCritical && allowsCriticalAlerts
    ? {
        interruption_level: 'critical',
        sound: { critical: 1, name: CRITICAL_SOUND, volume: 1 },
      }
    : {
        interruption_level: 'time-sensitive',
        sound: isCritical ? CRITICAL_SOUND : 'default',
      };
}
