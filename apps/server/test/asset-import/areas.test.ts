import {
  accountsApi,
  assetsApi,
  plannedWorkApi,
} from '@fault-tracker/contract';
import { assetAdminApi, userAdminApi } from '@fault-tracker/contract/admin';
import { expect, test } from 'vitest';

import { plannedWork } from '../../src/features/planned-work/tables';
import { minutesAgo } from '../support/railway';
import { newImporter } from './import-file';

const PLACES = {
  A: 'North,Coast,Harbour',
  B: 'North,Coast,Harbour',
  C: 'North,Coast,Quarry',
  D: 'North,Hill,Summit',
};

const fileOf = (moved = {}) =>
  [
    'id,name,lat,lng,region,line,section',
    ...Object.entries({ ...PLACES, ...moved }).map(
      ([id, place]) => `${id},${id},52,1,${place}`,
    ),
  ].join('\n');

const all = (place) => ({ A: place, B: place });

/** The maintainer covers the node of this name, and nothing else. */
async function covering(name) {
  const importer = await newImporter();
  const { run, admin, maintainer } = importer;
  await run(fileOf());
  const { items } = await admin.call(assetsApi.list, { query: {} });
  const nodeId = items.find((node) => node.name === name).id;
  const { items: users } = await admin.call(userAdminApi.list, { query: {} });
  for (const { id } of users) {
    const areaIds = id === maintainer.user.id ? [nodeId] : [];
    await admin.call(userAdminApi.update, {
      params: { id },
      body: { areaIds },
    });
  }
  const areas = async () => {
    const { items } = await admin.call(userAdminApi.list, { query: {} });
    const user = items.find(({ id }) => id === maintainer.user.id);
    return user.areas.map(({ label }) => label.replaceAll(' › ', ','));
  };
  return { ...importer, nodeId, areas };
}

test.each([
  [
    'a renamed section',
    'Harbour',
    all('North,Coast,Port'),
    ['North,Coast,Port'],
    0,
  ],
  [
    'a renamed region above',
    'Harbour',
    all('Nord,Coast,Harbour'),
    ['Nord,Coast,Harbour'],
    0,
  ],
  [
    'a section moved to another line',
    'Coast',
    all('North,Hill,Harbour'),
    ['North,Coast', 'North,Hill,Harbour'],
    0,
  ],
  [
    'a split section',
    'Harbour',
    { B: 'North,Coast,Pier' },
    ['North,Coast,Harbour', 'North,Coast,Pier'],
    0,
  ],
  [
    'a section merged into another',
    'Harbour',
    all('North,Coast,Quarry'),
    ['North,Coast,Quarry'],
    0,
  ],
  [
    'one asset handed over',
    'Harbour',
    { B: 'North,Coast,Quarry' },
    ['North,Coast,Harbour'],
    1,
  ],
])(
  'areas follow %s, as the preview says',
  async (_, area, moved, expected, assetsLost) => {
    const { run, areas, maintainer } = await covering(area);
    const before = await areas();

    const { preview } = await run(fileOf(moved), { dryRun: 'true' });
    expect(await areas()).toEqual(before);
    await run(fileOf(moved));

    expect(await areas()).toEqual(expected);
    const labelsOnlyIn = (some, others) =>
      some
        .filter((label) => !others.includes(label))
        .map((label) => label.replaceAll(',', ' › '));
    const { displayName: name } = await maintainer.call(accountsApi.me);
    expect(preview.areaChanges).toEqual([
      {
        name,
        gained: labelsOnlyIn(expected, before),
        emptied: labelsOnlyIn(before, expected),
        assetsLost,
      },
    ]);
  },
);

test('a rename inside an area affects nobody', async () => {
  const { run } = await covering('Coast');
  const { preview } = await run(fileOf(all('North,Coast,Port')), {
    dryRun: 'true',
  });
  expect(preview.areaChanges).toEqual([]);
});

test.each([
  ['a renamed section', all('North,Coast,Port'), ['Port']],
  ['a split section', { B: 'North,Coast,Pier' }, ['Harbour', 'Pier']],
  [
    'no merge, which would silence other assets',
    all('North,Coast,Quarry'),
    ['Harbour'],
  ],
])('planned work follows %s', async (_, moved, expected) => {
  const { run, asset, manager, nodeId, scope } = await covering('Harbour');
  await manager.call(plannedWorkApi.create, {
    body: { nodeId, reason: 'Tamping', until: minutesAgo(-60) },
  });
  await run(fileOf(moved));

  const nodes = await Promise.all(
    (await scope.select(plannedWork)).map((work) => asset(work.nodeId)),
  );
  expect(nodes.map(({ name }) => name).sort()).toEqual(expected);
});

test('the console is told which assets no active maintainer covers', async () => {
  const { admin, maintainer } = await covering('Quarry');
  expect(await admin.call(assetAdminApi.uncovered)).toMatchObject({
    assets: 3,
    areas: [
      { label: 'North › Coast › Harbour', assets: 2 },
      { label: 'North › Hill', assets: 1 },
    ],
  });

  const params = { id: maintainer.user.id };
  await admin.call(userAdminApi.update, { params, body: { active: false } });
  expect(await admin.call(assetAdminApi.uncovered)).toMatchObject({
    assets: 4,
    areas: [{ label: 'North', assets: 4 }],
  });
});
