import * as z from 'zod';

import { text } from '../common';
import type { Endpoint } from '../endpoint';

export const IMPORT_LIMITS = {
  bytes: 50 * 1024 * 1024,
  unpackedBytes: 200 * 1024 * 1024,
  rows: 200_000,
  columns: 1000,
  cells: 10_000_000,
  rowCharacters: 100_000,
};

export const DEFAULT_ENCODING = 'utf-8';

export const ASSET_COLUMNS = [
  'id',
  'name',
  'type',
  'region',
  'line',
  'section',
  'group',
  'lat',
  'lng',
  'accessLat',
  'accessLng',
  'kmPost',
  'trackSide',
] as const;
export type AssetColumn = (typeof ASSET_COLUMNS)[number];

export const REQUIRED_ASSET_COLUMNS = ['name', 'lat', 'lng'] as const;

/** Our name to a header or a constant. */
export const columnMapSchema = z.partialRecord(
  z.enum(ASSET_COLUMNS),
  text(1, 200),
);
export type ColumnMap = z.infer<typeof columnMapSchema>;

/** The `columns` field, in which null means "not in the file". */
export const columnChoicesSchema = z.partialRecord(
  z.enum(ASSET_COLUMNS),
  text(1, 200).nullable(),
);
export type ColumnChoices = z.infer<typeof columnChoicesSchema>;

/** `row` counts as a spreadsheet does, from 1 and with the header. */
const rowNoteSchema = z.object({ row: z.number(), detail: z.string() });
export type RowNote = z.infer<typeof rowNoteSchema>;

/** How a CSV file was read, with its first texts beyond ASCII. Null for a workbook. */
const decodingSchema = z
  .object({ encoding: z.string(), samples: z.array(z.string()) })
  .nullable();
export type Decoding = z.infer<typeof decodingSchema>;

/** What moving assets does to a user's areas, or to planned work. */
const areaChangeSchema = z.object({
  name: z.string(),
  gained: z.array(z.string()),
  /** Areas that all assets leave. */
  emptied: z.array(z.string()),
  /** Assets that go to another existing area, and are no longer covered. */
  assetsLost: z.number(),
});
export type AreaChange = z.infer<typeof areaChangeSchema>;

const importResultSchema = z.object({
  created: z.number(),
  updated: z.number(),
  unchanged: z.number(),
  rejected: z.array(rowNoteSchema),
  /** Only in a dry run. */
  preview: z
    .object({
      decoding: decodingSchema,
      /** Rows without an id that lie near a stored asset of their name. */
      nearMatches: z.array(rowNoteSchema),
      areaChanges: z.array(areaChangeSchema),
    })
    .optional(),
});
export type ImportResult = z.infer<typeof importResultSchema>;

const fileFieldsSchema = z.object({
  file: z.file(),
  encoding: z
    .string()
    .describe(
      `Of a CSV file, such as windows-1252 or cp850; ${DEFAULT_ENCODING} if left out`,
    )
    .optional(),
});

export const assetImportApi = {
  inspect: {
    method: 'POST',
    path: '/admin/assets/import/inspect',
    summary: "A file's headers and first rows, for mapping its columns",
    access: 'admin',
    multipart: true,
    documentedBody: fileFieldsSchema,
    response: z.object({
      headers: z.array(z.string()),
      sampleRows: z.array(z.array(z.string())),
      rowCount: z.number(),
      /** The headers that are ours already. */
      columns: columnMapSchema,
      decoding: decodingSchema,
    }),
  },
  run: {
    method: 'POST',
    path: '/admin/assets/import',
    summary: 'Import assets from CSV or xlsx',
    access: 'admin',
    multipart: true,
    documentedBody: fileFieldsSchema.extend({
      columns: z
        .string()
        .describe("JSON: our name to the file's header, or null for none")
        .optional(),
      values: z.string().describe('JSON: our name to a constant').optional(),
      dryRun: z.boolean().optional(),
    }),
    response: importResultSchema,
  },
  progress: {
    method: 'GET',
    path: '/admin/assets/import/progress',
    summary: 'How far the running import is; null when none runs',
    access: 'admin',
    response: z.object({
      progress: z.object({ done: z.number(), total: z.number() }).nullable(),
    }),
  },
} as const satisfies Record<string, Endpoint>;
