import {
  type NotificationText,
  type PushMessage,
  pushMessageSchema,
} from '@fault-tracker/contract';
import type * as z from 'zod';

import type {
  Announcement,
  SoundSettings,
  Notifier,
  Permission,
  PushChannel,
  Tap,
} from '../domain/push-channel';
import { createListeners } from './listeners';

type Scripted = z.input<typeof pushMessageSchema>;

/** The local version of both ports, which does what a test tells it to. */
export function createScriptedPush() {
  const messages = createListeners<Announcement>();
  const taps = createListeners<Tap>();

  const script = {
    token: 'scripted-push-token',
    permission: 'granted' as Permission,
    /** What the user answers when asked for permission. */
    answer: 'granted' as Permission,
    soundSettings: { hasSound: true, bypass: 'on' } as SoundSettings,
    shown: [] as (NotificationText & { message?: PushMessage })[],
    settingsOpened: 0,
    receive(
      message: Scripted,
      text = { title: message.alarmId ?? '', body: '' },
    ) {
      messages.emit({ ...pushMessageSchema.parse(message), text });
    },
    tap(message: Scripted, tapId = String(Math.random())) {
      taps.emit({ ...pushMessageSchema.parse(message), tapId });
    },
  };

  const push: PushChannel = {
    register: async () => script.token,
    onMessage: messages.add,
    onOpen: taps.add,
    onTest: () => () => undefined,
    isTestShown: async () => false,
    dismissTest: async () => undefined,
  };
  const notifier: Notifier = {
    platform: 'android',
    permission: async () => script.permission,
    requestPermission: async () => (script.permission = script.answer),
    soundSettings: async () => script.soundSettings,
    show: async (text, message) => void script.shown.push({ ...text, message }),
    dismissAll: () => void script.shown.splice(0),
    openSettings: () => void (script.settingsOpened += 1),
  };
  return { push, notifier, pushScript: script };
}
