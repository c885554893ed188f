import { accountsApi } from '@fault-tracker/contract';
import { verify } from '@node-rs/argon2';
import { eq } from 'drizzle-orm';

import { route } from '../../core/http/route';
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

/** Without a licence this still answers, so that the app can say why. */
export const signInRoute = (runtime: Runtime) =>
  route(
    accountsApi.signIn,
    async ({ body, request, reply, secrets, scopeOf }) => {
      const { email, password } = body;
      const forgive = await countAttempt(
        runtime,
        { email, address: request.ip },
        reply,
      );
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
      assertActive(user);
      return scopeOf(user.orgId).write((tx) =>
        startSession(tx, secrets, user.id),
      );
    },
  );
