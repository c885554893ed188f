import { setImmediate } from 'node:timers/promises';

import {
  assetImportApi,
  columnChoicesSchema,
  DEFAULT_ENCODING,
  columnMapSchema,
  IMPORT_LIMITS,
  type ImportResult,
} from '@fault-tracker/contract/admin';
import { encodingExists } from 'iconv-lite';
import * as z from 'zod';

import type { Feature } from '../../core/feature';
import { route } from '../../core/http/route';
import { parseInput } from '../../core/problem';
import { runInWorker } from '../../core/worker-pool/run-in-worker';
import type { DraftRow } from './file/draft';
import type { inspectAssetFile, readAssetFile } from './file/tasks';
import { importAssets, previewImport, readProgress } from './import-assets';
import { matchRowsWithoutIds } from './rows-without-ids';

const limits = { maxBytes: IMPORT_LIMITS.bytes };

const jsonField = z
  .string()
  .default('{}')
  .transform((json, context): unknown => {
    try {
      return JSON.parse(json);
    } catch {
      context.addIssue('Not valid JSON');
      return z.NEVER;
    }
  });

const fileFieldsSchema = z.object({
  encoding: z
    .string()
    .refine(
      encodingExists,
      'Not an encoding such as utf-8, windows-1252 or cp850',
    )
    .default(DEFAULT_ENCODING),
});

// Strict, so that a misspelt dryRun does not import for real.
const importFieldsSchema = z.strictObject({
  ...fileFieldsSchema.shape,
  columns: jsonField.pipe(columnChoicesSchema),
  values: jsonField.pipe(columnMapSchema),
  dryRun: z.stringbool().default(false),
});

async function unpack(packs: string[]) {
  const rows: DraftRow[] = [];
  for (const pack of packs.splice(0)) {
    rows.push(...(JSON.parse(pack) as DraftRow[]));
    await setImmediate();
  }
  return rows;
}

export const assetImportFeature: Feature = {
  routes: [
    route(
      assetImportApi.inspect,
      ({ upload: { file, fields } }) =>
        runInWorker<typeof inspectAssetFile>('inspectAssetFile', {
          file,
          ...parseInput(fileFieldsSchema, fields, 'form'),
        }),
      limits,
    ),
    route(
      assetImportApi.run,
      async ({ upload: { file, fields }, scope }) => {
        const { dryRun, ...options } = parseInput(
          importFieldsSchema,
          fields,
          'form',
        );
        const { packs, rejected, decoding } = await runInWorker<
          typeof readAssetFile
        >('readAssetFile', { file, ...options });
        const rows = await unpack(packs);
        const nearMatches = await matchRowsWithoutIds(scope.background, rows);
        const withRejected = (result: ImportResult) => ({
          ...result,
          rejected: rejected
            .concat(result.rejected)
            .sort((a, b) => a.row - b.row),
        });
        if (!dryRun) return withRejected(await importAssets(scope, rows));

        const { result, areaChanges } = await previewImport(scope, rows);
        return withRejected({
          ...result,
          preview: { decoding, nearMatches, areaChanges },
        });
      },
      limits,
    ),
    route(assetImportApi.progress, async ({ scope }) => ({
      progress: await readProgress(scope),
    })),
  ],
};
