import { accountsApi } from '@fault-tracker/contract';
import { feedbackAdminApi } from '@fault-tracker/contract/admin';

import {
  button,
  expect,
  expectAccessible,
  openTab,
  signIn,
  test,
  text,
} from './support';

test('check 11: the language changes without a restart', async ({
  page,
  server,
}) => {
  const colleague = await server.as('colleague');
  await signIn(page, 'colleague');
  await expect(text(page, 'Active alarms')).toBeVisible();
  await openTab(page, 'More');
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'Deutsch' }).click();

  await expect(button(page, 'Abmelden')).toBeVisible();
  await openTab(page, 'Übersicht');
  await expect(text(page, 'Aktive Alarme')).toBeVisible();
  await expect
    .poll(() => colleague.call(accountsApi.me))
    .toMatchObject({ language: 'de' });
  await colleague.call(accountsApi.updateMe, { body: { language: 'en' } });
});

test('check 12: a bug report carries a screenshot, version and screen', async ({
  page,
  server,
}) => {
  await signIn(page, 'maintainer', '/alarms');
  await page.getByRole('heading', { name: 'Alarms' }).click({ delay: 800 });

  await button(page, 'Attach the previous screen').click();
  await page.getByLabel('What happened').fill('Too short');
  await button(page, 'Send feedback').click();
  await expect(text(page, 'Write 10 to 2,000 characters.')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('What happened').fill('The list jumps when I scroll');
  await button(page, 'Send feedback').click();

  const admin = await server.as('admin');
  await expect
    .poll(async () => (await admin.call(feedbackAdminApi.list)).items[0])
    .toMatchObject({
      type: 'bug',
      text: 'The list jumps when I scroll',
      appVersion: expect.stringMatching(/^\d+\.\d+\.\d+$/),
      device: expect.stringContaining('Linux'),
      screen: '/alarms',
      screenshotUrl: expect.stringContaining('/api/media/'),
    });
});
