import type { Session } from '@fault-tracker/contract';
import { eq } from 'drizzle-orm';

import { purge } from '../../core/jobs/purge';
import { ProblemError } from '../../core/problem';
import type { Runtime } from '../../core/runtime';
import type { RowOf } from '../../core/scope/reader';
import type { Writer } from '../../core/scope/writer';
import { randomToken, type Secrets } from '../../core/secrets';
import { issueAccessToken } from './access-token';
import { assertActive, assertLicensed } from './authenticator';
import { pushTokens, sessions, users } from './tables';
import { readUser } from './users';

const IDLE_DAYS = 180;
const PURPOSE = 'refresh-token';
const REFRESH_TOKEN =
  /^([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\.(\d{1,9})\.([\w-]+)$/;

type SessionRow = RowOf<typeof sessions>;

const rejected = () =>
  new ProblemError('unauthenticated', 'The session has ended; sign in again');

// A refresh token follows from its number, so a lost one can be given again.
async function tokensOf(
  secrets: Secrets,
  { id, salt, generation, refreshedAt }: SessionRow,
) {
  const signature = secrets.sign(PURPOSE, `${salt}.${generation}`);
  return {
    accessToken: await issueAccessToken(secrets, id, Date.parse(refreshedAt)),
    refreshToken: `${id}.${generation}.${signature}`,
  };
}

async function openRefreshToken(
  { database, services }: Runtime,
  token: string,
) {
  const [, id, number, signature = ''] = REFRESH_TOKEN.exec(token) ?? [];
  if (!id) return undefined;
  const [session] = await database.orm
    .select()
    .from(sessions)
    .where(eq(sessions.id, id));
  return session &&
    services.secrets.verify(PURPOSE, `${session.salt}.${number}`, signature)
    ? { id, orgId: session.orgId, generation: Number(number) }
    : undefined;
}

export async function startSession(
  tx: Writer,
  secrets: Secrets,
  userId: string,
): Promise<Session> {
  const session = await tx.insert(sessions, {
    userId,
    salt: randomToken(),
    refreshedAt: tx.now,
  });
  return {
    ...(await tokensOf(secrets, session)),
    user: await readUser(tx, userId),
  };
}

/** A refresh token works until the one that replaced it has been used. */
export async function refreshSession(
  runtime: Runtime,
  token: string,
): Promise<Session> {
  const given = await openRefreshToken(runtime, token);
  if (!given) throw rejected();
  const thisSession = eq(sessions.id, given.id);

  return runtime.scopeOf(given.orgId).write(async (tx) => {
    const session = await tx.find(sessions, thisSession);
    // A token may be ahead of its session, after a restore.
    const generation = given.generation + 1;
    if (!session || generation < session.generation) throw rejected();

    assertActive(await tx.get(users, eq(users.id, session.userId), 'User'));
    const user = await readUser(tx, session.userId);
    assertLicensed(user);
    await tx.update(sessions, thisSession, { generation, refreshedAt: tx.now });
    const tokens = await tokensOf(runtime.services.secrets, {
      ...session,
      generation,
      refreshedAt: tx.now,
    });
    return { ...tokens, user };
  });
}

export async function endSession(runtime: Runtime, token: string) {
  const given = await openRefreshToken(runtime, token);
  if (!given) return;
  await runtime.scopeOf(given.orgId).write(async (tx) => {
    await tx.delete(sessions, eq(sessions.id, given.id));
    tx.announce(pushTokens);
  });
}

export const endIdleSessions = purge(
  'end-idle-sessions',
  sessions,
  sessions.refreshedAt,
  IDLE_DAYS,
);
