import { accountsApi, pushApi } from '@fault-tracker/contract';
import { expect, onTestFinished, test, vi } from 'vitest';

import { clientOf, newOrganisation } from '../support';

async function setUp() {
  const organisation = await newOrganisation();
  const refresh = async ({ refreshToken }) =>
    (
      await organisation.anonymous.send(accountsApi.refresh, {
        body: { refreshToken },
      })
    ).body;
  return { ...organisation, refresh };
}

function passMinutes(minutes) {
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + minutes * 60_000 });
  onTestFinished(() => void vi.useRealTimers());
}

test('an access token expires, and a refresh gives one that works', async () => {
  const { maintainer, refresh, server } = await setUp();
  await maintainer.call(accountsApi.me);
  passMinutes(16);
  expect((await maintainer.send(accountsApi.me)).status).toBe(401);
  const { accessToken } = await refresh(maintainer);
  expect(
    (await clientOf(server.url, accessToken).send(accountsApi.me)).status,
  ).toBe(200);
});

test('a refresh token ends once its successor has been used', async () => {
  const { maintainer, refresh } = await setUp();
  const second = await refresh(maintainer);
  expect(second.refreshToken).not.toBe(maintainer.refreshToken);
  const third = await refresh(second);

  expect(await refresh(maintainer)).toMatchObject({ status: 401 });
  // A stray old request must not sign the phone out.
  expect(await refresh(third)).toHaveProperty('accessToken');
});

test('a refresh whose reply was lost can be repeated, together or weeks later', async () => {
  const { maintainer, refresh } = await setUp();
  const [lost, twin] = await Promise.all([
    refresh(maintainer),
    refresh(maintainer),
  ]);
  expect(twin.refreshToken).toBe(lost.refreshToken);

  passMinutes(60 * 24 * 20);
  const repeated = await refresh(maintainer);
  expect(repeated.refreshToken).toBe(lost.refreshToken);
  expect(await refresh(repeated)).toHaveProperty('accessToken');
});

test('an altered refresh token is rejected', async () => {
  const { maintainer, refresh } = await setUp();
  for (const refreshToken of [
    maintainer.refreshToken.replace('.0.', '.1.'),
    maintainer.token,
  ]) {
    expect(await refresh({ refreshToken })).toMatchObject({ status: 401 });
  }
});

test('signing out ends both tokens at once, and can be repeated', async () => {
  const { maintainer, anonymous, refresh } = await setUp();
  const body = { refreshToken: maintainer.refreshToken };
  await anonymous.call(accountsApi.signOut, { body });
  await anonymous.call(accountsApi.signOut, { body });
  expect((await maintainer.send(accountsApi.me)).status).toBe(401);
  expect(await refresh(maintainer)).toMatchObject({ status: 401 });
});

test('a push token passes to the last user, in whichever organisation', async () => {
  const [first, last] = [await newOrganisation(), await newOrganisation()];
  const body = { token: `phone-${first.orgId}`, platform: 'ios' };
  await first.maintainer.call(pushApi.registerToken, { body });
  await last.maintainer.call(pushApi.registerToken, { body });

  expect((await first.maintainer.call(accountsApi.me)).pushTokens).toEqual([]);
  expect((await last.maintainer.call(accountsApi.me)).pushTokens).toEqual([
    body.token,
  ]);
});
