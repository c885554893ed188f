import { accountsApi } from '@fault-tracker/contract';
import { verify } from '@node-rs/argon2';
import { eq } from 'drizzle-orm';
import type { FastifyReply } from 'fastify';

import { route } from '../../core/http/route';
import { KeyedQueue } from '../../core/keyed-queue';
import { ProblemError } from '../../core/problem';
import type { Runtime } from '../../core/runtime';
import { assertActive } from './authenticator';
import { startSession } from './sessions';
import { countAttempt } from './sign-in-limit';
import { users } from './tables';
import { hashPassword } from './users';

async function isPassword(
  passwordHash: string | null | undefined,
  password: string,
) {
  if (passwordHash) return verify(passwordHash, password.normalize());
  // As slow as a real check, so that timing does not tell who has an account.
  await hashPassword(password);
  return false;
}

async function checkCredentials(
  runtime: Runtime,
  { email, password }: { email: string; password: string },
  reply: FastifyReply,
) {
  const address = reply.request.ip;
  const forgive = await countAttempt(runtime, { email, address }, reply);
  const [user] = await runtime.database.orm
    .select()
    .from(users)
    .where(eq(users.email, email));
  if (!(await isPassword(user?.passwordHash, password)) || !user) {
    throw new ProblemError(
      'invalid_credentials',
      'The e-mail address or the password is wrong',
    );
  }
  await forgive();
  return user;
}

/** Without a licence this still answers, so that the app can say why. */
export function signInRoute(runtime: Runtime) {
  // An attempt counts as failed while it is checked, so an account's take turns.
  const attempts = new KeyedQueue();
  return route(
    accountsApi.signIn,
    async ({ body, reply, secrets, scopeOf }) => {
      const user = await attempts.add(body.email, () =>
        checkCredentials(runtime, body, reply),
      );
      assertActive(user);
      return scopeOf(user.orgId).write(
        (tx) => startSession(tx, secrets, user.id),
        'urgent',
      );
    },
  );
}
