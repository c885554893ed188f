import { randomUUID } from 'node:crypto';

import { accountsApi, pushApi } from '@fault-tracker/contract';
import { passwordLinkApi, userAdminApi } from '@fault-tracker/contract/admin';
import { expect, test } from 'vitest';

import { passwordLinks, pushTokens } from '../../src/features/accounts/tables';
import { newOrganisation, PASSWORD } from '../support';

const NEW_PASSWORD = 'a new password';

async function invited() {
  const organisation = await newOrganisation();
  const { admin, anonymous } = organisation;
  const link = await admin.call(userAdminApi.invite, {
    body: {
      email: `${randomUUID()}@Example.test`,
      displayName: 'New Maintainer',
      role: 'maintainer',
      admin: false,
      language: 'de',
      areaIds: [],
    },
  });
  const redeem = async (token = link.token, password = NEW_PASSWORD) =>
    (
      await anonymous.send(passwordLinkApi.redeem, {
        body: { token, password },
      })
    ).status;
  const signIn = async ({ email }, password) =>
    (await anonymous.send(accountsApi.signIn, { body: { email, password } }))
      .status;
  return { ...organisation, link, redeem, signIn };
}

test('an invite sets the password, once', async () => {
  const { anonymous, link, redeem, signIn, scope } = await invited();
  expect(await signIn(link.user, NEW_PASSWORD)).toBe(401);
  expect(JSON.stringify(await scope.select(passwordLinks))).not.toContain(
    link.token.split('.')[1],
  );
  expect(
    await anonymous.call(passwordLinkApi.inspect, {
      body: { token: link.token },
    }),
  ).toEqual({
    email: link.user.email,
    organisation: expect.stringContaining('Railway'),
    admin: false,
  });

  expect(await redeem(link.token, 'short')).toBe(400);
  expect((await Promise.all([redeem(), redeem()])).sort()).toEqual([200, 404]);
  expect(await signIn(link.user, NEW_PASSWORD)).toBe(200);
});

test('an expired or altered link sets nothing', async () => {
  const { link, redeem, scope } = await invited();
  const other = await newOrganisation();
  for (const token of [
    'x',
    `${link.token}x`,
    link.token.replace(scope.orgId, other.orgId),
  ]) {
    expect(await redeem(token)).toBe(404);
  }
  await scope.write((tx) =>
    tx.update(passwordLinks, undefined, { expiresAt: '2020-01-01T00:00:00Z' }),
  );
  expect(await redeem()).toBe(404);
});

test.each([
  ['a newer link', userAdminApi.resetPassword, undefined],
  ['deactivation', userAdminApi.update, { active: false }],
  [
    'a corrected address',
    userAdminApi.update,
    { email: `${randomUUID()}@example.test` },
  ],
])('%s ends a link', async (_, endpoint, body) => {
  const { admin, link, redeem } = await invited();
  await admin.call(endpoint, { params: { id: link.user.id }, body });
  expect(await redeem()).toBe(404);
});

test('a reset ends the old password, sessions and push tokens at once', async () => {
  const { admin, maintainer, anonymous, scope, redeem, signIn } =
    await invited();
  await maintainer.call(pushApi.registerToken, {
    body: { token: randomUUID(), platform: 'ios' },
  });
  const { token } = await admin.call(userAdminApi.resetPassword, {
    params: { id: maintainer.id },
  });

  const { refreshToken } = maintainer;
  expect((await maintainer.send(accountsApi.me)).status).toBe(401);
  expect(
    (await anonymous.send(accountsApi.refresh, { body: { refreshToken } }))
      .status,
  ).toBe(401);
  expect(await scope.count(pushTokens)).toBe(0);
  expect(await signIn(maintainer.user, PASSWORD)).toBe(401);
  expect(await redeem(token)).toBe(200);
  expect(await signIn(maintainer.user, NEW_PASSWORD)).toBe(200);
});

test("an administrator's own reset takes effect when its link is used", async () => {
  const { admin, redeem, signIn } = await invited();
  const { token } = await admin.call(userAdminApi.resetPassword, {
    params: { id: admin.id },
  });
  expect((await admin.send(accountsApi.me)).status).toBe(200);

  await redeem(token);
  expect((await admin.send(accountsApi.me)).status).toBe(401);
  expect(await signIn(admin.user, PASSWORD)).toBe(401);
  expect(await signIn(admin.user, NEW_PASSWORD)).toBe(200);
});
