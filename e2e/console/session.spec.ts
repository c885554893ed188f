import { accountsApi } from '@fault-tracker/contract';
import { passwordLinkApi, userAdminApi } from '@fault-tracker/contract/admin';

import { button, expect, text } from '../support';
import { apiAs, field, link, PASSWORD, signInAs, test } from './support';

const MANAGER = 'day-shift@example.test';

test('the console renews its token, and is for administrators only', async ({
  page,
  baseURL,
  adminEmail,
}) => {
  const admin = await apiAs(baseURL, adminEmail);
  const { token, user } = await admin.call(userAdminApi.invite, {
    body: {
      email: MANAGER,
      displayName: 'Day shift',
      role: 'manager',
      admin: false,
      language: 'en',
      areaIds: [],
    },
  });
  const params = { id: user.id };
  await admin.call(passwordLinkApi.redeem, {
    body: { token, password: PASSWORD },
  });

  await page.route(
    '**/api/admin/users?*',
    (route) => route.continue({ headers: { authorization: 'Bearer expired' } }),
    { times: 1 },
  );
  const renewal = page.waitForResponse('**/api/auth/refresh');
  await link(page, 'Users').click();
  expect((await renewal).ok()).toBe(true);
  await expect(text(page, 'Day shift')).toBeVisible();

  await button(page, /^Sign out/).click();
  await signInAs(page, MANAGER);
  await expect(page.getByRole('alert')).toContainText('for administrators');

  await admin.call(userAdminApi.update, { params, body: { admin: true } });
  await signInAs(page, MANAGER);
  await expect(text(page, 'Day shift')).toBeVisible();

  await admin.call(userAdminApi.resetPassword, { params });
  await page.reload();
  await expect(button(page, 'Sign in')).toBeVisible();
});

test('a double click makes one password link', async ({
  page,
  baseURL,
  adminEmail,
}) => {
  let resets = 0;
  page.on('request', (request) => {
    if (/users\/.*\/password-link/.test(request.url())) resets += 1;
  });
  await link(page, 'Users').click();
  await button(page, 'Reset password').click();
  await button(page.getByRole('dialog'), 'Reset password').dblclick();

  const [, token] = (await field(page, 'One-time link').inputValue()).split(
    '#',
  );
  const admin = await apiAs(baseURL, adminEmail);
  await admin.call(passwordLinkApi.inspect, { body: { token } });
  expect(resets).toBe(1);
});

test('administrators change their password in the console and in the app', async ({
  page,
  baseURL,
  adminEmail,
}) => {
  async function change(current, next) {
    await field(page, 'Current password').fill(current);
    await field(page, 'New password').fill(next);
    await field(page, 'Repeat the new password').fill(next);
    await button(page, 'Save password').click();
  }
  async function changeAfterAMistake(current, next) {
    await button(page, 'Change password').click();
    await change('a guess', next);
    await expect(page.getByText('not your current password')).toBeVisible();
    await change(current, next);
    await expect(text(page, 'Your password is changed.')).toBeVisible();
  }
  const otherDevice = await apiAs(baseURL, adminEmail);

  await changeAfterAMistake(PASSWORD, 'the second password');
  expect((await otherDevice.send(accountsApi.me)).status).toBe(401);
  await link(page, 'Users').click();
  await expect(button(page, 'Reset password')).toBeVisible();

  await page.setViewportSize({ width: 390, height: 844 });
  await page.goto('/more');
  await signInAs(page, adminEmail, 'the second password');
  await changeAfterAMistake('the second password', PASSWORD);
  await page.reload();
  await expect(button(page, 'Sign out')).toBeVisible();
  await apiAs(baseURL, adminEmail);
});
