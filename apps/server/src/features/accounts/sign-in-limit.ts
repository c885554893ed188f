import { notBetween, sql } from 'drizzle-orm';
import type { FastifyReply } from 'fastify';

import { iso } from '../../core/clock';
import { anyOf } from '../../core/database/columns';
import { ProblemError } from '../../core/problem';
import type { Runtime } from '../../core/runtime';
import { signInAttempts as attempts } from './tables';

const WINDOW_MS = 15 * 60_000;
const PURPOSE = 'sign-in-limit';

interface Attempt {
  email: string;
  address: string;
}

/**
 * Only failures count. The tight limit is for one account at one address, so
 * neither a colleague at the depot nor a stranger elsewhere locks anyone out.
 */
const accountLimitsOf = ({ email, address }: Attempt) => [
  { name: `pair ${address} ${email}`, max: 10 },
  { name: `account ${email}`, max: 100 },
];
const limitsOf = (attempt: Attempt) => [
  ...accountLimitsOf(attempt),
  { name: `address ${attempt.address}`, max: 1000 },
];

export async function forgetAttempts(
  { database, services }: Runtime,
  attempt: Attempt,
) {
  const keys = accountLimitsOf(attempt).map(({ name }) =>
    services.secrets.sign(PURPOSE, name),
  );
  await database.orm.delete(attempts).where(anyOf(attempts.key, keys));
}

/**
 * Counts an attempt before the password is checked, so that parallel guesses
 * cannot pass the limit. Resolves to a function that takes it back.
 */
export async function countAttempt(
  { database, services }: Runtime,
  attempt: Attempt,
  reply: FastifyReply,
): Promise<() => Promise<void>> {
  const now = services.clock.now();
  const expiresAt = iso(now + WINDOW_MS);
  // A count that ends far in the future was dated by a fast clock.
  await database.orm
    .delete(attempts)
    .where(notBetween(attempts.expiresAt, iso(now), iso(now + 2 * WINDOW_MS)));

  const keys: string[] = [];
  async function takeBack() {
    await database.orm
      .update(attempts)
      .set({ count: sql`${attempts.count} - 1` })
      .where(anyOf(attempts.key, keys));
  }

  for (const { name, max } of limitsOf(attempt)) {
    const key = services.secrets.sign(PURPOSE, name);
    keys.push(key);
    const [counted] = await database.orm
      .insert(attempts)
      .values({ key, count: 1, expiresAt })
      .onConflictDoUpdate({
        target: attempts.key,
        set: { count: sql`${attempts.count} + 1` },
      })
      .returning();
    if (counted && counted.count > max) {
      await takeBack();
      const seconds = Math.ceil((Date.parse(counted.expiresAt) - now) / 1000);
      reply.header('retry-after', seconds);
      throw new ProblemError(
        'rate_limited',
        `Too many wrong passwords; try again in ${Math.ceil(seconds / 60)} min`,
      );
    }
  }

  return takeBack;
}
