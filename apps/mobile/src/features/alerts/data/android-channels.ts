import { ALERT_CHANNELS, CRITICAL_SOUND } from '@fault-tracker/contract';
import Constants from 'expo-constants';
import { openSettings, sendIntent } from 'expo-linking';
import {
  AndroidAudioContentType,
  AndroidAudioUsage,
  AndroidImportance,
  getNotificationChannelAsync,
  type NotificationChannel,
  setNotificationChannelAsync,
} from 'expo-notifications';

import { i18n } from '@/core/translations';

import type { SoundSettings, SettingsPage } from '../domain/push-channel';

const CRITICAL_VIBRATION_MS = [0, 1000, 400, 1000, 400, 1000, 400, 1000];

/**
 * Returns the channels as the user has left them; Android 7 has none. An
 * existing channel keeps its sound and vibration, so new ones need a new id.
 */
export const createChannels = () =>
  Promise.all([
    setNotificationChannelAsync(ALERT_CHANNELS.critical, {
      name: i18n.t('choices.critical', { ns: 'alerts' }),
      importance: AndroidImportance.MAX,
      sound: CRITICAL_SOUND,
      // It follows the alarm clock's volume, and not the ringer's.
      audioAttributes: {
        usage: AndroidAudioUsage.ALARM,
        contentType: AndroidAudioContentType.SONIFICATION,
      },
      enableVibrate: true,
      vibrationPattern: CRITICAL_VIBRATION_MS,
      // Android takes this only once the app has Do Not Disturb access, and
      // only while the user has not changed the channel.
      bypassDnd: true,
    }),
    setNotificationChannelAsync(ALERT_CHANNELS.other, {
      name: i18n.t('channel', { ns: 'alerts' }),
      importance: AndroidImportance.MAX,
      enableVibrate: true,
    }),
  ]);

const hasSound = (channel: NotificationChannel | null) =>
  !channel ||
  (channel.importance >= AndroidImportance.DEFAULT && channel.sound !== null);

export async function channelSoundSettings(): Promise<SoundSettings> {
  const [critical, other] = await createChannels();
  const bypass = critical?.bypassDnd ? 'on' : 'off';
  return {
    hasSound: hasSound(critical) && hasSound(other),
    bypass: critical ? bypass : 'unavailable',
  };
}

/** A user can switch off one channel and keep the app's permission. */
export const isChannelOff = async (channelId: string) =>
  (await getNotificationChannelAsync(channelId))?.importance ===
  AndroidImportance.NONE;

const SETTINGS_ACTIONS: Record<SettingsPage, string> = {
  app: 'APP_NOTIFICATION_SETTINGS',
  criticalChannel: 'CHANNEL_NOTIFICATION_SETTINGS',
  doNotDisturbAccess: 'NOTIFICATION_POLICY_ACCESS_SETTINGS',
};

/** Not every phone has each page, but all have the app's own. */
export const openAndroidSettings = (page: SettingsPage) =>
  sendIntent(`android.settings.${SETTINGS_ACTIONS[page]}`, [
    {
      key: 'android.provider.extra.APP_PACKAGE',
      value: Constants.expoConfig?.android?.package ?? '',
    },
    {
      key: 'android.provider.extra.CHANNEL_ID',
      value: ALERT_CHANNELS.critical,
    },
  ]).catch(openSettings);
