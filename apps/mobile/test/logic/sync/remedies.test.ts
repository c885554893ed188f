import { expect, test } from 'vitest';

import { remediesIn } from '@/core/sync/view/selectors';

import { organisations } from '../../../../server/src/features/organisations/tables';
import { act, eventOf } from '../../../../server/test/support/railway';
import { fates } from './support/network';
import { newPhone, newRailway } from './support/phone';
import { alarmOn, entriesOn } from './support/server';

const MINUTE = 60_000;
const NOTE = { resolutionNote: 'New fuse', guidedPath: ['Fuse blown · Yes'] };

/** A close that was made offline, and has waited for half an hour. */
async function closedOffline(fields = {}) {
  const railway = await newRailway();
  const alarm = await railway.raise({ severity: 'minor' });
  const phone = await newPhone(railway);
  phone.goOffline();
  const acknowledge = await phone.act('acknowledge', alarm);
  const close = await phone.act('close', alarm, { ...NOTE, ...fields });
  phone.wait(30 * MINUTE);
  const write = () => phone.view.writes.find(({ id }) => id === close);

  return {
    ...{ railway, alarm, phone, acknowledge, close },
    async refusal() {
      phone.goOnline();
      await phone.settle();
      return write().refusal;
    },
    remedies: () => remediesIn(phone.view, write()).map(({ kind }) => kind),
    async apply(remedy) {
      await phone.core.sync.retry(close, remedy);
      await phone.settle();
    },
    async closeFromForm(fields = {}) {
      const { updatedAt } = phone.view.alarms.get(alarm.id);
      const { command } = write();
      await phone.enqueue(
        { ...command, updatedAt, ...fields },
        { replaces: close },
      );
      await phone.settle();
    },
    async expectClosedAtFirstTime() {
      const { closedAt, resolutionNote } = await alarmOn(railway, alarm);
      expect(resolutionNote).toBe(NOTE.resolutionNote);
      expect(Date.now() - Date.parse(closedAt)).toBeGreaterThan(29 * MINUTE);
      expect(write()).toBeUndefined();
    },
  };
}

test('a close applied again keeps the time at which it was first done', async () => {
  const story = await closedOffline();
  await act(story.railway.colleague, 'take', story.alarm);
  expect((await story.refusal()).changedBy.kind).toBe('taken');
  expect(story.remedies()).toEqual(['applyAgain', 'saveInLogbook']);
  await story.apply('applyAgain');
  await story.expectClosedAtFirstTime();
});

test('a close behind a discarded acknowledge says so and can do both', async () => {
  const story = await closedOffline();
  await story.phone.core.sync.discard(story.acknowledge);
  expect((await story.refusal()).reason).toBe('not_acknowledged');
  await story.apply('acknowledgeAndClose');
  await story.expectClosedAtFirstTime();
});

test('once a colleague has closed, a refused close can still be saved in the logbook', async () => {
  const { railway, alarm, phone, ...story } = await closedOffline();
  await railway.post(eventOf('raise', { severity: 'critical' }));
  expect((await story.refusal()).changedBy.kind).toBe('worsened');
  await act(railway.manager, 'close', await alarmOn(railway, alarm));
  await phone.settle();

  expect(story.remedies()).toEqual(['saveInLogbook']);
  await story.apply('saveInLogbook');
  expect(await entriesOn(railway)).toMatchObject([
    {
      alarmId: alarm.id,
      text: 'Close not recorded: REPAIRED\nNew fuse',
      guidedPath: NOTE.guidedPath,
    },
  ]);
});

test('a close with a removed code offers no retry, and another code replaces it', async () => {
  const { railway, ...story } = await closedOffline();
  await railway.scope.write((tx) =>
    tx.update(organisations, undefined, { resolutionCodes: ['RESET'] }),
  );
  expect((await story.refusal()).reason).toBe('unknown_resolution_code');
  expect(story.remedies()).toEqual(['saveInLogbook']);

  await story.closeFromForm({ resolutionCode: 'RESET' });
  await story.expectClosedAtFirstTime();
});

test('a close form filled again after a conflict keeps the first time', async () => {
  const story = await closedOffline();
  await act(story.railway.colleague, 'take', story.alarm);
  await story.refusal();
  await story.closeFromForm({ resolutionCode: 'RESET' });
  await story.expectClosedAtFirstTime();
});

test('a second repair of a fault that worsened is dated now', async () => {
  const { railway, alarm, ...story } = await closedOffline();
  await railway.post(eventOf('raise', { severity: 'critical' }));
  await story.refusal();
  await story.closeFromForm({ resolutionNote: 'New cable as well' });
  const { closedAt } = await alarmOn(railway, alarm);
  expect(Date.now() - Date.parse(closedAt)).toBeLessThan(MINUTE);
});

test("a photo that a proxy's limit refused can be sent again", async () => {
  const railway = await newRailway();
  const phone = await newPhone(railway);
  phone.network.on(/POST \/media/, fates.answer(413, '<html>'), 1);
  const id = await phone.log('Burnt', { photos: [await phone.takePhoto()] });
  await phone.settle();
  expect(phone.refused[0].refusal.kind).toBe('tooLargeForProxy');

  await phone.core.sync.retry(id);
  await phone.settle();
  expect((await entriesOn(railway))[0].photoUrls).toHaveLength(1);
});

test('a decision on an order that has moved on offers no retry', async () => {
  const railway = await newRailway();
  const { id: alarmId } = await railway.raise();
  const phone = await newPhone(railway);
  phone.network.on(/decision/, fates.problem(409, 'impossible_transition'));
  await phone.enqueue({ kind: 'decide_work_order', alarmId });
  await phone.settle();
  expect(remediesIn(phone.view, phone.view.writes[0])).toEqual([]);
});
