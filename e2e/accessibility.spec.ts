import type { Page } from '@playwright/test';

import {
  button,
  expect,
  expectAccessible,
  openTab,
  signIn,
  submitSignIn,
  test,
  text,
} from './support';

/** Waits for `content`, so that the check never sees a page still loading. */
async function check(page: Page, content: string | RegExp) {
  await expect(text(page, content).first()).toBeVisible();
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await test.step(`${content}, ${colorScheme}`, () => expectAccessible(page));
  }
}

test('the app is accessible in light and dark', async ({ page, server }) => {
  const press = (name) => button(page, name).click();
  const { path } = await server.raiseFault({ faultCode: 'PTS-NO-DET' });
  await signIn(page, 'manager');
  await check(page, 'Newest alarms');

  await press(/ Unknown$/);
  await press(/Show the assets with this status/);
  await expect(page).toHaveURL(/equipment/);
  await check(page, 'Unknown');

  await openTab(page, 'Alarms');
  await check(page, 'Historic');
  await press('Filters');
  await check(page, 'Asset type');

  await page.goto(path);
  await check(page, 'Timeline');
  await press('Assign');
  await check(page, 'Assign to');
  await page.keyboard.press('Escape');
  await press('Contact support');
  await check(page, 'What to tell them');

  await page.goto('/more');
  for (const [row, content] of [
    ['Documents', 'A normal throw'],
    ['Logbook', 'Add entry'],
    ['Unsent work', 'Everything is sent'],
    ['Notification settings', 'Your areas'],
  ]) {
    await press(row);
    await check(page, content);
    await press('Back');
  }

  await press('Sign out');
  await check(page, 'Sign out?');

  await page.goto('/no-such-page');
  await check(page, 'This page does not exist');
});

test('the console is accessible in light and dark', async ({ page }) => {
  const follow = (name) =>
    page.getByRole('link', { name, exact: true }).click();
  await page.setViewportSize({ width: 1200, height: 800 });
  await page.goto('/console');
  await check(page, 'Password');
  await submitSignIn(page, 'admin');

  for (const [link, content] of [
    ['Knowledge base', 'SIG-LAMP'],
    ['Documents', 'A normal throw'],
    ['Monitoring feed', 'Demo feed'],
    ['Maintenance system', 'Test the connection'],
    ['Settings', 'Resolution codes'],
    ['Feedback', /^Nothing yet|^Bug$/],
    ['Assets', 'Edit'],
    ['Track lines', /GeoJSON/],
    ['Assets', 'Edit'],
    ['Import assets', 'Choose a file'],
    ['Users', 'Demo Maintainer'],
  ] as const) {
    await follow(link);
    await check(page, content);
  }

  await button(page, 'Invite a user').click();
  await page.getByRole('combobox', { name: 'Areas' }).click();
  await check(page, 'Coast');

  await page.setViewportSize({ width: 320, height: 640 });
  for (const [path, opener, content] of [
    ['documents', 'Add a document', 'Upload a file'],
    ['equipment', 'Edit', 'Landmark photos'],
  ]) {
    await page.goto(`/console/${path}`);
    // A table's last column is in view without scrolling sideways.
    const edit = button(page, 'Edit').first();
    const { x, width } = await edit.boundingBox();
    expect(x + width).toBeLessThanOrEqual(320);
    await button(page, opener).first().click();
    await expect(text(page, content)).toBeVisible();
    await expectAccessible(page);
  }
});
