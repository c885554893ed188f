import { type LngLat, simplifyLine } from '@fault-tracker/contract';
import { TRACK_LIMITS } from '@fault-tracker/contract/admin';
import { round } from 'es-toolkit';

import { ProblemError } from '../../core/problem';
import { readLines } from './geojson';

/** Long lines are cut up, so that a map can leave out what is not in view. */
const MAX_LINE_POINTS = 200;
const TOLERANCES_M = [0.5, 2, 8, 32];

/** Five decimals are about a metre. */
const DECIMALS = 5;

function piecesOf(line: LngLat[]): LngLat[][] {
  const pieces = [];
  for (let at = 0; at < line.length - 1; at += MAX_LINE_POINTS - 1) {
    pieces.push(line.slice(at, at + MAX_LINE_POINTS));
  }
  return pieces;
}

/** Gives up as soon as too many points are kept, since those cost the time. */
function simplifyToFit(pieces: LngLat[][], toleranceM: number) {
  const simplified = [];
  let points = 0;
  for (const piece of pieces) {
    const kept = simplifyLine(piece, toleranceM);
    points += kept.length;
    if (points > TRACK_LIMITS.points) return undefined;
    simplified.push(kept);
  }
  return simplified;
}

/** Simplifies lines no more than it takes to fit a phone's cache. */
function compactLines(lines: LngLat[][]): LngLat[][] {
  const pieces = lines.flatMap(piecesOf);
  for (const toleranceM of TOLERANCES_M) {
    const fitting = simplifyToFit(pieces, toleranceM);
    if (!fitting) continue;
    return fitting.map((piece) =>
      piece.map(([lng, lat]) => [round(lng, DECIMALS), round(lat, DECIMALS)]),
    );
  }
  throw new ProblemError(
    'too_large',
    `Even simplified, the lines have more than ${TRACK_LIMITS.points} points; join short lines or leave out sidings`,
  );
}

/** A task for the worker thread: the lines to store for a GeoJSON file. */
export function readTrackFile(file: Uint8Array) {
  const { lines, skipped } = readLines(new TextDecoder().decode(file));
  return { lines: compactLines(lines.map(({ points }) => points)), skipped };
}
