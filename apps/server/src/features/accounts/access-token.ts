import { jwtVerify, SignJWT } from 'jose';

import type { Secrets } from '../../core/secrets';

const LIFETIME = '15 minutes';
const REMEMBERED_TOKENS = 5000;
const PURPOSE = 'access-token';

export const issueAccessToken = (secrets: Secrets, sessionId: string) =>
  new SignJWT({ sid: sessionId })
    .setProtectedHeader({ alg: 'HS256' })
    .setIssuedAt()
    .setExpirationTime(LIFETIME)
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
export function accessTokenReader(secrets: Secrets) {
  const verified = new Map<string, Claims>();

  async function verify(token: string) {
    const result = await jwtVerify<Claims>(token, secrets.keyFor(PURPOSE), {
      algorithms: ['HS256'],
    }).catch(() => undefined);
    if (verified.size >= REMEMBERED_TOKENS) verified.clear();
    if (result) verified.set(token, result.payload);
    return result?.payload;
  }

  return async (token: string) => {
    const claims = verified.get(token) ?? (await verify(token));
    return claims && Date.now() < claims.exp * 1000 ? claims.sid : undefined;
  };
}
