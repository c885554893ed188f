import { mmsApi } from '@fault-tracker/contract/admin';
import { expect, test } from 'vitest';

import { SYSTEMS } from '../support/work-order-systems';
import { connectedRailway, NOT_SENT, SENT } from './support';

const isCompleted = ({ fields }) =>
  fields.status === 'COMP' || fields.NotifProcessingPhase === '4';

test.each(SYSTEMS)(
  '$name: a repair arrives completed, unless it is temporary or that is turned off',
  async ({ start }) => {
    const { close, until, admin, system } = await connectedRailway(start);
    await until(await close('A'), SENT);
    await until(await close('B', { resolutionCode: 'TEMPORARY_REPAIR' }), SENT);
    const body = { ...system.settings, sendAsCompleted: false };
    await admin.call(mmsApi.set, { body });
    await until(await close('C'), SENT);
    expect(system.orders.map(isCompleted)).toEqual([true, false, false]);
  },
);

test('SAP: a report that could not be completed says so, and is not made twice', async () => {
  const { close, until, retry, behave, system } = await connectedRailway(
    SYSTEMS[1].start,
  );
  behave((call) => (call === 'complete' ? 'fail' : 'ok'));
  const alarm = await until(await close(), NOT_SENT);
  expect(alarm.workOrderError).toMatch(/^not_completed: 10000001: /);

  behave(() => 'ok');
  await retry(alarm);
  await until(alarm, SENT);
  expect(system.orders.map(isCompleted)).toEqual([true]);
});
