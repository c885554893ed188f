import { type LngLat, simplifyLine } from '@fault-tracker/contract';
import { TRACK_LIMITS } from '@fault-tracker/contract/admin';

/** Long lines are cut up, so that a map can leave out what is not in view. */
const MAX_LINE_POINTS = 200;
const TOLERANCES_M = [0.5, 2, 8, 32];

/** Five decimals are about a metre. */
const round = (degrees: number) => Math.round(degrees * 1e5) / 1e5;

function piecesOf(line: LngLat[]): LngLat[][] {
  const pieces = [];
  for (let at = 0; at < line.length - 1; at += MAX_LINE_POINTS - 1) {
    pieces.push(line.slice(at, at + MAX_LINE_POINTS));
  }
  return pieces;
}

export const countPoints = (lines: readonly LngLat[][]) =>
  lines.reduce((sum, line) => sum + line.length, 0);

/**
 * Simplifies lines no more than it takes to fit a phone's cache; undefined
 * when even the coarsest version would not fit.
 */
export function compactLines(lines: LngLat[][]): LngLat[][] | undefined {
  let pieces = lines.flatMap(piecesOf);
  for (const toleranceM of TOLERANCES_M) {
    pieces = pieces.map((piece) => simplifyLine(piece, toleranceM));
    if (countPoints(pieces) <= TRACK_LIMITS.points) {
      return pieces.map((piece) =>
        piece.map(([lng, lat]) => [round(lng), round(lat)]),
      );
    }
  }
  return undefined;
}
