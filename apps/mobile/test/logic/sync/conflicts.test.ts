import { expect, test } from 'vitest';

import { fates } from './support/network';
import { newPhone, newRailway } from './support/phone';
import { alarmOn, entriesOn, textsOn } from './support/server';
import {
  act,
  eventOf,
  minutesAgo,
} from '../../../../server/test/support/railway';

async function setUp() {
  const railway = await newRailway();
  const alarm = await railway.raise();
  const phone = await newPhone(railway);
  phone.goOffline();
  return { railway, alarm, phone };
}

async function reconnect(phone) {
  phone.goOnline();
  await phone.settle();
}

test('a colleague acknowledged first: the server wins, and says who', async () => {
  const { railway, alarm, phone } = await setUp();
  await phone.act('acknowledge', alarm);
  await act(railway.colleague, 'acknowledge', alarm);
  await reconnect(phone);

  expect(phone.refused[0].refusal).toMatchObject({
    kind: 'conflict',
    changedBy: { kind: 'acknowledged', displayName: 'Colleague' },
  });
  expect(phone.view.alarms.get(alarm.id).assigneeId).toBe(railway.colleague.id);
});

test('a close that lost to another becomes one logbook entry', async () => {
  const { railway, alarm, phone } = await setUp();
  await phone.act('acknowledge', alarm);
  await phone.act('close', alarm, {
    resolutionCode: 'REPLACED',
    resolutionNote: 'New motor',
    guidedPath: ['Motor runs · No'],
  });
  await act(railway.manager, 'close', alarm);
  phone.network.on(/close|POST \/logbook/, fates.loseReply, 3);
  await reconnect(phone);

  expect(phone.refused.at(-1).refusal.keptAsEntry).toBe(true);
  expect(phone.view.alarms.get(alarm.id).resolutionCode).toBe('REPAIRED');
  expect(await entriesOn(railway)).toMatchObject([
    {
      alarmId: alarm.id,
      text: 'Close not recorded: REPLACED\nNew motor',
      guidedPath: ['Motor runs · No'],
    },
  ]);
});

test('a close overtaken by the fault coming back is applied again in one tap', async () => {
  const { railway, alarm, phone } = await setUp();
  await phone.act('acknowledge', alarm);
  const close = await phone.act('close', alarm, { resolutionNote: 'Cleaned' });
  await railway.post(
    eventOf('clear', { at: minutesAgo(30) }),
    eventOf('raise'),
  );
  await reconnect(phone);
  expect(phone.refused).toMatchObject([
    { refusal: { changedBy: { kind: 'returned' } } },
  ]);

  await phone.core.sync.retry(close);
  await phone.settle();

  expect(phone.view.writes).toEqual([]);
  expect((await alarmOn(railway, alarm)).resolutionNote).toBe('Cleaned');
});

test.each([
  ['edited', (tablet, id) => tablet.edit(id, 'From the tablet')],
  ['deleted', (tablet, id) => tablet.remove(id)],
])(
  'an entry %s on another device keeps what was typed',
  async (kind, change) => {
    const { railway, phone } = await setUp();
    const id = await phone.log('First');
    await reconnect(phone);
    phone.goOffline();
    const edit = await phone.edit(id, 'From the phone');
    const tablet = await newPhone(railway);
    await change(tablet, id);
    await tablet.settle();

    await reconnect(phone);
    expect(phone.refused[0].refusal.changedBy.kind).toBe(kind);
    expect(phone.view.logbook.all()).toEqual(await entriesOn(railway));

    await phone.core.sync.retry(edit);
    await phone.settle();
    expect(await textsOn(railway)).toEqual(['From the phone']);
  },
);
