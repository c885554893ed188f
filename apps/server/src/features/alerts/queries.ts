import {
  type AlarmEvent,
  type AlertSubject,
  ASSET_LEVELS,
  holdOf,
  MAX_COUNTED_UNTAKEN,
} from '@fault-tracker/contract';
import { and, eq, type SQL, sql } from 'drizzle-orm';

import { anyOf } from '../../core/database/columns';
import type { Reader } from '../../core/scope/reader';
import { pushTokens, users } from '../accounts/tables';
import { isAdmitted } from '../accounts/users';
import { alarmIsOpen, alarms } from '../alarms/tables';
import { assetsWithIds } from '../assets/look-up';
import { assets } from '../assets/tables';
import { organisations } from '../organisations/tables';

export const SECTION_DEPTH = ASSET_LEVELS.indexOf('section');

export const alarmIsSerious = sql`${alarms.severity} in ('critical', 'major')`;
export const alarmWasHeld = sql`${alarms.events} @> '[{"kind": "held"}]'`;

/** Only an alarm that has been held brings its history, to judge the hold by. */
export const eventsIfHeld = sql<AlarmEvent[] | null>`
  case when ${alarmWasHeld} then ${alarms.events} end`;

export const isOnHold = (
  { events }: { events: AlarmEvent[] | null },
  now: number,
) => events !== null && holdOf({ events }, now) !== null;

/** The phones of those who may use the app. */
export const readPhones = (scope: Reader, where?: SQL) =>
  scope
    .selectFields(
      {
        token: pushTokens.token,
        platform: pushTokens.platform,
        allowsCriticalAlerts: pushTokens.allowsCriticalAlerts,
        language: users.language,
        userId: users.id,
      },
      pushTokens,
      where,
    )
    .innerJoin(users, and(eq(users.id, pushTokens.userId), isAdmitted))
    .innerJoin(organisations, eq(organisations.contractActive, true))
    .orderBy(users.role);

export type Phone = Awaited<ReturnType<typeof readPhones>>[number];

/** For the asset of each record, the ids of the nodes from its region down, and its own. */
export async function readPlaceIds(
  scope: Reader,
  located: { assetId: string }[],
) {
  const assetIds = located.map(({ assetId }) => assetId);
  const [row] = await scope.rows<{ paths: string | null }>(sql`
    select json_agg(array_append(${assets.ancestorIds}, ${assets.id}))::text as paths
    from ${assetsWithIds(scope, assetIds)}`);
  const paths: string[][] = JSON.parse(row?.paths ?? '[]');
  return new Map(paths.map((path) => [path.at(-1), path]));
}

/** The serious, untaken alarms, or null if there are too many to count. */
export async function readUntaken(scope: Reader) {
  const { assetId, severity, assigneeId } = alarms;
  const where = and(alarmIsOpen, eq(alarms.state, 'raised'), alarmIsSerious);
  const rows = await scope
    .selectFields(
      { assetId, severity, assigneeId, events: eventsIfHeld },
      alarms,
      where,
    )
    .limit(MAX_COUNTED_UNTAKEN + 1);
  return rows.length > MAX_COUNTED_UNTAKEN ? null : rows;
}

export async function readSubjects(scope: Reader, alarmIds: Set<string>) {
  const rows = await scope
    .selectFields(
      {
        id: alarms.id,
        description: alarms.description,
        assetName: assets.name,
        kmPost: assets.kmPost,
        sectionName: sql<string | null>`(
          select section.name from ${assets} section
          where section.org_id = ${assets.orgId}
            and section.id = ${assets.ancestorIds}[${SECTION_DEPTH + 1}])`,
      },
      alarms,
      anyOf(alarms.id, alarmIds),
    )
    .innerJoin(assets, eq(assets.id, alarms.assetId));
  return new Map<string, AlertSubject>(rows.map((row) => [row.id, row]));
}

export async function readNames(scope: Reader, userIds: string[]) {
  if (userIds.length === 0) return new Map<string, string>();
  const { id, displayName } = users;
  const rows = await scope.selectFields(
    { id, displayName },
    users,
    anyOf(id, userIds),
  );
  return new Map(rows.map((row) => [row.id, row.displayName]));
}
