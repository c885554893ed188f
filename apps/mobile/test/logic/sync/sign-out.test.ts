import { accountsApi } from '@fault-tracker/contract';
import { expect, test } from 'vitest';

import { newPhone, newRailway } from './support/phone';
import { entriesOn, textsOn } from './support/server';
import { organisations } from '../../../../server/src/features/organisations/tables';

const setLicence = (railway, contractActive) =>
  railway.scope.write((tx) =>
    tx.update(organisations, undefined, { contractActive }),
  );

test('a forced sign-out keeps the queue, and another user neither sees nor sends it', async () => {
  const railway = await newRailway();
  const phone = await newPhone(railway);
  await phone.cached();
  phone.goOffline();
  await phone.log('Mine');
  await setLicence(railway, false);
  phone.goOnline();
  await expect.poll(() => phone.session.reason?.kind).toBe('licenceInactive');
  await expect
    .poll(() => [...phone.disk.values.keys()].join())
    .not.toContain('cache/');
  expect(phone.view.assets.all()).toEqual([]);
  expect(phone.disk.secrets.has('tokens')).toBe(false);

  await setLicence(railway, true);
  await phone.signIn(railway.colleague);
  expect(phone.view.writes).toEqual([]);
  await phone.settle();
  expect(phone.view.logbook.all()).toEqual([]);
  expect(await textsOn(railway)).toEqual([]);

  await phone.core.session.signOut();
  await phone.signIn(railway.maintainer);
  await phone.settle();
  expect(await entriesOn(railway)).toMatchObject([
    { text: 'Mine', authorId: railway.maintainer.id },
  ]);
});

test('a sign-out without signal reaches the server later', async () => {
  const railway = await newRailway();
  const phone = await newPhone(railway);
  const { refreshToken } = JSON.parse(phone.disk.secrets.get('tokens')).value;
  phone.goOffline();
  await phone.core.session.signOut();
  await phone.restart();
  expect(phone.session).toEqual({ status: 'signedOut', reason: null });

  phone.goOnline();

  await expect.poll(() => phone.network.count(/sign-out/)).toBeGreaterThan(0);
  const refresh = await railway.anonymous.send(accountsApi.refresh, {
    body: { refreshToken },
  });
  expect(refresh.status).toBe(401);
});

test('a user without a licence stays signed out, with no tokens kept', async () => {
  const railway = await newRailway();
  const phone = await newPhone(railway);
  await phone.core.session.signOut();
  await setLicence(railway, false);

  await expect(phone.signIn(railway.maintainer)).rejects.toMatchObject({
    data: { value: { kind: 'licenceInactive' } },
  });
  expect(phone.session.status).toBe('signedOut');
  expect(phone.disk.secrets.has('tokens')).toBe(false);
});
