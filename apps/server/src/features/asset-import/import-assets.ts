import type { ImportResult } from '@fault-tracker/contract/admin';
import { sql } from 'drizzle-orm';
import { chunk, partition, pick } from 'es-toolkit';

import type { Scope } from '../../core/scope/scope';
import type { Writer } from '../../core/scope/writer';
import { addNodes } from '../assets/register';
import { rollUp } from '../assets/rollup';
import { storeSearchTexts } from '../assets/search';
import { assets } from '../assets/tables';
import type { DraftRow } from './file/draft';
import {
  addSuccessorAreas,
  describeAreaChanges,
  leaveEmptiedNodes,
} from './follow-moves';
import { Moves } from './moves';
import {
  emptyResult,
  IMPORTED_FIELDS,
  type ImportPlan,
  planImport,
} from './plan';
import { assetImports } from './tables';

/** Alarms are written between the batches, so a batch is kept short. */
const BATCH_ROWS = 500;

async function inBatches(
  rows: DraftRow[],
  work: (batch: DraftRow[], done: number) => Promise<ImportPlan>,
) {
  const total = emptyResult();
  let done = 0;
  for (const batch of chunk(rows, BATCH_ROWS)) {
    const { result } = await work(batch, (done += batch.length));
    total.created += result.created;
    total.updated += result.updated;
    total.unchanged += result.unchanged;
    total.rejected.push(...result.rejected);
  }
  return total;
}

/** What the whole import would do, with the rows that would change something. */
async function planWhole(scope: Scope, rows: DraftRow[]) {
  const moves = new Moves();
  const changing: DraftRow[] = [];
  const result = await inBatches(rows, async (batch) => {
    const plan = await planImport(scope.background, batch);
    moves.add(plan);
    const ids = new Set(plan.leaves.map(({ after }) => after.id));
    changing.push(...batch.filter(({ draft }) => ids.has(draft.id)));
    return plan;
  });
  await moves.readCounts(scope.background);
  return { result, moves, changing };
}

export async function previewImport(scope: Scope, rows: DraftRow[]) {
  const { result, moves } = await planWhole(scope, rows);
  const areaChanges = await describeAreaChanges(scope.background, moves);
  return { result, areaChanges };
}

/** An import that was cut off is completed by running it again. */
export async function importAssets(
  scope: Scope,
  rows: DraftRow[],
): Promise<ImportResult> {
  const { result, moves, changing } = await planWhole(scope, rows);
  await scope.write((tx) => addSuccessorAreas(tx, moves));
  const stored = await inBatches(changing, (batch, done) =>
    scope.write(async (tx) => {
      await tx.insertMany(
        assetImports,
        [{ done, total: changing.length, updatedAt: tx.now }],
        { onConflict: { key: ['orgId'] } },
      );
      return storeBatch(tx, batch);
    }, 'background'),
  );
  await scope.write((tx) => leaveEmptiedNodes(tx, moves));
  return {
    ...stored,
    unchanged: result.unchanged + stored.unchanged,
    rejected: [...result.rejected, ...stored.rejected],
  };
}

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
  const isRunning = sql`done < total and updated_at > ${scope.now}::timestamptz - interval '1 minute'`;
  return (await scope.find(assetImports, isRunning)) ?? null;
}
