import { tracksApi } from '@fault-tracker/contract';
import { adminTracksApi, TRACK_LIMITS } from '@fault-tracker/contract/admin';

import type { Feature } from '../../core/feature';
import { route } from '../../core/http/route';
import { ProblemError } from '../../core/problem';
import { compactLines } from './compact';
import { readLines } from './geojson';
import {
  readTracks,
  readTracksVersion,
  storeTracks,
  summariseTracks,
} from './store';
import { tracks } from './tables';

const uploadRoute = route(
  adminTracksApi.upload,
  ({ upload, commit }) => {
    const { lines, skipped } = readLines(upload.file.toString());
    const compact = compactLines(lines.map((line) => line.points));
    if (!compact) {
      throw new ProblemError(
        'too_large',
        `Even simplified, the lines have more than ${TRACK_LIMITS.points} points; join short lines or leave out sidings`,
      );
    }
    return commit(async (tx) => {
      await storeTracks(tx, compact);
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
