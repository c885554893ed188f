import { randomUUID } from 'node:crypto';

import { hashSync } from '@node-rs/argon2';

import { AdjustableClock } from '../../src/core/adjustable-clock';
import { issueAccessToken } from '../../src/features/accounts/access-token';
import { startSession } from '../../src/features/accounts/sessions';
import { createUser, type NewUser } from '../../src/features/accounts/users';
import {
  createFeedKey,
  createOrganisation,
  type NewOrganisation,
} from '../../src/features/organisations/organisations';
import { clientOf } from './client';
import { sharedServer, type TestServer } from './server';

export const PASSWORD = 'test-password';
const passwordHash = hashSync(PASSWORD, { memoryCost: 8, timeCost: 1 });

/** A new organisation with a feed key and signed-in users of each kind. */
export async function newOrganisation(
  values: Partial<NewOrganisation> = {},
  onServer?: TestServer,
) {
  const server = onServer ?? (await sharedServer());
  const orgId = randomUUID();
  const scope = server.runtime.scopeOf(orgId);

  const { clock, secrets } = server.runtime.services;

  const addUser = (user: Partial<NewUser> = {}) =>
    scope.write(async (tx) => {
      const { id } = await createUser(tx, {
        email: `${randomUUID()}@example.test`,
        displayName: 'Maintainer',
        role: 'maintainer',
        passwordHash,
        ...user,
      });
      const session = await startSession(tx, secrets, id);
      const [sessionId] = session.refreshToken.split('.');
      // Users stay signed in however far a test winds the clock.
      const renew =
        clock instanceof AdjustableClock
          ? () => issueAccessToken(secrets, sessionId, clock.now())
          : undefined;
      return {
        id,
        ...session,
        ...clientOf(server.url, session.accessToken, renew),
      };
    });

  const feedKey = await scope.write(async (tx) => {
    await createOrganisation(tx, { name: `Railway ${orgId}`, ...values });
    return createFeedKey(tx, 'Monitoring');
  });

  return {
    server,
    orgId,
    scope,
    addUser,
    maintainer: await addUser(),
    colleague: await addUser({ displayName: 'Colleague' }),
    manager: await addUser({ displayName: 'Manager', role: 'manager' }),
    admin: await addUser({
      displayName: 'Administrator',
      role: 'manager',
      admin: true,
    }),
    feed: clientOf(server.url, feedKey.key),
    anonymous: clientOf(server.url),
  };
}
