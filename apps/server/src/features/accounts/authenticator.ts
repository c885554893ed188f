import DataLoader from 'dataloader';
import { eq, sql } from 'drizzle-orm';
import { keyBy, withTimeout } from 'es-toolkit';

import type { Authenticator } from '../../core/http/caller';
import { ProblemError } from '../../core/problem';
import type { Runtime } from '../../core/runtime';
import { hashToken } from '../../core/secrets';
import { feedKeys, organisations } from '../organisations/tables';
import { accessTokenReader } from './access-token';
import { sessions, users } from './tables';
import { profileFields } from './users';

/** A connection that takes longer is taken to hang. */
const TIMEOUT_MS = 10_000;

export function assertActive(user: { active: boolean }) {
  if (user.active) return;
  throw new ProblemError(
    'account_deactivated',
    'This account has been deactivated',
  );
}

export function assertLicensed(holder: { contractActive: boolean }) {
  if (holder.contractActive) return;
  throw new ProblemError(
    'licence_inactive',
    'Your organisation has no active licence',
  );
}

/** Asks the database on every call, so that a refusal takes effect at once. */
export function createAuthenticator({
  database,
  services,
}: Runtime): Authenticator {
  const sessionIdOf = accessTokenReader(services);
  const callersOfSessions = database.orm
    .select({ ...profileFields, active: users.active, sessionId: sessions.id })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .innerJoin(organisations, eq(organisations.orgId, users.orgId))
    .where(sql`${sessions.id} = any(${sql.placeholder('ids')})`)
    .prepare('callers_of_sessions');
  // After a change, all connected phones call at once. Those of one turn of the
  // event loop share a query, and no query waits for another.
  const callers = new DataLoader(
    async (ids: readonly string[]) => {
      const found = await withTimeout(
        () => callersOfSessions.execute({ ids }),
        TIMEOUT_MS,
      );
      const bySession = keyBy(found, ({ sessionId }) => sessionId);
      return ids.map((id) => bySession[id]);
    },
    { cache: false, batchScheduleFn: setImmediate },
  );

  return {
    async user(accessToken) {
      const sessionId = await sessionIdOf(accessToken);
      const caller = sessionId && (await callers.load(sessionId));
      if (!caller) {
        throw new ProblemError(
          'unauthenticated',
          'The access token is not valid, or has expired',
        );
      }
      assertActive(caller);
      assertLicensed(caller);
      return caller;
    },

    async feed(key) {
      const [feed] = await withTimeout(
        () =>
          database.orm
            .select({ id: feedKeys.id, orgId: feedKeys.orgId })
            .from(feedKeys)
            .where(eq(feedKeys.keyHash, hashToken(key))),
        TIMEOUT_MS,
      );
      if (!feed)
        throw new ProblemError('unauthenticated', 'Not a valid feed key');
      return feed;
    },
  };
}
