import { tracksApi, tracksSchema } from '@fault-tracker/contract';
import { ok } from 'neverthrow';

import type { Core } from '@/core/create-core';
import { attempt } from '@/core/failures';
import type { KeyValueStore } from '@/core/ports/types';
import { createSerialQueue } from '@/core/storage/serial-queue';
import { KEYS } from '@/core/storage/keys';
import { decode, encode } from '@/core/storage/versioned';

import type { TrackRepository } from '../domain/track-repository';

const FORMAT = { version: 1, schema: tracksSchema };

interface Sources extends Pick<Core, 'api' | 'sync' | 'session'> {
  storage: KeyValueStore;
}

export function createTrackRepository(sources: Sources): TrackRepository {
  const { api, sync, session, storage } = sources;
  const serially = createSerialQueue();
  const readStored = () => storage.get(KEYS.tracks).catch(() => null);

  async function download() {
    const tracks = await api.call(tracksApi.get, {}, { isLarge: true });
    if (tracks.isOk()) {
      // On a full disk the lines are shown all the same, and fetched again.
      const text = encode(FORMAT, tracks.value);
      await attempt(() => storage.set(KEYS.tracks, text), 'storageFull');
    }
    return tracks;
  }

  return {
    load: (version) =>
      serially(async () => {
        if (!version) return ok([]);
        const stored = decode(FORMAT, await readStored());
        const tracks =
          stored?.version === version ? ok(stored) : await download();
        return tracks.isErr() && stored
          ? ok(stored.geometry.coordinates)
          : tracks.map(({ geometry }) => geometry.coordinates);
      }),

    keepCurrent() {
      let checked: string | null = null;
      const unsubscribe = sync.view.subscribe(
        ({ tracksVersion, connection, hasAllData }) => {
          if (connection !== 'online') checked = null;
          if (connection !== 'online' || !tracksVersion) return;
          // On a weak signal the lines would hold up the first alarms.
          if (!hasAllData || tracksVersion === checked) return;
          checked = tracksVersion;
          void serially(async () => {
            // Searching the text spares each start the parsing of a megabyte.
            const isStored = (await readStored())?.includes(tracksVersion);
            if (!isStored) await download();
          });
        },
      );
      return () => {
        unsubscribe();
        if (session.store.getState().session.status !== 'signedOut') return;
        void serially(() =>
          attempt(() => storage.remove([KEYS.tracks]), 'storageFull'),
        );
      };
    },
  };
}
