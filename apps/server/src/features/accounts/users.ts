import type { Colleague, User } from '@fault-tracker/contract';
import { hash } from '@node-rs/argon2';
import { eq, sql } from 'drizzle-orm';

import { hasCode } from '../../core/errors';
import { notFound, ProblemError } from '../../core/problem';
import type { Reader } from '../../core/scope/reader';
import type { NewRow, Writer } from '../../core/scope/writer';
import { organisations } from '../organisations/tables';
import { pushTokens, sessions, users } from './tables';

const UNIQUE_VIOLATION = '23505';

/** Argon2id. It takes a while, so call it before a transaction, not in one. */
export const hashPassword = (password: string) => hash(password.normalize());

export type NewUser = Omit<NewRow<typeof users>, 'createdAt'>;

/** Awaits a write of this address; one that has an account is a 409. */
export async function refusingTakenEmail<Result>(
  email: string,
  write: Promise<Result>,
) {
  try {
    return await write;
  } catch (error) {
    if (!hasCode(error, UNIQUE_VIOLATION)) throw error;
    throw new ProblemError(
      'conflict',
      `email: ${email} already has an account`,
    );
  }
}

export const createUser = (tx: Writer, values: NewUser) =>
  refusingTakenEmail(
    values.email,
    tx.insert(users, { ...values, createdAt: tx.now }),
  );

/** Signs a user out on every device, which also drops their push tokens. */
export const endSessions = (tx: Writer, userId: string) =>
  tx.delete(sessions, eq(sessions.userId, userId));

/** A user's fields, from `users` joined with `organisations`. */
export const profileFields = {
  id: users.id,
  orgId: users.orgId,
  email: users.email,
  displayName: users.displayName,
  role: users.role,
  admin: users.admin,
  language: users.language,
  areaIds: users.areaIds,
  notifications: users.notifications,
  offDutyUntil: users.offDutyUntil,
  contractActive: sql<boolean>`${users.contractActive} and ${organisations.contractActive}`,
};

/** Users who are neither deactivated nor without a licence of their own. */
export const isAdmitted = sql`(${users.active} and ${users.contractActive})`;

export async function readUser(scope: Reader, id: string): Promise<User> {
  const tokens = sql<string[]>`array(
    select ${pushTokens.token} from ${pushTokens}
    where ${scope.owns(pushTokens, eq(pushTokens.userId, id))} order by 1)`;
  const [user] = await scope
    .selectFields(
      { ...profileFields, pushTokens: tokens },
      users,
      eq(users.id, id),
    )
    .innerJoin(organisations, undefined);
  if (!user) throw notFound('User');
  return user;
}

export async function listColleagues(scope: Reader): Promise<Colleague[]> {
  const { id, displayName, role, offDutyUntil } = users;
  const active = sql<boolean>`${isAdmitted}`;
  return scope
    .selectFields({ id, displayName, role, offDutyUntil, active }, users)
    .orderBy(displayName, id);
}
