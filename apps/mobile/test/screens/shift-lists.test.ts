import { alarmsApi } from '@fault-tracker/contract';
import { screen, waitFor } from '@testing-library/react-native';

import {
  aClosedAlarm,
  anAlarm,
  aUser,
  fakeServer,
  minutesAgo,
  openApp,
  tap,
  type,
} from './support';

const user = aUser();
const colleague = aUser({ displayName: 'Night Maintainer' });
const takenBy = ({ id }) => ({
  state: 'acknowledged',
  acknowledgedAt: minutesAgo(1),
  assigneeId: id,
});
const raised = (faultCode, minutes, values = {}) =>
  anAlarm({ faultCode, raisedAt: minutesAgo(minutes), ...values });

const row = (name) => screen.findByRole('button', { name });

const listedCodes = () =>
  screen
    .getAllByText(/· CODE-\w+$/)
    .map(({ props }) => props.children.props.children[1].slice(8));

test('Overview and Alarms say what is untaken and what is yours, in that order', async () => {
  const held = raised('CODE-HELD', 100, takenBy(user));
  held.events.push({
    ...held.events[0],
    kind: 'held',
    reason: 'Part',
    until: minutesAgo(-60),
  });
  const alarms = [
    raised('CODE-CLEARED', 1, {
      state: 'cleared',
      clearedAt: minutesAgo(0),
      occurrences: 12,
    }),
    held,
    raised('CODE-TAKEN', 200, takenBy(colleague)),
    raised('CODE-UNTAKEN', 481, { severity: 'major', assetId: 'N41' }),
  ];
  await openApp('/', {
    server: fakeServer({ user, alarms, colleagues: [colleague] }),
  });
  await screen.findByRole('heading', { name: 'Yours' });
  await tap(/^1 untaken alarm\. Longest wait: 8 h/);
  await screen.findByText('1 of 4 current alarms');
  expect(await row(/Signal N41/)).toHaveTextContent(
    /West Halt.*Raised.*Untaken 8 h/,
  );

  await tap('Mine', 'radio');
  expect(await row(/CODE-HELD/)).toHaveTextContent(/On hold.*You/);
  expect(listedCodes()).toEqual(['HELD']);

  await tap('All', 'radio');
  await screen.findByText('4 current alarms');
  expect(await row(/CODE-TAKEN/)).toHaveTextContent(
    /East Jn.*Night Maintainer/,
  );
  expect(await row(/CODE-CLEARED/)).toHaveTextContent(/×12/);
});

test('alarms raised together name each other, and are acknowledged and closed together', async () => {
  const together = [
    raised('CODE-B', 9),
    raised('CODE-A', 10),
    raised('CODE-C', 8, takenBy(colleague)),
  ];
  const apart = [
    raised('CODE-LATER', 2),
    raised('CODE-ELSEWHERE', 9, { assetId: 'N41' }),
  ];
  const logbook = together.slice(0, 2).map(({ id, assetId, faultCode }) => ({
    id,
    assetId,
    alarmId: id,
    authorId: user.id,
    text: '',
    photoUrls: [],
    guidedPath: [`Tried on ${faultCode}`],
    createdAt: minutesAgo(1),
    updatedAt: minutesAgo(1),
  }));
  const server = fakeServer({
    user,
    logbook,
    alarms: [...together, ...apart],
    colleagues: [colleague],
  });
  await openApp(`/alarm/${together[0].id}`, { server });
  await tap('2 more at East Jn');
  await screen.findByText('3 alarms, earliest first');
  expect(listedCodes()).toEqual(['A', 'B', 'C']);

  await tap('Select all');
  await tap('Acknowledge 2');
  await tap('Close 3');
  await screen.findByText('Monitoring still reports 3 of these faults.');
  await screen.findByText('Colleagues have 1 of these alarms.');
  await tap('Cancel');
  await tap(/CODE-C/, 'checkbox');
  await tap('Close 2');
  await tap('Reset', 'radio');
  await type('Note (optional)', 'Feeder tripped');
  await tap('Close 2 alarms');
  await screen.findByText('2 alarms closed');

  const closed = {
    state: 'closed',
    assigneeId: user.id,
    resolutionCode: 'RESET',
    resolutionNote: 'Feeder tripped',
  };
  await waitFor(() =>
    expect(server.data.alarms).toMatchObject([
      closed,
      closed,
      { state: 'acknowledged' },
      { state: 'raised' },
      { state: 'raised' },
    ]),
  );
  expect(
    together.slice(0, 2).map(({ events }) => events.at(-1).guidedPath),
  ).toEqual([['Tried on CODE-B'], ['Tried on CODE-A']]);
});

test('Historic shows its list before the figures of its filter arrive', async () => {
  const server = fakeServer({ alarms: [aClosedAlarm(1)] });
  let answer;
  server.on(
    alarmsApi.summary,
    () => new Promise((resolve) => (answer = resolve)),
  );
  await openApp('/alarms?view=historic&severity=critical', { server });
  await screen.findByText('Points 214A');
  await waitFor(() =>
    expect(server.callsTo(alarmsApi.summary)).toMatchObject([
      { query: { state: 'historic', severity: 'critical' } },
    ]),
  );

  answer({ count: 10_000, mttrHours: 1.5, isCutShort: true });
  await screen.findByText('10,000+ closed alarms');
  expect(screen.getByText('1 h 30 min')).toBeVisible();
});

test("Overview's longest wait leaves out info alarms", async () => {
  const alarms = [
    raised('CODE-INFO', 481, { severity: 'info' }),
    raised('CODE-MINOR', 121, { severity: 'minor' }),
  ];
  await openApp('/', { server: fakeServer({ user, alarms }) });
  await row(/^2 untaken alarms\. Longest wait: 2 h/);
});
