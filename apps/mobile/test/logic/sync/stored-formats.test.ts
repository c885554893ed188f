import { QUEUED_CALLS } from '@fault-tracker/contract';
import { expect, test } from 'vitest';

import { requestOf } from '@/core/sync/queue/requests';
import { createLogbookRepository } from '@/features/logbook/data/logbook-repository';
import { keyOf } from '@/features/logbook/domain/draft';

import { emptyDisk, PIXEL } from '../../support/memory-ports';
import stored from './fixtures/phone-store-1.json';
import { fates } from './support/network';
import { createPhone } from './support/phone';

// The fixture is a phone as the first release left it. Never change it: a new
// format gets a fixture of its own beside it.
async function openStoredPhone(moreValues = {}) {
  const phone = createPhone('', {
    disk: {
      ...emptyDisk(),
      values: new Map(Object.entries({ ...stored.values, ...moreValues })),
      secrets: new Map(Object.entries(stored.secrets)),
      photos: new Map(stored.photos.map((name) => [name, PIXEL])),
    },
  });
  phone.network.otherwise = fates.drop;
  await phone.start();
  return phone;
}

test('a phone of format 1 opens signed in, with its data, work and draft', async () => {
  const phone = await openStoredPhone();
  const { assets, alarms, logbook } = phone.view;
  const { drafts } = createLogbookRepository(phone.core);

  expect(phone.session.status).toBe('signedIn');
  await expect.poll(() => phone.view.syncFailure?.kind).toBe('offline');
  expect(assets.all()).toHaveLength(3);
  expect(
    alarms
      .all()
      .map(({ state }) => state)
      .sort(),
  ).toEqual(['acknowledged', 'closed', 'raised']);
  expect(
    logbook
      .all()
      .map(({ text }) => text)
      .sort(),
  ).toEqual(['Edited', 'Rod adjusted']);
  expect(phone.waiting).toHaveLength(14);
  expect(phone.refused[0].refusal.changedBy.displayName).toBe('Colleague');
  expect(phone.waiting[0].command.photos.map(phone.core.photos.urlOf)).toEqual([
    expect.stringContaining('/api/media/'),
    undefined,
  ]);
  expect((await drafts.find(keyOf({ assetId: 'S1' }))).text).toBe(
    'Half written',
  );
});

test('its writes make the same calls, so a repeat after an update is still a repeat', async () => {
  const phone = await openStoredPhone();

  const calls = phone.waiting.map((write) => {
    const { endpoint, request } = requestOf(write, [], write.occurredAt);
    expect(Object.values(QUEUED_CALLS)).toContain(endpoint);
    return JSON.stringify([endpoint.method, endpoint.path, request]);
  });

  await expect(`${calls.join('\n')}\n`).toMatchFileSnapshot(
    'fixtures/phone-store-1.calls.txt',
  );
});

test('a write that this version cannot read is left alone, and blocks nothing', async () => {
  const queueKey = Object.keys(stored.values).find((key) =>
    key.startsWith('queue/'),
  );
  const unreadable = {
    [`${queueKey}-newer`]: '{"version":2,"value":{}}',
    [`${queueKey}-damaged`]: '{"vers',
  };

  const phone = await openStoredPhone(unreadable);
  expect(phone.waiting).toHaveLength(14);
  await phone.core.session.signOut();

  expect(Object.fromEntries(phone.disk.values)).toMatchObject(unreadable);
});
