import { uuidSchema } from '@fault-tracker/contract';
import { passwordLinkApi } from '@fault-tracker/contract/admin';
import { addHours } from 'date-fns/addHours';
import { and, eq, gt } from 'drizzle-orm';

import { type PublicContext, route } from '../../core/http/route';
import { ProblemError } from '../../core/problem';
import type { Runtime } from '../../core/runtime';
import type { Scope } from '../../core/scope/scope';
import type { Writer } from '../../core/scope/writer';
import { hashToken, randomToken } from '../../core/secrets';
import { readOrgConfig } from '../organisations/organisations';
import { forgetAttempts } from './sign-in-limit';
import { passwordLinks, users } from './tables';
import { dropPasswordLink, hashPassword, replacePassword } from './users';

/** Replaces the user's link. The token names the organisation it is for. */
export async function issuePasswordLink(
  tx: Writer,
  userId: string,
  hours: number,
) {
  const token = `${tx.orgId}.${randomToken()}`;
  const expiresAt = addHours(tx.now, hours).toISOString();
  await dropPasswordLink(tx, userId);
  await tx.insert(passwordLinks, {
    userId,
    tokenHash: hashToken(token),
    expiresAt,
  });
  return { token, expiresAt };
}

const deadLink = () =>
  new ProblemError(
    'not_found',
    'This link has expired, was used already or is incomplete. Ask your administrator for a new one.',
  );

function scopeOfLink(scopeOf: PublicContext['scopeOf'], token: string) {
  const orgId = uuidSchema.safeParse(token.split('.')[0]).data;
  if (!orgId) throw deadLink();
  return scopeOf(orgId);
}

async function readLinkedUser(scope: Scope | Writer, token: string) {
  const { id, email, admin } = users;
  const valid = and(
    eq(passwordLinks.tokenHash, hashToken(token)),
    gt(passwordLinks.expiresAt, scope.now),
  );
  const [user] = await scope
    .selectFields({ id, email, admin }, passwordLinks, valid)
    .innerJoin(users, eq(users.id, passwordLinks.userId));
  if (!user) throw deadLink();
  return user;
}

export const passwordLinkRoutes = (runtime: Runtime) => [
  route(passwordLinkApi.inspect, async ({ scopeOf, body: { token } }) => {
    const scope = scopeOfLink(scopeOf, token);
    const user = await readLinkedUser(scope, token);
    return { ...user, organisation: (await readOrgConfig(scope)).name };
  }),

  route(
    passwordLinkApi.redeem,
    async ({ scopeOf, request, body: { token, password } }) => {
      const scope = scopeOfLink(scopeOf, token);
      // Checked before hashing too, so that a stranger cannot make us hash.
      await readLinkedUser(scope, token);
      const passwordHash = await hashPassword(password);
      const { email } = await scope.write(async (tx) => {
        const user = await readLinkedUser(tx, token);
        await replacePassword(tx, user.id, passwordHash);
        return user;
      });
      // Whoever forgot their password has probably used up their attempts.
      await forgetAttempts(runtime, { email, address: request.ip });
      return { ok: true } as const;
    },
  ),
];
