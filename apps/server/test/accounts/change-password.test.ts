import { accountsApi } from '@fault-tracker/contract';
import { passwordLinkApi, userAdminApi } from '@fault-tracker/contract/admin';
import { expect, test } from 'vitest';

import { operations } from '../../src/operations/operations';
import { clientOf, newOrganisation, PASSWORD } from '../support';

const newPassword = 'a new password';

async function account() {
  const organisation = await newOrganisation();
  const { admin, anonymous } = organisation;
  return {
    ...organisation,
    signIn: (password) =>
      anonymous.send(accountsApi.signIn, {
        body: { email: admin.user.email, password },
      }),
    change: (currentPassword, next = newPassword) =>
      admin.send(accountsApi.changePassword, {
        body: { currentPassword, newPassword: next },
      }),
    redeem: (token) =>
      anonymous.send(passwordLinkApi.redeem, {
        body: { token, password: newPassword },
      }),
  };
}

test('a change keeps this session, and ends every other way in', async () => {
  const { admin, anonymous, change, redeem, server, signIn } = await account();
  const other = clientOf(server.url, (await signIn(PASSWORD)).body.accessToken);
  const link = await admin.call(userAdminApi.resetPassword, {
    params: { id: admin.id },
  });

  expect((await change(PASSWORD, 'too short')).status).toBe(400);
  expect((await change(PASSWORD)).status).toBe(200);

  await admin.call(accountsApi.me);
  await anonymous.call(accountsApi.refresh, {
    body: { refreshToken: admin.refreshToken },
  });
  expect((await other.send(accountsApi.me)).status).toBe(401);
  expect((await redeem(link.token)).status).toBe(404);
  expect((await signIn(PASSWORD)).status).toBe(401);
  expect((await signIn(newPassword)).status).toBe(200);
});

test('of two changes at once, only one is told that it worked', async () => {
  const { change } = await account();
  const replies = await Promise.all([
    change(PASSWORD),
    change(PASSWORD, 'another password'),
  ]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 400]);
});

test("guesses are limited, and the operator's link ends the lock-out", async () => {
  const { admin, change, redeem, server, signIn } = await account();
  for (let guess = 0; guess < 10; guess++) {
    expect((await change('a guess')).body).toMatchObject({
      status: 400,
      reason: 'wrong_password',
    });
  }
  expect((await change(PASSWORD)).status).toBe(429);
  expect((await signIn(PASSWORD)).status).toBe(429);

  const printed = await operations.resetPassword(server.runtime, {
    user: admin.user.email,
  });
  await redeem(/#(\S+)/.exec(printed)[1]);
  expect((await signIn(newPassword)).status).toBe(200);
});

test('the operator gets no link for an unknown or deactivated user', async () => {
  const { addUser, server } = await account();
  const { user } = await addUser({ active: false });
  const reset = (email) =>
    operations.resetPassword(server.runtime, { user: email });
  await expect(reset(user.email)).rejects.toThrow('is deactivated');
  await expect(reset('nobody@example.test')).rejects.toThrow('No user');
});
