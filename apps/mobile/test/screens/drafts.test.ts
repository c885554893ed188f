import { act, screen, waitFor, within } from '@testing-library/react-native';

import { accountKey } from '@/core/storage/keys';
import { useOrigin } from '@/features/feedback/presentation/use-open-feedback';

import {
  anAlarm,
  fakeServer,
  minutesAgo,
  openApp,
  pickAsset,
  press,
  restartApp,
  tap,
  type,
} from './support';

const storedAt = ({ ports }, part) =>
  [...ports.disk.values]
    .filter(([key]) => key.includes(part))
    .map(([, text]) => JSON.parse(text).value);

/** The fake server takes none of these writes, so they stay in the queue. */
const expectQueuedOnce = (app, command) =>
  waitFor(() => {
    expect(storedAt(app, 'queue/')).toMatchObject([{ command }]);
    expect(storedAt(app, '-draft/')).toEqual([]);
  });

test('a close survives a restart, and its note a close by someone else', async () => {
  const alarm = anAlarm({ state: 'acknowledged' });
  const path = `/alarm/${alarm.id}`;
  const app = await openApp(path, { server: fakeServer({ alarms: [alarm] }) });
  await tap('Close alarm');
  await tap('Adjusted', 'radio');
  await type('Note (optional)', 'Detection rod');

  await restartApp(path, app);
  await tap('Close alarm');
  await screen.findByDisplayValue('Detection rod');
  expect(screen.getByRole('radio', { name: 'Adjusted' })).toBeChecked();
  await tap('Cancel');

  const closedAt = minutesAgo(0);
  app.server.data.alarms = [
    { ...alarm, state: 'closed', closedAt, updatedAt: closedAt },
  ];
  await app.sync();
  await tap('Save in the logbook');
  await expectQueuedOnce(app, {
    kind: 'create_entry',
    alarmId: alarm.id,
    text: 'Detection rod',
  });
});

test('a report begun from an asset is found again from Alarms', async () => {
  const app = await openApp('/report-fault?assetId=N41');
  await tap('Major', 'radio');
  await type('What is wrong?', 'Lens cracked');

  await restartApp('/report-fault', app);
  await tap('Send report');

  await expectQueuedOnce(app, {
    kind: 'report',
    assetId: 'N41',
    severity: 'major',
    description: 'Lens cracked',
  });
});

test('a report belongs to the asset that it names, wherever it was begun', async () => {
  const app = await openApp('/report-fault?assetId=N41');
  await type('What is wrong?', 'Rod bent');
  await pickAsset('214A');

  await restartApp('/report-fault?assetId=N41', app);
  expect(await screen.findByLabelText('What is wrong?')).toHaveDisplayValue('');
  await type('What is wrong?', 'Lens cracked');

  await restartApp('/report-fault?assetId=P214A', app);
  await screen.findByDisplayValue('Rod bent');
});

test.each([
  ['The list jumps when I scroll, at night', '/alarms'],
  ['The map stays empty', '/map'],
])('feedback "%s" over a kept draft is filed under %s', async (text, filed) => {
  const label = 'What happened, or what would help?';
  const app = await openApp('/more');
  const writeOn = async (origin, words) => {
    await restartApp('/feedback', app);
    await act(async () => useOrigin.setState({ screen: origin }));
    await type(label, words);
  };
  await writeOn('/alarms', 'The list jumps when I scroll');
  await writeOn('/map', text);
  await screen.findByText(new RegExp(`screen ${filed}$`));

  await restartApp('/feedback', app);
  await tap('Send feedback');
  await expectQueuedOnce(app, { kind: 'feedback', text, screen: filed });
});

test('feedback survives a restart', async () => {
  const app = await openApp('/feedback');
  await tap('Suggestion', 'radio');
  await type('What happened, or what would help?', 'Larger buttons, please');

  await restartApp('/feedback', app);
  await tap('Send feedback');

  await expectQueuedOnce(app, {
    kind: 'feedback',
    type: 'suggestion',
    text: 'Larger buttons, please',
  });
});

test('an edit left until its 24 hours are over becomes a new entry', async () => {
  const server = fakeServer();
  const createdAt = minutesAgo(25 * 60);
  const entry = {
    id: crypto.randomUUID(),
    assetId: 'P214A',
    alarmId: null,
    authorId: server.data.user.id,
    text: 'Rod',
    photoUrls: [],
    guidedPath: [],
    createdAt,
    updatedAt: createdAt,
  };
  server.data.logbook = [entry];
  const app = await openApp(`/logbook/edit?entryId=${entry.id}`, { server });
  await type('Note', 'Rod and lock adjusted');

  await restartApp('/logbook', app);
  await tap(/Rod and lock adjusted/);
  await screen.findByText(/will be saved as a new one/);
  await tap('Save');

  await expectQueuedOnce(app, {
    kind: 'create_entry',
    assetId: 'P214A',
    text: 'Rod and lock adjusted',
  });
});

test('a queue record that cannot be read is pointed out until it is discarded', async () => {
  const app = await openApp('/');
  const { values } = app.ports.disk;
  const account = accountKey({
    serverUrl: app.ports.defaultServerUrl,
    userId: app.server.data.user.id,
  });
  const key = `queue/${account}damaged`;
  values.set(key, '{"vers');

  await restartApp('/', app);
  await tap(/Needs your attention/);
  await screen.findByText(/1 change cannot be read/);
  expect(screen.queryByText('Everything is sent')).toBeNull();
  await tap('Discard');
  const question = within(
    await screen.findByLabelText('Discard this unsent work?'),
  );
  await press(question.getByRole('button', { name: 'Discard' }));
  await screen.findByText('Everything is sent');
  expect(values.has(key)).toBe(false);
});
