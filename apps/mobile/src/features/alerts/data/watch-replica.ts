import type { Alarm } from '@fault-tracker/contract';

import type { Foreground } from '@/core/ports/types';
import type { SyncService, View } from '@/core/sync';

import type { Announcement } from '../domain/push-channel';
import { announcementsSince } from '../domain/replica-news';

const byId = (view: View) =>
  new Map(view.alarms.all().map((alarm) => [alarm.id, alarm]));

/**
 * Alerts an open app from its own sync, gateway or not. What happened while
 * it was closed is no news: that is for pushes and for Overview.
 */
export function watchReplica(
  { view }: SyncService,
  /** Given on a phone, where the system shows pushes in the background. */
  foreground: Foreground | undefined,
  announce: (announcement: Announcement) => void,
) {
  let known: Map<string, Alarm> | null = null;
  const stopForeground = foreground?.onChange((isActive) => {
    if (!isActive) known = null;
  });

  const stopView = view.subscribe((now, before) => {
    const { user, alarms, assets, lastSyncAt } = now;
    if (!user || !lastSyncAt || foreground?.isActive() === false) return;
    // Opened without signal: what the first sync brings may be long after.
    if (now.connection === 'offline') known ??= byId(now);
    if (lastSyncAt === before.lastSyncAt) return;

    const earlier = known;
    known = byId(now);
    if (!earlier) return;
    announcementsSince(earlier, {
      user,
      alarms: alarms.all(),
      assetOf: (id) => assets.get(id),
    }).forEach(announce);
  });

  return () => {
    stopForeground?.();
    stopView();
  };
}
