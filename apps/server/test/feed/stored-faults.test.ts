import { alarmsApi } from '@fault-tracker/contract';
import { countBy } from 'es-toolkit';
import { expect, test } from 'vitest';

import { readKpiAlarms } from '../../src/features/alarms/kpi-alarms';
import {
  act,
  eventOf,
  minutesAgo,
  newRailway,
  queuedFor,
} from '../support/railway';

const ago = (kind, minutes, fields = {}) =>
  eventOf(kind, { at: minutesAgo(minutes), ...fields });

test('a clear is remembered for a raise that arrives later', async () => {
  const { post, alarms, statusOf } = await newRailway();
  await post(ago('clear', 5));
  await post(ago('raise', 10));
  expect(await alarms()).toMatchObject([{ state: 'cleared' }]);
  expect(await statusOf('P1')).toBe('ok');
});

test('the close parts late repeats from new faults', async () => {
  const { post, raise, alarms, manager } = await newRailway();
  const first = await raise();
  await post(ago('clear', 40));
  await act(manager, 'close', first, queuedFor(30));

  await post(ago('raise', 50));
  expect(await alarms()).toMatchObject([{ state: 'closed', occurrences: 2 }]);
  await post(ago('raise', 20));
  await post(ago('raise', 45));
  expect(await alarms()).toMatchObject([
    { state: 'raised', occurrences: 1 },
    { state: 'closed', occurrences: 3 },
  ]);
});

test('an asset stays failed after the close, until the clear', async () => {
  const { post, raise, alarms, manager, statusOf } = await newRailway();
  await act(manager, 'close', await raise(), queuedFor(30));
  await post(ago('status', 20, { status: 'ok' }));
  expect(await statusOf('north')).toBe('failed');
  await post(ago('clear', 10));
  expect(await statusOf('P1')).toBe('ok');
  expect(await alarms()).toMatchObject([
    { state: 'closed', clearedAt: expect.any(String) },
  ]);
});

test('a failed status is announced, and cleared by a better one', async () => {
  const { post, alarms } = await newRailway();
  await post(ago('status', 10, { status: 'failed' }));
  await post(ago('status', 5, { status: 'ok' }));
  expect(await alarms()).toMatchObject([
    { faultCode: 'EQUIPMENT_FAILED', severity: 'critical', state: 'cleared' },
  ]);
});

test('chatter leaves the record small, and history and spells whole', async () => {
  const { post, raise, alarms, maintainer, scope } = await newRailway();
  const minor = { severity: 'minor' };
  const seen = await raise({ ...minor, at: minutesAgo(700) });
  await act(maintainer, 'acknowledge', seen);
  for (let batch = 0; batch < 3; batch++) {
    const minutes = Array.from({ length: 100 }, (_, i) => batch * 100 + i);
    await post(
      ...minutes.flatMap((minute) => [
        ago('clear', 600.5 - minute),
        ago('raise', 600 - minute, minor),
      ]),
    );
  }

  const [alarm] = await alarms();
  expect(alarm.occurrences).toBe(301);
  const kept = ({ kind, chatter }) => (chatter ? 'chatter' : kind);
  expect(countBy(alarm.events, kept)).toEqual({
    raised: 1,
    acknowledged: 1,
    cleared: 10,
    chatter: 10,
    returned: 3,
  });
  expect((await act(maintainer, 'close', seen)).body.changedBy.kind).toBe(
    'returned',
  );

  const params = { id: alarm.id };
  const first = await maintainer.call(alarmsApi.events, {
    params,
    query: { limit: 500 },
  });
  const second = await maintainer.call(alarmsApi.events, {
    params,
    query: { limit: 500, cursor: first.nextCursor },
  });
  expect(second.nextCursor).toBeNull();
  expect([...first.items, ...second.items].map(({ kind }) => kind)).toEqual([
    'raised',
    'acknowledged',
    ...Array(300).fill(['cleared', 'returned']).flat(),
  ]);

  const period = { from: 0, to: Date.now() };
  const [{ spells }] = await readKpiAlarms(scope, 'P1', period);
  expect(new Set(spells.map(({ startedAt }) => startedAt)).size).toBe(301);
  expect(spells.filter(({ clearedAt }) => !clearedAt)).toHaveLength(1);
});
