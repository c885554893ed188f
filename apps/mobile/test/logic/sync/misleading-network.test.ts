import { alarmsApi } from '@fault-tracker/contract';
import { expect, test } from 'vitest';

import { fates } from './support/network';
import { newPhone, newRailway } from './support/phone';
import { textsOn } from './support/server';

test.each([
  ['a captive portal that answers 200 with HTML', fates.portal],
  ['a proxy that answers 200 with other JSON', fates.answer(200, { ok: 1 })],
  ['a proxy that answers 401', fates.answer(401, 'Log in')],
  ['a proxy that answers 404', fates.answer(404, '<html></html>')],
  ['a network that claims to be online while calls hang', fates.hang],
])('%s is offline, and nothing counts as sent', async (_, fate) => {
  const railway = await newRailway();
  const phone = await newPhone(railway);
  phone.network.otherwise = fate;
  await phone.log('Through the portal');

  await expect.poll(() => phone.view.connection).toBe('offline');
  expect((await phone.core.sync.syncNow()).isErr()).toBe(true);
  expect(phone.waiting).toHaveLength(1);
  expect(phone.session.status).toBe('signedIn');
  expect(phone.view.assets.get('P1')).toBeDefined();

  phone.network.otherwise = fates.pass;
  await expect.poll(() => phone.view.writes).toEqual([]);
  expect(await textsOn(railway)).toEqual(['Through the portal']);
});

test('the phone claims to be offline while the server answers', async () => {
  const railway = await newRailway();
  const phone = await newPhone(railway);
  phone.ports.connectivity.emit(false);
  expect(phone.view.connection).toBe('offline');

  await phone.log('Sent anyway');

  await expect.poll(() => textsOn(railway)).toEqual(['Sent anyway']);
  expect(phone.view.connection).toBe('online');
});

test('a new network does not wait for calls that hang on the old one', async () => {
  const railway = await newRailway();
  const phone = await newPhone(railway, railway.maintainer, {
    timing: { request: 600_000 },
  });
  phone.network.otherwise = fates.hang;
  await phone.log('Stuck');
  await expect.poll(() => phone.waiting[0].attempted).toBe(true);

  phone.goOnline();

  await expect.poll(() => textsOn(railway)).toEqual(['Stuck']);
});

test('writes get through on a signal too weak for a sync', async () => {
  const railway = await newRailway();
  const phone = await newPhone(railway);
  phone.network.on(/sync/, fates.drop);
  phone.goOffline();
  await phone.log('Small');
  phone.goOnline();

  await expect.poll(() => textsOn(railway)).toEqual(['Small']);
});

test("a proxy's 502 on one read does not take the phone offline", async () => {
  const phone = await newPhone(await newRailway());
  const connections = new Set();
  phone.core.sync.view.subscribe(({ connection }) =>
    connections.add(connection),
  );
  phone.network.on(/GET \/alarms/, fates.answer(502, '<html>'));

  const read = await phone.core.api.call(alarmsApi.list, { query: {} });
  await phone.settle();
  expect(read.error.kind).toBe('unexpectedReply');
  expect([...connections]).toEqual(['online']);
});
