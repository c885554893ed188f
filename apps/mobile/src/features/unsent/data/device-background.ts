import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import { i18n } from '@/core/translations';

import type { Background } from '../domain/background';

const TASK = 'send-queue';
/** The name of the notification, and of its channel on Android. */
const REMINDER = 'unsent-work';
/** The shortest that Android allows. iOS chooses its own times. */
const INTERVAL_MINUTES = 15;

export const background: Background = {
  defineTask: (task) =>
    TaskManager.defineTask(TASK, async () =>
      (await task())
        ? BackgroundTask.BackgroundTaskResult.Success
        : BackgroundTask.BackgroundTaskResult.Failed,
    ),

  registerTask: () =>
    BackgroundTask.registerTaskAsync(TASK, {
      minimumInterval: INTERVAL_MINUTES,
    }),

  async scheduleReminder(delayMs) {
    const t = i18n.getFixedT(null, 'sync');
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(REMINDER, {
        name: t('unsent.title'),
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    await Notifications.scheduleNotificationAsync({
      identifier: REMINDER,
      content: {
        title: t('reminder.title'),
        body: t('reminder.body'),
        sound: true,
      },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
        seconds: delayMs / 1000,
        channelId: REMINDER,
      },
    });
  },

  async cancelReminder() {
    await Notifications.cancelScheduledNotificationAsync(REMINDER);
    await Notifications.dismissNotificationAsync(REMINDER);
  },
};
