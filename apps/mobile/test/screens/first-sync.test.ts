import { act, screen } from '@testing-library/react-native';

import { anAlarm, fakeServer, openApp, tap, type } from './support';

test('a first sync shows alarms at once, and counts only what it knows', async () => {
  const server = fakeServer();
  const answer = server.holdSync();
  await openApp('/', { server, signedIn: false });
  await type('E-mail', 'maintainer@example.test');
  await type('Password', 'password');
  await tap('Sign in');

  const alarms = [anAlarm()];
  await act(() => answer({ hasMore: true, hasAllAlarms: false, alarms }));
  await screen.findByText('Most urgent so far');
  expect(screen.getByText('Points 214A')).toBeVisible();
  expect(screen.queryByText(/Active alarms|untaken/)).toBeNull();
  await tap('Alarms', 'tab');
  await screen.findByText('Not all loaded yet');
  expect(screen.getByRole('button', { name: /Points 214A/ })).toBeVisible();
  await tap('Mine', 'radio');
  await screen.findByText('Loading');

  await act(() => answer({ hasMore: true }));
  await screen.findByText('0 of 1 current alarm');
  await tap('Assets', 'tab');
  await screen.findByText('Loading');
  expect(screen.queryByText(/\d+ assets/)).toBeNull();
  await tap('Overview', 'tab');
  await screen.findByRole('button', { name: '1 Critical' });
  expect(screen.queryByText(/^(Equipment|Synced)/)).toBeNull();

  await tap(/Points 214A/);
  await screen.findByText('Loading');
  expect(screen.queryByText(/No guide/)).toBeNull();

  await act(() => answer());
  await screen.findByText(/No guide/);
  await tap('Back');
  await screen.findByText('Equipment');
  expect(screen.getByText(/^Synced/)).toBeVisible();
});
