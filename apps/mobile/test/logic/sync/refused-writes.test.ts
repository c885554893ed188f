import { expect, test } from 'vitest';

import { fates } from './support/network';
import { newPhone, newRailway } from './support/phone';
import { actionsOn, textsOn } from './support/server';

test('one write is refused for good, and the others still go', async () => {
  const railway = await newRailway();
  const alarm = await railway.raise();
  const phone = await newPhone(railway);
  phone.goOffline();
  await phone.log('On no asset', { assetId: 'GONE' });
  await phone.act('acknowledge', alarm);
  await phone.act('close', alarm, {
    resolutionCode: 'WITHDRAWN',
    resolutionNote: 'Typed in the rain',
  });
  await phone.act('start', alarm);
  await phone.log('Fine');

  phone.goOnline();
  await phone.settle();
  await phone.restart();

  expect(await textsOn(railway)).toEqual(['Fine']);
  expect(await actionsOn(railway, alarm)).toEqual(['acknowledged', 'started']);
  expect(phone.refused).toMatchObject([
    { command: { text: 'On no asset' }, refusal: { kind: 'notFound' } },
    {
      command: { resolutionNote: 'Typed in the rain' },
      refusal: { kind: 'invalid' },
    },
  ]);
});

test('a write that keeps failing holds up only its own record', async () => {
  const railway = await newRailway();
  const [stuck, other] = [
    await railway.raise(),
    await railway.raise({ assetId: 'P2' }),
  ];
  const phone = await newPhone(railway);
  const mend = phone.network.on(
    new RegExp(`${stuck.id}/acknowledge`),
    fates.problem(500, 'internal_error'),
  );

  const id = await phone.act('acknowledge', stuck);
  await phone.act('close', stuck);
  await phone.act('acknowledge', other);
  await expect
    .poll(() => phone.view.sendFailures.get(id)?.kind)
    .toBe('serverError');
  await expect.poll(() => phone.waiting.length).toBe(2);
  expect(await actionsOn(railway, other)).toEqual(['acknowledged']);
  expect(await actionsOn(railway, stuck)).toEqual([]);

  mend();
  await phone.settle();
  expect(await actionsOn(railway, stuck)).toEqual(['acknowledged', 'closed']);
});

test('a refused write can be retried or discarded', async () => {
  const railway = await newRailway();
  const phone = await newPhone(railway);
  phone.network.on(/POST \/logbook/, fates.problem(403, 'forbidden'), 2);
  const [kept, dropped] = [await phone.log('Kept'), await phone.log('Dropped')];
  await phone.settle();

  await phone.core.sync.retry(kept);
  await phone.core.sync.discard(dropped);
  await phone.settle();

  expect(phone.view.writes).toEqual([]);
  expect(await textsOn(railway)).toEqual(['Kept']);
});

test('what the server could never accept is not queued', async () => {
  const phone = await newPhone(await newRailway());
  const command = {
    kind: 'create_entry',
    assetId: 'P1',
    text: 'x'.repeat(4001),
  };

  const { error } = await phone.core.enqueue(command);

  expect(error).toMatchObject({ kind: 'invalid', detail: /text/ });
  expect(phone.view.writes).toEqual([]);
});

const MISTAKEN_REPORT = {
  kind: 'report',
  assetId: 'P1',
  severity: 'minor',
  description: 'Reported by mistake',
};

test('an entry on a report that was discarded can be saved by itself', async () => {
  const railway = await newRailway();
  const phone = await newPhone(railway);
  phone.goOffline();
  const alarmId = await phone.enqueue(MISTAKEN_REPORT);
  const entryId = await phone.log('Still worth keeping', { alarmId });
  await phone.core.sync.discard(alarmId);
  phone.goOnline();
  await phone.settle();

  await phone.core.sync.retry(entryId);
  await phone.settle();

  expect(await textsOn(railway)).toEqual(['Still worth keeping']);
});

test('a discarded report takes its escalation and its results with it', async () => {
  const phone = await newPhone(await newRailway());
  phone.goOffline();
  const alarmId = await phone.enqueue(MISTAKEN_REPORT);
  await phone.enqueue({ kind: 'escalate', alarmId, steps: [] });
  const result = { faultCode: 'A', actionId: 'rod', fixed: false };
  await phone.enqueue({ kind: 'guide_outcome', alarmId, ...result });

  await phone.core.sync.discard(alarmId);

  expect(phone.view.writes).toEqual([]);
});
