import { expect, test } from 'vitest';

import { fates } from './support/network';
import { newPhone, newRailway } from './support/phone';
import { textsOn } from './support/server';
import { endSessions } from '../../../../server/src/features/accounts/users';

async function setUp(options) {
  const railway = await newRailway();
  const phone = await newPhone(railway, railway.maintainer, options);
  return { railway, phone };
}

/** Has the server refuse the phone's present access token from now on. */
function expireToken(phone) {
  const { accessToken } = JSON.parse(phone.disk.secrets.get('tokens')).value;
  const stored = phone.disk.secrets.get('tokens');
  phone.disk.secrets.set('tokens', stored.replace(accessToken, 'expired'));
  return phone.restart();
}

test('the token expires offline, and several calls get 401 together', async () => {
  const { railway, phone } = await setUp();
  phone.goOffline();
  for (const text of ['A', 'B', 'C']) await phone.log(text);
  await expireToken(phone);
  await expect.poll(() => phone.view.connection).toBe('offline');
  expect(phone.session.status).toBe('signedIn');

  phone.network.otherwise = fates.pass;
  await phone.restart();
  await phone.settle();

  expect(phone.network.count(/refresh/)).toBe(1);
  expect(await textsOn(railway)).toEqual(['A', 'B', 'C']);
});

test.each([
  ['is lost', fates.loseReply],
  ['times out', fates.hang],
  ['is a 503', fates.problem(503, 'unavailable')],
  ['is a portal page', fates.portal],
])('a refresh whose reply %s signs nobody out', async (_, fate) => {
  const { railway, phone } = await setUp();
  phone.network.on(/refresh/, fate, 2);
  await expireToken(phone);
  await phone.log('Still here');
  await phone.settle();

  expect(phone.session.status).toBe('signedIn');
  expect(await textsOn(railway)).toEqual(['Still here']);
});

test('a keychain that throws signs nobody out', async () => {
  let isLocked = false;
  const guarded =
    (call) =>
    async (...args) => {
      if (isLocked) throw new Error('User interaction is not allowed');
      return call(...args);
    };
  const { railway, phone } = await setUp({
    adjust: ({ secrets }) => ({
      secrets: {
        ...secrets,
        get: guarded(secrets.get),
        set: guarded(secrets.set),
      },
    }),
  });
  await phone.cached();
  isLocked = true;
  await phone.restart();
  await phone.log('Locked');
  await expect.poll(() => phone.view.syncFailure?.kind).toBe('keychainLocked');
  expect(phone.session.status).toBe('signedIn');
  expect(phone.view.assets.get('P1')).toBeDefined();

  isLocked = false;
  await phone.settle();
  expect(await textsOn(railway)).toEqual(['Locked']);
});

test('a refresh that the server rejects signs the user out', async () => {
  const { railway, phone } = await setUp();
  await railway.scope.write((tx) => endSessions(tx, railway.maintainer.id));

  await expect
    .poll(() => phone.session)
    .toMatchObject({ status: 'signedOut', reason: { kind: 'sessionEnded' } });
});
