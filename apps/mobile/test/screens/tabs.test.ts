import { screen } from '@testing-library/react-native';

import { durations } from '@/core/theme';

import { openApp, tap } from './support';

const hidden = { includeHiddenElements: true };

test('tabs are built in the background, but the map waits for its first visit', async () => {
  jest.replaceProperty(durations, 'buildTab', 0);
  await openApp('/');

  await screen.findByLabelText('Filters', hidden);
  await screen.findByLabelText('Show the whole network', hidden);
  expect(screen.queryByLabelText('Filters')).toBeNull();
  expect(screen.queryByTestId('native-map', hidden)).toBeNull();

  await tap('Alarms', 'tab');
  expect(screen.getByLabelText('Filters')).toBeOnTheScreen();
  await tap('Map', 'tab');
  expect(screen.getByTestId('native-map')).toBeOnTheScreen();
});
