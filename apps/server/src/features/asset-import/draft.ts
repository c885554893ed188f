import { createHash } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';

import { ASSET_TYPES, assetIdSchema, text } from '@fault-tracker/contract';
import type { ImportResult } from '@fault-tracker/contract/admin';
import * as z from 'zod';

import { describeIssues } from '../../core/problem';
import { readAssetType, readDegrees, readKmPost, readTrackSide } from './cells';
import { columnPicker, type Mapping } from './columns';
import type { Table } from './read-table';

const cell = <Value>(
  read: (cell: string) => Value | undefined,
  expected: string,
) =>
  z.string('is empty').transform((input, context) => {
    const value = read(input);
    if (value !== undefined) return value;
    context.addIssue(`"${input.slice(0, 40)}" is not ${expected}`);
    return z.NEVER;
  });

const within =
  (read: (cell: string) => number | undefined, limit: number) =>
  (input: string) => {
    const value = read(input);
    return value !== undefined && Math.abs(value) <= limit ? value : undefined;
  };

const degrees = (limit: number) =>
  cell(within(readDegrees, limit), `in degrees from -${limit} to ${limit}`);

const name = z.string('is empty').pipe(text(1, 200));

const draftSchema = z
  .object({
    id: assetIdSchema.optional(),
    name,
    type: cell(readAssetType, `one of ${ASSET_TYPES.join(', ')}`).optional(),
    region: name.optional(),
    line: name.optional(),
    section: name.optional(),
    group: name.optional(),
    lat: degrees(90),
    lng: degrees(180),
    accessLat: degrees(90).optional(),
    accessLng: degrees(180).optional(),
    kmPost: cell(
      within(readKmPost, 20_000),
      'a km post such as 12.48 or 243+710',
    ).optional(),
    trackSide: cell(readTrackSide, 'left, right or none').optional(),
  })
  .refine((row) => 'accessLat' in row === 'accessLng' in row, {
    path: ['accessLat'],
    message: 'an access point needs both accessLat and accessLng',
  });

/** An asset as a row gives it. What the row leaves empty is absent. */
export type AssetDraft = z.output<typeof draftSchema> & { id: string };

export interface DraftRow {
  row: number;
  draft: AssetDraft;
}

/** The same parts give the same id, in every import. */
export const derivedId = (prefix: string, parts: unknown[]) =>
  `${prefix}-${createHash('sha256').update(JSON.stringify(parts)).digest('hex').slice(0, 14)}`;

const ROWS_PER_TURN = 2000;

/** One draft for each asset of a table, and the rows that gave none. */
export async function readDrafts({ headers, rows }: Table, mapping: Mapping) {
  const pick = columnPicker(headers, mapping);
  const byId = new Map<string, DraftRow>();
  const rejected: ImportResult['rejected'] = [];

  function take(row: number, cells: string[]): string | undefined {
    if (cells.slice(headers.length).some(Boolean)) {
      return 'More cells than the header has. Is a separator inside a value not quoted?';
    }
    const parsed = draftSchema.safeParse(pick(cells));
    if (!parsed.success) return describeIssues(parsed.error, 'row');
    const { id, name, lat, lng } = parsed.data;
    const place = [name, lat.toFixed(6), lng.toFixed(6)];
    const draft = { ...parsed.data, id: id ?? derivedId('a', place) };

    const first = byId.get(draft.id);
    if (!first) byId.set(draft.id, { row, draft });
    if (!first || isDeepStrictEqual(first.draft, draft)) return undefined;
    const same = id ? `id "${id}"` : 'name and position';
    return `Row ${first.row} has the same ${same} but different content`;
  }

  for (const [index, { row, cells }] of rows.entries()) {
    if (index % ROWS_PER_TURN === 0) await setImmediate();
    // Printed or joined lists repeat their header.
    if (headers.every((header, at) => header === cells[at])) continue;
    const detail = take(row, cells);
    if (detail) rejected.push({ row, detail });
  }
  return { drafts: [...byId.values()], rejected };
}
