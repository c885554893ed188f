import { setImmediate } from 'node:timers/promises';

import type { ImportResult } from '@fault-tracker/contract/admin';
import { sql } from 'drizzle-orm';
import { partition, pick } from 'es-toolkit';

import type { Scope } from '../../core/scope/scope';
import type { Writer } from '../../core/scope/writer';
import { addNodes } from '../assets/register';
import { rollUp } from '../assets/rollup';
import { storeSearchTexts } from '../assets/search';
import { assets } from '../assets/tables';
import type { DraftRow } from './draft';
import { emptyResult, IMPORTED_FIELDS, planImport } from './plan';
import { assetImports } from './tables';

/** Alarms are written between the batches, so a batch is kept short. */
const BATCH_ROWS = 1000;

async function inBatches(
  rows: DraftRow[],
  work: (batch: DraftRow[], done: number) => Promise<{ result: ImportResult }>,
) {
  const total = emptyResult();
  for (let start = 0; start < rows.length; start += BATCH_ROWS) {
    const batch = rows.slice(start, start + BATCH_ROWS);
    const { result } = await work(batch, start + batch.length);
    total.created += result.created;
    total.updated += result.updated;
    total.unchanged += result.unchanged;
    total.rejected.push(...result.rejected);
    await setImmediate();
  }
  return total;
}

export const previewImport = (scope: Scope, rows: DraftRow[]) =>
  inBatches(rows, (batch) => planImport(scope, batch));

/** An import that was cut off is completed by running it again. */
export const importAssets = (scope: Scope, rows: DraftRow[]) =>
  inBatches(rows, (batch, done) =>
    scope.write(async (tx) => {
      await tx.insertMany(
        assetImports,
        [{ done, total: rows.length, updatedAt: tx.now }],
        { onConflict: { key: ['orgId'] } },
      );
      return storeBatch(tx, batch);
    }),
  );

export async function storeBatch(tx: Writer, batch: DraftRow[]) {
  const plan = await planImport(tx, batch);
  if (plan.leaves.length === 0) return plan;
  const [changed, added] = partition(plan.leaves, ({ before }) => !!before);
  await addNodes(tx, [...plan.parents, ...added.map(({ after }) => after)]);
  const updates = changed.map(({ after }) => after);
  await tx.updateMany(
    assets,
    ['id'],
    updates.map((asset) =>
      pick(asset, ['id', 'ancestorIds', ...IMPORTED_FIELDS]),
    ),
  );
  await storeSearchTexts(tx, updates);
  await rollUp(tx, plan.leaves);
  return plan;
}

/** Null unless an import has stored a batch lately and has more to store. */
export async function readProgress(scope: Scope) {
  const isRunning = sql`done < total and updated_at > now() - interval '1 minute'`;
  return (await scope.find(assetImports, isRunning)) ?? null;
}
