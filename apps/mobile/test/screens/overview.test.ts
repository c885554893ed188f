import { screen } from '@testing-library/react-native';

import {
  aClosedAlarm,
  anAlarm,
  aUser,
  fakeServer,
  minutesAgo,
  openApp,
  tap,
} from './support';

test('a count opens the alarms that it counts', async () => {
  const alarms = [
    anAlarm(),
    anAlarm({ assetId: 'N41', severity: 'major' }),
    aClosedAlarm(1, { clearedAt: null }),
    aClosedAlarm(2),
    // The same fault, closed once more, counts once.
    aClosedAlarm(3, { clearedAt: null, faultCode: 'pts-no-det' }),
  ];
  await openApp('/', { server: fakeServer({ alarms }) });
  await tap('1 Major');
  await screen.findByRole('button', { name: 'Remove filter: Major' });
  await screen.findByText('Signal N41');
  expect(screen.queryByText('Points 214A')).toBeNull();

  await tap('Overview', 'tab');
  await tap('Closed, still failing: 1');
  expect(await screen.findAllByText('Points 214A')).toHaveLength(1);
});

test('a silent feed does not look like health', async () => {
  const feed = {
    lastContactAt: minutesAgo(30),
    silent: true,
    silentKeys: ['Depot'],
    rejectedCount: 2,
  };
  await openApp('/', {
    server: fakeServer({ feed, user: aUser({ role: 'manager' }) }),
  });
  await screen.findByText('No active alarms');
  expect(screen.getByText(/No word from monitoring since/)).toBeVisible();
  expect(screen.getByText(/Silent: Depot/)).toBeVisible();
  expect(screen.getByText(/2 monitoring events were rejected/)).toBeVisible();
});

test('an administrator without assets is led to add them, in their language', async () => {
  await openApp('/', {
    server: fakeServer({
      assets: [],
      user: aUser({ admin: true, language: 'de-CH' }),
    }),
  });
  expect(
    await screen.findByRole('button', { name: 'Anlagen hinzufügen' }),
  ).toBeVisible();
});
