import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { createDrafts } from '@/core/drafts/drafts';
import { resumeClose } from '@/features/alarms/domain/drafts';
import { FEEDBACK_DRAFTS } from '@/features/feedback/domain/draft';

import { newPhone, newRailway } from './support/phone';

const content = { type: 'bug', text: 'The map is empty', screen: '/map' };
const feedback = { kind: 'feedback', appVersion: '1', device: 'A', ...content };

async function phoneWithDraft() {
  const railway = await newRailway();
  const phone = await newPhone(railway, railway.maintainer, {
    extend: (core) => ({ drafts: createDrafts(core, FEEDBACK_DRAFTS) }),
  });
  const draft = { id: randomUUID(), screenshot: null, ...content };
  await phone.core.drafts.keep('only', draft);
  return { railway, phone, draft };
}

test('killed between queueing a draft and dropping it, the app does not offer it again', async () => {
  const { phone, draft } = await phoneWithDraft();
  phone.goOffline();
  await phone.enqueue(feedback, { id: draft.id });

  await phone.restart();
  phone.goOnline();
  await phone.settle();
  await phone.cached();
  await phone.restart();

  expect(await phone.core.drafts.list()).toEqual([]);
});

test('a draft stays when its write cannot be stored, and is for its author alone', async () => {
  const { railway, phone, draft } = await phoneWithDraft();
  const { drafts, session } = phone.core;
  phone.disk.capacity = 0;
  const submitted = await drafts.submit('only', draft.id, feedback);
  expect(submitted.error.kind).toBe('storageFull');
  phone.disk.capacity = Infinity;

  await session.signOut();
  await phone.signIn(railway.manager);
  expect(await drafts.list()).toEqual([]);
  await phone.signIn(railway.maintainer);
  expect(await drafts.find('only')).toEqual(draft);
});

test('a guided fix that ends after a close was begun sets its code and keeps the note', () => {
  const typed = { resolutionCode: 'RESET', resolutionNote: 'Ice in the rod' };
  const found = { resolutionCode: 'CLEANED', resolutionNote: 'Cleared it' };
  const nothing = { resolutionCode: '', resolutionNote: '' };

  expect(resumeClose({ ...typed, suggested: nothing }, found)).toEqual({
    resolutionCode: 'CLEANED',
    resolutionNote: 'Cleared it\nIce in the rod',
  });
  expect(resumeClose({ ...typed, suggested: found }, found)).toMatchObject(
    typed,
  );
});
