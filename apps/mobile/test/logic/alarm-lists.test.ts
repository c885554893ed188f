import { expect, test } from 'vitest';

import { mergeHistory, recurrenceOf } from '@/features/alarms/domain/history';
import {
  filterAlarms,
  parseListFilter,
} from '@/features/alarms/domain/list-filter';

import { aClosedAlarm, anAlarm, smallRailway } from '../support/records';

const assets = new Map(smallRailway().map((asset) => [asset.id, asset]));
const filtered = (alarms, params) =>
  filterAlarms(alarms, parseListFilter(params), (id) => assets.get(id)).map(
    ({ assetId }) => assetId,
  );

test.each([
  [{ severity: 'major' }, ['N41']],
  [{ assetType: 'points' }, ['P214A']],
  [{ areaId: 'north' }, ['P214A', 'N41']],
  [{ areaId: 'west-halt' }, ['N41']],
  [{ assetStatus: 'failed' }, []],
  [{ search: 'signal n' }, ['N41']],
  [{ search: 'halt lamp' }, ['N41']],
  [{ search: 'p214a' }, ['P214A']],
  [{ search: 'wo 20001' }, ['N41']],
  [{ search: 'no-det' }, ['P214A']],
  [{ search: 'k7m2px94qd' }, ['P214A']],
  [{ severity: 'dire', from: '2999-01-01' }, ['P214A', 'N41']],
])('current alarms with %j are those on %j', (params, expected) => {
  const lamp = anAlarm({
    assetId: 'N41',
    severity: 'major',
    faultCode: 'SIG-LAMP',
    reference: 'B2C3D4E5F6',
    workOrderId: 'WO-20001',
  });
  expect(filtered([anAlarm(), lamp], params)).toEqual(expected);
});

test('a date range takes in the whole of its last day', () => {
  const raised = (assetId, day, hour, minute) =>
    anAlarm({
      assetId,
      raisedAt: new Date(2027, 0, day, hour, minute).toISOString(),
    });
  const alarms = [
    raised('before', 4, 23, 59),
    raised('first', 5, 0, 0),
    raised('last', 6, 23, 59),
    raised('after', 7, 0, 0),
  ];
  expect(
    filtered(alarms, {
      view: 'historic',
      from: '2027-01-05',
      to: '2027-01-06',
    }),
  ).toEqual(['first', 'last']);
});

test("history prefers the replica's copy, and has no gap while pages follow", () => {
  const [recent, paged, old] = [1, 2, 20].map((days) => aClosedAlarm(days));
  const fetched = [{ ...recent, workOrderSync: 'pending' }, paged];
  expect(mergeHistory([old, recent], fetched, true)).toEqual([recent, paged]);
  expect(mergeHistory([old, recent], fetched, false)).toEqual([
    recent,
    paged,
    old,
  ]);
});

test('only the same fault within 30 days counts as a repeat', () => {
  const earlier = [
    aClosedAlarm(31),
    aClosedAlarm(29),
    aClosedAlarm(1, { faultCode: 'PTS-SLOW' }),
  ];
  expect(recurrenceOf(anAlarm(), earlier)).toEqual({
    last: earlier[1],
    timesInWindow: 2,
  });
  expect(recurrenceOf(anAlarm({ faultCode: 'NEW' }), earlier)).toBeNull();
});
