import { type ParsedRequestOf, text } from '@fault-tracker/contract';
import {
  type ManagedUser,
  PASSWORD_LINK_HOURS,
  type PasswordLink,
  userAdminApi,
} from '@fault-tracker/contract/admin';
import { and, count, eq, gt, isNotNull, type SQL, sql } from 'drizzle-orm';

import { requireExpectedValues } from '../../core/expected-values';
import { route } from '../../core/http/route';
import { decodeCursor, toPage } from '../../core/paging';
import { invalidField, notFound, ProblemError } from '../../core/problem';
import type { Reader } from '../../core/scope/reader';
import type { Writer } from '../../core/scope/writer';
import { issuePasswordLink } from '../accounts/password-links';
import { passwordLinks, users } from '../accounts/tables';
import {
  createUser,
  dropPasswordLink,
  endSessions,
  isAdmitted,
  profileFields,
  refusingTakenEmail,
} from '../accounts/users';
import { releaseAbandonedAlarms } from '../alarms/release-abandoned';
import { alarmIsOpen, alarms } from '../alarms/tables';
import { readAreas } from '../assets/places';
import { organisations } from '../organisations/tables';

const hasPassword = isNotNull(users.passwordHash);

/** Users who are able to sign in. */
export const canSignIn = and(isAdmitted, hasPassword);

async function readUsers(
  scope: Reader,
  where: SQL | undefined,
  limit: number,
): Promise<ManagedUser[]> {
  const fields = {
    ...profileFields,
    active: users.active,
    hasPassword: sql<boolean>`${hasPassword}`,
    linkExpiresAt: passwordLinks.expiresAt,
  };
  const rows = await scope
    .selectFields(fields, users, where)
    .innerJoin(organisations, undefined)
    .leftJoin(passwordLinks, eq(passwordLinks.userId, users.id))
    .orderBy(users.email)
    .limit(limit);
  const areas = await readAreas(
    scope,
    rows.flatMap(({ areaIds }) => areaIds),
  );
  const alarmCounts = await scope
    .selectFields(
      { userId: alarms.assigneeId, count: count() },
      alarms,
      alarmIsOpen,
    )
    .groupBy(alarms.assigneeId);
  return rows.map((row) => ({
    ...row,
    openAlarmCount:
      alarmCounts.find(({ userId }) => userId === row.id)?.count ?? 0,
    areas: row.areaIds.flatMap((id) => areas.get(id) ?? []),
  }));
}

async function readManagedUser(scope: Reader, id: string) {
  const [user] = await readUsers(scope, eq(users.id, id), 1);
  if (!user) throw notFound('User');
  return user;
}

async function knownAreas(scope: Reader, areaIds: string[]) {
  const areas = await readAreas(scope, areaIds);
  const unknown = areaIds.find((id) => !areas.has(id));
  if (unknown)
    throw invalidField('areaIds', `"${unknown}" is not in the asset tree`);
  return [...new Set(areaIds)];
}

/** Call it after a change, which its refusal rolls back. */
async function assertAdministratorRemains(tx: Writer) {
  if (await tx.find(users, and(eq(users.admin, true), canSignIn))) return;
  throw new ProblemError(
    'conflict',
    'This is the last administrator who can sign in. Make someone else an administrator first.',
  );
}

async function linkFor(
  tx: Writer,
  id: string,
  hours: number,
): Promise<PasswordLink> {
  const link = await issuePasswordLink(tx, id, hours);
  return { ...link, user: await readManagedUser(tx, id) };
}

async function updateUser(
  tx: Writer,
  id: string,
  { expected, ...changes }: ParsedRequestOf<typeof userAdminApi.update>['body'],
) {
  const before = await tx.get(users, eq(users.id, id), 'User');
  requireExpectedValues(before, changes, expected);
  const { email = before.email, active = before.active } = changes;
  const areaIds = changes.areaIds && (await knownAreas(tx, changes.areaIds));
  await refusingTakenEmail(
    email,
    tx.update(users, eq(users.id, id), { ...changes, areaIds }),
  );
  await assertAdministratorRemains(tx);
  // A link that went to a wrong address must not outlive its correction.
  if (!active || email !== before.email) await dropPasswordLink(tx, id);
  if (!active) {
    await endSessions(tx, id);
    await releaseAbandonedAlarms(tx);
  }
  return readManagedUser(tx, id);
}

async function resetPassword(tx: Writer, id: string, callerId: string) {
  const user = await tx.get(users, eq(users.id, id), 'User');
  if (!user.active) {
    throw new ProblemError('conflict', 'Reactivate this user first');
  }
  // One's own password lasts until the link is used, or a lost link would lock
  // the only administrator out.
  if (id !== callerId) {
    await tx.update(users, eq(users.id, id), { passwordHash: null });
    await endSessions(tx, id);
    await assertAdministratorRemains(tx);
  }
  return linkFor(
    tx,
    id,
    PASSWORD_LINK_HOURS[user.passwordHash ? 'reset' : 'invite'],
  );
}

export const userRoutes = [
  route(userAdminApi.list, async ({ scope, query: { cursor, limit } }) => {
    const after = decodeCursor(cursor, text(1, 254));
    const rows = await readUsers(
      scope,
      after ? gt(users.email, after) : undefined,
      limit + 1,
    );
    return toPage(rows, limit, ({ email }) => email);
  }),
  route(userAdminApi.invite, ({ commit, body }) =>
    commit(async (tx) => {
      const areaIds = await knownAreas(tx, body.areaIds);
      const { id } = await createUser(tx, { ...body, areaIds });
      return linkFor(tx, id, PASSWORD_LINK_HOURS.invite);
    }),
  ),
  route(userAdminApi.update, ({ commit, params, body }) =>
    commit((tx) => updateUser(tx, params.id, body)),
  ),
  route(userAdminApi.resetPassword, ({ commit, params, user }) =>
    commit((tx) => resetPassword(tx, params.id, user.id)),
  ),
];
