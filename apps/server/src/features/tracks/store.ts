import { randomUUID } from 'node:crypto';

import type { LngLat, Tracks } from '@fault-tracker/contract';
import type { TrackSummary } from '@fault-tracker/contract/admin';
import { sumBy } from 'es-toolkit';

import type { Reader } from '../../core/scope/reader';
import type { Writer } from '../../core/scope/writer';
import { tracks } from './tables';

/** Replaces the organisation's track lines. */
export async function storeTracks(tx: Writer, lines: LngLat[][]) {
  await tx.delete(tracks, undefined);
  await tx.insertMany(tracks, [
    {
      version: randomUUID(),
      lines,
      lineCount: lines.length,
      pointCount: sumBy(lines, (line) => line.length),
      updatedAt: tx.now,
    },
  ]);
}

export async function readTracks(scope: Reader): Promise<Tracks> {
  const row = await scope.find(tracks);
  return {
    version: row?.version ?? '',
    geometry: { type: 'MultiLineString', coordinates: row?.lines ?? [] },
  };
}

export async function readTracksVersion(scope: Reader): Promise<string> {
  const [row] = await scope.selectFields({ version: tracks.version }, tracks);
  return row?.version ?? '';
}

export async function summariseTracks(scope: Reader): Promise<TrackSummary> {
  const [row] = await scope.selectFields(
    {
      lines: tracks.lineCount,
      points: tracks.pointCount,
      updatedAt: tracks.updatedAt,
    },
    tracks,
  );
  return row ?? { lines: 0, points: 0, updatedAt: null };
}
