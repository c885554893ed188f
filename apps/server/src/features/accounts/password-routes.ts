import { accountsApi, WRONG_PASSWORD } from '@fault-tracker/contract';
import { eq } from 'drizzle-orm';
import type { FastifyReply } from 'fastify';

import { route } from '../../core/http/route';
import { KeyedQueue } from '../../core/keyed-queue';
import { ProblemError } from '../../core/problem';
import type { Runtime } from '../../core/runtime';
import type { RowOf } from '../../core/scope/reader';
import type { Writer } from '../../core/scope/writer';
import { assertActive } from './authenticator';
import { startSession } from './sessions';
import { countAttempt } from './sign-in-limit';
import { users } from './tables';
import { hashPassword, isPassword, replacePassword } from './users';

/** Room for a whole depot that signs in from one address. */
export const SIGN_INS_PER_MINUTE = 1200;

const wrongCredentials = () =>
  new ProblemError(
    'invalid_credentials',
    'The e-mail address or the password is wrong',
  );

// Not a 401, which clients answer by renewing the session and trying again.
const wrongCurrentPassword = () =>
  new ProblemError('invalid_request', 'currentPassword: It is wrong', {
    reason: WRONG_PASSWORD,
  });

/** A password is checked outside the transaction, so it may have changed since. */
async function hasSamePassword(tx: Writer, checked: RowOf<typeof users>) {
  const user = await tx.find(users, eq(users.id, checked.id));
  return user?.passwordHash === checked.passwordHash;
}

/** The calls that check a password. They share one limit on wrong ones. */
export function passwordRoutes(runtime: Runtime) {
  // An attempt counts as failed while it is checked, so an account's take turns.
  const attempts = new KeyedQueue();

  const findByPassword = (
    email: string,
    password: string,
    reply: FastifyReply,
  ) =>
    attempts.add(email, async () => {
      const address = reply.request.ip;
      const forgive = await countAttempt(runtime, { email, address }, reply);
      const [user] = await runtime.database.orm
        .select()
        .from(users)
        .where(eq(users.email, email));
      if (!(await isPassword(user?.passwordHash, password))) return undefined;
      await forgive();
      return user;
    });

  return [
    // Without a licence this still answers, so that the app can say why.
    route(
      accountsApi.signIn,
      async ({ body, reply, secrets, scopeOf }) => {
        const user = await findByPassword(body.email, body.password, reply);
        if (!user) throw wrongCredentials();
        assertActive(user);
        return scopeOf(user.orgId).write(async (tx) => {
          if (!(await hasSamePassword(tx, user))) throw wrongCredentials();
          return startSession(tx, secrets, user.id);
        }, 'urgent');
      },
      { maxPerMinute: SIGN_INS_PER_MINUTE },
    ),

    route(accountsApi.changePassword, async ({ body, commit, reply, user }) => {
      const { currentPassword, newPassword } = body;
      const checked = await findByPassword(user.email, currentPassword, reply);
      if (!checked) throw wrongCurrentPassword();
      const passwordHash = await hashPassword(newPassword);
      return commit(async (tx) => {
        if (!(await hasSamePassword(tx, checked))) throw wrongCurrentPassword();
        await replacePassword(tx, user.id, passwordHash, user.sessionId);
        return { ok: true };
      });
    }),
  ];
}
