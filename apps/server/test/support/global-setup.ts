import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  renameSync,
  rmSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { randomBytes } from 'node:crypto';

import { PGlite } from '@electric-sql/pglite';

import { dependencies } from '../../package.json';
import { onPostgres, TEST_DATABASE_URL } from './postgres';

/** Creating an empty PGlite cluster takes seconds, so tests copy a cached one. */
async function emptyCluster() {
  const cache = path.join(import.meta.dirname, '../../node_modules/.cache');
  const folder = path.join(
    cache,
    `pglite-${dependencies['@electric-sql/pglite']}`,
  );
  if (!existsSync(folder)) {
    mkdirSync(cache, { recursive: true });
    const draft = mkdtempSync(`${folder}-`);
    await (await PGlite.create(draft)).close();
    renameSync(draft, folder);
  }
  return folder;
}

export default async function setUp(project) {
  const run = {
    id: `test_${randomBytes(4).toString('hex')}`,
    folder: mkdtempSync(path.join(tmpdir(), 'fault-tracker-test-')),
    emptyCluster: await emptyCluster(),
  };
  project.provide('run', run);

  return async () => {
    rmSync(run.folder, { recursive: true, force: true });
    if (!TEST_DATABASE_URL) return;
    const databases = await onPostgres(
      `select datname from pg_database where starts_with(datname, '${run.id}')`,
    );
    for (const { datname } of databases) {
      await onPostgres(`drop database ${datname} with (force)`);
    }
  };
}
