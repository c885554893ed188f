import { createWriteStream, existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';

import { create } from 'tar';

import { iso } from '../clock';
import { mediaDirOf } from '../config';
import type { Connection } from '../database/database';
import { appliedMigrations, MIGRATIONS_TABLE } from '../database/migrations';
import { syncToDisk } from '../disk';
import { OperatorError } from '../errors';
import type { Runtime } from '../runtime';
import { loadSecretKey } from '../secret-key';
import { BACKUP_FORMAT, ENTRIES, type Manifest } from './manifest';
import { dumpTable, listTables } from './table-files';

async function dumpDatabase(
  tx: Connection,
  folder: string,
  createdAt: string,
): Promise<Manifest> {
  await fs.mkdir(folder);
  const tables: Manifest['tables'] = {};
  for (const table of await listTables(tx)) {
    if (table !== MIGRATIONS_TABLE)
      tables[table] = await dumpTable(tx, table, folder);
  }
  return {
    format: BACKUP_FORMAT,
    createdAt,
    migrations: await appliedMigrations(tx),
    tables,
  };
}

/** Not the folder's own list, in which a file may be half written. */
async function storedMedia(tx: Connection, folder: string) {
  const rows = await tx.query<{ id: string }>('select id from media');
  const present = new Set(await fs.readdir(folder));
  return rows.map(({ id }) => id).filter((id) => present.has(id));
}

/** Writes the database, as of one moment, with the media and the secret key. */
export async function writeBackup(
  runtime: Runtime,
  file: string,
): Promise<Manifest> {
  const { config } = runtime.services;
  // Either would let a mistyped `restore` cost someone their backup.
  if (existsSync(file))
    throw new OperatorError(`${file} exists already. Choose another name.`);
  if ((await runtime.organisationIds()).length === 0) {
    throw new OperatorError(
      'There is no organisation to back up. Check DATA_DIR and DATABASE_URL.',
    );
  }

  const staging = await fs.mkdtemp(`${file}.partial-`).catch((error: Error) => {
    throw new OperatorError(`Cannot write ${file}: ${error.message}`);
  });
  const staged = (name: string) => path.join(staging, name);
  try {
    const { manifest, media } = await runtime.database.snapshot(
      async (tx) => ({
        manifest: await dumpDatabase(
          tx,
          staged(ENTRIES.tables),
          iso(runtime.services.clock.now()),
        ),
        media: await storedMedia(tx, mediaDirOf(config)),
      }),
      staged('snapshot'),
    );
    await fs.writeFile(staged(ENTRIES.manifest), JSON.stringify(manifest));
    await fs.writeFile(staged(ENTRIES.secretKey), loadSecretKey(config), {
      mode: 0o600,
    });
    await fs.mkdir(staged(ENTRIES.media));
    for (const id of media) {
      await fs.symlink(
        path.join(mediaDirOf(config), id),
        path.join(staged(ENTRIES.media), id),
      );
    }

    const archive = staged('archive');
    // Not tar's own gzip, which would hold up requests while it packs.
    await pipeline(
      create(
        { cwd: staging, follow: true, portable: true, strict: true },
        Object.values(ENTRIES),
      ),
      createGzip({ level: 1 }),
      createWriteStream(archive, { mode: 0o600, flush: true }),
    );
    await fs.rename(archive, file);
    syncToDisk(path.dirname(file));
    return manifest;
  } finally {
    await fs.rm(staging, { recursive: true, force: true });
  }
}
