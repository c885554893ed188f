import * as z from 'zod';

import { text } from '../common';
import type { Endpoint } from '../endpoint';

export const IMPORT_LIMITS = { rows: 200_000, bytes: 50 * 1024 * 1024 };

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

/** The `columns` and `values` fields: our name to a header or a constant. */
export const columnMapSchema = z.partialRecord(
  z.enum(ASSET_COLUMNS),
  text(1, 200),
);
export type ColumnMap = z.infer<typeof columnMapSchema>;

export const importResultSchema = z.object({
  created: z.number(),
  updated: z.number(),
  unchanged: z.number(),
  /** `row` counts as a spreadsheet does, from 1 and with the header. */
  rejected: z.array(z.object({ row: z.number(), detail: z.string() })),
});
export type ImportResult = z.infer<typeof importResultSchema>;

export const assetImportApi = {
  inspect: {
    method: 'POST',
    path: '/admin/assets/import/inspect',
    summary: "A file's headers and first rows, for mapping its columns",
    access: 'admin',
    multipart: true,
    response: z.object({
      headers: z.array(z.string()),
      sampleRows: z.array(z.array(z.string())),
      rowCount: z.number(),
      /** The headers that are ours already. */
      columns: columnMapSchema,
    }),
  },
  run: {
    method: 'POST',
    path: '/admin/assets/import',
    summary: 'Import assets from CSV or xlsx',
    access: 'admin',
    multipart: true,
    documentedBody: z.object({
      file: z.file(),
      columns: z
        .string()
        .describe("JSON: our name to the file's header")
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
