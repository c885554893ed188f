import {
  accountsApi,
  MAX_OFF_DUTY_DAYS,
  pushApi,
} from '@fault-tracker/contract';
import { addDays } from 'date-fns/addDays';
import { isAfter } from 'date-fns/isAfter';
import { eq, ne, or } from 'drizzle-orm';

import type { Feature } from '../../core/feature';
import { route } from '../../core/http/route';
import { invalidField } from '../../core/problem';
import type { Runtime } from '../../core/runtime';
import { passwordLinkRoutes } from './password-links';
import { passwordRoutes } from './password-routes';
import { endIdleSessions, endSession, refreshSession } from './sessions';
import { pushTokens, users } from './tables';
import { readUser } from './users';

export const accountsFeature = (runtime: Runtime): Feature => ({
  routes: [
    ...passwordRoutes(runtime),
    ...passwordLinkRoutes(runtime),
    route(accountsApi.refresh, ({ body }) =>
      refreshSession(runtime, body.refreshToken),
    ),
    route(accountsApi.signOut, async ({ body }) => {
      await endSession(runtime, body.refreshToken);
      return { ok: true } as const;
    }),
    route(accountsApi.me, ({ scope, user }) => readUser(scope, user.id)),
    route(accountsApi.updateMe, ({ commit, user, body }) =>
      commit(async (tx) => {
        const { language, notifications, offDutyUntil } = body;
        if (
          offDutyUntil &&
          isAfter(offDutyUntil, addDays(tx.now, MAX_OFF_DUTY_DAYS))
        ) {
          const detail = `Must be at most ${MAX_OFF_DUTY_DAYS} days ahead`;
          throw invalidField('offDutyUntil', detail);
        }
        await tx.update(users, eq(users.id, user.id), {
          language,
          notifications,
          offDutyUntil,
        });
        return readUser(tx, user.id);
      }),
    ),
    // A token passes to whoever signed in last, even from another organisation.
    route(pushApi.registerToken, async ({ scope, user, body }) => {
      const { id: userId, orgId, sessionId } = user;
      const row = { ...body, orgId, userId, sessionId };
      const changed = await runtime.database.orm
        .insert(pushTokens)
        .values(row)
        .onConflictDoUpdate({
          target: pushTokens.token,
          set: row,
          setWhere: or(
            ne(pushTokens.sessionId, sessionId),
            ne(pushTokens.allowsCriticalAlerts, body.allowsCriticalAlerts),
          ),
        })
        .returning();
      // Managers' phones show who can be reached.
      if (changed.length > 0)
        await scope.write(async (tx) => tx.announce(pushTokens));
      return { ok: true } as const;
    }),
  ],
  workers: [endIdleSessions],
});
