import { pushApi } from '@fault-tracker/contract';

import { startGatewayStandIn } from '../apps/server/test/support/gateway-stand-in';
import {
  button,
  expect,
  expectAccessible,
  signIn,
  startDemoServer,
  submitSignIn,
  test,
  text,
} from './support';
import { recordNotifications, shownTitles } from './support/notifications';

test('check 2: a critical alarm reaches a closed app and opens its detail', async ({
  page,
}) => {
  test.slow();
  const gateway = await startGatewayStandIn();
  const server = await startDemoServer({ PUSH_GATEWAY_URL: gateway.url });
  try {
    const maintainer = await server.as('maintainer');
    const body = { token: 'closed-phone', platform: 'android' };
    await maintainer.call(pushApi.registerToken, { body });
    const { alarm, asset } = await server.raiseFault();
    const pushes = () =>
      gateway.to(body.token).filter(({ data }) => data.alarmId === alarm.id);
    await expect.poll(pushes, { timeout: 30_000 }).toHaveLength(1);
    const [{ title, data }] = pushes();
    expect(title).toBe(`Critical · ${asset.name}`);

    // A browser gets no push, so the tap is a cold start at the alarm's link.
    await page.goto(`${server.url}/alarm/${data.alarmId}`);
    await submitSignIn(page, 'maintainer');
    await expect(text(page, alarm.reference)).toBeVisible();
    await expect(page.getByText(/Notified/)).toBeVisible();
  } finally {
    await server.stop();
    await gateway.close();
  }
});

test('check 2: an open app notifies by itself, and a tap opens the alarm', async ({
  page,
  server,
}) => {
  await recordNotifications(page);
  await signIn(page);
  const { alarm, asset } = await server.raiseFault();
  await expect.poll(shownTitles(page)).toEqual([`Critical · ${asset.name}`]);

  await page.evaluate(() =>
    globalThis.shown[0].dispatchEvent(new Event('click')),
  );
  await expect(text(page, alarm.reference)).toBeVisible();
  await button(page, 'Back').click();
  await expect(text(page, 'Active alarms')).toBeVisible();

  await page.goto('/notifications');
  await expectAccessible(page);
  await button(page, 'Send a test notification').click();
  await expect.poll(shownTitles(page)).toEqual(['Test notification']);
});
