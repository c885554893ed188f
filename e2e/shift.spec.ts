import { alarmsApi, assetsApi } from '@fault-tracker/contract';

import {
  type Account,
  button,
  test as base,
  expect,
  expectAccessible,
  openTab,
  signIn,
  startDemoServer,
  text,
} from './support';

/** Each journey has a server of its own, as one winds the clock. */
const test = base.extend({
  // eslint-disable-next-line no-empty-pattern
  railway: async ({}, use) => {
    const server = await startDemoServer();
    await use(server);
    await server.stop();
  },
  phoneOf: async ({ browser, railway }, use) => {
    const contexts = [];
    await use(async (account: Account) => {
      contexts.push(await browser.newContext({ baseURL: railway.url }));
      const page = await contexts.at(-1).newPage();
      await signIn(page, account);
      return page;
    });
    for (const context of contexts) await context.close();
  },
});

const rowOf = (page, asset) =>
  page.getByRole('button', { name: asset.name }).filter({ visible: true });
const choice = (page, name) => page.getByRole('radio', { name, exact: true });
/** A list reuses its rows, so the first in the page need not be at the top. */
const topTextOf = (rows) =>
  rows.evaluateAll((all) => {
    const top = (row) => row.getBoundingClientRect().top;
    return all.sort((a, b) => top(a) - top(b))[0]?.textContent;
  });
const kindsOf = ({ events }) => events.map(({ kind }) => kind);

test('an unanswered alarm is taken, held and released, and the day shift closes it', async ({
  railway,
  phoneOf,
}) => {
  test.slow();
  const dayShift = await phoneOf('maintainer');
  const colleague = await phoneOf('colleague');
  const manager = await phoneOf('manager');
  const fault = await railway.raiseFault();
  // Winding the clock ends an access token.
  const read = async () =>
    (await railway.as('manager')).call(alarmsApi.get, {
      params: { id: fault.alarm.id },
    });

  await test.step('nobody answers for 15 minutes', async () => {
    await railway.advanceClock(15.5);
    expect(
      kindsOf(await read()).filter((kind) => kind === 'reminded'),
    ).toHaveLength(3);
    await expect(rowOf(manager, fault.asset)).toContainText(/Untaken 1\d min/);
    await expectAccessible(manager);
  });

  await test.step('the colleague takes it', async () => {
    await openTab(colleague, 'Alarms');
    await choice(colleague, 'Untaken').click();
    await rowOf(colleague, fault.asset).click();
    await button(colleague, 'Acknowledge').dblclick({ delay: 60 });
    await expect(text(colleague, 'Assigned to you')).toBeVisible();
    await expect(colleague.getByRole('dialog')).toBeHidden();
    await expect(rowOf(manager, fault.asset)).toContainText('Demo Colleague');
  });

  await test.step('and holds it for a part', async () => {
    await button(colleague, 'Hold').click();
    await choice(colleague, 'Waiting for a part').click();
    await expectAccessible(colleague);
    await button(colleague, 'Put on hold').click();
    await expect(rowOf(manager, fault.asset)).toContainText('On hold');
    await railway.advanceClock(90);
    expect(kindsOf(await read()).at(-1)).toBe('held');
  });

  await test.step('and releases it with a note', async () => {
    await button(colleague, 'Release').click();
    await colleague
      .getByLabel('Note (optional)')
      .fill('New lock is at the depot');
    await button(colleague, 'Release alarm').click();
    await expect(rowOf(manager, fault.asset)).toContainText('Untaken');
  });

  await test.step('the day shift finds it first, and closes it', async () => {
    await expect(rowOf(dayShift, fault.asset)).toContainText(
      /Untaken (< )?\d\smin/,
    );
    await button(dayShift, /untaken alarm/).click();
    await expect(choice(dayShift, 'Untaken')).toBeChecked();
    const rows = button(dayShift, /Raised/).filter({ visible: true });
    await expect.poll(() => topTextOf(rows)).toContain(fault.asset.name);
    await rowOf(dayShift, fault.asset).click();
    await expect(
      text(dayShift, /^Demo Colleague, .*: New lock is at the depot$/),
    ).toBeInViewport();
    await button(dayShift, 'Acknowledge').click();
    await button(dayShift, 'Close alarm').click();
    await choice(dayShift, 'Replaced').click();
    await button(dayShift.getByRole('dialog'), 'Close alarm').click();
    await expect
      .poll(read)
      .toMatchObject({ state: 'closed', workOrderSync: 'sent' });
  });
});

test('a power failure with nine alarms is closed in eight taps, and makes nine work orders', async ({
  railway,
  phoneOf,
}) => {
  test.slow();
  const phone = await phoneOf('maintainer');
  const colleague = await phoneOf('colleague');
  const manager = await railway.as('manager');
  const atStonegate = async (type) => {
    const query = { level: 'asset', status: 'ok', type, limit: 500 };
    const { items } = await manager.call(assetsApi.list, { query });
    return items.filter(({ id }) => id.startsWith('SG-'));
  };
  const [feeder] = await atStonegate('power');
  const dependants = [
    ...(await atStonegate('signal')),
    ...(await atStonegate('track_circuit')),
  ];
  const faults = [];
  for (const asset of [feeder, ...dependants.slice(0, 8)]) {
    faults.push(await railway.raiseFault({ asset, faultCode: 'NO-POWER' }));
  }
  for (const fault of faults) await fault.clear();

  let taps = 0;
  async function tap(target) {
    taps++;
    await target.click();
  }
  await tap(rowOf(phone, faults.at(-1).asset));
  await tap(button(phone, '8 more at Stonegate'));
  await tap(button(phone, 'Select all'));
  await expect
    .poll(() => topTextOf(phone.getByRole('checkbox')))
    .toContain(feeder.name);
  await expectAccessible(phone);
  await tap(button(phone, 'Acknowledge 9'));
  await tap(button(phone, 'Close 9'));
  await tap(choice(phone, 'Reset'));
  await tap(phone.getByLabel('Note (optional)'));
  await phone.keyboard.type('Feeder tripped');
  await tap(button(phone, 'Close 9 alarms'));
  await expect(text(phone, '9 alarms closed')).toBeVisible();
  expect(taps).toBeLessThanOrEqual(8);

  const query = { search: 'NO-POWER' };
  const read = async () =>
    (await manager.call(alarmsApi.list, { query })).items;
  const closed = {
    state: 'closed',
    resolutionCode: 'RESET',
    resolutionNote: 'Feeder tripped',
    workOrderSync: 'sent',
  };
  await expect.poll(read).toMatchObject(Array(9).fill(closed));
  expect(
    new Set((await read()).map(({ workOrderId }) => workOrderId)).size,
  ).toBe(9);

  await colleague.goto('/alarms?view=historic&search=NO-POWER');
  await expect(text(colleague, '9 closed alarms')).toBeVisible();
});
