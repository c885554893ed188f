import {
  accountsApi,
  alarmsApi,
  isUntaken,
  syncApi,
} from '@fault-tracker/contract';

import {
  button,
  expect,
  expectAccessible,
  openTab,
  signIn,
  test,
  text,
} from './support';
import { recordNotifications, shownTitles } from './support/notifications';

// Winding the clock would disturb other files, so this one has its own server.
test.use({ serverSettings: { REMINDER_MS: '300000,900000' } });

const pickTime = (page, index) =>
  page
    .getByRole('dialog')
    .getByRole('button', { name: /\d\d:\d\d/ })
    .nth(index)
    .click();

test('a fault that outlasts a possession alerts when it ends', async ({
  page: manager,
  browser,
  server,
}) => {
  test.slow();
  const maintainer = await (await browser.newContext()).newPage();
  await recordNotifications(maintainer);
  await signIn(maintainer);
  const asset = await server.takeAsset();
  const api = await server.as('manager');
  const { assets, alarms } = await api.call(syncApi.changes);
  // Or the demo's own untaken alarms would alert as well.
  for (const { id, updatedAt } of alarms.filter(isUntaken)) {
    await api.call(alarmsApi.take, { params: { id }, body: { updatedAt } });
  }
  const parentOf = (id) => assets.find(([own]) => own === id)[1];
  const sectionId = parentOf(parentOf(asset.id));
  const [, , , section] = assets.find(([id]) => id === sectionId);

  await signIn(manager, 'manager');
  await openTab(manager, 'More');
  await button(manager, 'Planned work').click();
  await button(manager, 'Plan work').click();
  await button(manager, /^Place/).click();
  await manager.getByLabel('Section, line or asset').fill(section);
  await button(manager, new RegExp(`^${section} ?Station`)).click();
  await manager.getByLabel('Reason').fill('Tamping');
  await button(manager, /^End/).click();
  await pickTime(manager, 2);
  await expectAccessible(manager);
  await button(manager, 'Save planned work').click();
  await expect(button(manager, 'End now')).toBeVisible();

  const banner = maintainer.getByText(`Planned work at ${section} until`);
  await expect(banner).toBeVisible();
  await server.raiseFault({ asset });
  await expect(text(maintainer, 'Planned work').first()).toBeVisible();

  const { plannedWork, serverTime } = await api.call(syncApi.changes);
  const leftMs = Date.parse(plannedWork[0].until) - Date.parse(serverTime);
  await server.advanceClock(leftMs / 60_000 - 2);
  expect(await shownTitles(maintainer)()).toEqual([]);

  await server.advanceClock(2.5);
  await expect
    .poll(shownTitles(maintainer))
    .toEqual([`Still failing after planned work · Critical · ${asset.name}`]);
  await expect(banner).toBeHidden();
});

test('off duty is set without signal, and a manager sees that nobody is left', async ({
  page,
  context,
  browser,
  server,
}) => {
  const manager = await (await browser.newContext()).newPage();
  await signIn(manager, 'manager');
  const offDutyUntil = new Date(Date.now() + 8 * 3_600_000).toISOString();
  const other = await server.as('maintainer');
  await other.call(accountsApi.updateMe, { body: { offDutyUntil } });
  const warning = manager.getByText('No maintainer can be reached');

  await signIn(page, 'colleague');
  await openTab(page, 'More');
  await context.setOffline(true);
  const offDuty = page.getByRole('switch', { name: /Off duty/ });
  await offDuty.click();
  await pickTime(page, 7);
  await expect(offDuty).toBeChecked();

  await expect(warning).toBeHidden();

  await context.setOffline(false);
  await expect(warning).toBeVisible();
});
