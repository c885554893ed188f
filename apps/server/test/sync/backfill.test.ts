import { adminGuidesApi } from '@fault-tracker/contract/admin';
import { expect, onTestFinished, test } from 'vitest';

import { updateAlarms } from '../../src/features/alarms/store';
import { BACKFILL_ROWS } from '../../src/features/sync/backfill';
import { fuseGuide } from '../guides/fuse-guide';
import { newRailway } from '../support/railway';
import { addAlarms, addAssets, replicaOf } from './support';

/** A railway whose first sync takes many pages, with five alarms on P1. */
async function setUp() {
  const sizes = { ...BACKFILL_ROWS };
  Object.assign(BACKFILL_ROWS, { openAlarms: 2, guides: 2, assets: 4 });
  onTestFinished(() => void Object.assign(BACKFILL_ROWS, sizes));
  const { scope, admin, maintainer } = await newRailway();
  await addAssets(scope, 12);
  const alarms = await addAlarms(
    scope,
    ['minor', 'critical', 'info', 'major', 'minor'].map((severity, index) => ({
      severity,
      assetId: 'P1',
      faultCode: `X${index}`,
    })),
  );
  const change = ({ id }, fields) =>
    scope.write((tx) =>
      updateAlarms(tx, [id], (alarm) => ({ ...alarm, ...fields })),
    );
  return { scope, admin, alarms, change, replica: replicaOf(maintainer) };
}

test('the worst alarms come first, with their places, and the register last', async () => {
  const { replica } = await setUp();
  const pages = [await replica.page()];
  const places = [];
  for (let id = 'P1'; id; id = replica.assets.get(id)[1])
    places.push(replica.assets.get(id)[2]);
  expect(places).toEqual(['asset', 'group', 'section', 'line', 'region']);
  expect(replica.assets.size).toBe(places.length);

  pages.push(await replica.page(), await replica.page());
  expect(
    pages.map(({ alarms, hasAllAlarms, hasMore }) => [
      alarms.map(({ severity }) => severity),
      hasAllAlarms,
      hasMore,
    ]),
  ).toEqual([
    [['critical', 'major'], false, true],
    [['minor', 'minor'], false, true],
    [['info'], true, true],
  ]);
});

test('guides follow the alarms, in pages', async () => {
  const { admin, replica } = await setUp();
  const guides = ['A', 'B', 'C', 'D'].map(fuseGuide);
  await admin.call(adminGuidesApi.import, { body: { format: 1, guides } });

  const sent = [];
  while (sent.length < 5) {
    const page = await replica.page();
    sent.push(page.guides.map(({ faultCode }) => faultCode).join());
  }
  expect(sent).toEqual(['', '', 'A', 'B,C', 'D']);
});

test('an alarm that worsens past the pages already sent is not missed', async () => {
  const { alarms, change, replica } = await setUp();
  await replica.page();
  await change(alarms[2], { severity: 'critical' });

  while (!(await replica.page()).hasAllAlarms);
  expect(replica.alarms.size).toBe(alarms.length);
});

test('news of alarms does not wait for the register', async () => {
  const { scope, alarms, change, replica } = await setUp();
  while (!(await replica.page()).hasAllAlarms);
  await change(alarms[0], { state: 'closed' });
  const [raised] = await addAlarms(scope, [{ assetId: 'A9' }]);

  expect(await replica.page()).toMatchObject({
    hasMore: true,
    alarms: [{ id: alarms[0].id, state: 'closed' }, { id: raised.id }],
  });
  expect(replica.assets.has('A9')).toBe(true);
});
