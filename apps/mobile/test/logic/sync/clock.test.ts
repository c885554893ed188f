import { expect, test } from 'vitest';

import { newPhone, newRailway } from './support/phone';
import { entriesOn } from './support/server';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

/** Queues an entry, lets `meanwhile` happen, and gives its age in minutes. */
async function ageAfter(meanwhile, wrongBy = 0) {
  const railway = await newRailway();
  const phone = await newPhone(railway);
  phone.kill();
  phone.skew.wall = wrongBy;
  await phone.start();
  await phone.settle();
  phone.goOffline();
  const loggedAt = Date.now();
  const id = await phone.log('In the tunnel');
  const shownAt = Date.parse(phone.view.logbook.get(id).createdAt);
  expect(Math.abs(shownAt - loggedAt)).toBeLessThan(MINUTE);

  await meanwhile(phone);
  phone.goOnline();
  await phone.settle();
  const [{ createdAt }] = await entriesOn(railway);
  return Math.round((loggedAt - Date.parse(createdAt)) / MINUTE);
}

test.each([DAY, -DAY])('a clock wrong by %i ms does not matter', async (by) => {
  expect(await ageAfter((phone) => phone.wait(40 * MINUTE), by)).toBe(40);
});

test.each([DAY, -DAY])(
  'a jump of %i ms is taken out, across a restart',
  async (by) => {
    const age = await ageAfter(async (phone) => {
      phone.wait(10 * MINUTE);
      phone.skew.wall += by;
      phone.ports.foreground.emit(false);
      await phone.restart();
      phone.wait(30 * MINUTE);
    });
    expect(age).toBe(40);
  },
);

test('sleep in a pocket, when the monotonic clock stands still, is not a jump', async () => {
  const age = await ageAfter((phone) => {
    phone.ports.foreground.emit(false);
    phone.skew.wall += 40 * MINUTE;
    phone.ports.foreground.emit(true);
  });
  expect(age).toBe(40);
});
