import { pushKeyOf } from '@fault-tracker/contract';

import type { Notifier } from '../domain/push-channel';
import { taps } from './device-push.web';

const shown = new Set<Notification>();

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
  soundSettings: async () => ({ hasSound: true, bypass: 'unavailable' }),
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
