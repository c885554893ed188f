import { tracksApi } from '@fault-tracker/contract';
import { adminTracksApi, TRACK_LIMITS } from '@fault-tracker/contract/admin';

import type { Feature } from '../../core/feature';
import { route } from '../../core/http/route';
import { runInWorker } from '../../core/worker-pool/run-in-worker';
import {
  readTracks,
  readTracksVersion,
  storeTracks,
  summariseTracks,
} from './store';
import { tracks } from './tables';
import type { readTrackFile } from './task';

const uploadRoute = route(
  adminTracksApi.upload,
  async ({ upload, commit }) => {
    const { lines, skipped } = await runInWorker<typeof readTrackFile>(
      'readTrackFile',
      upload.file,
    );
    return commit(async (tx) => {
      await storeTracks(tx, lines);
      return { ...(await summariseTracks(tx)), skipped };
    });
  },
  { maxBytes: TRACK_LIMITS.bytes },
);

export const tracksFeature: Feature = {
  routes: [
    route(tracksApi.get, ({ scope }) => readTracks(scope)),
    route(adminTracksApi.summary, ({ scope }) => summariseTracks(scope)),
    uploadRoute,
    route(adminTracksApi.remove, ({ commit }) =>
      commit(async (tx) => {
        await tx.delete(tracks, undefined);
        return summariseTracks(tx);
      }),
    ),
  ],
  syncSources: [
    {
      audience: 'organisation',
      tables: [tracks],
      read: async (scope) => ({
        tracksVersion: await readTracksVersion(scope),
      }),
    },
  ],
};
