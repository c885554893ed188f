import { expect, test } from 'vitest';

import { heldReply } from './support/network';
import { newPhone, newRailway } from './support/phone';
import { entriesOn, textsOn } from './support/server';

async function setUp() {
  const railway = await newRailway();
  return { railway, phone: await newPhone(railway) };
}

async function logInFlight(phone) {
  const held = heldReply();
  phone.network.on(/POST \/logbook/, held.fate, 1);
  const id = await phone.log('First');
  await held.committed;
  return { id, release: held.release };
}

test('edits of an unsent entry merge into it', async () => {
  const { railway, phone } = await setUp();
  phone.goOffline();
  const id = await phone.log('First', { guidedPath: ['Motor runs · Yes'] });
  await phone.edit(id, 'Second');
  await phone.edit(id, 'Third');
  expect(phone.waiting).toHaveLength(1);

  phone.goOnline();
  await phone.settle();
  expect(await entriesOn(railway)).toMatchObject([
    { text: 'Third', guidedPath: ['Motor runs · Yes'] },
  ]);
  expect(phone.network.count(/logbook/)).toBe(1);
});

test('an unsent entry that is deleted never leaves the phone', async () => {
  const { phone } = await setUp();
  phone.goOffline();
  await phone.remove(await phone.log('Mistake'));

  expect(phone.view.writes).toEqual([]);
  expect(phone.view.logbook.all()).toEqual([]);
});

test('an entry is edited while its creation is in flight', async () => {
  const { railway, phone } = await setUp();
  const { id, release } = await logInFlight(phone);
  await phone.edit(id, 'Second');
  await phone.edit(id, 'Third');
  expect(phone.view.logbook.get(id).text).toBe('Third');

  release();
  await phone.settle();
  expect(phone.refused).toEqual([]);
  expect(await textsOn(railway)).toEqual(['Third']);
});

test('an entry is deleted while its creation is in flight', async () => {
  const { railway, phone } = await setUp();
  const { id, release } = await logInFlight(phone);
  await phone.remove(id);

  release();
  await phone.settle();
  expect(phone.refused).toEqual([]);
  expect(await textsOn(railway)).toEqual([]);
  expect(phone.view.logbook.all()).toEqual([]);
});

test('an editor opened on an unsent entry saves after it was sent', async () => {
  const { railway, phone } = await setUp();
  phone.goOffline();
  const photos = [await phone.takePhoto()];
  const entry = phone.view.logbook.get(await phone.log('First', { photos }));
  phone.goOnline();
  await phone.settle();

  await phone.enqueue({ kind: 'edit_entry', entry, text: 'Second', photos });
  await phone.settle();

  expect(phone.refused).toEqual([]);
  expect(await textsOn(railway)).toEqual(['Second']);
  expect(phone.network.count(/media/)).toBe(1);
});

test('an edit that comes too late can be saved as a new entry', async () => {
  const { railway, phone } = await setUp();
  phone.goOffline();
  const id = await phone.log('Yesterday');
  phone.wait(25 * 3_600_000);
  phone.goOnline();
  await phone.settle();

  const edit = await phone.edit(id, 'Today');
  await phone.settle();
  expect(phone.refused[0].refusal.kind).toBe('editWindowClosed');

  await phone.core.sync.retry(edit);
  await phone.settle();
  expect(await textsOn(railway)).toEqual(['Today', 'Yesterday']);
});
