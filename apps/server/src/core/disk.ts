import fs from 'node:fs';
import path from 'node:path';

/** Flushes a file, or a folder's list of names, to the disk. */
export function syncToDisk(file: string) {
  const descriptor = fs.openSync(file, 'r');
  try {
    fs.fsyncSync(descriptor);
  } finally {
    fs.closeSync(descriptor);
  }
}

export function syncFolderToDisk(folder: string) {
  for (const name of fs.readdirSync(folder, { recursive: true })) {
    syncToDisk(path.join(folder, String(name)));
  }
  syncToDisk(folder);
}
