import { alarmsApi } from '@fault-tracker/contract';
import { screen, waitFor } from '@testing-library/react-native';

import {
  aClosedAlarm,
  anAlarm,
  aUser,
  fakeServer,
  openApp,
  press,
  problem,
  tap,
  type,
} from './support';

const openAlarm = (alarm, data = {}) =>
  openApp(`/alarm/${alarm.id}`, {
    server: fakeServer({ alarms: [alarm], ...data }),
  });

const submitClose = async () => {
  await screen.findByText('Resolution code');
  const buttons = screen.getAllByRole('button', { name: 'Close alarm' });
  await press(buttons[0]);
};

test('without signal it is acknowledged and closed, and marked as queued', async () => {
  const { server } = await openAlarm(anAlarm());
  await screen.findByText('East Jn · km 12.480 · left');
  expect(screen.queryByRole('button', { name: 'Assign' })).toBeNull();
  server.isReachable = false;

  await tap('Acknowledge');
  await screen.findByText('Assigned to you');
  await tap('Close alarm');
  await screen.findByText(/Monitoring still reports this fault/);
  await submitClose();
  await screen.findByText('Choose a resolution code.');

  await tap('Adjusted', 'radio');
  await type('Note (optional)', 'Detection rod');
  await submitClose();
  await screen.findByText('Adjusted, closed in 4 min');
  expect(screen.getByText('Detection rod')).toBeVisible();
  // Once on the alarm, and once on each of its two new events.
  expect(screen.getAllByText('Queued')).toHaveLength(3);
});

test('a repeated fault says how it was fixed last', async () => {
  const alarm = anAlarm();
  const earlier = [
    aClosedAlarm(9.5, { resolutionNote: 'Rod adjusted' }),
    aClosedAlarm(20),
    aClosedAlarm(3, { faultCode: 'PTS-SLOW' }),
  ];
  await openAlarm(alarm, { alarms: [alarm, ...earlier] });
  expect(
    await screen.findByText(
      '3rd time in 30 days. Last fixed 9 days ago: Rod adjusted',
    ),
  ).toBeVisible();
});

test('a manager assigns it', async () => {
  const colleague = aUser({ displayName: 'Night Maintainer' });
  const { server } = await openAlarm(anAlarm(), {
    user: aUser({ role: 'manager' }),
    colleagues: [colleague],
  });
  await tap('Assign');
  await tap(/Night Maintainer/);
  await screen.findByText(/^Assigned to Night Maintainer/);
  await waitFor(() =>
    expect(server.callsTo(alarmsApi.assign)).toMatchObject([
      { body: { assigneeId: colleague.id } },
    ]),
  );
});

test('an alarm that is not in the replica is fetched', async () => {
  const old = aClosedAlarm(80);
  const server = fakeServer();
  server.on(alarmsApi.get, () => Promise.reject(problem('not_found')));
  await openApp(`/alarm/${old.id}`, { server });
  await screen.findByText('This alarm could not be opened');

  server.on(alarmsApi.get, () => old);
  await tap('Try again');
  expect(await screen.findByText('Adjusted, closed in 47 min')).toBeVisible();
});

test('a malformed link says so, and leads to the list', async () => {
  await openApp('/alarm/cut-sho');
  await screen.findByText('This link leads to no alarm');
  await tap('Go to Alarms');
  expect(await screen.findByText('No active alarms')).toBeVisible();
});

test('after midnight, the times of the day before gain their date', async () => {
  const evening = new Date(2027, 0, 5, 23, 50).getTime();
  let now = evening;
  const alarm = anAlarm({ raisedAt: new Date(evening).toISOString() });
  const server = fakeServer({ alarms: [alarm] });
  server.now = () => now;
  const { sync } = await openApp(`/alarm/${alarm.id}`, { server });
  await screen.findByText('Raised · 23:50');

  now += 20 * 60_000;
  await sync();
  expect(await screen.findByText('Raised · 5 Jan, 23:50')).toBeVisible();
});

test('a manager clears a fault that monitoring will never clear', async () => {
  const alarm = aClosedAlarm(1, { clearedAt: null });
  alarm.events = [{ ...anAlarm().events[0], doubtfulTime: true }];
  const user = aUser({ role: 'manager' });
  const { server } = await openAlarm(alarm, { user });
  await screen.findByText(/monitoring’s time was doubtful/);
  server.isReachable = false;

  await tap('Clear by hand');
  await tap('Clear fault');
  await screen.findByText(/Give a reason/);
  await type('Reason', 'Sensor removed');
  await tap('Clear fault');
  await screen.findByText(/you, Sensor removed/);
  expect(screen.queryByText(/Monitoring still reports/)).toBeNull();
});
