import {
  button,
  expect,
  expectAccessible,
  signIn,
  test,
  text,
} from './support';

const switchSystem = (server, state) =>
  server.feed.request(`/api/demo/maintenance-system/${state}`, {
    method: 'POST',
  });

test.afterEach(({ server }) => switchSystem(server, 'up'));

test('check 5: after three retries the order shows "Not sent – retry"', async ({
  page,
  server,
}) => {
  await switchSystem(server, 'down');
  const fault = await server.raiseFault();
  await signIn(page, 'maintainer', fault.path);
  await button(page, 'Acknowledge').click();
  await button(page, 'Close alarm').click();
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('radio', { name: 'Repaired' }).click();
  await expect(text(page, /^Closing is final/)).toBeVisible();
  await button(sheet, 'Close alarm').click();

  await expect(button(page, 'Not sent – retry')).toBeVisible();
  await expect(text(page, /reported an error\. 4 attempts/)).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Back').click();
  await button(page, /1 work order was not sent/).click();
  await expect(text(page, /reported an error\.$/)).toBeVisible();
  await expectAccessible(page);
  await button(page, /reported an error/).click();

  await switchSystem(server, 'up');
  await button(page, 'Not sent – retry').click();
  await expect(text(page, 'Sent')).toBeVisible();
  await expect(text(page, (await fault.read()).workOrderId)).toBeVisible();
});
