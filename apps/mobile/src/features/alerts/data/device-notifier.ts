import {
  alertChannelOf,
  CRITICAL_SOUND,
  pushKeyOf,
  pushSeverityOf,
  type Severity,
} from '@fault-tracker/contract';
import Constants from 'expo-constants';
import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { SoundSettings, Notifier } from '../domain/push-channel';
import {
  channelSoundSettings,
  createChannels,
  isChannelOff,
  openAndroidSettings,
} from './android-channels';

const isAndroid = Platform.OS === 'android';

const hasCriticalAlerts = () =>
  Constants.expoConfig?.extra?.hasIosCriticalAlerts === true;

function permissionOf(answer: Notifications.NotificationPermissionsStatus) {
  // Android can hold the permission while the app's notifications are off.
  if (answer.granted) return answer.status === 'granted' ? 'granted' : 'denied';
  return answer.canAskAgain ? 'undetermined' : 'denied';
}

async function iosSoundSettings(): Promise<SoundSettings> {
  const { ios } = await Notifications.getPermissionsAsync();
  const bypass = ios?.allowsCriticalAlerts ? 'on' : 'off';
  return {
    hasSound: ios?.allowsSound !== false,
    bypass: hasCriticalAlerts() ? bypass : 'unavailable',
  };
}

async function urgencyOf(severity: Severity) {
  const interruptionLevel = 'timeSensitive' as const;
  if (severity !== 'critical') return { interruptionLevel, sound: true };
  // The library can give a local critical alert only the system's sound.
  return !isAndroid && (await iosSoundSettings()).bypass === 'on'
    ? { interruptionLevel: 'critical' as const, sound: 'defaultCritical' }
    : { interruptionLevel, sound: CRITICAL_SOUND };
}

export const notifier: Notifier = {
  platform: isAndroid ? 'android' : 'ios',
  permission: () => Notifications.getPermissionsAsync().then(permissionOf),
  async requestPermission() {
    // Android does not ask until the app has a channel.
    if (isAndroid) await createChannels();
    const answer = await Notifications.requestPermissionsAsync({
      ios: {
        allowAlert: true,
        allowBadge: true,
        allowSound: true,
        allowCriticalAlerts: hasCriticalAlerts(),
      },
    });
    return permissionOf(answer);
  },
  soundSettings: isAndroid ? channelSoundSettings : iosSoundSettings,
  async show({ title, body }, message) {
    const severity = pushSeverityOf(message);
    const channelId = alertChannelOf(severity);
    if (isAndroid && (await isChannelOff(channelId))) {
      throw new Error(`The channel ${channelId} is switched off`);
    }
    await Notifications.scheduleNotificationAsync({
      identifier: message && pushKeyOf(message),
      content: { title, body, data: message, ...(await urgencyOf(severity)) },
      trigger: isAndroid ? { channelId } : null,
    });
  },
  dismissAll: () => void Notifications.dismissAllNotificationsAsync(),
  openSettings: (page) =>
    void (isAndroid ? openAndroidSettings(page) : openSettings()),
};
