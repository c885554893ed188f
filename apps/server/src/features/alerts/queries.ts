import type { AlertSubject } from '@fault-tracker/contract';
import { and, eq, type SQL, sql } from 'drizzle-orm';

import { cutText } from '../../core/cut-text';
import { anyOf } from '../../core/database/columns';
import type { Reader } from '../../core/scope/reader';
import { pushTokens, users } from '../accounts/tables';
import { isAdmitted } from '../accounts/users';
import { alarmIsClosed, alarms } from '../alarms/tables';
import { assets } from '../assets/tables';
import { organisations } from '../organisations/tables';

/** A push may weigh 4 KB, and a lock screen shows less than this. */
export const MAX_TEXT_LENGTH = 200;

/** The phones of those who may use the app. */
export const readPhones = (scope: Reader, where?: SQL) =>
  scope
    .selectFields(
      {
        token: pushTokens.token,
        platform: pushTokens.platform,
        language: users.language,
        user: {
          id: users.id,
          role: users.role,
          areaIds: users.areaIds,
          notifications: users.notifications,
        },
      },
      pushTokens,
      where,
    )
    .innerJoin(users, and(eq(users.id, pushTokens.userId), isAdmitted))
    .innerJoin(organisations, eq(organisations.contractActive, true))
    .orderBy(users.role);

export type Phone = Awaited<ReturnType<typeof readPhones>>[number];

/** For each asset, those of `areaIds` that cover it; none if it is missing. */
export async function readCoveringAreas(
  scope: Reader,
  assetIds: Set<string>,
  areaIds: Set<string>,
): Promise<Map<string, string[]>> {
  if (areaIds.size === 0) return new Map();
  const [row] = await scope.rows<{ paths: string | null }>(sql`
    select json_agg(array_prepend(${assets.id}, ${assets.ancestorIds}))::text as paths
    from ${assets} where ${scope.owns(assets, anyOf(assets.id, assetIds))}`);
  const paths: [string, ...string[]][] = JSON.parse(row?.paths ?? '[]');
  return new Map(
    paths.map((path) => [path[0], path.filter((id) => areaIds.has(id))]),
  );
}

export async function readClosedIds(scope: Reader, alarmIds: string[]) {
  if (alarmIds.length === 0) return new Set<string>();
  const where = and(anyOf(alarms.id, alarmIds), alarmIsClosed);
  const rows = await scope.selectFields({ id: alarms.id }, alarms, where);
  return new Set(rows.map(({ id }) => id));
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
  return new Map<string, AlertSubject>(
    rows.map(({ id, ...subject }) => [
      id,
      {
        ...subject,
        description: cutText(subject.description, MAX_TEXT_LENGTH),
      },
    ]),
  );
}
