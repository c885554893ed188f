import { guidesApi, logbookApi } from '@fault-tracker/contract';

import {
  button,
  expect,
  expectAccessible,
  signIn,
  test,
  text,
} from './support';

const DARK_SIGNAL = {
  type: 'signal',
  faultCode: 'SIG-LAMP',
  description: 'Signal dark',
};
const PROTECTED = 'Is protection in place? · Confirmed';

const heading = (page, name) =>
  page.getByRole('heading', { name, exact: true });

async function loggedPaths(server, { alarm }) {
  const manager = await server.as('manager');
  return async () => {
    const { items } = await manager.call(logbookApi.list, {
      query: { alarmId: alarm.id },
    });
    return items.map(({ guidedPath }) => guidedPath);
  };
}

test('check 7: Yes, No leads to the right action, and the path is logged', async ({
  page,
  server,
}) => {
  const fault = await server.raiseFault(DARK_SIGNAL);
  await signIn(page, 'maintainer', fault.path);
  await button(page, 'Start guided fix').click();
  await expect(heading(page, 'Is protection in place?')).toBeVisible();
  await expectAccessible(page);

  // The second tap lands on the next step's "Yes", and must not count.
  await button(page, 'Yes').dblclick();
  await expect(heading(page, 'Is the lamp fuse intact?')).toBeVisible();
  await button(page, 'No').click();

  await expect(heading(page, 'Replace the lamp fuse')).toBeVisible();
  await expectAccessible(page);
  await expect
    .poll(await loggedPaths(server, fault))
    .toEqual([
      [
        PROTECTED,
        'Is the lamp fuse intact? · No',
        'Corrective action: Replace the lamp fuse',
      ],
    ]);
  expect(await fault.read()).toMatchObject({ state: 'in_progress' });
});

test('offline and across a restart, an alarm is fixed and closed in five taps', async ({
  page,
  context,
  server,
}) => {
  const fault = await server.raiseFault(DARK_SIGNAL);
  const manager = await server.as('manager');
  const outcomeCount = async () => {
    const { actions } = await manager.call(guidesApi.get, {
      params: { faultCode: 'SIG-LAMP' },
    });
    return actions.find(({ id }) => id === 'fuse').outcomeCount;
  };
  const countBefore = await outcomeCount();
  await signIn(page);
  await page.evaluate(() => navigator.serviceWorker.ready);
  await context.setOffline(true);

  const answer = (name) => button(page, name).click();
  let taps = 0;
  const tap = (target) => {
    taps += 1;
    return target.click();
  };

  await tap(page.getByRole('button', { name: fault.asset.name }));
  await tap(button(page, 'Start guided fix'));
  await answer('Yes');
  // A trial waits until the next step takes taps.
  await button(page, 'No').click({ trial: true });

  await page.goto('/');
  await tap(button(page, /^Resume guided fix/));
  await expect(heading(page, 'Is the lamp fuse intact?')).toBeVisible();
  await answer('No');
  await tap(button(page, 'Fixed and tested'));
  await tap(button(page.getByRole('dialog'), 'Close alarm'));
  await expect(text(page, /^Replaced, closed in/)).toBeVisible();
  expect(taps).toBeLessThanOrEqual(5);
  expect(await fault.read()).toMatchObject({ state: 'raised' });

  await context.setOffline(false);
  await expect.poll(fault.read).toMatchObject({
    state: 'closed',
    resolutionCode: 'REPLACED',
    resolutionNote:
      'Carried out the action “Replace the lamp fuse”. The fault was fixed and tested.',
    workOrderSync: 'sent',
  });
  await expect
    .poll(await loggedPaths(server, fault))
    .toEqual([
      [
        PROTECTED,
        'Is the lamp fuse intact? · No',
        'Replace the lamp fuse · Fixed and tested',
      ],
    ]);
  await expect.poll(outcomeCount).toBe(countBefore + 1);
});

test('a reading that escalates is logged in one entry, and can be copied for support', async ({
  page,
  context,
  server,
}) => {
  const fault = await server.raiseFault(DARK_SIGNAL);
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await signIn(page, 'maintainer', `${fault.path}/fix`);
  await button(page, 'Yes').click();
  await button(page, 'Yes').click();
  await page.getByLabel('Reading in V').fill('121');
  await expectAccessible(page);
  await button(page, 'Next').click();
  await expect(heading(page, 'Replace the light module')).toBeVisible();
  const paths = await loggedPaths(server, fault);
  await expect.poll(paths).toHaveLength(1);

  await button(page, 'Previous step').click();
  await page.getByLabel('Reading in V').fill('121,5');
  await button(page, 'Next').click();
  await expect(button(page, 'Call support')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Copy the summary').click();
  await expect(text(page, 'Copied')).toBeVisible();

  const reading = 'Measure the voltage at the signal head · 121.5 V (Too high)';
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
    new RegExp(
      `^Alarm: ${fault.alarm.reference}\n.*App version: \\d.*121\\.5 V`,
      's',
    ),
  );
  await expect
    .poll(paths)
    .toEqual([
      [
        PROTECTED,
        'Is the lamp fuse intact? · Yes',
        reading,
        'Escalated to support',
      ],
    ]);
});

test('the screen stays awake during a fix, and support is one tap away', async ({
  page,
  server,
}) => {
  await page.addInitScript(() => {
    const device = (window.device = { locks: 0, links: [] });
    const release = async () => void (device.locks -= 1);
    navigator.wakeLock.request = async () => {
      device.locks += 1;
      return Object.assign(new EventTarget(), { release });
    };
    // A test browser has no dialler or mail app to hand these to.
    window.navigation.addEventListener('navigate', (event) => {
      if (!/^(tel|mailto):/.test(event.destination.url)) return;
      device.links.push(event.destination.url);
      event.preventDefault();
    });
    window.open = (url) => void device.links.push(String(url));
  });
  const device = () => page.evaluate(() => window.device);
  const fault = await server.raiseFault(DARK_SIGNAL);
  await signIn(page, 'maintainer', `${fault.path}/fix`);
  await button(page, 'Yes').click();
  await expect.poll(device).toMatchObject({ locks: 1 });

  await button(page, 'Contact support').click();
  await button(page, 'Call support').click();
  await button(page, 'E-mail support').click();
  await expect.poll(async () => (await device()).links).toHaveLength(2);
  const [call, mail] = (await device()).links;
  expect(call).toMatch(/^tel:\+\d+$/);
  const body = new URL(mail).searchParams.get('body');
  expect(body).toContain(fault.alarm.reference);
  expect(body).toContain(PROTECTED);
  await expect
    .poll(async () =>
      (await fault.read()).events.flatMap(({ channel }) => channel ?? []),
    )
    .toEqual(['call', 'email']);

  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await expect.poll(device).toMatchObject({ locks: 0 });
});
