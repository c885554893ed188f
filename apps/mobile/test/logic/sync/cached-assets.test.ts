import { expect, test } from 'vitest';

import { assetRow, syncWith } from './support/network-pages';
import { newPhone, newRailway } from './support/phone';

const holdsAssets = (text) => text.startsWith('[["');

/** A stopped phone with several chunks of cached assets. */
async function stoppedPhone() {
  const railway = await newRailway();
  const phone = await newPhone(railway);
  await syncWith(phone, {
    assets: Array.from({ length: 1000 }, (_, n) => assetRow(n, 'degraded')),
  });
  await phone.cached();
  const counts = phone.view.assets.counts();
  phone.goOffline();
  phone.kill();
  return { phone, counts };
}

test('a start without signal has every asset', async () => {
  const { phone, counts } = await stoppedPhone();

  await phone.start();

  const { assets } = phone.view;
  expect(assets.counts()).toEqual(counts);
  expect(assets.get('A700').name).toBe('Weiche 700 – Süd');
  expect(assets.get('A999').status).toBe('degraded');
});

test('assets that turn out to be garbled are fetched again', async () => {
  const { phone } = await stoppedPhone();
  for (const [key, text] of phone.disk.values) {
    if (holdsAssets(text))
      phone.disk.values.set(key, text.replace('"S1"', '?'));
  }

  await phone.start();
  await expect.poll(() => phone.view.lastSyncAt).toBeNull();
  phone.goOnline();
  await phone.settle();

  expect(phone.view.assets.get('S1')).toBeDefined();
});
