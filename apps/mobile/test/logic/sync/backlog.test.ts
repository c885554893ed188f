import { logbookApi } from '@fault-tracker/contract';
import { expect, test } from 'vitest';

import { fates } from './support/network';
import { newPhone, newRailway } from './support/phone';

const NOTES = Array.from({ length: 24 }, (_, index) => `Note ${index}`);

/** A phone without signal, and many entries in its queue. */
async function phoneWithBacklog() {
  const railway = await newRailway();
  const phone = await newPhone(railway);
  phone.goOffline();
  for (const note of NOTES) await phone.log(note);
  async function expectEachOnce() {
    const { items } = await railway.manager.call(logbookApi.list);
    expect(items.map(({ text }) => text).sort()).toEqual(NOTES.toSorted());
  }
  return { phone, expectEachOnce };
}

test('a backlog shares calls, and a refusal in one spares the rest', async () => {
  const { phone, expectEachOnce } = await phoneWithBacklog();
  const id = await phone.log('On nothing', { assetId: 'X9' });
  phone.goOnline();
  await phone.settle();

  await expectEachOnce();
  expect(phone.refused).toMatchObject([{ id, refusal: { kind: 'notFound' } }]);
  expect(phone.network.count(/^POST \/(batch|logbook)/)).toBe(4);
});

test.each([
  ['loses its reply', fates.loseReply],
  ['never gets through', fates.hang],
  ['is too large', fates.problem(413, 'too_large')],
  ['is unknown to the server', fates.problem(404, 'not_found')],
  ['is answered only in part', fates.answer(200, { answers: [] })],
])('when a shared call %s, its writes arrive singly', async (_, fate) => {
  const { phone, expectEachOnce } = await phoneWithBacklog();
  phone.network.on(/batch/, fate);
  phone.goOnline();
  await phone.settle();

  await expectEachOnce();
  expect(phone.refused).toEqual([]);
  expect(phone.network.count(/^POST \/logbook/)).toBe(NOTES.length);
});
