import {
  type Alarm,
  type Alert,
  alertReasonOf,
  alertText,
  type Asset,
  isAlerted,
  isCurrent,
  MAX_SEPARATE_ALERTS,
  type User,
  worstAlert,
} from '@fault-tracker/contract';

import type { Announcement } from './push-channel';

interface Replica {
  user: User;
  alarms: readonly Alarm[];
  assetOf(id: string): Asset | undefined;
}

/** What the server would push about the changes since `known`. */
export function announcementsSince(
  known: ReadonlyMap<string, Alarm>,
  { user, alarms, assetOf }: Replica,
): Announcement[] {
  const news = alarms.flatMap((alarm) => {
    const before = known.get(alarm.id);
    // News of an alarm that was closed already is a fault that came back.
    const isBack =
      before && !isCurrent(before) && before.notice !== alarm.notice;
    if (before === alarm || !(isCurrent(alarm) || isBack)) return [];
    const path = pathOf(alarm.assetId, assetOf);
    const placeIds = path.map(({ id }) => id);
    const alert = alertsAfter(alarm, before).find((alert) =>
      isAlerted(user, alert, placeIds),
    );
    return alert ? { ...alert, alarm, path } : [];
  });

  const isStorm = news.length > MAX_SEPARATE_ALERTS;
  return (isStorm ? [worstAlert(news)] : news).map((alert) => {
    const { alarmId, severity, notice, alarm, path } = alert;
    const subject = {
      description: alarm.description,
      assetName: path[0]?.name ?? alarm.assetId,
      sectionName: path.find(({ level }) => level === 'section')?.name ?? null,
      kmPost: path[0]?.kmPost ?? null,
    };
    const count = isStorm ? news.length : 1;
    const text = alertText(user.language, alert, subject, count);
    return { alarmId, severity, notice, text };
  });
}

/** Newest first. */
function alertsAfter(alarm: Alarm, before: Alarm | undefined): Alert[] {
  const { id: alarmId, severity, assigneeId, notice = 1 } = alarm;
  return alarm.events
    .filter(({ recordedAt }) => !before || recordedAt > before.updatedAt)
    .flatMap((event) => {
      const reason = alertReasonOf(event, severity);
      return reason ? { reason, actorId: event.actorId } : [];
    })
    .reverse()
    .map((cause, age) => ({
      ...cause,
      alarmId,
      severity,
      assigneeId,
      notice: Math.max(1, notice - age),
    }));
}

/** The asset, then the nodes above it. */
function pathOf(id: string | null, assetOf: Replica['assetOf']): Asset[] {
  const node = id === null ? undefined : assetOf(id);
  return node ? [node, ...pathOf(node.parentId, assetOf)] : [];
}
