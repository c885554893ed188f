import { accountsApi } from '@fault-tracker/contract';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';

import { hashPassword } from '../../src/features/accounts/users';
import {
  clientOf,
  newOrganisation,
  PASSWORD,
  startTestServer,
} from '../support';

let server;
beforeAll(async () => {
  server = await startTestServer({ TRUST_PROXY: '127.0.0.1' });
});
afterAll(() => server.close());

const signIn = (
  { user },
  password = PASSWORD,
  address = '192.0.2.1',
  on = server,
) =>
  clientOf(on.url).send(accountsApi.signIn, {
    body: { email: user.email.toUpperCase(), password },
    headers: { 'x-forwarded-for': address },
  });

const statusesOf = async (count, send) =>
  (await Promise.all(Array.from({ length: count }, send)))
    .map(({ status }) => status)
    .sort();

test('passwords are kept as Argon2id, and match however an accent was typed', async () => {
  const { addUser } = await newOrganisation({}, server);
  const passwordHash = await hashPassword('Weichenwärter');
  expect(passwordHash).toMatch(/^\$argon2id\$/);
  const account = await addUser({ passwordHash });

  const { body } = await signIn(account, 'Weichenwärter'.normalize('NFD'));
  expect(
    await clientOf(server.url, body.accessToken).call(accountsApi.me),
  ).toEqual(account.user);
});

test('a wrong password, an unknown address and an open invitation look alike', async () => {
  const { maintainer, addUser } = await newOrganisation({}, server);
  const wrong = await signIn(maintainer, 'wrong');
  expect(wrong.body).toMatchObject({
    status: 401,
    code: 'invalid_credentials',
  });
  expect(
    (await signIn({ user: { email: 'nobody@example.test' } })).body,
  ).toEqual(wrong.body);
  expect((await signIn(await addUser({ passwordHash: null }))).body).toEqual(
    wrong.body,
  );
});

test('without a licence, sign-in says so and its tokens open nothing', async () => {
  const { maintainer, anonymous } = await newOrganisation(
    { contractActive: false },
    server,
  );
  const { accessToken, refreshToken, user } = (await signIn(maintainer)).body;
  expect(user.contractActive).toBe(false);

  const refusal = { status: 403, code: 'licence_inactive' };
  expect(
    (await clientOf(server.url, accessToken).send(accountsApi.me)).body,
  ).toMatchObject(refusal);
  expect(
    (await anonymous.send(accountsApi.refresh, { body: { refreshToken } }))
      .body,
  ).toMatchObject(refusal);
});

test('a deactivated user cannot sign in', async () => {
  const { addUser } = await newOrganisation({}, server);
  expect((await signIn(await addUser({ active: false }))).body.code).toBe(
    'account_deactivated',
  );
});

test('guessing is stopped, without locking out the depot or the account', async () => {
  const { maintainer, colleague } = await newOrganisation({}, server);
  expect(await statusesOf(15, () => signIn(maintainer, 'guess'))).toEqual([
    ...Array(10).fill(401),
    ...Array(5).fill(429),
  ]);
  const refused = await signIn(maintainer);
  expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);

  expect((await signIn(colleague)).status).toBe(200);
  expect((await signIn(maintainer, PASSWORD, '192.0.2.2')).status).toBe(200);

  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 16 * 60_000 });
  onTestFinished(() => void vi.useRealTimers());
  expect((await signIn(maintainer)).status).toBe(200);
});

test('sign-ins that succeed are not limited, even all at once', async () => {
  const { maintainer } = await newOrganisation({}, server);
  expect(await statusesOf(30, () => signIn(maintainer))).toEqual(
    Array(30).fill(200),
  );
});

test('a forwarded address is believed only from a trusted proxy', async () => {
  const { maintainer, server: direct } = await newOrganisation();
  const statuses = await statusesOf(11, (_, index) =>
    signIn(maintainer, 'guess', `192.0.2.${index}`, direct),
  );
  expect(statuses.at(-1)).toBe(429);
});
