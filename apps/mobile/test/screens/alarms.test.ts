import { alarmsApi } from '@fault-tracker/contract';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import * as assetHooks from '@/core/sync/hooks/assets';

import {
  aClosedAlarm,
  anAlarm,
  fakeServer,
  openApp,
  press,
  tap,
  type,
} from './support';

test('the list is narrowed by area and by search', async () => {
  const alarms = [anAlarm(), anAlarm({ assetId: 'N41' })];
  await openApp('/alarms', { server: fakeServer({ alarms }) });
  await tap('Filters');
  for (const area of ['North', 'Coast line', 'West Halt'])
    await tap(area, 'radio');
  await tap('Done');
  await screen.findByText('Signal N41');
  expect(screen.queryByText('Points 214A')).toBeNull();

  await type('Asset or code', '214');
  await screen.findByText('No alarms match');
  await tap('Clear filters');
  await screen.findByText('Points 214A');
  expect(screen.getByLabelText('Asset or code')).toHaveDisplayValue('');
});

test('older history comes from the server, and its absence is said', async () => {
  const server = fakeServer({ alarms: [aClosedAlarm(1)] });
  server.on(alarmsApi.list, () => ({
    items: [aClosedAlarm(80, { assetId: 'N41' })],
    nextCursor: null,
  }));
  const { sync } = await openApp('/alarms?view=historic', { server });
  await screen.findByText('Signal N41');

  await tap('Filters');
  await tap('Raised from: Any date');
  const day = new Date(2020, 2, 1);
  const picker =
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open.mock.lastCall[0]
      : screen.UNSAFE_getByType('DateTimePicker').props;
  await act(async () => picker.onValueChange({}, day));
  await tap('Done');
  await screen.findByText('From 1 Mar 2020');
  expect(server.callsTo(alarmsApi.list).at(-1).query.from).toBe(
    day.toISOString(),
  );

  server.isReachable = false;
  await sync();
  await screen.findByText(/Only recent history is shown/);
  expect(screen.getByText('Points 214A')).toBeVisible();
});

test('a fault reported by hand is checked, kept and queued', async () => {
  await openApp('/alarms');
  await screen.findByText('No active alarms');
  await press(screen.getByText('Report a fault'));
  await tap('Send report');
  await screen.findByText('Choose an asset.');
  await screen.findByText('Choose a severity.');

  await tap('Asset: Choose an asset');
  await type('Search by name or ID', 'n41');
  await tap(/Signal N41/);
  await tap('Major', 'radio');
  await type('What is wrong?', 'Lens cracked');
  await tap('Back');
  await press(await screen.findByText('Report a fault'));
  await screen.findByText('This is the draft you left unsaved.');

  await tap('Send report');
  await screen.findByText('Reported by hand');
  expect(screen.getByText('Lens cracked')).toBeVisible();
  expect(screen.getAllByText('Queued')).not.toHaveLength(0);
});

test('a live update draws only the row that it touches', async () => {
  const [points, signal] = [anAlarm(), anAlarm({ assetId: 'N41' })];
  const server = fakeServer({ alarms: [points, signal] });
  const { sync } = await openApp('/alarms', { server });
  await screen.findByText('Signal N41');
  await sync();
  // Each row asks for its asset whenever it is drawn.
  const useAsset = jest.spyOn(assetHooks, 'useAsset');

  server.data.assets = [];
  server.data.alarms = [
    { ...signal, state: 'cleared', updatedAt: new Date().toISOString() },
  ];
  await sync();
  await screen.findByText('Cleared');
  expect(useAsset.mock.calls).toEqual([['N41']]);
});
