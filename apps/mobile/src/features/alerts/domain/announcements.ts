import {
  type Alert,
  alertText,
  appLanguageOf,
  type Bundle,
  bundleAlerts,
  bundleOf,
  follows,
  isPersonal,
  type Message,
  needsTaking,
  plannedWorkAt,
  pushMessageOf,
  recipientsOf,
} from '@fault-tracker/contract';
import { partition } from 'es-toolkit/array/partition';

import type { Announcement } from './push-channel';
import type { Replica } from './replica';

const sectionOf = (assetId: string, { placeIdsOf, assetOf }: Replica) =>
  placeIdsOf(assetId)
    .map(assetOf)
    .find((node) => node?.level === 'section');

/** The notifications that the server would push for these alerts. */
export const announceAlerts = (alerts: Alert[], replica: Replica) =>
  bundleAlerts(alerts, (assetId) => sectionOf(assetId, replica)?.id).map(
    (bundle) => announcementOf(bundle, replica),
  );

/** What came while the app was closed: one summary, and what is personal. */
export function announceMissed(alerts: Alert[], replica: Replica) {
  const [personal, others] = partition(alerts, (one) => isPersonal(one.reason));
  const summary = others.length > 0 ? [bundleOf('summary', others)] : [];
  return [
    ...announceAlerts(personal, replica),
    ...summary.map((bundle) => announcementOf(bundle, replica)),
  ];
}

export const announceMessage = (
  message: Message,
  language: string,
): Announcement => ({
  ...pushMessageOf(message),
  text: message.texts[appLanguageOf(language)],
});

function announcementOf(bundle: Bundle, replica: Replica): Announcement {
  const { alarmId, assetId, severity, notice, actorId } = bundle.lead;
  const asset = replica.assetOf(assetId);
  const subject = {
    description:
      replica.alarms.find(({ id }) => id === alarmId)?.description ?? '',
    assetName: asset?.name ?? assetId,
    sectionName: sectionOf(assetId, replica)?.name ?? null,
    kmPost: asset?.kmPost ?? null,
  };
  const text = alertText(replica.language, bundle, subject, {
    now: replica.now,
    actorName: replica.nameOf(actorId),
    othersUntaken: countOthersUntaken(bundle, replica),
    noMaintainer: hasNoMaintainer(bundle, replica),
  });
  return {
    alarmId,
    severity,
    notice,
    text,
    isSummary: bundle.kind !== 'single',
    isHandover: bundle.alerts.some(
      ({ reason }) => reason === 'lost' || reason === 'joined',
    ),
  };
}

function countOthersUntaken({ alerts }: Bundle, replica: Replica) {
  const { user, alarms, plannedWork, now } = replica;
  const ownIds = new Set(alerts.map(({ alarmId }) => alarmId));
  return alarms.filter((alarm) => {
    if (ownIds.has(alarm.id) || !needsTaking(alarm, now)) return false;
    const placeIds = replica.placeIdsOf(alarm.assetId);
    return (
      follows(user, alarm, placeIds) &&
      !plannedWorkAt(plannedWork, placeIds, now)
    );
  }).length;
}

function hasNoMaintainer({ alerts }: Bundle, replica: Replica) {
  const { user, roster, now, placeIdsOf } = replica;
  // A roster of the user alone has not been synced yet.
  if (user.role !== 'manager' || roster.length === 1) return false;
  return alerts.some(
    (alert) =>
      recipientsOf(alert, roster, placeIdsOf(alert.assetId), now).noMaintainer,
  );
}
