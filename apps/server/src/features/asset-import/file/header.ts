import { ASSET_COLUMNS } from '@fault-tracker/contract/admin';

import { keyOf, readDecimal } from './cells';

/** A title or notes may stand above the header, in at most this many rows. */
export const HEADER_SEARCH_ROWS = 30;

const OUR_HEADERS = new Set(ASSET_COLUMNS.map(keyOf));

function cellScore(cell: string): number {
  if (OUR_HEADERS.has(keyOf(cell))) return 4;
  if (readDecimal(cell) !== undefined) return -3;
  return /^\p{L}[^,;|\t]*$/u.test(cell) ? 1 : 0;
}

/** The row that looks most like a header: many words and no numbers. */
function bestRow(rows: string[][]) {
  const scores = rows
    .slice(0, HEADER_SEARCH_ROWS)
    .map((row) => row.reduce((sum, cell) => sum + cellScore(cell), 0));
  const score = Math.max(0, ...scores);
  return { score, headerIndex: scores.indexOf(score) };
}

/**
 * Of several readings of a file (its sheets, or one per separator), the one
 * with the best header. Undefined when none has a header.
 */
export function findHeader<Reading extends { rows: string[][] }>(
  readings: Reading[],
) {
  return readings
    .map((reading) => ({ ...reading, ...bestRow(reading.rows) }))
    .filter(({ score }) => score > 1)
    .sort((a, b) => b.score - a.score || a.headerIndex - b.headerIndex)[0];
}
