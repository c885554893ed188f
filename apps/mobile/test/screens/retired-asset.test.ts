import { alarmsApi, logbookApi, RETIRED_ASSET } from '@fault-tracker/contract';
import { screen, waitFor } from '@testing-library/react-native';

import {
  fakeServer,
  openApp,
  pickAsset,
  problem,
  restartApp,
  smallRailway,
  tap,
  type,
} from './support';

async function refusedReport() {
  const server = fakeServer();
  server.on(alarmsApi.report, ({ body }) => {
    throw body.assetId === 'N41'
      ? problem('invalid_request', { reason: RETIRED_ASSET })
      : problem('unavailable');
  });
  server.on(logbookApi.create, () => {
    throw problem('unavailable');
  });
  await openApp('/report-fault?assetId=N41', { server });
  await tap('Major', 'radio');
  await type('What is wrong?', 'Lens cracked');
  await tap('Send report');
  await screen.findByText(/has been retired, so no alarm was raised/);
  return (endpoint) => server.callsTo(endpoint).at(-1)?.body;
}

test('a report refused for a retired asset moves to another, with its id and time', async () => {
  const lastSent = await refusedReport();
  const { id, occurredAt, description } = lastSent(alarmsApi.report);
  await tap('Choose another asset');
  await pickAsset('214A');
  await tap('Send report');
  await waitFor(() =>
    expect(lastSent(alarmsApi.report)).toMatchObject({
      id,
      occurredAt,
      description,
      assetId: 'P214A',
    }),
  );
});

test("or it is kept in the retired asset's logbook", async () => {
  const lastSent = await refusedReport();
  await tap('Save as new entry');
  await waitFor(() =>
    expect(lastSent(logbookApi.create)).toMatchObject({
      assetId: 'N41',
      text: 'Lens cracked',
    }),
  );
});

test('a retired asset offers no report, and a link to one chooses no asset', async () => {
  const assets = smallRailway().map((asset) => ({
    ...asset,
    retired: asset.id === 'N41',
  }));
  const app = await openApp('/asset/N41', { server: fakeServer({ assets }) });
  await screen.findByText('Retired');
  expect(screen.queryByRole('button', { name: /Report/ })).toBeNull();

  await restartApp('/report-fault?assetId=N41', app);
  await screen.findByRole('button', { name: 'Asset: Choose an asset' });
});
