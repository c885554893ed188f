import {
  isCurrent,
  type PushMessage,
  type User,
} from '@fault-tracker/contract';
import { differenceBy } from 'es-toolkit/array/differenceBy';
import { partition } from 'es-toolkit/array/partition';

import type { Core } from '@/core/create-core';
import type { Foreground } from '@/core/ports/types';
import type { View } from '@/core/sync';

import {
  announceAlerts,
  announceMessage,
  announceMissed,
} from '../domain/announcements';
import type { Announcement } from '../domain/push-channel';
import type { Replica } from '../domain/replica';
import { alertsSince, stillRelevant } from '../domain/replica-news';
import { createUnseenMark } from './unseen-mark';

const snapshotOf = ({ alarms, messages, lastSyncAt, hasAllData }: View) => ({
  alarms: new Map(alarms.all().map((alarm) => [alarm.id, alarm])),
  messages,
  lastSyncAt,
  hasAllData,
});
type Snapshot = ReturnType<typeof snapshotOf>;

/** The snapshot as if nothing that was stored after a time had arrived. */
const rewound = (
  { alarms, messages, hasAllData }: Snapshot,
  to: string,
): Snapshot => ({
  hasAllData,
  alarms: new Map(
    [...alarms].map(([id, alarm]) => [
      id,
      alarm.updatedAt > to ? { ...alarm, updatedAt: to } : alarm,
    ]),
  ),
  messages: messages.filter(({ sentAt }) => sentAt <= to),
  lastSyncAt: to,
});

function replicaOf(view: View, user: User, now: number): Replica {
  const { roster, assets, colleagues } = view;
  const reachable = roster.find(({ id }) => id === user.id)?.reachable ?? true;
  const self = { ...user, reachable };
  return {
    now,
    language: user.language,
    user: self,
    roster: [self, ...roster.filter(({ id }) => id !== user.id)],
    alarms: view.alarms.all(),
    plannedWork: view.plannedWork,
    assetOf: (id) => assets.get(id),
    placeIdsOf: (id) => assets.placeIds(id),
    nameOf: (userId) => colleagues.find(({ id }) => id === userId)?.displayName,
  };
}

interface Listener {
  /** Given on a phone, where the system shows pushes in the background. */
  foreground: Foreground | undefined;
  onNews(announcement: Announcement): void;
  onMissed(announcement: Announcement): void;
  /** Leaves out what the user has been shown, and notes the rest as shown. */
  keepUnseen<News extends PushMessage>(news: News[]): Promise<News[]>;
  /** The key of the push that the user opened the app with. */
  tappedKey(): string | undefined;
}

/**
 * Alerts an open app from its own sync, gateway or not. The first sync after
 * the app was closed brings what was missed, since a phone that was out of
 * reach gets only its last push.
 */
export function watchReplica(
  {
    sync: { view },
    clock,
    userStore,
  }: Pick<Core, 'sync' | 'clock' | 'userStore'>,
  { foreground, onNews, onMissed, keepUnseen, tappedKey }: Listener,
) {
  let known = view.getState().lastSyncAt ? snapshotOf(view.getState()) : null;
  let wasAway = known !== null;
  const stopForeground = foreground?.onChange((isActive) => {
    if (!isActive) wasAway = true;
  });

  const mark = createUnseenMark(userStore);
  let mayBeMarked = true;

  async function announce(
    earlier: Snapshot,
    now: View,
    user: User,
    isMissed: boolean,
  ) {
    const replica = replicaOf(now, user, clock.now());
    // The closed alarms with which a first sync ends are history, not news.
    if (!earlier.hasAllData) {
      replica.alarms = replica.alarms.filter(
        (alarm) => isCurrent(alarm) || earlier.alarms.has(alarm.id),
      );
    }
    const alerts = alertsSince(earlier.alarms, replica);
    const messages = differenceBy(
      now.messages,
      earlier.messages,
      ({ id }) => id,
    )
      .filter(({ userIds }) => userIds.includes(user.id))
      .map((message) => announceMessage(message, user.language));
    if (!isMissed) {
      return [...announceAlerts(alerts, replica), ...messages].forEach(onNews);
    }
    const tapped = tappedKey();
    const relevant = stillRelevant(alerts, replica).filter(
      ({ alarmId }) => alarmId !== tapped,
    );
    // Finding a colleague on one's alarm is news without a higher `notice`.
    const [joined, others] = partition(
      relevant,
      ({ reason }) => reason === 'joined',
    );
    // The saved replica may be older than what was last on screen.
    const [unseen, unread] = await Promise.all([
      keepUnseen(others),
      keepUnseen(messages.filter(({ messageId }) => messageId !== tapped)),
    ]);
    [...announceMissed([...joined, ...unseen], replica), ...unread].forEach(
      onMissed,
    );
  }

  const stopView = view.subscribe((now, before) => {
    const { user, lastSyncAt } = now;
    if (!user || !lastSyncAt) return;
    const hasSynced = lastSyncAt !== before.lastSyncAt;
    if (foreground?.isActive() === false) {
      if (!hasSynced || !known?.lastSyncAt) return;
      mayBeMarked = true;
      return void mark.set(known.lastSyncAt);
    }
    // Opened without signal: what the first sync brings may be long after.
    if (now.connection === 'offline') wasAway = false;
    if (!hasSynced) return;

    const [earlier, isMissed] = [known, wasAway];
    const unseenSince = mayBeMarked ? mark.take() : Promise.resolve(undefined);
    [known, wasAway, mayBeMarked] = [snapshotOf(now), false, false];
    if (!earlier) return;
    void unseenSince.then((since) =>
      announce(since ? rewound(earlier, since) : earlier, now, user, isMissed),
    );
  });

  return () => {
    stopForeground?.();
    stopView();
  };
}
