import { millisecondsInDay } from 'date-fns/constants';
import { err, ok, type Result } from 'neverthrow';
import * as z from 'zod';

import { attempt, fail, type Failure, type Outcome } from '../failures';
import type { CorePorts, PhotoSource } from '../ports/types';
import { KEYS, keysUnder } from '../storage/keys';
import type { PriorityWriter } from '../storage/priority-writer';
import { decode, encode } from '../storage/versioned';

const LOCAL = 'local:';

/** A photo outlives its upload by this long, so that it still shows offline. */
const KEEP_UNUSED_MS = 2 * millisecondsInDay;

const uploadFormat = { version: 1, schema: z.string() };

/** Whether a photo is a file on this phone rather than an address. */
export const isLocalPhoto = (photo: string) => photo.startsWith(LOCAL);

const nameOf = (photo: string) => photo.slice(LOCAL.length);
const uploadKeyOf = (photo: string) => KEYS.upload + nameOf(photo);

export type PhotoStore = ReturnType<typeof createPhotoStore>;

/** The photos on this phone, and the addresses of those that are uploaded. */
export function createPhotoStore(
  ports: CorePorts,
  write: PriorityWriter,
  now: () => number,
) {
  const { storage, photoFiles, photoPicker } = ports;
  const uploads = new Map<string, string>();

  /** Resizes an image and moves it out of the system's reach. */
  async function keep(uri: string): Outcome<string> {
    const small = await attempt(() => photoPicker.shrink(uri), 'invalidFile');
    if (small.isErr()) return small;
    const name = `${now()}_${ports.newId()}.jpg`;
    return attempt(async () => {
      await photoFiles.moveIn(small.value, name);
      return LOCAL + name;
    }, 'storageFull');
  }

  async function forgetUpload(photo: string) {
    uploads.delete(photo);
    await storage.remove([uploadKeyOf(photo)]).catch(() => undefined);
  }

  return {
    keep,

    /** One result for each picked file, so that a bad one costs no other. */
    async pick(
      source: PhotoSource,
      limit: number,
    ): Promise<Result<string, Failure>[]> {
      const picked = await attempt(
        () => photoPicker.pick(source, limit),
        source === 'camera' ? 'cameraDenied' : 'invalidFile',
      );
      if (picked.isErr()) return [err(picked.error)];
      if (picked.value === 'denied') return [fail('cameraDenied')];
      const kept = [];
      for (const uri of picked.value.slice(0, limit)) {
        kept.push(await keep(uri));
      }
      return kept;
    },

    /** The file behind a local photo, or behind an address it was given. */
    async localUri(photo: string): Promise<string | null> {
      const local = isLocalPhoto(photo)
        ? photo
        : [...uploads].find(([, url]) => url === photo)?.[0];
      return local ? photoFiles.uriOf(nameOf(local)).catch(() => null) : null;
    },

    async file(photo: string): Outcome<Blob> {
      const part = await photoFiles.formPart(nameOf(photo)).catch(() => null);
      return part ? ok(part) : fail('photoMissing');
    },

    /** The photo's address on the server; undefined until it is uploaded. */
    urlOf: (photo: string) =>
      isLocalPhoto(photo) ? uploads.get(photo) : photo,

    async rememberUpload(photo: string, url: string) {
      uploads.set(photo, url);
      await write(uploadKeyOf(photo), encode(uploadFormat, url));
    },

    forgetUpload,

    async loadUploads() {
      const keys = await keysUnder(storage, KEYS.upload);
      const texts = await storage.getMany(keys);
      keys.forEach((key, index) => {
        const url = decode(uploadFormat, texts[index]);
        if (url) uploads.set(LOCAL + key.slice(KEYS.upload.length), url);
      });
    },

    /** Deletes the old photos that no user's queue or draft mentions. */
    async sweep() {
      const old = (await photoFiles.names()).filter(
        (name) => now() - Number.parseInt(name, 10) > KEEP_UNUSED_MS,
      );
      if (old.length === 0) return;
      const holders = await storage.getMany([
        ...(await keysUnder(storage, KEYS.queue)),
        ...(await keysUnder(storage, KEYS.user)),
      ]);
      for (const name of old) {
        if (holders.some((text) => text?.includes(name))) continue;
        await forgetUpload(LOCAL + name);
        await photoFiles.remove(name);
      }
    },
  };
}
