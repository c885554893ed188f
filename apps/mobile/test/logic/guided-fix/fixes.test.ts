import {
  MAX_PHOTO_BYTES,
  positionOf,
  refusalOf,
} from '@fault-tracker/contract';
import { adminGuidesApi } from '@fault-tracker/contract/admin';
import { expect, onTestFinished, test } from 'vitest';

import { createFixRepository } from '@/features/guides/data/fix-repository';
import { createGuidePictures } from '@/features/guides/data/guide-pictures';

import {
  act,
  eventOf,
  minutesAgo,
} from '../../../../server/test/support/railway';
import { aGuide } from '../../screens/support/sample-guide';
import { newPhone, newRailway } from '../sync/support/phone';
import { alarmOn, entriesOn } from '../sync/support/server';
import { fixesOn } from './fixes-on';

const MINUTE = 60_000;
const HEADLINE = 'Guided fix for PTS-NO-DET. Stopped before a result.';

/** A fix whose protection is confirmed, at "Does the motor run?". */
async function setUp() {
  const railway = await newRailway();
  const alarm = await railway.raise({ at: minutesAgo(120) });
  const phone = await newPhone(railway);
  const { fixes, stop } = await fixesOn(phone);
  const answer = (nodeId, answerIndex = 0) =>
    fixes.advance(alarm.id, { kind: 'answer', nodeId, answerIndex });
  const position = () => {
    const { guide, moves } = fixes.store.getState().fixes.get(alarm.id);
    const { kind, node, action } = positionOf(guide, moves);
    return `${kind} ${(node ?? action).id}`;
  };
  await fixes.begin(alarm, aGuide());
  await answer('protection');
  await phone.settle();
  return { railway, alarm, phone, fixes, stop, answer, position };
}

test.each([
  [14, 'step voltage'],
  [16, 'confirm protection'],
])('an answer after %i minutes on screen leads to %s', async (wait, next) => {
  const { phone, answer, position } = await setUp();
  phone.wait(wait * MINUTE);
  await answer('motor', 1);
  expect(position()).toBe(next);
});

test('stepping back does not hide a break', async () => {
  const { alarm, phone, fixes, answer, position } = await setUp();
  await answer('motor', 1);
  phone.wait(16 * MINUTE);
  await fixes.back(alarm.id);
  expect(position()).toBe('confirm protection');
});

test('a fault that comes back during the fix can still be closed', async () => {
  const { railway, alarm, phone, answer } = await setUp();
  await railway.post(eventOf('clear', { at: minutesAgo(5) }), eventOf('raise'));
  await phone.settle();
  const refusal = () =>
    refusalOf(phone.view.alarms.get(alarm.id), 'close', phone.view.user);
  expect(refusal()).toBe('not_acknowledged');

  await answer('motor');
  expect(refusal()).toBeNull();
  await phone.act('close', alarm);
  await phone.settle();
  expect((await alarmOn(railway, alarm)).state).toBe('closed');
});

test('an entry that is only missing from the cache is not written twice', async () => {
  const { railway, alarm, phone, fixes, stop, answer } = await setUp();
  await fixes.show(alarm.id)();
  await answer('motor');
  await phone.settle();
  await phone.cached();
  await expect
    .poll(() => [...phone.disk.values.keys()].join())
    .not.toContain('queue/');
  stop();
  phone.goOffline();
  phone.kill();
  phone.disk.values.delete('cache/manifest');
  await phone.start();

  const restarted = (await fixesOn(phone)).fixes;
  await restarted.end(alarm.id);
  phone.goOnline();
  await phone.settle();
  expect((await entriesOn(railway)).map((one) => one.guidedPath)).toEqual([
    ['Is protection in place? · Confirmed', 'Does the motor run? · Yes'],
  ]);
  expect(restarted.store.getState().fixes.size).toBe(0);
});

test('escalating does not hide a break', async () => {
  const { alarm, phone, fixes, position } = await setUp();
  phone.wait(16 * MINUTE);
  await fixes.advance(alarm.id, { kind: 'escalate' });
  await fixes.back(alarm.id);
  expect(position()).toBe('confirm protection');
});

test.each([
  ['its headline goes', HEADLINE, ''],
  ["its author's words stay", 'Rod bent', 'Rod bent'],
])(
  'a fix stored by 0.1.0 goes on in its entry, and %s',
  async (_, text, remaining) => {
    const railway = await newRailway();
    const { id: alarmId } = await railway.raise();
    const phone = await newPhone(railway);
    const guidedPath = ['Is protection in place? · Confirmed'];
    const entryId = await phone.log(text, { alarmId, guidedPath });
    await phone.settle();
    await phone.core.userStore
      .collection({ name: 'guided-fix', version: 1 })
      .write(alarmId, {
        alarmId,
        assetId: 'P1',
        guide: aGuide(),
        moves: [{ kind: 'answer', nodeId: 'protection', answerIndex: 0 }],
        typed: [],
        lastActiveAt: Date.now(),
        entryId,
        logged: { text: HEADLINE, guidedPath },
        reported: [],
      });

    const { fixes } = await fixesOn(phone);
    await fixes.advance(alarmId, {
      kind: 'answer',
      nodeId: 'motor',
      answerIndex: 0,
    });
    await phone.settle();
    expect(await entriesOn(railway)).toMatchObject([
      {
        id: entryId,
        text: remaining,
        guidedPath: [...guidedPath, 'Does the motor run? · Yes'],
      },
    ]);
  },
);

test("the guides' pictures are kept up to a bound, and go with their guide", async () => {
  const railway = await newRailway();
  const picture = (id, nextId) => ({
    id,
    question: 'See?',
    mediaUrl: `https://example.test/${id}.png`,
    answers: [{ label: 'Yes', nextId }],
  });
  const ids = ['huge', ...'abcdefghijkl'];
  const nodes = ids.map((id, index) => picture(id, ids[index + 1]));
  const guide = { faultCode: 'F', firstNodeId: 'huge', nodes, actions: [] };
  await railway.admin.call(adminGuidesApi.save, { body: { guide } });
  const phone = await newPhone(railway);
  const { pictures } = phone.disk;
  const files = {
    ...phone.ports.pictureFiles,
    async download(url, name) {
      pictures.set(name, url);
      return MAX_PHOTO_BYTES + Number(url.includes('huge'));
    },
  };
  const stored = createFixRepository(phone.core.userStore);
  onTestFinished(createGuidePictures(phone.core, files, stored).keepCurrent());

  await phone.settle();
  await expect
    .poll(() => [...pictures.values()])
    .toEqual(nodes.slice(1, 11).map(({ mediaUrl }) => mediaUrl));
  await railway.admin.call(adminGuidesApi.remove, {
    params: { faultCode: 'F' },
  });
  await phone.settle();
  await expect.poll(() => pictures.size).toBe(0);
});

test('a refused close that is saved in the logbook does not double the path', async () => {
  const { railway, alarm, phone, fixes } = await setUp();
  const guidedPath = fixes.pathOf(alarm.id);
  phone.goOffline();
  const close = await phone.act('close', alarm, { guidedPath });
  await expect.poll(() => fixes.store.getState().fixes.size).toBe(0);
  await act(railway.colleague, 'take', await alarmOn(railway, alarm));
  phone.goOnline();
  await phone.settle();
  await phone.core.sync.retry(close, 'saveInLogbook');
  await phone.settle();

  expect(await entriesOn(railway)).toHaveLength(2);
  expect(fixes.pathOf(alarm.id)).toEqual([
    'Is protection in place? · Confirmed',
  ]);
});
