import {
  assetImportApi,
  columnMapSchema,
  IMPORT_LIMITS,
} from '@fault-tracker/contract/admin';
import * as z from 'zod';

import type { Feature } from '../../core/feature';
import { route } from '../../core/http/route';
import { parseInput } from '../../core/problem';
import { recogniseColumns } from './columns';
import { readDrafts } from './draft';
import { importAssets, previewImport, readProgress } from './import-assets';
import { readTable } from './read-table';

const SAMPLE_ROWS = 5;
const limits = { maxBytes: IMPORT_LIMITS.bytes };

const columnMapField = z
  .string()
  .transform((json, context): unknown => {
    try {
      return JSON.parse(json);
    } catch {
      context.addIssue('Not valid JSON');
      return z.NEVER;
    }
  })
  .pipe(columnMapSchema)
  .default({});

// Strict, so that a misspelt dryRun does not import for real.
const fieldsSchema = z.strictObject({
  columns: columnMapField,
  values: columnMapField,
  dryRun: z.stringbool().default(false),
});

export const assetImportFeature: Feature = {
  routes: [
    route(
      assetImportApi.inspect,
      async ({ upload }) => {
        const { headers, rows } = await readTable(upload.file);
        return {
          headers,
          sampleRows: rows.slice(0, SAMPLE_ROWS).map(({ cells }) => cells),
          rowCount: rows.length,
          columns: recogniseColumns(headers),
        };
      },
      limits,
    ),
    route(
      assetImportApi.run,
      async ({ upload, scope }) => {
        const fields = parseInput(fieldsSchema, upload.fields, 'form');
        const table = await readTable(upload.file);
        const { drafts, rejected } = await readDrafts(table, fields);
        const run = fields.dryRun ? previewImport : importAssets;
        const result = await run(scope, drafts);
        return {
          ...result,
          rejected: rejected
            .concat(result.rejected)
            .sort((a, b) => a.row - b.row),
        };
      },
      limits,
    ),
    route(assetImportApi.progress, async ({ scope }) => ({
      progress: await readProgress(scope),
    })),
  ],
};
