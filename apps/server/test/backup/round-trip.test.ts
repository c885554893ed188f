import { existsSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { accountsApi, alarmsApi } from '@fault-tracker/contract';
import { beforeAll, expect, onTestFinished, test } from 'vitest';

import { writeBackup } from '../../src/core/backup/backup';
import { restoreBackup } from '../../src/core/backup/restore';
import { loadConfig } from '../../src/core/config';
import { defineJob } from '../../src/core/jobs/job';
import { worker } from '../../src/core/jobs/worker';
import {
  clientOf,
  newInstallation,
  newOrganisation,
  startTestServer,
  tempFolder,
} from '../support';
import { storedRows } from '../support/stored-rows';
import { PHOTO, usedRailway } from '../support/used-railway';
import { addAssets, replicaOf } from '../sync/support';

const file = path.join(tempFolder(), 'railway.backup');
const arriving = ({ DATA_DIR }) => path.join(DATA_DIR, 'media', 'half-written');
const job = defineJob('tomorrow');
let railway, rows, indexes, cursor, secret;

const indexesOf = ({ runtime }) =>
  runtime.database.query(
    `select indexdef from pg_indexes where schemaname = 'public' order by indexname`,
  );

async function open(settings) {
  const server = await startTestServer(settings);
  onTestFinished(server.close);
  return server;
}

// Always embedded, so that on PostgreSQL these tests move an install there.
beforeAll(async () => {
  const source = await startTestServer(
    await newInstallation({ embedded: true }),
    {
      features: [{ workers: [worker(job, async () => undefined)] }],
    },
  );
  railway = await usedRailway('Kept', source);
  await addAssets(railway.scope, 2500);
  await railway.scope.write(async (tx) =>
    tx.enqueue(job, 'data', { delayMs: 86_400_000 }),
  );
  secret = source.runtime.services.secrets.encrypt('An API key');
  cursor = (await replicaOf(railway.admin).sync()).cursor;
  rows = await storedRows(source);
  indexes = await indexesOf(source);

  writeFileSync(arriving(source.settings), 'An upload under way');
  await writeBackup(source.runtime, file);
  await expect(writeBackup(source.runtime, file)).rejects.toThrow(
    'exists already',
  );
  await source.close();
});

test('rows, media, jobs and secrets come back, and phones sync afresh', async () => {
  const settings = await newInstallation();
  await restoreBackup(loadConfig(settings), file);
  const server = await open(settings);

  expect(await storedRows(server)).toEqual(rows);
  expect(await indexesOf(server)).toEqual(indexes);
  expect(existsSync(arriving(settings))).toBe(false);
  expect(server.runtime.services.secrets.decrypt(secret)).toBe('An API key');
  expect(rows.jobs).toContainEqual(
    expect.objectContaining({ name: 'tomorrow', data: 'data' }),
  );

  const admin = clientOf(server.url, railway.admin.token);
  const photo = await admin.request(railway.records.photoUrl);
  expect(Buffer.from(await photo.arrayBuffer()).subarray(0, 3)).toEqual(
    PHOTO.subarray(0, 3),
  );
  expect(await replicaOf(admin, cursor).page()).toMatchObject({ reset: true });
  await admin.call(alarmsApi.report, {
    body: { assetId: 'A0', severity: 'minor', description: 'New' },
  });
});

test('data is overwritten only when asked, with no server running, by a sound backup', async () => {
  const first = await open({});
  const { settings } = first;
  const { admin } = await newOrganisation({}, first);
  const restore = (from, options?) =>
    restoreBackup(loadConfig(settings), from, options);
  const statusOn = async ({ url }, { token }) =>
    (await clientOf(url, token).send(accountsApi.me)).status;

  await expect(restore(file, { replace: true })).rejects.toThrow('Stop');
  await first.close();
  await expect(restore(file)).rejects.toThrow('--replace');
  const cutShort = path.join(tempFolder(), 'cut.backup');
  writeFileSync(cutShort, readFileSync(file).subarray(0, -100));
  await expect(restore(cutShort, { replace: true })).rejects.toThrow(
    'Cannot read',
  );

  const untouched = await open(settings);
  expect(await statusOn(untouched, admin)).toBe(200);
  await untouched.close();

  await restore(file, { replace: true });
  const replaced = await open(settings);
  expect(await statusOn(replaced, admin)).toBe(401);
  expect(await statusOn(replaced, railway.admin)).toBe(200);
});

test('only its owner can read a backup', () => {
  expect(statSync(file).mode & 0o077).toBe(0);
});

test('the schema has no sequence or computed column, which a backup would miss', async () => {
  const { server } = await newOrganisation();
  expect(
    await server.runtime.database.query(`
      select column_name from information_schema.columns where table_schema = 'public'
        and (is_identity = 'YES' or is_generated = 'ALWAYS' or column_default like 'nextval%')`),
  ).toEqual([]);
});
