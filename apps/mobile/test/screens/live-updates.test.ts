import { screen } from '@testing-library/react-native';

import { ListRow } from '@/core/components';

import { anAlarm, anAsset, fakeServer, openApp, tap } from './support';

jest.mock('@/core/components/content/list-row', () => {
  const actual = jest.requireActual('@/core/components/content/list-row');
  return { ...actual, ListRow: jest.fn(actual.ListRow) };
});

const assets = ['A', 'B', 'C'].map((id) =>
  anAsset({ id, name: `Points ${id}`, parentId: null }),
);
const alarms = assets.map(({ id }) => anAlarm({ assetId: id }));
const acknowledged = {
  ...alarms[1],
  state: 'acknowledged',
  updatedAt: new Date().toISOString(),
};

/** Opens a list, and gives a way to learn which rows an update renders. */
async function watchRows(url) {
  const server = fakeServer({ assets, alarms });
  const { sync } = await openApp(url, { server });
  await screen.findByText('Points C');
  Object.assign(server.data, { assets: [], alarms: [] });
  await sync();
  return async (changes) => {
    jest.mocked(ListRow).mockClear();
    Object.assign(server.data, changes);
    await sync();
    return jest.mocked(ListRow).mock.calls.map(([{ title }]) => title);
  };
}

test.each(['/', '/alarms'])(
  'on %s a changed alarm renders its own row and no other',
  async (url) => {
    const rowsRenderedBy = await watchRows(url);
    expect(await rowsRenderedBy({})).toEqual([]);
    expect(await rowsRenderedBy({ alarms: [acknowledged] })).toEqual([
      'Points B',
    ]);
  },
);

test('in the tree a changed asset renders its own row and no other', async () => {
  const rowsRenderedBy = await watchRows('/equipment');
  const failed = { ...assets[1], status: 'failed' };
  expect(await rowsRenderedBy({ assets: [failed] })).toEqual(['Points B']);
});

test('a screen behind another renders nothing, and is current on its return', async () => {
  const rowsRenderedBy = await watchRows('/alarms');
  await tap('More', 'tab');
  expect(await rowsRenderedBy({ alarms: [acknowledged] })).toEqual([]);

  await tap('Alarms', 'tab');
  expect(screen.getByText('Acknowledged')).toBeOnTheScreen();
});
