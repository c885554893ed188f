import {
  type Alert,
  appLanguageOf,
  type Bundle,
  bundleAlerts,
  follows,
  recipientsOf,
  type RosterEntry,
} from '@fault-tracker/contract';
import { groupBy, memoize, sumBy } from 'es-toolkit';

import { type Phone, SECTION_DEPTH } from './queries';
import type { PushBatch } from './queue';

/** The organisation as one round of pushes finds it. */
export interface RoundContext {
  now: number;
  phones: Phone[];
  roster: RosterEntry[];
  placeIdsOf(assetId: string): string[];
  /** Null if there are too many to count. */
  untaken: Pick<Alert, 'assetId' | 'severity' | 'assigneeId'>[] | null;
}

/** One notification for phones that share a language and a push format. */
interface PlannedPush {
  phones: [Phone, ...Phone[]];
  bundle: Bundle;
  /** Every waiting alert of the bundle's alarms, also the earlier ones. */
  covers: Alert[];
  othersUntaken: number | null;
  noMaintainer: boolean;
}

/** Gives those of the nodes above an alarm that are somebody's area. */
function areaLookup({ roster, placeIdsOf }: RoundContext) {
  const areaIds = new Set(roster.flatMap((person) => person.areaIds));
  return ({ assetId }: Pick<Alert, 'assetId'>) =>
    placeIdsOf(assetId).filter((id) => areaIds.has(id));
}

/** Gives the number of untaken alarms that a person hears of. */
function untakenCounter(round: RoundContext) {
  const areasOf = areaLookup(round);
  const groups = Object.values(
    groupBy(round.untaken ?? [], (alarm) =>
      [alarm.severity, alarm.assigneeId, ...areasOf(alarm)].join('\n'),
    ),
  ).flatMap(({ 0: first, length }) =>
    first ? { first, length, areas: areasOf(first) } : [],
  );
  return (person: RosterEntry) =>
    sumBy(groups, ({ first, length, areas }) =>
      follows(person, first, areas) ? length : 0,
    );
}

/** Alerts that concern the same people are judged once. */
function audiencesOf(batches: PushBatch[], round: RoundContext) {
  const { roster, now } = round;
  const areasOf = areaLookup(round);

  const byTokens = groupBy(batches, ({ tokens }) => String(tokens));

  return Object.values(byTokens).flatMap((own) => {
    const owed = own[0]?.tokens && new Set(own[0].tokens);
    const groups = groupBy(
      own.flatMap(({ alerts }) => alerts),
      (alert) => {
        const { reason, severity, actorId, assigneeId, loserId } = alert;
        return [
          reason,
          severity,
          actorId,
          assigneeId,
          loserId,
          ...areasOf(alert),
        ].join('\n');
      },
    );
    return Object.values(groups).map((alerts) => {
      const first = alerts[0] as Alert;
      const areas = areasOf(first);
      const { people, noMaintainer } = recipientsOf(first, roster, areas, now);
      const userIds = new Set(people.map(({ id }) => id));
      return {
        alerts,
        noMaintainer,
        isFollowedBy: (person: RosterEntry) => follows(person, first, areas),
        includes: ({ userId, token }: Phone) =>
          userIds.has(userId) && (!owed || owed.has(token)),
      };
    });
  });
}

/** The notifications for one set of waiting alerts. */
function notificationsOf(waiting: Alert[], { placeIdsOf }: RoundContext) {
  const bundles = bundleAlerts(waiting, (id) => placeIdsOf(id)[SECTION_DEPTH]);
  return bundles.map((bundle) => {
    if (bundles.length === 1) return { bundle, covers: waiting };
    const alarmIds = new Set(bundle.alerts.map(({ alarmId }) => alarmId));
    return {
      bundle,
      covers: waiting.filter(({ alarmId }) => alarmIds.has(alarmId)),
    };
  });
}

/**
 * Decides who gets what. Phones that get the same are planned once, so a storm
 * does not cost alarms × users.
 */
export function planPushes(
  batches: PushBatch[],
  round: RoundContext,
): PlannedPush[] {
  const { phones, roster, untaken } = round;
  const audiences = audiencesOf(batches, round);
  const countUntaken = untakenCounter(round);
  const people = new Map(roster.map((person) => [person.id, person]));
  const notificationsFor = memoize(
    (indexes: number[]) =>
      notificationsOf(
        indexes.flatMap((index) => audiences[index]?.alerts ?? []),
        round,
      ),
    { getCacheKey: String },
  );

  const listeners = phones.flatMap((phone) => {
    const person = people.get(phone.userId);
    const indexes = [...audiences.keys()].filter((index) =>
      audiences[index]?.includes(phone),
    );
    if (!person || indexes.length === 0) return [];
    const untakenCount = countUntaken(person);
    const language = appLanguageOf(phone.language);
    const format = [phone.platform, phone.allowsCriticalAlerts];
    const key = [indexes, untakenCount, person.role, language, format];
    return { phone, person, indexes, untakenCount, key: key.join(' ') };
  });

  return Object.values(groupBy(listeners, ({ key }) => key)).flatMap(
    ([first, ...others]) => {
      if (!first) return [];
      const { phone, person, indexes, untakenCount } = first;
      const own = indexes.flatMap((index) => audiences[index] ?? []);
      const alertsWhere = (test: (audience: (typeof own)[0]) => boolean) =>
        own.filter(test).flatMap(({ alerts }) => alerts);
      const unfollowed = new Set(
        alertsWhere((one) => !one.isFollowedBy(person)),
      );
      const unattended = new Set(
        alertsWhere((one) => one.noMaintainer && person.role === 'manager'),
      );

      const isCounted = (alert: Alert) =>
        alert.untakenSince && !unfollowed.has(alert);

      return notificationsFor(indexes).map(
        ({ bundle, covers }): PlannedPush => ({
          phones: [phone, ...others.map((other) => other.phone)],
          bundle,
          covers,
          othersUntaken:
            untaken &&
            Math.max(0, untakenCount - bundle.alerts.filter(isCounted).length),
          noMaintainer: bundle.alerts.some((alert) => unattended.has(alert)),
        }),
      );
    },
  );
}
