import { accountsApi, pushApi } from '@fault-tracker/contract';
import { expect, test } from 'vitest';

import { alertBatches } from '../../src/features/alerts/tables';
import { act, eventOf } from '../support/railway';
import { withGateway } from './support';

const setUp = withGateway();

const faults = (count, fields = {}) =>
  Array.from({ length: count }, (_, index) =>
    eventOf('raise', { faultCode: `F${index}`, severity: 'major', ...fields }),
  );

const tokensOf = async (user) => (await user.call(accountsApi.me)).pushTokens;

const failedRounds = (scope) => async () =>
  (await scope.find(alertBatches))?.failedRounds;

test('ten alerts come one by one, eleven as a summary of the worst', async () => {
  const { addPhone, post, allSent, alarms, notified } = await setUp();
  const harbour = await addPhone();
  const both = await addPhone({ areaIds: ['harbour', 'quarry'] });
  await post(...faults(10), eventOf('raise', { assetId: 'S1' }));
  await allSent();

  const [worst] = await alarms({ severity: 'critical' });
  expect(harbour.pushes()).toHaveLength(10);
  expect(both.pushes()).toMatchObject([
    { title: '11 alarms need attention', data: { alarmId: worst.id } },
  ]);
  const [major] = await alarms({ severity: 'major' });
  await expect.poll(() => notified(major)).toMatchObject([{ userCount: 2 }]);
  await expect.poll(() => notified(worst)).toMatchObject([{ userCount: 1 }]);
});

test('more notifications than one call takes are split', async () => {
  const { addPhone, post, allSent } = await setUp();
  const phones = [];
  for (const language of ['en', 'de', 'fr']) {
    for (const platform of ['ios', 'android']) {
      for (const area of ['harbour', 'quarry']) {
        phones.push(await addPhone({ language, platform, areaIds: [area] }));
      }
    }
  }
  await post(...faults(10), ...faults(10, { assetId: 'S1' }));
  await allSent();
  for (const phone of phones) expect(phone.pushes()).toHaveLength(10);
});

test('what waited for the gateway comes as one summary, without the closed', async () => {
  const { addPhone, post, raise, allSent, gateway, manager, notified } =
    await setUp();
  const phone = await addPhone();
  gateway.behave = () => 'fail';
  const closed = await raise();
  await expect.poll(() => notified(closed)).toMatchObject([{ userCount: 0 }]);
  await act(manager, 'close', closed);
  for (const fault of faults(11)) await post(fault);
  const { calls } = gateway;
  await expect.poll(() => gateway.calls).toBeGreaterThan(calls);

  gateway.behave = () => 'ok';
  await allSent();
  expect(phone.pushes()).toMatchObject([{ title: '11 alarms need attention' }]);
});

test.each([1, 11])(
  'a retry of %i goes only to the phone that missed it',
  async (count) => {
    const { addPhone, post, allSent, gateway, scope } = await setUp();
    const [reached, missed] = [await addPhone(), await addPhone()];
    gateway.tokenErrors.set(missed.pushToken, 'ServiceUnavailable');
    await post(...faults(count));
    await expect.poll(failedRounds(scope)).toBeGreaterThan(0);

    gateway.tokenErrors.clear();
    await allSent();
    expect(reached.pushes()).toHaveLength(1);
    expect(missed.pushes()).toHaveLength(1);
  },
);

test.each([
  ['Unregistered', 0],
  ['Requested entity was not found.', 0],
  ['BadDeviceToken', 1],
])('after "%s" the phone has %i tokens', async (error, count) => {
  const { addPhone, raise, allSent, gateway, notified } = await setUp();
  const [good, bad] = [await addPhone(), await addPhone()];
  gateway.tokenErrors.set(bad.pushToken, error);
  const alarm = await raise();
  await allSent();
  expect(await tokensOf(bad)).toHaveLength(count);
  expect(await tokensOf(good)).toHaveLength(1);
  await expect
    .poll(() => notified(alarm))
    .toMatchObject([{ userIds: [good.id] }]);
});

test('a masked token that could be either of two costs neither', async () => {
  const { addPhone, raise, allSent, gateway } = await setUp();
  const good = await addPhone({ pushToken: 'good-token' });
  await addPhone({ pushToken: 'dead-token' });
  gateway.tokenErrors.set('dead-token', 'Unregistered');
  await raise();
  await allSent();
  expect(await tokensOf(good)).toEqual(['good-token']);
});

test('a test notification reaches only the caller, and says how it went', async () => {
  const { addPhone, gateway, manager } = await setUp();
  const [phone, other] = [await addPhone({ language: 'fr' }), await addPhone()];
  const outcome = async (user) => (await user.call(pushApi.sendTest)).outcome;
  expect(await outcome(phone)).toBe('sent');
  expect(phone.pushes()).toMatchObject([{ title: 'Notification de test' }]);
  expect(other.pushes()).toEqual([]);
  expect(await outcome(manager)).toBe('no_phone');
  gateway.behave = () => 'fail';
  expect(await outcome(phone)).toBe('gateway_failed');
});
