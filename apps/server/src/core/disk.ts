import fs from 'node:fs';
import path from 'node:path';

import { ProblemError } from './problem';

/** Uploads and backups leave this much free, for alarms and the work on them. */
const RESERVED_BYTES = 500 * 2 ** 20;

export async function freeBytesAt(folder: string) {
  const { bavail, bsize } = await fs.promises.statfs(folder);
  return bavail * bsize;
}

/** Refuses to store `bytes` in a folder if that would use the reserve. */
export async function assertDiskRoom(folder: string, bytes: number) {
  if ((await freeBytesAt(folder)) - bytes >= RESERVED_BYTES) return;
  throw new ProblemError(
    'unavailable',
    "The server's disk is nearly full, and the rest is kept for alarms",
  );
}

/** Flushes a file, or a folder's list of names, to the disk. */
export function syncToDisk(file: string) {
  const descriptor = fs.openSync(file, 'r');
  try {
    fs.fsyncSync(descriptor);
  } finally {
    fs.closeSync(descriptor);
  }
}

/** Like {@link syncToDisk}, without holding up requests meanwhile. */
export async function flushToDisk(file: string) {
  const handle = await fs.promises.open(file, 'r');
  await handle.sync().finally(() => handle.close());
}

export function syncFolderToDisk(folder: string) {
  for (const name of fs.readdirSync(folder, { recursive: true })) {
    syncToDisk(path.join(folder, String(name)));
  }
  syncToDisk(folder);
}
