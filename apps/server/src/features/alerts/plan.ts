import {
  type Alert,
  appLanguageOf,
  ASSET_LEVELS,
  type Bundle,
  bundleAlerts,
  follows,
  recipientsOf,
  type RosterEntry,
} from '@fault-tracker/contract';
import { groupBy, sumBy } from 'es-toolkit';

import type { Phone } from './queries';
import type { PushBatch } from './queue';

const SECTION_DEPTH = ASSET_LEVELS.indexOf('section');

/** The organisation as one round of pushes finds it. */
export interface Situation {
  now: number;
  phones: Phone[];
  roster: RosterEntry[];
  placeIdsOf(assetId: string): string[];
  /** Null if there are too many to count. */
  untaken: Pick<Alert, 'assetId' | 'severity' | 'assigneeId'>[] | null;
}

/** One notification for phones that share a language and a push format. */
export interface Planned {
  phones: [Phone, ...Phone[]];
  bundle: Bundle;
  /** Every waiting alert of the bundle's alarms, also the earlier ones. */
  covers: Alert[];
  othersUntaken: number | null;
  noMaintainer: boolean;
}

/** Gives those of the nodes above an alarm that are somebody's area. */
function areaLookup({ roster, placeIdsOf }: Situation) {
  const areaIds = new Set(roster.flatMap((person) => person.areaIds));
  return ({ assetId }: Pick<Alert, 'assetId'>) =>
    placeIdsOf(assetId).filter((id) => areaIds.has(id));
}

/** Gives the number of untaken alarms that a person hears of. */
function untakenCounter(situation: Situation) {
  const areasOf = areaLookup(situation);
  const groups = Object.values(
    groupBy(situation.untaken ?? [], (alarm) =>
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
function audiencesOf(batches: PushBatch[], situation: Situation) {
  const { roster, now } = situation;
  const areasOf = areaLookup(situation);

  return batches.flatMap((batch) => {
    const owed = batch.tokens && new Set(batch.tokens);
    const groups = groupBy(batch.alerts, (alert) => {
      const { reason, severity, actorId, assigneeId, loserId } = alert;
      return [
        reason,
        severity,
        actorId,
        assigneeId,
        loserId,
        ...areasOf(alert),
      ].join('\n');
    });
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

/**
 * Decides who gets what. Phones that get the same are planned once, so a storm
 * does not cost alarms × users.
 */
export function planPushes(
  batches: PushBatch[],
  situation: Situation,
): Planned[] {
  const { phones, roster, untaken, placeIdsOf } = situation;
  const audiences = audiencesOf(batches, situation);
  const countUntaken = untakenCounter(situation);
  const people = new Map(roster.map((person) => [person.id, person]));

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
      const waiting = alertsWhere(() => true);
      const unfollowed = new Set(
        alertsWhere((one) => !one.isFollowedBy(person)),
      );
      const unattended = new Set(
        alertsWhere((one) => one.noMaintainer && person.role === 'manager'),
      );

      const sectionIdOf = (id: string) => placeIdsOf(id)[SECTION_DEPTH];
      return bundleAlerts(waiting, sectionIdOf).map((bundle): Planned => {
        const alarmIds = new Set(bundle.alerts.map(({ alarmId }) => alarmId));
        const counted = bundle.alerts.filter(
          (alert) => alert.untakenSince && !unfollowed.has(alert),
        );
        return {
          phones: [phone, ...others.map((other) => other.phone)],
          bundle,
          covers: waiting.filter(({ alarmId }) => alarmIds.has(alarmId)),
          othersUntaken: untaken && Math.max(0, untakenCount - counted.length),
          noMaintainer: bundle.alerts.some((alert) => unattended.has(alert)),
        };
      });
    },
  );
}
