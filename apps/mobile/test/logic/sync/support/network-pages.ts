import { randomUUID } from 'node:crypto';

import { fates } from './network';

export const assetRow = (number, status = 'ok') => [
  `A${number}`,
  'harbour-points',
  'asset',
  `Weiche ${number} – Süd`,
  'points',
  status,
  60 + number / 1e5,
  25.12345,
  [60.12345, 25.54321],
  number / 100,
  'left',
  [],
  '2026-01-01T00:00:00.000Z',
  false,
];

export const copiesOf = (alarm, count, fields = () => ({})) =>
  Array.from({ length: count }, (_, index) => ({
    ...alarm,
    id: randomUUID(),
    ...fields(index),
  }));

/** Has the next real sync page carry these records as well, and syncs. */
export async function syncWith(phone, records) {
  const end = phone.network.on(/sync/, async (config, forward) => {
    const page = JSON.parse((await forward()).data);
    end();
    // A shared page keeps its time for a moment, and this one is new.
    const serverTime = new Date().toISOString();
    return fates.answer(200, { ...page, serverTime, ...records })(config);
  });
  await phone.settle();
}
