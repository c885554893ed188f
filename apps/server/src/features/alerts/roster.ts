import type { RosterEntry } from '@fault-tracker/contract';
import { sql } from 'drizzle-orm';

import type { Reader } from '../../core/scope/reader';
import { pushTokens, users } from '../accounts/tables';
import { isAdmitted } from '../accounts/users';

const { id, role, areaIds, notifications, offDutyUntil } = users;

/**
 * Everyone who can be alerted. Without a gateway alerts reach open apps only,
 * so a registered phone says nothing about who can be reached.
 */
export async function readRoster(
  scope: Reader,
  { hasGateway } = { hasGateway: true },
): Promise<RosterEntry[]> {
  const reachable = hasGateway
    ? sql<boolean>`${id} in (select user_id from ${pushTokens} where ${scope.owns(pushTokens)})`
    : sql<boolean>`true`;
  return scope
    .selectFields(
      { id, role, areaIds, notifications, offDutyUntil, reachable },
      users,
      isAdmitted,
    )
    .orderBy(id);
}
