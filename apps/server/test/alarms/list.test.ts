import { alarmsApi, SEVERITIES } from '@fault-tracker/contract';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { saveAlarms } from '../../src/features/alarms/store';
import { newAlarm, withCommand } from '../../src/features/alarms/stored-alarm';
import { assets } from '../../src/features/assets/tables';
import { refreshAssetTree } from '../support/asset-tree';
import { act, newRailway } from '../support/railway';

const hour = (count) => new Date(Date.UTC(2026, 0, 1, count)).toISOString();

// Enough signals that a search by type or area cannot list them one by one.
const SIGNALS = Array.from({ length: 1100 }, (_, index) => `L${index}`);
// Enough that a search for them all does not merge their indexes.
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
    await tx.insertMany(
      assets,
      SIGNALS.map((id) => ({
        id,
        parentId: 'quarry-signals',
        level: 'asset',
        type: 'signal',
        name: `Name of ${id}`,
        lat: 60,
        lng: 25,
        statusUpdatedAt: tx.now,
      })),
    );
    await refreshAssetTree(tx);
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
  };
  const { from = '', to = '9', search = '', ...exact } = filter;
  const text = `name of ${alarm.assetId}\n${alarm.faultCode}`.toUpperCase();
  return (
    Object.entries(exact).every(([key, v]) => accepted[key].includes(v)) &&
    alarm.raisedAt >= from &&
    alarm.raisedAt <= to &&
    (text.includes(search.toUpperCase()) ||
      alarm.reference === search.toUpperCase())
  );
}

test('any filters give the newest matches, page after page', async () => {
  const { maintainer, history } = await railwayWithHistory();
  history.sort((a, b) => (a.raisedAt + a.id < b.raisedAt + b.id ? 1 : -1));
  const sometimes = (...values) =>
    fc.constantFrom(...values, ...Array(values.length * 2).fill(undefined));
  const references = history.slice(0, 2).map((a) => a.reference.toLowerCase());
  const texts = ['slow', 'v-', 'O', 'of l', 'of l7', 'p2', '%', '_', '\\'];
  const filters = fc.record({
    state: sometimes('current', 'historic', 'closed', 'raised', 'in_progress'),
    severity: sometimes(...SEVERITIES),
    assetId: fc.option(sometimes('P2', 'S1'), { nil: undefined, freq: 2 }),
    assetType: sometimes('points', 'signal', 'signal', 'power'),
    areaId: sometimes('north', 'harbour', 'quarry', 'P2', 'nowhere'),
    from: sometimes(hour(30), hour(190)),
    to: sometimes(hour(40), hour(199)),
    search: sometimes(...texts, ...references),
  });

  const textsAlone = texts.flatMap((search) => [
    { search },
    { search, areaId: 'quarry' },
  ]);
  const drawnFilters = fc.sample(filters, { seed: 2, numRuns: 150 });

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
  }
});

test("an asset's first alarm of a severity is found after earlier searches", async () => {
  const { raise, alarms, manager } = await railwayWithHistory();
  const filter = { state: 'historic', assetType: 'signal', severity: 'major' };
  const before = await alarms(filter);
  const alarm = await raise({ assetId: 'L900', severity: 'major' });
  expect(await alarms(filter)).toEqual(before);

  await act(manager, 'close', alarm);
  expect((await alarms(filter)).map(({ id }) => id)).toEqual(
    [alarm, ...before].map(({ id }) => id),
  );
});

test('a search ignores case beyond ASCII too', async () => {
  const { scope, raise, alarms, manager } = await newRailway();
  await scope.write((tx) =>
    tx.update(assets, eq(assets.id, 'P1'), { name: 'TÖÖLÖ Äußere Weiche' }),
  );
  await act(manager, 'close', await raise({ faultCode: 'EARLIER' }));
  await raise();
  for (const search of ['töölö äuß', 'WEICHE']) {
    expect(await alarms({ search })).toHaveLength(2);
  }
});
