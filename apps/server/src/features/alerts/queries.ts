import {
  type AlarmEvent,
  type AlertSubject,
  holdOf,
  type Severity,
} from '@fault-tracker/contract';
import { and, eq, type SQL, sql } from 'drizzle-orm';

import { anyOf } from '../../core/database/columns';
import type { Reader } from '../../core/scope/reader';
import { pushTokens, users } from '../accounts/tables';
import { isAdmitted } from '../accounts/users';
import { alarmIsOpen, alarms } from '../alarms/tables';
import { assets } from '../assets/tables';
import { organisations } from '../organisations/tables';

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

/** For each asset, the ids of the nodes from its region down, and its own. */
export async function readPlaceIds(scope: Reader, assetIds: Set<string>) {
  const [row] = await scope.rows<{ paths: string | null }>(sql`
    select json_agg(array_append(${assets.ancestorIds}, ${assets.id}))::text as paths
    from ${assets} where ${scope.owns(assets, anyOf(assets.id, assetIds))}`);
  const paths: string[][] = JSON.parse(row?.paths ?? '[]');
  return new Map(paths.map((path) => [path.at(-1), path]));
}

/** Serious, untaken alarms that concern the same people. */
export interface UntakenGroup {
  /** Of the nodes that cover them, those that were asked about. */
  placeIds: string[];
  severity: Severity;
  assigneeId: string | null;
  events: AlarmEvent[] | null;
  count: number;
}

/** Counted in the database, so that a storm's alarms need not be read. */
export async function readUntakenGroups(scope: Reader, nodeIds: Set<string>) {
  const untaken = and(alarmIsOpen, eq(alarms.state, 'raised'), alarmIsSerious);
  const [row] = await scope.rows<{ groups: string | null }>(sql`
    select json_agg(counted)::text as groups from (
      select array(select id from unnest(path) as id where ${anyOf(sql`id`, nodeIds)}) as "placeIds",
        severity, assignee_id as "assigneeId", events, sum(count)::int as count
      from (
        select array_append(${assets.ancestorIds},
            case when ${anyOf(assets.id, nodeIds)} then ${assets.id} end) as path,
          ${alarms.severity}, ${alarms.assigneeId},
          ${eventsIfHeld} as events, count(*)
        from ${alarms}
        join ${assets} on ${scope.owns(assets, eq(assets.id, alarms.assetId))}
        where ${scope.owns(alarms, untaken)} group by 1, 2, 3, 4
      ) as by_parent group by 1, 2, 3, 4
    ) as counted`);
  return JSON.parse(row?.groups ?? '[]') as UntakenGroup[];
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
          where section.org_id = ${assets.orgId} and section.level = 'section'
            and section.id = any(${assets.ancestorIds}))`,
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
