import { randomUUID } from 'node:crypto';

import { accountsApi, pushApi } from '@fault-tracker/contract';
import { expect, test } from 'vitest';

import { loadConfig } from '../../src/core/config';
import { pushGatewayOf } from '../../src/features/alerts/push-gateway';
import { act, eventOf } from '../support/railway';
import { timedRailway, waitingPushes, withGateway } from './support';

const setUp = withGateway();

const faults = (count, fields = {}) =>
  Array.from({ length: count }, (_, index) =>
    eventOf('raise', { faultCode: `F${index}`, severity: 'major', ...fields }),
  );

const tokensOf = async (user) => (await user.call(accountsApi.me)).pushTokens;

const failedRounds = (scope) => async () =>
  (await waitingPushes(scope))[0]?.data.failedRounds;

test('alarms of one section that wait together make one push', async () => {
  const { addPhone, post, allSent, alarms, notified } = await setUp();
  const harbour = await addPhone();
  const both = await addPhone({ areaIds: ['harbour', 'quarry'] });
  await post(
    ...faults(10),
    eventOf('raise', { assetId: 'P2' }),
    eventOf('raise', { assetId: 'S1' }),
  );
  await allSent();

  const [worst] = await alarms({ assetId: 'P2' });
  expect(harbour.pushes()).toMatchObject([
    {
      title: '11 alarms at Name of harbour',
      message: 'Critical · Name of P2\nName of harbour',
      data: { alarmId: worst.id },
    },
  ]);
  expect(
    both
      .pushes()
      .map(({ message }) => message)
      .sort(),
  ).toEqual([
    'Critical · Name of P2\nName of harbour\n1 other serious alarm is untaken',
    'No detection\nName of quarry\n11 other serious alarms are untaken',
  ]);
  const [signal] = await alarms({ assetId: 'S1' });
  await expect.poll(() => notified(worst)).toMatchObject([{ userCount: 2 }]);
  await expect.poll(() => notified(signal)).toMatchObject([{ userCount: 1 }]);
});

test('in a storm, a push says only that very many are untaken', async () => {
  const { addPhone, post, allSent } = await setUp();
  const phone = await addPhone();
  await post(...faults(501));
  await allSent();
  expect(phone.pushes()).toMatchObject([
    { message: expect.stringContaining('Over 500 serious alarms are untaken') },
  ]);
});

test('more notifications than one call takes are split', async () => {
  const { gateway } = await setUp();
  const tokens = Array.from({ length: 101 }, () => randomUUID());
  const text = { title: 'Critical', body: 'No detection', message: null };
  await pushGatewayOf(loadConfig({ PUSH_GATEWAY_URL: gateway.url })).send(
    tokens.map((token) => ({ ...text, platform: 'ios', tokens: [token] })),
  );
  for (const token of tokens) expect(gateway.to(token)).toHaveLength(1);
});

test('after a long outage, only what is still untaken is pushed', async () => {
  const railway = await timedRailway({ REMINDER_MS: '9000000,9000000' });
  const { addPhone, raise, gateway, manager, notified, clock, wait } = railway;
  const phone = await addPhone();
  gateway.behave = () => 'fail';
  const [untaken, taken, closed] = [
    await raise({ faultCode: 'A' }),
    await raise({ faultCode: 'B' }),
    await raise({ faultCode: 'C' }),
  ];
  await wait(0.2);
  expect(await notified(untaken)).toMatchObject([{ userCount: 0 }]);
  await act(manager, 'acknowledge', taken);
  await act(manager, 'close', closed);
  await railway.post(
    eventOf('clear', { faultCode: 'B' }),
    eventOf('clear', { faultCode: 'C' }),
  );
  await clock.jump(2 * 60 * 60_000);
  await wait(0.2);

  gateway.behave = () => 'ok';
  await wait(0.2);
  expect(phone.pushes()).toMatchObject([{ data: { alarmId: untaken.id } }]);
  expect(await notified(untaken)).toMatchObject([
    { userCount: 0 },
    { userCount: 1 },
  ]);
});

test('a platform that the gateway drops is not notified, and is tried again', async () => {
  const { addPhone, raise, allSent, gateway, notified, scope } = await setUp();
  const android = await addPhone();
  const ios = await addPhone({ platform: 'ios' });
  gateway.disabledPlatforms.add('ios');
  const alarm = await raise();
  await expect.poll(failedRounds(scope)).toBeGreaterThan(0);
  expect(await notified(alarm)).toMatchObject([{ userIds: [android.id] }]);
  expect(await ios.call(pushApi.sendTest)).toEqual({
    outcome: 'gateway_failed',
  });

  gateway.disabledPlatforms.clear();
  await allSent();
  expect([android.pushes().length, ios.pushes().length]).toEqual([1, 1]);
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

test('a critical alarm and a test take the loudest way that each phone has', async () => {
  const { addPhone, raise, allSent } = await setUp();
  const phones = [
    await addPhone(),
    await addPhone({ platform: 'ios' }),
    await addPhone({ platform: 'ios', allowsCriticalAlerts: true }),
  ];
  const lastOfEach = () => phones.map(({ pushes }) => pushes().at(-1));
  const channel = (channel_id) => ({
    android: { priority: 'high', notification: { channel_id } },
  });
  const name = 'critical_alarm.wav';
  const loudest = [
    channel('critical-alarms'),
    { interruption_level: 'time-sensitive', sound: name },
    { interruption_level: 'critical', sound: { critical: 1, name, volume: 1 } },
  ];
  const usual = { interruption_level: 'time-sensitive', sound: 'default' };

  await raise({ faultCode: 'A', severity: 'critical' });
  await allSent();
  expect(lastOfEach()).toMatchObject(loudest);
  await raise({ faultCode: 'B', severity: 'major' });
  await allSent();
  expect(lastOfEach()).toMatchObject([channel('alarms'), usual, usual]);
  for (const phone of phones) await phone.call(pushApi.sendTest);
  expect(lastOfEach()).toMatchObject(loudest);

  const [, iphone] = phones;
  const body = { token: iphone.pushToken, platform: 'ios' };
  await iphone.call(pushApi.registerToken, {
    body: { ...body, allowsCriticalAlerts: true },
  });
  await iphone.call(pushApi.sendTest);
  expect(iphone.pushes().at(-1)).toMatchObject(loudest[2]);
});
