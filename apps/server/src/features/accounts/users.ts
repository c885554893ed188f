import type { Colleague, User } from '@fault-tracker/contract';
import { hash, verify } from '@node-rs/argon2';
import { and, eq, ne, sql } from 'drizzle-orm';
import PQueue from 'p-queue';

import { hasCode } from '../../core/errors';
import { notFound, ProblemError } from '../../core/problem';
import type { Reader } from '../../core/scope/reader';
import type { NewRow, Writer } from '../../core/scope/writer';
import { organisations } from '../organisations/tables';
import { passwordLinks, pushTokens, sessions, users } from './tables';

const UNIQUE_VIOLATION = '23505';

// Node has four threads for such work, which files and compression need too.
const hashing = new PQueue({ concurrency: 2 });

/** Argon2id. It takes a while, so call it before a transaction, not in one. */
export const hashPassword = (password: string) =>
  hashing.add(() => hash(password.normalize()));

export async function isPassword(
  passwordHash: string | null | undefined,
  password: string,
) {
  if (passwordHash)
    return hashing.add(() => verify(passwordHash, password.normalize()));
  // As slow as a real check, so that timing does not tell who has an account.
  await hashPassword(password);
  return false;
}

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

/** Signs a user out on every other device, which also drops its push token. */
export async function endSessions(
  tx: Writer,
  userId: string,
  keptSessionId?: string,
) {
  const isOther = keptSessionId ? ne(sessions.id, keptSessionId) : undefined;
  await tx.delete(sessions, and(eq(sessions.userId, userId), isOther));
  // Managers' phones show who can be reached.
  tx.announce(pushTokens);
}

export const dropPasswordLink = (tx: Writer, userId: string) =>
  tx.delete(passwordLinks, eq(passwordLinks.userId, userId));

/** Sets a password, and ends every other way into the account. */
export async function replacePassword(
  tx: Writer,
  userId: string,
  passwordHash: string,
  keptSessionId?: string,
) {
  await tx.update(users, eq(users.id, userId), { passwordHash });
  await dropPasswordLink(tx, userId);
  await endSessions(tx, userId, keptSessionId);
}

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
