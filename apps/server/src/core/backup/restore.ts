import fs from 'node:fs/promises';
import path from 'node:path';

import { extract } from 'tar';

import { LISTENER_NAME } from '../changes';
import { mediaDirOf, type Config } from '../config';
import type { Database } from '../database/database';
import { syncFolderToDisk, syncToDisk } from '../disk';
import { OperatorError } from '../errors';
import { INSTALLATION_ID } from '../jobs/job';
import { createLog } from '../log';
import { openDatabase } from '../runtime';
import { secretKeyFileOf } from '../secret-key';
import { keepingAccess } from './keep-access';
import { loadDatabase } from './load-database';
import { BACKUP_FORMAT, ENTRIES, manifestSchema } from './manifest';
import { listTables } from './table-files';

async function holdsData(database: Database): Promise<boolean> {
  const tables = await listTables(database);
  return tables.includes('clocks')
    ? (
        await database.query('select from clocks where org_id <> $1', [
          INSTALLATION_ID,
        ])
      ).length > 0
    : tables.length > 0;
}

async function assertReplaceable(database: Database, replace: boolean) {
  const servers = await database.query(
    'select from pg_stat_activity where datname = current_database() and application_name = $1',
    [LISTENER_NAME],
  );
  if (servers.length > 0) {
    throw new OperatorError(
      'A server is running on this database. Stop every one, then restore.',
    );
  }
  if (!replace && (await holdsData(database))) {
    throw new OperatorError(
      'This database holds data already. Add --replace to overwrite all of it.',
    );
  }
}

async function unpack(file: string, staging: string) {
  const read = (name: string) => fs.readFile(path.join(staging, name), 'utf8');
  try {
    extract({
      // So that nothing is still being written when a damaged file is cleared away.
      sync: true,
      file,
      cwd: staging,
      strict: true,
      // Our archives hold no symbolic links, and tables that pack very well.
      filter: (_, entry) => 'type' in entry && entry.type !== 'SymbolicLink',
      maxDecompressionRatio: Infinity,
    });
    const manifest: unknown = JSON.parse(await read(ENTRIES.manifest));
    if (
      manifestSchema.pick({ format: true }).parse(manifest).format >
      BACKUP_FORMAT
    ) {
      throw new Error('a newer version of fault-tracker wrote it');
    }
    return {
      manifest: manifestSchema.parse(manifest),
      secretKey: await read(ENTRIES.secretKey),
    };
  } catch (error) {
    const [reason] = (error as Error).message.split('\n');
    throw new OperatorError(`Cannot read ${file} as a backup: ${reason}`);
  }
}

/** Adds the backup's media; resolves to a function that removes all others. */
async function addMedia(from: string, to: string) {
  const kept = new Set(await fs.readdir(from, { recursive: true }));
  await fs.cp(from, to, { recursive: true });
  syncFolderToDisk(to);
  return async () => {
    for (const name of await fs.readdir(to, { recursive: true })) {
      if (!kept.has(name))
        await fs.rm(path.join(to, name), { recursive: true, force: true });
    }
  };
}

/** If it fails, the database is as it was, and it can be run again. */
export async function restoreBackup(
  config: Config,
  file: string,
  { replace = false } = {},
) {
  const log = createLog(config);
  const database = await openDatabase(config, log);
  const staging = await fs.mkdtemp(path.join(config.dataDir, 'restore-'));
  const staged = (name: string) => path.join(staging, name);
  try {
    await assertReplaceable(database, replace);
    const { manifest, secretKey } = await unpack(file, staging);
    if (config.secretKey && config.secretKey !== secretKey) {
      throw new OperatorError(
        `SECRET_KEY is not the key of ${file}. Unset it to use the backup's.`,
      );
    }

    const removeOtherMedia = await addMedia(
      staged(ENTRIES.media),
      mediaDirOf(config),
    );
    const accessKeptFor = await database.transaction((tx) =>
      keepingAccess(tx, () =>
        loadDatabase(tx, manifest, staged(ENTRIES.tables)),
      ),
    );

    if (!config.secretKey) {
      syncToDisk(staged(ENTRIES.secretKey));
      await fs.rename(staged(ENTRIES.secretKey), secretKeyFileOf(config));
      syncToDisk(config.dataDir);
    }
    await removeOtherMedia();
    return { createdAt: manifest.createdAt, accessKeptFor };
  } finally {
    await fs.rm(staging, { recursive: true, force: true });
    await database.close();
  }
}
