import { setTimeout } from 'node:timers/promises';

import { expect, test } from 'vitest';

import { together } from '../../src/core/scope/together';
import { seenEvents } from '../../src/features/feed/tables';
import { newOrganisation } from '../support';

test('when one step fails, a slower one is rolled back with it', async () => {
  const { scope } = await newOrganisation();
  let slower;
  const write = scope.write((tx) => {
    slower = setTimeout(20).then(() =>
      tx.insertMany(seenEvents, [{ eventId: 'late', receivedAt: tx.now }]),
    );
    return together([Promise.reject(new Error('Refused')), slower]);
  });

  await expect(write).rejects.toThrow('Refused');
  await slower;
  expect(await scope.select(seenEvents)).toEqual([]);
});
