import { type Guide, MAX_PHOTO_BYTES } from '@fault-tracker/contract';
import * as z from 'zod';
import { shallow } from 'zustand/vanilla/shallow';

import type { Core } from '@/core/create-core';
import { createSerialQueue } from '@/core/storage/serial-queue';

import type { FixRepository } from '../domain/fix';
import type { PictureFiles } from '../domain/picture-files';

const MAX_KEPT_BYTES = 100 * 1024 * 1024;

/** A picture that is too large to keep has no file name. */
const keptSchema = z.object({ name: z.string().nullable(), bytes: z.number() });

/** A new version of a guide fetches its pictures again: a link's may differ. */
const keyOf = ({ version }: Guide, url: string) => `${version} ${url}`;

const picturesOf = (guide: Guide) =>
  guide.nodes.flatMap(({ mediaUrl, mediaKind }) =>
    mediaUrl && mediaKind === 'picture'
      ? [[keyOf(guide, mediaUrl), mediaUrl] as const]
      : [],
  );

/** The guides' pictures, kept on the phone for use without signal. */
export function createGuidePictures(
  { sync, media, userStore, newId }: Core,
  files: PictureFiles,
  fixes: FixRepository,
) {
  const index = userStore.collection({
    name: 'guide-picture',
    version: 1,
    schema: keptSchema,
  });
  const serially = createSerialQueue();

  /** Deletes what no guide shows any more, and returns what remains. */
  async function prune(wanted: Map<string, string>) {
    const onDisk = new Set(await files.names());
    const kept = new Map<string, number>();
    for (const key of await index.keys()) {
      const picture = wanted.has(key) && (await index.read(key));
      if (picture && (picture.name === null || onDisk.delete(picture.name))) {
        kept.set(key, picture.bytes);
      } else {
        await index.remove(key);
      }
    }
    for (const name of onDisk) await files.remove(name);
    return kept;
  }

  /** Resolves to the bytes that it added. A failure waits for the next update. */
  async function download(key: string, url: string, isRunning: () => boolean) {
    const link = await media.resolve(url);
    if (link.isErr()) return 0;
    const name = newId();
    const bytes = await files.download(link.value, name).catch(() => null);
    if (bytes === null || !isRunning()) return 0;
    const picture =
      bytes > MAX_PHOTO_BYTES ? { name: null, bytes: 0 } : { name, bytes };
    if (picture.name === null) await files.remove(name);
    await index.write(key, picture);
    return picture.bytes;
  }

  async function update(latest: Guide[], isRunning: () => boolean) {
    if (!isRunning()) return;
    const inUse = (await fixes.readAll()).map(({ guide }) => guide);
    const wanted = new Map([...inUse, ...latest].flatMap(picturesOf));
    const kept = await prune(wanted);
    let used = [...kept.values()].reduce((sum, bytes) => sum + bytes, 0);
    for (const [key, url] of wanted) {
      if (!isRunning() || used + MAX_PHOTO_BYTES > MAX_KEPT_BYTES) return;
      if (!kept.has(key)) used += await download(key, url, isRunning);
    }
  }

  return {
    /** Updates the pictures when the guides change, and on coming online. */
    keepCurrent() {
      let isRunning = true;
      let seen: Guide[] | null = null;
      const unsubscribe = sync.view.subscribe(
        ({ guides, connection, hasAllData }) => {
          const latest =
            connection === 'online' && hasAllData ? guides.all() : null;
          if (latest && !shallow(latest, seen)) {
            // A picture that is not kept is still shown online.
            serially(() => update(latest, () => isRunning)).catch(
              () => undefined,
            );
          }
          seen = latest;
        },
      );
      return () => {
        isRunning = false;
        unsubscribe();
      };
    },

    /** The address of the kept picture; null if there is none. */
    async uriOf(guide: Guide, url: string) {
      const name = (await index.read(keyOf(guide, url)))?.name;
      return name ? files.uriOf(name) : null;
    },
  };
}
