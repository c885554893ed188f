import { randomUUID } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { mediaIdOf, mediaUrlOf } from '@fault-tracker/contract';

import { type Config, mediaDirOf } from '../../core/config';
import { anyOf } from '../../core/database/columns';
import { flushToDisk } from '../../core/disk';
import { invalidField } from '../../core/problem';
import type { Writer } from '../../core/scope/writer';
import { media } from './tables';

type Folders = Pick<Config, 'dataDir'>;

/** Writes a file, and has it on the disk, before any row points at it. */
export async function writeMediaFile(
  config: Folders,
  content: Uint8Array | AsyncIterable<Uint8Array>,
): Promise<string> {
  const id = randomUUID();
  const folder = mediaDirOf(config);
  if (await mkdir(folder, { recursive: true }))
    await flushToDisk(config.dataDir);
  try {
    await writeFile(path.join(folder, id), content, { flag: 'wx' });
    await Promise.all([path.join(folder, id), folder].map(flushToDisk));
  } catch (error) {
    await removeMediaFile(config, id);
    throw error;
  }
  return id;
}

export const removeMediaFile = (config: Folders, id: string) =>
  rm(path.join(mediaDirOf(config), id), { force: true });

/** Gives a written file to the organisation; resolves to its address. */
export async function addMedia(tx: Writer, id: string, contentType: string) {
  await tx.insert(media, { id, contentType, createdAt: tx.now });
  return mediaUrlOf(id);
}

/**
 * Call it for the files that a record is to show. It refuses, naming `field`,
 * unless each is this organisation's, and serves again one that was removed.
 */
export async function attachMedia(
  tx: Writer,
  field: string,
  urls: readonly string[],
) {
  if (urls.length === 0) return;
  const own = await tx.update(media, mediaAt(urls), { removed: false });
  const missing = urls.find(
    (url) => !own.some(({ id }) => mediaUrlOf(id) === url),
  );
  if (missing !== undefined) {
    throw invalidField(
      field,
      `${missing} was not uploaded to this organisation`,
    );
  }
}

export const mediaAt = (urls: readonly string[]) =>
  anyOf(
    media.id,
    urls.flatMap((url) => mediaIdOf(url) ?? []),
  );
