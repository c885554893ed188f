import { jwtVerify, SignJWT } from 'jose';

import type { Secrets } from '../../core/secrets';

const LIFETIME = '15 minutes';
const PURPOSE = 'access-token';

export const issueAccessToken = (secrets: Secrets, sessionId: string) =>
  new SignJWT({ sid: sessionId })
    .setProtectedHeader({ alg: 'HS256' })
    .setIssuedAt()
    .setExpirationTime(LIFETIME)
    .sign(secrets.keyFor(PURPOSE));

/** The session of a token; undefined when it is not ours or has expired. */
export const sessionIdOf = (secrets: Secrets, token: string) =>
  jwtVerify<{ sid: string }>(token, secrets.keyFor(PURPOSE), {
    algorithms: ['HS256'],
  }).then(
    ({ payload }) => payload.sid,
    () => undefined,
  );
