import { randomUUID } from 'node:crypto';

import { alarmsApi, logbookApi } from '@fault-tracker/contract';
import { act, screen, waitFor } from '@testing-library/react-native';

import {
  anAlarm,
  aUser,
  fakeServer,
  minutesAgo,
  openApp,
  problem,
  tap,
  type,
} from './support';

const anEntry = (author, text, minutes = 5, more = {}) => ({
  id: randomUUID(),
  assetId: 'P214A',
  alarmId: null,
  authorId: author.id,
  text,
  photoUrls: [],
  guidedPath: [],
  createdAt: minutesAgo(minutes),
  updatedAt: minutesAgo(minutes),
  ...more,
});

test('an entry needs text, keeps its draft, and is shown as queued', async () => {
  await openApp('/logbook?assetId=P214A');
  await screen.findByText('No logbook entries yet');
  await tap('Add entry');
  await tap('Save');
  await screen.findByText('Write between 1 and 4,000 characters.');

  await type('Note', 'Rod adjusted');
  await tap('Camera');
  await screen.findByText('1 of 5 photos');
  await tap('Back');
  await tap('Add entry');
  await screen.findByText('This is the draft you left unsaved.');
  await tap('Save');

  await screen.findByText('Queued');
  expect(screen.getByText('Rod adjusted')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Photo 1 of 1' }),
  ).toBeOnTheScreen();
});

test('a photo removed meanwhile stays removed, and a bad file costs no other', async () => {
  const { ports } = await openApp('/logbook/edit?assetId=P214A');
  await tap('Camera');
  await screen.findByText('1 of 5 photos');
  const { shrink } = ports.photoPicker;
  let finishPicking;
  ports.photoPicker.pick = () =>
    new Promise((resolve) => (finishPicking = resolve));
  ports.photoPicker.shrink = (uri) =>
    uri === 'bad' ? Promise.reject(new Error('Unreadable')) : shrink(uri);

  await tap('Library');
  await tap('Remove photo 1');
  await act(async () => finishPicking(['good', 'bad', 'good too']));
  await screen.findByRole('button', { name: 'Photo 2 of 2' });
  expect(screen.getByRole('alert')).toBeOnTheScreen();
});

test("a guided fix's record is shown beside its author's note, which may be empty", async () => {
  const user = aUser();
  const entry = anEntry(user, 'Rod bent', 5, {
    guidedPath: ['Adjust the rod · Not fixed'],
    guidedFix: {
      faultCode: 'PTS-NO-DET',
      result: 'escalated',
      lineKinds: ['failed'],
    },
  });
  await openApp(`/logbook/edit?entryId=${entry.id}`, {
    server: fakeServer({ user, logbook: [entry] }),
  });
  await screen.findByText('Guided fix · PTS-NO-DET');
  await screen.findByDisplayValue('Rod bent');
  await type('Note', '');
  await tap('Save');
  await screen.findByText('No active alarms');
});

test('only an own entry of the last 24 hours can be changed', async () => {
  const [user, colleague] = [aUser(), aUser({ displayName: 'Night Shift' })];
  const logbook = [
    anEntry(user, 'Mine, new'),
    anEntry(user, 'Mine, old', 25 * 60),
    anEntry(colleague, 'Theirs', 5, { guidedPath: ['Motor runs · Yes'] }),
  ];
  const server = fakeServer({ user, colleagues: [colleague], logbook });
  await openApp('/logbook?assetId=P214A', { server });
  await screen.findByText('Motor runs');

  await tap(/^Edit the entry/);
  await tap('Delete entry');
  await tap('Delete');

  await screen.findByText('Mine, old');
  expect(screen.queryByText('Mine, new')).toBeNull();
  expect(screen.queryByRole('button', { name: /^Edit the entry/ })).toBeNull();
});

test('a manager reads all entries', async () => {
  const server = fakeServer({ user: aUser({ role: 'manager' }) });
  const items = [anEntry(aUser(), 'From the server')];
  server.on(logbookApi.list, ({ query }) => ({
    items: query.authorId ? [] : items,
    nextCursor: null,
  }));
  await openApp('/logbook', { server });

  await tap(/Written by/);
  await tap('All entries');

  expect(await screen.findByText('From the server')).toBeOnTheScreen();
});

test('the offline bar opens the unsent work, which is discarded only after a question', async () => {
  const alarm = anAlarm();
  const { server, sync } = await openApp(`/alarm/${alarm.id}`, {
    server: fakeServer({ alarms: [alarm] }),
  });
  await screen.findByText(alarm.description);
  server.isReachable = false;
  await sync();
  await screen.findByText(/^Offline – data as of \d\d:\d\d$/);
  await tap('Acknowledge');

  await tap(/1 queued/);
  await screen.findByText('Waiting for a connection');
  await tap('Discard');
  await screen.findByText('Discard this unsent work?');
  await tap('Cancel');

  expect(screen.getByText('Acknowledgement')).toBeOnTheScreen();
});

test('a conflict says who did what', async () => {
  const alarm = anAlarm();
  const server = fakeServer({ alarms: [alarm] });
  const at = minutesAgo(0);
  const current = {
    ...alarm,
    state: 'acknowledged',
    acknowledgedAt: at,
    updatedAt: at,
  };
  const changedBy = {
    kind: 'acknowledged',
    userId: randomUUID(),
    displayName: 'Night Shift',
    at,
  };
  server.on(alarmsApi.acknowledge, () =>
    Promise.reject(problem('conflict', { current, changedBy })),
  );
  await openApp(`/alarm/${alarm.id}`, { server });

  await tap('Acknowledge');

  await screen.findByText(/^Night Shift acknowledged this alarm first/);
  expect(screen.getByText('1 refused')).toBeOnTheScreen();
  await tap('Dismiss');
  await waitFor(() => expect(screen.queryByText('1 refused')).toBeNull());
});

test('signing out warns of unsent work', async () => {
  await openApp('/logbook/edit?assetId=P214A');
  await type('Note', 'Not sent yet');
  await tap('Save');
  await tap('More', 'tab');

  await tap('Sign out');

  expect(
    await screen.findByText(/^1 change is not sent yet/),
  ).toBeOnTheScreen();
});
