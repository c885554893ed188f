import { assetImportApi } from '@fault-tracker/contract/admin';

import { formOf } from '../apps/server/test/support/client';
import {
  button,
  expect,
  expectAccessible,
  openTab,
  signIn,
  test,
  text,
} from './support';

test('check 6: a failed asset fails its section, line and region', async ({
  page,
  server,
}) => {
  const register = `id,name,region,line,section,lat,lng
ROLL-1,Tree signal,A hill region,Summit line,Top halt,52.7,0.1
ROLL-2,Sound signal,A hill region,Summit line,Foot halt,52.7,0.2`;
  const admin = await server.as('admin');
  await admin.call(assetImportApi.run, { form: formOf(register) });
  await signIn(page, 'maintainer');
  await openTab(page, 'Assets');
  const node = (name) => page.getByRole('button', { name });
  async function open(name) {
    if ((await node(name).getAttribute('aria-expanded')) === 'true') return;
    await node(name).click();
  }
  await open('A hill region');
  await open('Summit line');
  await expect(node('Top halt')).toContainText('Unknown');

  await server.report({ kind: 'status', assetId: 'ROLL-1', status: 'failed' });

  for (const name of ['Top halt', 'Summit line', 'A hill region']) {
    await expect(node(name)).toContainText('Failed');
  }
  await expect(node('Foot halt')).toContainText('Unknown');
  await expectAccessible(page);
});

test('an asset is found by search, and its manual and video open', async ({
  page,
  context,
}) => {
  await signIn(page, 'maintainer', '/equipment');
  await page.getByLabel('Search by name or ID').fill('214a');
  await page.getByRole('button', { name: 'Points 214A' }).click();
  await expect(text(page, 'AJ-214A')).toBeVisible();
  await expectAccessible(page);

  const manual = context.waitForEvent('response', (response) =>
    response.headers()['content-type']?.includes('pdf'),
  );
  await page.getByRole('button', { name: 'routine checks' }).click();
  expect((await manual).status()).toBe(200);

  await page.bringToFront();
  await page.getByRole('button', { name: 'A normal throw' }).click();
  await expect
    .poll(() => page.locator('video').evaluate((video) => video.duration))
    .toBeGreaterThan(5);
  await expectAccessible(page);
  await button(page.getByRole('dialog'), 'Cancel').click();

  await context.setOffline(true);
  await expect(text(page, 'Video · EN · Available online only')).toBeVisible();
});
