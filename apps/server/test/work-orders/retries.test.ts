import { workOrdersApi } from '@fault-tracker/contract';
import { mmsApi } from '@fault-tracker/contract/admin';
import { expect, test } from 'vitest';

import { connectedRailway, NOT_SENT, SENT } from './support';

test('a close makes an order that tells how the fault was fixed', async () => {
  const { close, until, system } = await connectedRailway();
  const closed = await close('PTS-NO-DET', { guidedPath: ['Motor runs: Yes'] });

  const alarm = await until(closed, SENT);
  expect(system.orders).toMatchObject([
    { number: alarm.workOrderId, reference: alarm.reference },
  ]);
  expect(system.orders[0].fields.description_longdescription).toMatch(
    /Name of P1.*Closed by: Manager.*REPAIRED.*Motor runs: Yes/,
  );
});

test('after three retries it waits for a person, who starts a new round', async () => {
  const { close, until, retry, behave, calls } = await connectedRailway();
  behave(() => 'fail');
  const alarm = await until(await close(), NOT_SENT);
  expect(alarm).toMatchObject({
    workOrderAttempts: 4,
    workOrderError: 'system_error: The database is not available.',
  });
  expect(calls).toHaveLength(4);

  await retry(alarm);
  await expect.poll(() => calls).toHaveLength(8);
  await until(alarm, NOT_SENT);

  behave(() => 'ok');
  await retry(alarm);
  const { events } = await until(alarm, { ...SENT, workOrderError: null });
  expect(
    events.map(({ kind }) => kind).filter((kind) => kind.startsWith('work')),
  ).toEqual([
    'work_order_failed',
    'work_order_retried',
    'work_order_failed',
    'work_order_retried',
    'work_order_sent',
  ]);
});

test('between attempts the alarm says that it will be retried', async () => {
  const { close, until, behave, calls } = await connectedRailway();
  behave(() => (calls.length === 1 ? 'fail' : 'hang'));
  await until(await close(), {
    workOrderSync: 'failed',
    workOrderAttempts: 1,
    workOrderRetryAt: expect.any(String),
  });
});

test('a manager retries all unsent orders', async () => {
  const { close, until, behave, manager, system } = await connectedRailway();
  behave(() => 'fail');
  const alarms = await Promise.all(['A', 'B', 'C'].map((code) => close(code)));
  for (const alarm of alarms) await until(alarm, NOT_SENT);

  behave(() => 'ok');
  expect(await manager.call(workOrdersApi.retryAll)).toEqual({ retried: 3 });
  for (const alarm of alarms) await until(alarm, SENT);
  expect(system.orders).toHaveLength(3);
});

test('a retry changes nothing on a sent order, and is refused without one', async () => {
  const { close, until, retry, raise, manager } = await connectedRailway();
  const alarm = await until(await close(), SENT);
  expect(await retry(alarm)).toMatchObject({ ...SENT, workOrderAttempts: 1 });

  const { id } = await raise({ faultCode: 'OPEN' });
  const answer = await manager.send(workOrdersApi.retry, { params: { id } });
  expect(answer.body).toMatchObject({ code: 'impossible_transition' });
});

test('an unsent order outlasts a spell with no system', async () => {
  const { close, until, retry, behave, admin, system } =
    await connectedRailway();
  behave(() => 'fail');
  const alarm = await close();
  await admin.call(mmsApi.set, { body: { type: 'none' } });
  await until(alarm, NOT_SENT);
  expect(await close('LATER')).toMatchObject({ workOrderSync: 'none' });

  behave(() => 'ok');
  await admin.call(mmsApi.set, { body: system.settings });
  await retry(alarm);
  await until(alarm, SENT);
});

test("one organisation's dead system holds up no other", async () => {
  const [dead, healthy] = [await connectedRailway(), await connectedRailway()];
  dead.behave(() => 'hang');
  const stuck = await Promise.all(
    Array.from({ length: 12 }, (_, index) => dead.close(`F${index}`)),
  );
  await expect.poll(() => dead.calls).toHaveLength(8);

  await healthy.until(await healthy.close(), SENT);
  expect(dead.calls).toHaveLength(8);
  expect(await dead.read(stuck[0])).toMatchObject({ workOrderSync: 'pending' });
});
