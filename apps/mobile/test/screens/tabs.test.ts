import { screen } from '@testing-library/react-native';

import { durations } from '@/core/theme';

import { openApp, tap } from './support';

test('a tab is built in the background, and stays hidden until it is chosen', async () => {
  jest.replaceProperty(durations, 'buildTab', 0);
  await openApp('/');

  await screen.findByLabelText('Filters', { includeHiddenElements: true });
  expect(screen.queryByLabelText('Filters')).toBeNull();

  await tap('Alarms', 'tab');
  expect(screen.getByLabelText('Filters')).toBeOnTheScreen();
});
