import { searchTextOf } from '@fault-tracker/contract';
import { and, type SQL, sql } from 'drizzle-orm';
import { chunk } from 'es-toolkit';

import type { Reader } from '../../core/scope/reader';
import type { Scope } from '../../core/scope/scope';
import type { Writer } from '../../core/scope/writer';
import { assetsWithIds } from './look-up';
import { assets, assetSearchTexts } from './tables';

const BATCH_ROWS = 5000;

export interface NamedNode {
  id: string;
  ancestorIds: string[];
}

/** The names of some nodes and of all above them, by id. */
export async function readNames(scope: Reader, nodes: NamedNode[]) {
  const ids = nodes.flatMap(({ id, ancestorIds }) => [id, ...ancestorIds]);
  const rows = await scope.rowsAsJson<{ id: string; name: string }>(sql`
    select id, name from ${assetsWithIds(scope, ids)}`);
  return new Map(rows.map(({ id, name }) => [id, name]));
}

/**
 * Call it after adding, renaming or moving nodes. A node is found by its name
 * and its place, and an asset also by its id.
 */
export async function storeSearchTexts(
  tx: Writer,
  nodes: (NamedNode & { level: string })[],
) {
  const names = await readNames(tx, nodes);
  const rows = nodes.map(({ id, level, ancestorIds }) => ({
    id,
    text: searchTextOf([
      ...[id, ...ancestorIds].map((step) => names.get(step)),
      level === 'asset' ? id : null,
    ]),
  }));
  await tx.insertMany(assetSearchTexts, rows, {
    onConflict: { key: ['orgId', 'id'] },
  });
}

/**
 * The search rule is written in TypeScript, so a migration cannot apply it. It
 * leaves the table empty, and this fills it when the server starts.
 */
export async function addMissingSearchTexts(scope: Scope) {
  const missing = await scope.rowsAsJson<NamedNode & { level: string }>(sql`
    select id, level, ancestor_ids as "ancestorIds" from ${assets}
    where ${scope.owns(assets)} and not exists (
      select from ${assetSearchTexts} where ${scope.owns(assetSearchTexts)}
        and ${assetSearchTexts.id} = ${assets.id})`);
  if (missing.length === 0) return;
  for (const batch of chunk(missing, BATCH_ROWS)) {
    await scope.write((tx) => storeSearchTexts(tx, batch));
  }
  await scope.write((tx) => tx.analyze(assetSearchTexts));
}

/** A word has only letters and digits, so it holds no wildcard. */
export const textHas = (word: string) => sql`text like ${`%${word}%`}`;

/** A query for the `id` and `text` of the nodes that have every word. */
export const textsWithWords = (scope: Reader, words: string[]): SQL => sql`
  select id, text from ${assetSearchTexts}
  where ${scope.owns(assetSearchTexts, and(...words.map(textHas)))}`;
