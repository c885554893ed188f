import { notBetween, sql } from 'drizzle-orm';
import type { FastifyReply } from 'fastify';

import { iso } from '../../core/clock';
import { anyOf } from '../../core/database/columns';
import { ProblemError } from '../../core/problem';
import type { Runtime } from '../../core/runtime';
import { signInAttempts as attempts } from './tables';

const WINDOW_MS = 15 * 60_000;

/**
 * Only failures count. The tight limit is for one account at one address, so
 * neither a colleague at the depot nor a stranger elsewhere locks anyone out.
 */
const limitsOf = (email: string, address: string) => [
  { name: `pair ${address} ${email}`, max: 10 },
  { name: `account ${email}`, max: 100 },
  { name: `address ${address}`, max: 1000 },
];

/**
 * Counts an attempt before the password is checked, so that parallel guesses
 * cannot pass the limit. Resolves to a function that takes it back.
 */
export async function countAttempt(
  { database, services }: Runtime,
  { email, address }: { email: string; address: string },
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

  for (const { name, max } of limitsOf(email, address)) {
    const key = services.secrets.sign('sign-in-limit', name);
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
        `Too many failed sign-ins; try again in ${Math.ceil(seconds / 60)} min`,
      );
    }
  }

  return takeBack;
}
