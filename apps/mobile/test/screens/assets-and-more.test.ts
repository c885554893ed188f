import { accountsApi, feedbackApi } from '@fault-tracker/contract';
import { screen, waitFor } from '@testing-library/react-native';

import { anAlarm, aUser, fakeServer, openApp, tap, type } from './support';

const manual = (id, language, title) => ({
  id,
  assetType: 'points',
  kind: 'pdf',
  url: 'https://manuals.example/points.pdf',
  language,
  title,
});

test('the tree leads to an asset with its alarms', async () => {
  await openApp('/equipment', { server: fakeServer({ alarms: [anAlarm()] }) });

  await tap(/East Jn/);
  await tap(/Points 214A/);

  expect(await screen.findByText('No detection in reverse')).toBeTruthy();
  expect(screen.getByText('Points Analysis')).toBeTruthy();
});

test('an equipment count leads to the assets of that status, and back to the tree', async () => {
  await openApp('/alarms?assetStatus=ok');

  await tap(/Show the assets with this status/);
  expect(await screen.findByText('Signal N41')).toBeTruthy();
  expect(screen.queryByText('Region')).toBeNull();

  await tap('Remove filter: OK');
  expect(await screen.findByText('Region')).toBeTruthy();
});

test('an unknown address offers the way to Overview', async () => {
  await openApp('/no-such-page');

  await tap('Go to Overview');

  expect(await screen.findByText('Active alarms')).toBeTruthy();
});

test('an organisation without assets is told so', async () => {
  await openApp('/equipment', { server: fakeServer({ assets: [] }) });

  expect(
    await screen.findByText('No assets configured for your organisation'),
  ).toBeTruthy();
});

test("documents list the user's language first, and need a connection", async () => {
  const server = fakeServer({
    user: aUser({ language: 'de' }),
    documents: [manual('1', 'en', 'Manual A'), manual('2', 'de', 'Manual B')],
  });
  const { sync } = await openApp('/documents?assetType=points', { server });

  const titles = await screen.findAllByText(/^Manual/);
  expect(titles.map(({ props }) => props.children)).toEqual([
    'Manual B',
    'Manual A',
  ]);

  server.isReachable = false;
  await sync();
  expect(await screen.findAllByText(/Nur online/)).toHaveLength(2);
});

test('the language changes at once, and the server is told', async () => {
  const server = fakeServer();
  await openApp('/more', { server });

  await tap('Français', 'radio');

  expect(await screen.findByText('Se déconnecter')).toBeTruthy();
  await waitFor(() =>
    expect(server.callsTo(accountsApi.updateMe)[0].body.language).toBe('fr'),
  );
});

test('feedback names the screen that it was opened from', async () => {
  const server = fakeServer();
  server.on(feedbackApi.send, ({ body }) => ({
    ...body,
    userId: server.data.user.id,
    screenshotUrl: null,
    createdAt: body.occurredAt,
  }));
  await openApp('/more', { server });

  await tap(/Report a bug/);
  await tap('Suggestion', 'radio');
  await type('What happened, or what would help?', 'Larger buttons, please');
  await tap('Send feedback');

  await waitFor(() =>
    expect(server.callsTo(feedbackApi.send)[0].body).toMatchObject({
      type: 'suggestion',
      text: 'Larger buttons, please',
      screen: '/more',
    }),
  );
});

test.each(['/alarms', '/equipment'])(
  '%s says that monitoring is silent',
  async (path) => {
    const feed = { lastContactAt: null, silent: true, rejectedCount: 0 };
    await openApp(path, { server: fakeServer({ feed }) });

    expect(
      await screen.findByText(/Monitoring has not reported yet/),
    ).toBeTruthy();
  },
);
