import { ACCESS_TOKEN_SECONDS } from '@fault-tracker/contract';
import { jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';

import type { Secrets } from '../../core/secrets';
import type { Services } from '../../core/services';

const REMEMBERED_TOKENS = 5000;
const PURPOSE = 'access-token';

export const issueAccessToken = (
  secrets: Secrets,
  sessionId: string,
  now: number,
) =>
  new SignJWT({ sid: sessionId })
    .setProtectedHeader({ alg: 'HS256' })
    .setExpirationTime(Math.floor(now / 1000) + ACCESS_TOKEN_SECONDS)
    .sign(secrets.keyFor(PURPOSE));

interface Claims {
  sid: string;
  exp: number;
}

/**
 * Makes a function that gives a token's session, or undefined when the token
 * is not ours or has expired. It remembers good signatures, since checking one
 * costs as much as the rest of a sync.
 */
export function accessTokenReader({ secrets, clock }: Services) {
  const verified = new LRUCache<string, Claims>({ max: REMEMBERED_TOKENS });

  async function verify(token: string) {
    const result = await jwtVerify<Claims>(token, secrets.keyFor(PURPOSE), {
      algorithms: ['HS256'],
      currentDate: new Date(clock.now()),
    }).catch(() => undefined);
    if (result) verified.set(token, result.payload);
    return result?.payload;
  }

  return async (token: string) => {
    const claims = verified.get(token) ?? (await verify(token));
    const secondsLeft = (claims?.exp ?? 0) - clock.now() / 1000;
    // One that a fast clock issued would otherwise outlive its lifetime.
    return secondsLeft > 0 && secondsLeft < 2 * ACCESS_TOKEN_SECONDS
      ? claims?.sid
      : undefined;
  };
}
