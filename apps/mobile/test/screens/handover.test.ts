import { alarmsApi, applyAlarmCommand } from '@fault-tracker/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { durations } from '@/core/theme';

import {
  anAlarm,
  aUser,
  fakeServer,
  minutesAgo,
  openApp,
  press,
  tap,
  type,
} from './support';
import { aGuide } from './support/sample-guide';

const colleague = aUser({ displayName: 'Night Maintainer' });

function after(alarm, command, actor = colleague) {
  const at = minutesAgo(2);
  return applyAlarmCommand(alarm, command, { actor, at, recordedAt: at });
}

const colleaguesAlarm = () => after(anAlarm(), { kind: 'acknowledge' });

const openAlarm = (alarm, data = {}) =>
  openApp(`/alarm/${alarm.id}`, {
    server: fakeServer({
      alarms: [alarm],
      colleagues: [colleague],
      guides: [aGuide()],
      ...data,
    }),
  });

const expectCalls = (server, endpoint, bodies) =>
  waitFor(() =>
    expect(server.callsTo(endpoint).map(({ body }) => body)).toMatchObject(
      bodies,
    ),
  );

test('an alarm is taken over, held and released with a note', async () => {
  const { server } = await openAlarm(colleaguesAlarm());
  expect(screen.queryByRole('button', { name: 'Release' })).toBeNull();
  await tap('Take over');
  await screen.findByText('Take over from Night Maintainer?');
  await press(screen.getAllByRole('button', { name: 'Take over' }).at(-1));
  await screen.findByText('Assigned to you');
  expect(
    screen.getByText(/^Taken over.*before: Night Maintainer/),
  ).toBeVisible();

  await tap('Hold');
  await tap('Put on hold');
  await screen.findByText('Give a reason of up to 500 characters.');
  await type('Reason', 'motor');
  await tap('Waiting for a part', 'radio');
  await tap('7 days', 'radio');
  await tap('Put on hold');
  await screen.findByText(/^On hold until .* Waiting for a part, motor$/);
  await expectCalls(server, alarmsApi.hold, [
    { reason: 'Waiting for a part, motor' },
  ]);
  const [{ body }] = server.callsTo(alarmsApi.hold);
  expect((Date.parse(body.until) - Date.now()) / 3_600_000).toBeCloseTo(
    7 * 24,
    0,
  );

  await tap('Release');
  await type('Note (optional)', 'Motor is in the van');
  await tap('Cancel');
  await tap('Release');
  await screen.findByDisplayValue('Motor is in the van');
  await tap('Release alarm');
  await screen.findByText(/^Your note, .*: Motor is in the van$/);
  expect(screen.getByText(/^Not assigned · Untaken/)).toBeVisible();
  expect(screen.queryByText(/^On hold until/)).toBeNull();
  await expectCalls(server, alarmsApi.release, [
    { note: 'Motor is in the van' },
  ]);
});

test.each([
  ['Start guided fix', 'Work with them', []],
  [/Adjust the rod/, 'Take over', [{}]],
])(
  'on a colleague’s alarm, %s names them first, and offers "%s"',
  async (entry, choice, takes) => {
    const { server } = await openAlarm(colleaguesAlarm());
    await tap(entry);
    await screen.findByText('Night Maintainer has this alarm');
    expect(server.callsTo(alarmsApi.start)).toEqual([]);

    await press(screen.getAllByRole('button', { name: choice }).at(-1));
    await screen.findByRole('heading', { name: 'Is protection in place?' });
    await expectCalls(server, alarmsApi.start, [{}]);
    await expectCalls(server, alarmsApi.take, takes);
  },
);

test('a double tap on Acknowledge does not reach the button that replaces it', async () => {
  await openAlarm(anAlarm(), { guides: [] });
  const acknowledge = await screen.findByRole('button', {
    name: 'Acknowledge',
  });
  await act(() => new Promise((resolve) => setTimeout(resolve)));
  jest.replaceProperty(durations, 'doubleTap', 60_000);
  await press(acknowledge);

  const close = await screen.findByRole('button', { name: 'Close alarm' });
  await act(async () => fireEvent.press(close));
  expect(screen.queryByText('Resolution code')).toBeNull();
});

test('an assign says whom it takes the alarm from, and who is off duty', async () => {
  const resting = aUser({
    displayName: 'Day Maintainer',
    offDutyUntil: minutesAgo(-60),
  });
  await openAlarm(colleaguesAlarm(), {
    user: aUser({ role: 'manager' }),
    colleagues: [colleague, resting],
  });
  await tap('Assign');
  await screen.findByText(/^Assigning takes this alarm from Night Maintainer/);
  expect(screen.getAllByText(/off duty until/)).toHaveLength(1);
  await tap(/off duty until/);
  await screen.findByText(/assignee: Day Maintainer, before: Night Maintainer/);
});

test('a link to the fix of a colleague’s alarm does not skip the question', async () => {
  const alarm = colleaguesAlarm();
  const { server } = await openApp(`/alarm/${alarm.id}/fix`, {
    server: fakeServer({
      alarms: [alarm],
      colleagues: [colleague],
      guides: [aGuide()],
    }),
  });
  await tap('Start guided fix');
  await screen.findByText('Night Maintainer has this alarm');
  expect(server.callsTo(alarmsApi.start)).toEqual([]);
});
