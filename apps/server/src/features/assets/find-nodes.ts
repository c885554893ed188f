import {
  assetIdSchema,
  type PageQuery,
  searchWordsOf,
  text,
} from '@fault-tracker/contract';
import { and, type SQL, sql } from 'drizzle-orm';
import * as z from 'zod';

import { anyOf } from '../../core/database/columns';
import { decodeCursor, toPage } from '../../core/paging';
import type { Reader } from '../../core/scope/reader';
import { readNodes } from './records';
import { textHas, textsWithWords } from './search';
import { assets } from './tables';

const keySchema = z.tuple([z.int32(), z.int32(), text(0, 500), assetIdSchema]);

/**
 * A page of the nodes that a search finds. Those with the whole search as a
 * name come first, then those with its words side by side. Within each, they
 * are ordered by `depth` and name.
 */
export async function findNodes(
  scope: Reader,
  where: SQL | undefined,
  { search, cursor, limit }: PageQuery & { search: string },
  depth = sql`0`,
) {
  const words = searchWordsOf(search);
  const phrase = words.join('');
  const rank = phrase
    ? sql`case when ${textHas(` ${phrase} `)} then 0 when ${textHas(phrase)} then 1 else 2 end`
    : sql`0`;
  const key = sql`${rank}::int, ${depth}::int, name, id`;
  const after = decodeCursor(cursor, keySchema);
  const found = await scope.rowsAsJson<{ id: string; key: unknown }>(sql`
    select id, json_build_array(${key}) as key from ${assets}
    ${phrase ? sql`join (${textsWithWords(scope, words)}) as texts using (id)` : undefined}
    where ${scope.owns(assets, and(where, after && sql`(${key}) > ${after}`))}
    order by ${key} limit ${limit + 1}`);

  const page = toPage(found, limit, (row) => row.key);
  const ids = page.items.map(({ id }) => id);
  const nodes = await readNodes(scope, anyOf(assets.id, ids));
  return {
    ...page,
    items: nodes.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id)),
  };
}
