import { pushKeyOf } from '@fault-tracker/contract';

import type { Notifier, PushChannel, Tap } from '../domain/push-channel';
import { createListeners } from './listeners';

const taps = createListeners<Tap>();
const shown = new Set<Notification>();

/** No gateway reaches a browser: its alerts come from the replica alone. */
export const push: PushChannel = {
  register: () => Promise.reject(new Error('A browser has no push token')),
  onMessage: () => () => undefined,
  onOpen: taps.add,
};

async function permission() {
  if (!isSecureContext || !('Notification' in window)) return 'unsupported';
  return Notification.permission === 'default'
    ? 'undetermined'
    : Notification.permission;
}

export const notifier: Notifier = {
  platform: null,
  permission,
  requestPermission: () => Notification.requestPermission().then(permission),
  async show({ title, body }, message) {
    // Open tabs share a tag, and so one notification for each piece of news.
    const tag = message && `${pushKeyOf(message)} ${message.notice}`;
    const notification = new Notification(title, { body, tag });
    shown.add(notification);
    notification.addEventListener('close', () => shown.delete(notification));
    notification.addEventListener('click', () => {
      window.focus();
      notification.close();
      if (message) taps.emit({ ...message, tapId: `${tag} ${Date.now()}` });
    });
  },
  dismissAll: () => shown.forEach((notification) => notification.close()),
  openSettings: null,
};
