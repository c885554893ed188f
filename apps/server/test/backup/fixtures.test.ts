import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { accountsApi, alarmsApi, syncApi } from '@fault-tracker/contract';
import { expect, inject, onTestFinished, test } from 'vitest';

import { version } from '../../package.json';
import { restoreBackup } from '../../src/core/backup/restore';
import { loadConfig } from '../../src/core/config';
import {
  clientOf,
  newInstallation,
  PASSWORD,
  startTestServer,
} from '../support';
import { act } from '../support/railway';

const folder = path.join(import.meta.dirname, '../fixtures');
const older = readdirSync(folder).filter((name) => name.endsWith('.backup'));

test.each([...new Set([...older, `${version}.backup`])])(
  '%s opens, and work goes on',
  async (name) => {
    const settings = await newInstallation();
    await restoreBackup(loadConfig(settings), path.join(folder, name));
    const server = await startTestServer(settings);
    onTestFinished(server.close);

    const { accessToken } = await clientOf(server.url).call(
      accountsApi.signIn,
      {
        body: { email: 'admin@example.test', password: PASSWORD },
      },
    );
    const admin = clientOf(server.url, accessToken);
    const page = await admin.call(syncApi.changes);
    expect(page).toMatchObject({
      guides: [{ faultCode: 'Fixture-CODE' }],
      documents: [{ title: 'Fixture manual' }],
      logbook: [{ text: 'Fixture entry\n"ü" 🚂' }],
    });
    expect((await admin.request(page.logbook[0].photoUrls[0])).status).toBe(
      200,
    );

    const alarmsIn = async (state) =>
      (await admin.call(alarmsApi.list, { query: { state } })).items;
    expect(await alarmsIn('historic')).toMatchObject([
      { resolutionCode: 'REPAIRED' },
    ]);
    const [current] = await alarmsIn('current');
    const statuses = new Map(page.assets.map((row) => [row[0], row[5]]));
    expect(statuses.get(current.assetId)).toBe('degraded');
    const found = await admin.call(alarmsApi.list, {
      query: { state: 'current', search: current.assetId },
    });
    expect(found.items).toContainEqual(current);
    expect((await act(admin, 'close', current)).body).toMatchObject({
      state: 'closed',
    });
  },
);

test('PGlite is still the PostgreSQL that existing data folders were made by', () => {
  const file = path.join(inject('run').emptyCluster, 'PG_VERSION');
  expect(readFileSync(file, 'utf8').trim()).toBe('19');
});
