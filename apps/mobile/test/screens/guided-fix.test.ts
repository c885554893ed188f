import { alarmsApi, guidesApi, logbookApi } from '@fault-tracker/contract';
import { act, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import { DeviceEventEmitter } from 'react-native';

import { memoryPorts } from '../support/memory-ports';
import { anAlarm, fakeServer, openApp, press, tap, type } from './support';
import { aGuide } from './support/sample-guide';

jest.mock('expo-clipboard', () => ({
  setStringAsync: jest.fn(async () => true),
}));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => true),
}));

function clockAhead(minutes) {
  const now = () => Date.now() + minutes * 60_000;
  return { wallMs: now, monotonicMs: now };
}

async function openAlarm(page = '/fix', data = {}) {
  const alarm = anAlarm();
  const server = fakeServer({ alarms: [alarm], guides: [aGuide()], ...data });
  const { logbook, user } = server.data;
  const stamp = () => new Date().toISOString();
  server.on(guidesApi.recordOutcome, () => ({ ok: true }));
  const store = (id, content) => {
    if (!logbook.some((entry) => entry.id === id)) {
      const blank = { text: '', photoUrls: [], guidedPath: [] };
      logbook.push({ id, ...blank, authorId: user.id, createdAt: stamp() });
    }
    const entry = logbook.find((one) => one.id === id);
    return Object.assign(entry, content, { updatedAt: stamp() });
  };
  server.on(logbookApi.recordFix, ({ params, body }) => ({
    entry: store(params.id, body),
  }));
  server.on(logbookApi.create, ({ body }) => store(body.id, body));
  const app = await openApp(`/alarm/${alarm.id}${page}`, { server });

  let { disk } = app.ports;
  async function restart(url, minutesLater = 0) {
    // A copy, since a killed app writes nothing more.
    disk = { ...disk, values: new Map(disk.values) };
    await act(async () => screen.unmount());
    const ports = memoryPorts(disk);
    ports.clock = clockAhead(minutesLater);
    server.now = ports.clock.wallMs;
    await openApp(url, { server, signedIn: false, ports });
  }
  const expectPaths = (...paths) =>
    waitFor(() =>
      expect(logbook.map(({ guidedPath }) => guidedPath)).toEqual(paths),
    );
  return { ...app, alarm, restart, expectPaths };
}

async function answer(...names) {
  for (const name of names) await tap(name);
}

async function enter(reading) {
  // The field is there before its step takes taps.
  await press(await screen.findByLabelText('Reading in V'));
  await type('Reading in V', reading);
}

const heading = (name) => screen.findByRole('heading', { name });
const PROTECTED = 'Is protection in place? · Confirmed';

test('a reading, a failed action and a shortcut end in one entry and a filled-in close', async () => {
  const { server, alarm, expectPaths } = await openAlarm();
  await answer('Yes', 'No', 'Next');
  await screen.findByText(/^Enter the reading as a number/);
  await screen.findByText('Expected at least 45 V.');
  await enter('1,200');
  await answer('Next');
  await screen.findByText(/^This comma could mark thousands/);
  await enter('38,5');
  await answer('Change sign');
  await screen.findByText('Below the expected range');
  await answer('Next', 'Not fixed', /Adjust the rod/);

  await heading('Is protection in place?');
  await answer('Yes');
  await heading('Is the machine isolated?');
  await answer('Yes', 'Fixed and tested');
  await screen.findByDisplayValue(
    'Carried out the action “Adjust the rod”. The fault was fixed and tested.',
  );
  await tap('Close alarm');

  const guidedPath = [
    PROTECTED,
    'Does the motor run? · No',
    'Measure the feed · -38.5 V (Low)',
    'Repair the cable · Not fixed',
    PROTECTED,
    'Is the machine isolated? · Confirmed',
    'Adjust the rod · Fixed and tested',
  ];
  await expectPaths(guidedPath);
  await waitFor(() =>
    expect(alarm.events.at(-1)).toMatchObject({
      resolutionCode: 'ADJUSTED',
      guidedPath,
    }),
  );
  expect(server.callsTo(alarmsApi.start)).toHaveLength(1);
  expect(
    server
      .callsTo(guidesApi.recordOutcome)
      .map(({ body }) => [body.actionId, body.fixed]),
  ).toEqual([
    ['cable', false],
    ['rod', true],
  ]);
});

test("the alarm's history counts the steps that the entry has now", async () => {
  const { server, alarm, sync, expectPaths } = await openAlarm();
  await answer('Yes', 'No', 'Escalate', 'Back');
  await expectPaths([
    PROTECTED,
    'Does the motor run? · No',
    'Escalated to support',
  ]);
  const [{ id: entryId }] = server.data.logbook;
  const at = new Date(Date.now() + 1000).toISOString();
  const firstVersion = { kind: 'logged', entryId, guidedSteps: 1 };
  alarm.events.push({ ...firstVersion, at, recordedAt: at, actorId: null });
  alarm.updatedAt = at;
  await sync();
  await act(async () => router.push(`/alarm/${alarm.id}`));
  await screen.findByText(/, 3 steps$/);
});

test('the keyboard leaves room for the reading and for Next', async () => {
  await openAlarm();
  await answer('Yes', 'No');
  await screen.findByText('Show 2 earlier steps');
  const endCoordinates = { screenX: 0, screenY: 500, width: 390, height: 300 };
  await act(async () =>
    DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates }),
  );

  expect(screen.getByLabelText('Reading in V').props.inputMode).toBe('decimal');
  expect(screen.getByRole('button', { name: 'Next' })).toBeVisible();
  expect(screen.queryByText('Show 2 earlier steps')).toBeNull();
  expect(screen.queryByRole('button', { name: 'Escalate' })).toBeNull();
  await act(async () => DeviceEventEmitter.emit('keyboardDidHide'));
  expect(screen.getByRole('button', { name: 'Escalate' })).toBeVisible();
});

test('a fix resumes with the guide it began with, and asks for safety after 15 minutes', async () => {
  const { server, ports, sync, alarm, restart } = await openAlarm();
  await answer('Yes', 'No');
  await enter('12');
  server.data.guides = [aGuide(2, 'A new question?')];
  await sync();
  const isOnDisk = (text) =>
    [...ports.disk.values.values()].some((value) => value.includes(text));
  await waitFor(() => expect(isOnDisk('A new question?')).toBe(true));
  server.isReachable = false;

  await restart('/', 14);
  await tap(/Resume guided fix/);
  await screen.findByDisplayValue('12');

  await restart(`/alarm/${alarm.id}/fix`, 16);
  await heading('Is protection in place?');
  await screen.findByText(/Confirm that this still holds/);
  await answer('Yes', 'Previous step');
  await heading('Does the motor run?');
  await screen.findByText('Available online only');
});

test('a change of the guide is told, and the fix can start again with it', async () => {
  const { server, sync, expectPaths } = await openAlarm();
  await answer('Yes');
  server.data.guides = [aGuide(2, 'A new question?')];
  await sync();
  await screen.findByText(/^This guide has changed since you began/);
  await heading('Does the motor run?');
  await answer('Use the new guide', 'Start again');
  await heading('Is protection in place?');
  await answer('Yes');
  await heading('A new question?');
  await expectPaths([PROTECTED]);
});

test('a repair that took 20 minutes is reported without a confirmation', async () => {
  const { alarm, restart, expectPaths } = await openAlarm();
  await answer('Yes', 'Yes', 'Yes');
  await screen.findByText('Adjust the rod, then test.');

  await restart(`/alarm/${alarm.id}/fix`, 20);
  await answer('Show the instructions', 'Yes');
  await heading('Is the machine isolated?');
  await answer('No');
  await heading('Adjust the rod');
  expect(screen.queryByText('Adjust the rod, then test.')).toBeNull();
  await answer('Not fixed');
  await expectPaths([
    PROTECTED,
    'Does the motor run? · Yes',
    'Is the machine isolated? · Confirmed',
    'Resumed after a break',
    PROTECTED,
    'Adjust the rod · Not fixed',
  ]);
});

test('a step shows its kept picture offline, and takes a photo for the logbook', async () => {
  const guide = aGuide();
  guide.nodes[0].mediaUrl = 'https://example.test/lookout.png';
  const { server, ports, alarm, restart } = await openAlarm('', {
    guides: [guide],
  });
  await waitFor(() =>
    expect([...ports.disk.values.keys()].join()).toMatch(/cache\/manifest/),
  );
  await waitFor(() =>
    expect([...ports.disk.values.keys()].join()).toMatch(/lookout\.png/),
  );
  server.isReachable = false;

  await restart(`/alarm/${alarm.id}/fix`);
  await screen.findByLabelText('Picture for this step');
  await answer('Take a photo');
  await screen.findByText('The photo is in the logbook');
  await answer('No, escalate');
  await screen.findByText(/^The managers have not been told yet/);
});

test('Alarm Detail lists the actions best first, and opens one behind its safety steps', async () => {
  await openAlarm('');
  const titles = await screen.findAllByText(
    /^(Adjust the rod|Repair the cable)$/,
  );
  expect(titles.map(({ props }) => props.children)).toEqual([
    'Adjust the rod',
    'Repair the cable',
  ]);

  await tap(/Adjust the rod/);
  await heading('Is protection in place?');
  await answer('Yes', 'No, escalate');
  await heading('Escalate – contact support');

  await answer('Back');
  await screen.findByRole('button', { name: 'Resume guided fix' });
  expect(screen.queryByRole('button', { name: /Repair the cable/ })).toBeNull();
});

test("a colleague's close leaves the step on screen, and the path is logged once", async () => {
  const { alarm, sync, restart, expectPaths } = await openAlarm();
  await answer('Yes');
  const closedAt = new Date(Date.now() + 1000).toISOString();
  Object.assign(alarm, {
    state: 'closed',
    closedAt,
    updatedAt: closedAt,
    resolutionCode: 'RESET',
  });
  await sync();
  await screen.findByText('The alarm has been closed.');
  await answer('No');
  await answer('Back');

  await expectPaths([PROTECTED, 'Does the motor run? · No']);
  await restart(`/alarm/${alarm.id}/fix`);
  await heading('This alarm is closed');
  await expectPaths([PROTECTED, 'Does the motor run? · No']);
});

test('a full disk is told, and what was answered is logged once there is room', async () => {
  const { ports, expectPaths } = await openAlarm();
  await heading('Is protection in place?');
  ports.disk.capacity = 0;
  await answer('Yes');
  await screen.findByText('Your progress was not saved');

  ports.disk.capacity = Infinity;
  await answer('Escalate');
  await expectPaths([PROTECTED, 'Escalated to support']);
});

test('an escalation writes the e-mail, and the contact is noted', async () => {
  const { alarm } = await openAlarm();
  await answer('Yes', 'No');
  await enter('45');
  await answer('Next', 'E-mail support');

  const link = jest.mocked(openURL).mock.lastCall[0];
  expect(link).toMatch(/^mailto:support@example\.test\?/);
  for (const part of [
    'Alarm: K7M2PX94QD',
    'Asset: Points 214A',
    'Place: North · Coast line · East Jn · km 12.480 · left',
    'Fault: PTS-NO-DET',
    '3. Measure the feed · 45 V (Normal)',
  ]) {
    expect(decodeURIComponent(link)).toContain(part);
  }
  await waitFor(() =>
    expect(alarm.events.at(-1)).toMatchObject({
      kind: 'support_contacted',
      channel: 'email',
    }),
  );

  await answer('End fix', 'End guided fix');
  await screen.findByRole('button', { name: 'Start guided fix' });
});

test('with no guide support is offered, and with no dialler the number to copy', async () => {
  const { server } = await openAlarm('', { guides: [] });
  await screen.findByText('No guide for PTS-NO-DET');
  jest.mocked(openURL).mockRejectedValueOnce(new Error('No handler'));
  await answer(/Ask support/, 'Call support');

  expect(openURL).toHaveBeenLastCalledWith('tel:+442079460018');
  await screen.findByText('This device cannot dial the number');
  await tap('Copy');
  expect(setStringAsync).toHaveBeenLastCalledWith('+44 20 7946 0018');
  expect(server.callsTo(alarmsApi.contact_support)).toEqual([]);
});

test('with no contact set, support says who can set one', async () => {
  const contacts = [{ label: 'Signaller', phone: '020 7946 0021 ext. 12' }];
  const orgConfig = { supportPhone: '', supportEmail: '', contacts };
  await openApp('/support', { server: fakeServer({ orgConfig }) });
  await screen.findByText(/administrator can add one in the console/);
  expect(screen.queryByRole('button', { name: 'Call support' })).toBeNull();
  await tap(/Signaller/);
  expect(openURL).toHaveBeenLastCalledWith('tel:02079460021,12');
});
