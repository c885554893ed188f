import { randomUUID } from 'node:crypto';
import { mkdir, open, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { mediaIdOf, mediaUrlOf } from '@fault-tracker/contract';

import { type Config, mediaDirOf } from '../../core/config';
import { anyOf } from '../../core/database/columns';
import { invalidField } from '../../core/problem';
import type { Reader } from '../../core/scope/reader';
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
  if (await mkdir(folder, { recursive: true })) await flush(config.dataDir);
  try {
    await writeFile(path.join(folder, id), content, { flag: 'wx' });
    await Promise.all([path.join(folder, id), folder].map(flush));
  } catch (error) {
    await removeMediaFile(config, id);
    throw error;
  }
  return id;
}

async function flush(file: string) {
  const handle = await open(file, 'r');
  await handle.sync().finally(() => handle.close());
}

export const removeMediaFile = (config: Folders, id: string) =>
  rm(path.join(mediaDirOf(config), id), { force: true });

/** Gives a written file to the organisation; resolves to its address. */
export async function addMedia(tx: Writer, id: string, contentType: string) {
  await tx.insert(media, { id, contentType, createdAt: tx.now });
  return mediaUrlOf(id);
}

/** Refuses, naming `field`, unless every address is this organisation's. */
export async function requireOwnMedia(
  scope: Reader,
  field: string,
  urls: readonly string[],
) {
  if (urls.length === 0) return;
  const ids = urls.flatMap((url) => mediaIdOf(url) ?? []);
  const own = await scope.select(media, anyOf(media.id, ids));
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
