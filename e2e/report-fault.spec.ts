import { alarmsApi } from '@fault-tracker/contract';

import {
  button,
  expect,
  expectAccessible,
  signIn,
  test,
  text,
} from './support';

test('a manager reports a fault by hand and assigns it', async ({
  page,
  server,
}) => {
  const asset = await server.takeAsset('signal');
  const colleague = await server.as('colleague');
  await signIn(page, 'manager', '/alarms');

  await button(page, 'Report a fault').click();
  await button(page, 'Asset: Choose an asset').click();
  await page.getByLabel('Search by name or ID').fill(asset.id);
  await expectAccessible(page);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: asset.name })
    .first()
    .click();
  await page.getByRole('radio', { name: 'Minor' }).click();
  await page.getByLabel('What is wrong?').fill('Lens <cracked> & dim');
  await expectAccessible(page);
  await button(page, 'Send report').click();

  await expect(text(page, 'Lens <cracked> & dim')).toBeVisible();
  await button(page, 'Assign').click();
  await page.getByRole('dialog').getByText(colleague.user.displayName).click();
  await expect
    .poll(() =>
      colleague.call(alarmsApi.list, {
        query: { assetId: asset.id, state: 'current' },
      }),
    )
    .toMatchObject({
      items: [
        { source: 'manual', severity: 'minor', assigneeId: colleague.user.id },
      ],
    });
});
