import { passwordLinkApi, userAdminApi } from '@fault-tracker/contract/admin';

import { button, expect, text } from '../support';
import { apiAs, link, PASSWORD, signInAs, test } from './support';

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
