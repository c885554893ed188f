import { alarmsApi, SEVERITIES } from '@fault-tracker/contract';
import { assetAdminApi } from '@fault-tracker/contract/admin';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { saveAlarms } from '../../src/features/alarms/store';
import { newAlarm, withCommand } from '../../src/features/alarms/stored-alarm';
import { alarms as alarmRows } from '../../src/features/alarms/tables';
import { addToTree } from '../support/asset-tree';
import { act, minutesAgo, newRailway } from '../support/railway';

const hour = (count) => new Date(Date.UTC(2026, 0, 1, count)).toISOString();

// Enough signals that a search by type or area cannot list them one by one.
const SIGNALS = Array.from({ length: 1100 }, (_, index) => `L${index}`);
const RARE_CODES = ['SLOW', '5%_OFF', 'V-1', 'V-2', 'V-3', 'V-4', 'V-5'];

async function railwayWithHistory() {
  const railway = await newRailway();
  const seeds = fc.sample(
    fc.record({
      assetId: fc.constantFrom(...Array(9).fill('P1'), 'P2', 'S1', 'L7'),
      faultCode: fc.constantFrom(...Array(30).fill('NO-DET'), ...RARE_CODES),
      severity: fc.constantFrom(...SEVERITIES),
      at: fc.nat(200),
      action: fc.constantFrom(...Array(8).fill('close'), 'start', 'log'),
    }),
    { seed: 1, numRuns: 600, unbiased: true },
  );
  const history = seeds.map(({ at, action, ...fault }) => {
    // The signals' alarms are all old, behind the points' ones.
    const time = hour(fault.assetId.startsWith('P') ? at : at % 60);
    const alarm = newAlarm({ ...fault, description: '-' }, Date.parse(time));
    const command = { kind: action, entryId: '', guidedSteps: 0 };
    const close = { ...command, resolutionCode: 'RESET' };
    return withCommand(alarm, close, railway.manager.user, time);
  });
  await railway.scope.write(async (tx) => {
    await addToTree(
      tx,
      SIGNALS.map((id) => ({
        id,
        parentId: 'quarry-signals',
        level: 'asset',
        type: 'signal',
        name: `Name of ${id}`,
        lat: 60,
        lng: 25,
      })),
    );
    await saveAlarms(
      tx,
      history.map((after) => ({ after })),
    );
  });
  return { ...railway, history };
}

function matches(alarm, filter) {
  const isPoints = alarm.assetId.startsWith('P');
  const isClosed = alarm.state === 'closed';
  const accepted = {
    state: [alarm.state, isClosed ? 'historic' : 'current'],
    severity: [alarm.severity],
    assetId: [alarm.assetId],
    assetType: [isPoints ? 'points' : 'signal'],
    areaId: [alarm.assetId, isPoints ? 'harbour' : 'quarry', 'north'],
    assigneeId: [alarm.assigneeId],
    workOrderSync: [alarm.workOrderSync],
  };
  const { from = '', to = '9', search = '', ...exact } = filter;
  const place = isPoints ? 'nameofharbourpoints' : 'nameofquarrysignals';
  const plain = (text) => text.toLowerCase().replace(/[^a-z0-9 ]/g, '');
  const text = plain(
    `nameof${alarm.assetId} ${place} nameofcoastline nameofnorth ${alarm.faultCode}`,
  );
  return (
    Object.entries(exact).every(([key, v]) => accepted[key].includes(v)) &&
    alarm.raisedAt >= from &&
    alarm.raisedAt <= to &&
    (plain(search)
      .split(' ')
      .every((word) => text.includes(word)) ||
      alarm.reference === search.toUpperCase())
  );
}

test('any filters give the newest matches, page after page', async () => {
  const { maintainer, manager, history } = await railwayWithHistory();
  history.sort((a, b) => (a.raisedAt + a.id < b.raisedAt + b.id ? 1 : -1));
  const sometimes = (...values) =>
    fc.constantFrom(...values, ...Array(values.length * 2).fill(undefined));
  const references = history.slice(0, 2).map((a) => a.reference.toLowerCase());
  const texts = [
    'slow',
    'v-',
    'O',
    'of l',
    'of l7',
    'p2',
    '%',
    '5%_off',
    'slow quarry',
    'det harbour 2',
  ];
  const filters = fc.record({
    state: sometimes('current', 'historic', 'closed', 'raised', 'in_progress'),
    severity: sometimes(...SEVERITIES),
    assetId: fc.option(sometimes('P2', 'S1'), { nil: undefined, freq: 2 }),
    assetType: sometimes('points', 'signal', 'signal', 'power'),
    areaId: sometimes('north', 'harbour', 'quarry', 'P2', 'nowhere'),
    assigneeId: fc.option(sometimes(manager.user.id), {
      nil: undefined,
      freq: 2,
    }),
    workOrderSync: fc.option(sometimes('none', 'failed'), {
      nil: undefined,
      freq: 2,
    }),
    from: sometimes(hour(30), hour(190)),
    to: sometimes(hour(40), hour(199)),
    search: sometimes(...texts, ...references),
  });

  const textsAlone = texts.flatMap((search) => [
    { search },
    { search, areaId: 'quarry' },
  ]);
  const drawnFilters = fc.sample(filters, { seed: 2, numRuns: 80 });

  for (const drawn of [...textsAlone, ...drawnFilters]) {
    const filter = JSON.parse(JSON.stringify(drawn));
    const list = (cursor) =>
      maintainer.call(alarmsApi.list, {
        query: { ...filter, limit: 2, cursor },
      });
    const first = await list();
    const second = first.nextCursor ? await list(first.nextCursor) : undefined;

    const expected = history.filter((alarm) => matches(alarm, filter));
    expect(
      [...first.items, ...(second?.items ?? [])].map(({ id }) => id),
      JSON.stringify(filter),
    ).toEqual(expected.slice(0, 4).map(({ id }) => id));
    expect(Boolean(second?.nextCursor)).toBe(expected.length > 4);
    const summary = await maintainer.call(alarmsApi.summary, { query: filter });
    expect(summary.count).toBe(expected.length);
  }
});

test('a severity is found whether many assets have had it, one or none', async () => {
  const { scope, manager } = await railwayWithHistory();
  const from = hour(1000);
  const close = { kind: 'close', resolutionCode: 'RESET' };
  const changes = SIGNALS.map((assetId, at) => {
    const time = hour(1000 + at);
    const severity = at === 0 ? 'minor' : 'major';
    const fault = { assetId, severity, faultCode: 'LAMP', description: '-' };
    const alarm = newAlarm(fault, Date.parse(time));
    return { after: withCommand(alarm, close, manager.user, time) };
  });
  await scope.write((tx) => saveAlarms(tx, changes));

  async function assetsWith(severity) {
    const query = { assetType: 'signal', severity, from, limit: 2 };
    const { items } = await manager.call(alarmsApi.list, { query });
    return items.map(({ assetId }) => assetId);
  }
  expect(await assetsWith('major')).toEqual(['L1099', 'L1098']);
  expect(await assetsWith('minor')).toEqual(['L0']);
  expect(await assetsWith('info')).toEqual([]);
});

test('an alarm is found by its asset, place, code, reference and work order', async () => {
  const { scope, raise, alarms, manager, admin } = await newRailway();
  await admin.call(assetAdminApi.update, {
    params: { id: 'P1' },
    body: { name: 'Äußere Weiche Elbbrücken' },
  });
  const alarm = await raise();
  await act(manager, 'close', alarm);
  await raise({ assetId: 'S1', faultCode: 'SIG-LAMP' });
  await scope.write((tx) =>
    tx.update(alarmRows, eq(alarmRows.id, alarm.id), {
      workOrderId: 'WO-20001',
    }),
  );
  const found = async (search) =>
    (await alarms({ search })).map(({ id }) => id);

  for (const search of [
    ...['Elbbrucken', 'ELBBRUECKEN', 'weiche aussere', 'harbour', 'p1'],
    ...['no-det harbour', 'WO-20001', 'wo 20001', '20001', alarm.reference],
  ]) {
    expect(await found(search), search).toEqual([alarm.id]);
  }
  for (const search of ['WO-2000', 'XY-20001', 'lamp harbour']) {
    expect(await found(search), search).toEqual([]);
  }
});

test('the summary gives the mean time from raise to close', async () => {
  const { raise, manager } = await newRailway();
  const summary = (query) => manager.call(alarmsApi.summary, { query });
  await act(manager, 'close', await raise({ at: minutesAgo(60) }));
  await act(
    manager,
    'close',
    await raise({ assetId: 'S1', at: minutesAgo(180) }),
  );
  await raise({ assetId: 'P2' });
  expect(await summary({ state: 'historic' })).toEqual({
    count: 2,
    mttrHours: expect.closeTo(2, 1),
    isCutShort: false,
  });
  expect(await summary({ state: 'current' })).toMatchObject({
    count: 1,
    mttrHours: null,
  });
});
