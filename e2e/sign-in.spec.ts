import {
  button,
  expect,
  expectAccessible,
  submitSignIn,
  test,
  text,
} from './support';

test('check 1: without a licence the user stays signed out', async ({
  page,
}) => {
  await page.goto('/');
  await submitSignIn(page, 'inactive');
  await expect(
    text(page, 'Your organisation has no active licence'),
  ).toBeVisible();
  await expectAccessible(page);

  await page.goto('/alarms');
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
});

test('a link to an alarm survives the sign-in', async ({ page, server }) => {
  const { asset, path } = await server.raiseFault();
  await page.goto(path);
  await submitSignIn(page, 'maintainer');
  await expect(
    page.getByRole('heading', { name: asset.name, level: 1 }),
  ).toBeVisible();

  await button(page, 'Back').click();
  await expect(text(page, 'Active alarms')).toBeVisible();
});
