import { assetsApi } from '@fault-tracker/contract';

import {
  button,
  expect,
  expectAccessible,
  openTab,
  signIn,
  test,
  text,
} from './support';

test('check 10: with location denied, Navigate explains and offers the settings', async ({
  page,
}) => {
  await signIn(page);
  await openTab(page, 'Map');
  await expect(button(page, /^\d+ assets: /).first()).toBeVisible();
  await page.getByRole('searchbox').fill('AJ-214A');
  await page.getByRole('searchbox').press('Enter');

  await button(page, 'Navigate').click();

  await expect(text(page, 'Location is needed')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Open settings').click();
  await expect(page.getByText('Allow location in the browser.')).toBeVisible();
});

test("on a small phone, the map's first view has no pin under its controls", async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await signIn(page);
  await openTab(page, 'Map');
  const pins = button(page, /^\d+ assets: /);
  await expect(text(page, /^\d{3} assets in view/)).toBeVisible();
  const controls = await button(page, 'Show the whole network').boundingBox();
  expect(await pins.count()).toBeGreaterThan(0);
  for (const pin of await pins.all()) {
    const { y, height } = await pin.boundingBox();
    expect(y + height).toBeLessThanOrEqual(controls.y + 1);
  }
});

test('from the map by road, off course and back, to the asset on foot', async ({
  page,
  context,
  server,
}) => {
  const manager = await server.as('manager');
  const [asset, start, astray] = await Promise.all(
    ['AJ-214A', 'NB-S41', 'RR-L71'].map((id) =>
      manager.call(assetsApi.get, { params: { id } }),
    ),
  );
  const moveTo = ({ lat, lng }) =>
    context.setGeolocation({ latitude: lat, longitude: lng, accuracy: 6 });
  async function routeAfter(action) {
    const [reply] = await Promise.all([
      page.waitForResponse(/\/api\/route\?/),
      action(),
    ]);
    return reply.json();
  }
  await context.grantPermissions(['geolocation', 'notifications']);
  await moveTo(start.accessPoint);

  await signIn(page);
  await openTab(page, 'Map');
  await expect(
    page.getByRole('img', { name: 'Your position' }),
  ).toBeInViewport();
  await expectAccessible(page);
  await page.getByRole('searchbox').fill(asset.id);
  await page.getByRole('searchbox').press('Enter');
  await expect(text(page, / km away$/)).toBeVisible();
  await expectAccessible(page);

  const first = await routeAfter(() => button(page, 'Navigate').click());
  await expect(text(page, first.steps[0].instruction)).toBeVisible();
  await expect(text(page, /km · \d+ min · arrive \d\d:\d\d$/)).toBeVisible();
  await expectAccessible(page);

  const second = await routeAfter(() => moveTo(astray.accessPoint));
  expect(second.distanceM).not.toBe(first.distanceM);
  await expect(text(page, second.steps[0].instruction)).toBeVisible();

  await context.setOffline(true);
  await moveTo(asset.accessPoint);
  await expect(
    text(page, 'A direction, not a safe walking route.'),
  ).toBeVisible();
  await expect(page).toHaveURL(/\/trackside$/);
  await expect(text(page, /^Direction: .* \(\d+°\)$/)).toBeVisible();
  await expect(text(page, 'GPS accuracy ±6 m')).toBeVisible();
  await expectAccessible(page);

  await moveTo(asset);
  await expect(text(page, /^As close as GPS can tell/)).toBeVisible();
});

test('a kilometre from the asset and off the mapped roads, Navigate gives the direction and does not arrive', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['geolocation', 'notifications']);
  await context.setGeolocation({
    latitude: 52.629,
    longitude: -0.0385,
    accuracy: 6,
  });
  await signIn(page, 'maintainer', '/asset/AJ-214A/navigate');

  await expect(text(page, 'Head south')).toBeVisible();
  await expect(text(page, '1.1 km')).toBeVisible();
  await expect(page).toHaveURL(/\/navigate$/);
});
