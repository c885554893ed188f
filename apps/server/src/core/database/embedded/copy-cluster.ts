import { createReadStream, createWriteStream } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

import { assertDiskRoom } from '../../disk';
import { hasCode } from '../../errors';
import type { Connection } from '../database';

const WAL = 'pg_wal';
const PIECE_BYTES = 4 * 2 ** 20;

/** Flushes each piece, or commits would wait while the disk takes gigabytes at once. */
const copyFile = (from: string, to: string) =>
  pipeline(
    createReadStream(from, { highWaterMark: PIECE_BYTES }),
    createWriteStream(to, { flags: 'as' }),
  );

async function copyFolder(from: string, to: string) {
  await fs.mkdir(to, { recursive: true, mode: 0o700 });
  for (const entry of await fs.readdir(from, { withFileTypes: true })) {
    if (entry.name === WAL) continue;
    const copy = entry.isDirectory() ? copyFolder : copyFile;
    await copy(path.join(from, entry.name), path.join(to, entry.name)).catch(
      (error: unknown) => {
        // A temporary file may be gone by now.
        if (!hasCode(error, 'ENOENT')) throw error;
      },
    );
  }
}

/**
 * Copies a database that is being written. Its log is copied last, so opening
 * the copy replays every change since the checkpoint, as after a crash, and
 * that mends the pages that changed meanwhile. Only another checkpoint could
 * remove a part of that log, so the copy is made again if there was one.
 */
export async function copyCluster(
  connection: Connection,
  from: string,
  to: string,
): Promise<void> {
  const read = async <Value>(expression: string) => {
    const [row] = await connection.query<{ value: Value }>(
      `select ${expression} as value`,
    );
    return row?.value as Value;
  };
  const lastCheckpoint = () => read('(pg_control_checkpoint()).redo_lsn');

  await assertDiskRoom(
    path.dirname(to),
    await read<number>('pg_database_size(current_database())'),
  );
  await connection.query('checkpoint');
  const checkpoint = await lastCheckpoint();
  await copyFolder(from, to);
  await copyFolder(path.join(from, WAL), path.join(to, WAL));
  if ((await lastCheckpoint()) === checkpoint) return;

  await fs.rm(to, { recursive: true });
  return copyCluster(connection, from, to);
}
