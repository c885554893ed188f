import {
  type Page,
  type PageQuery,
  timestampSchema,
  uuidSchema,
} from '@fault-tracker/contract';
import { desc, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import * as z from 'zod';

import { invalidField } from './problem';
import type { Query } from './scope/reader';

export const encodeCursor = (key: unknown) =>
  Buffer.from(JSON.stringify(key)).toString('base64url');

/** The key in a cursor; undefined when it is not one of this shape. */
export function readCursor<Key>(cursor: string, schema: z.ZodType<Key>) {
  try {
    return schema.parse(
      JSON.parse(Buffer.from(cursor, 'base64url').toString()),
    );
  } catch {
    return undefined;
  }
}

/** The sort key after which a page starts; undefined for the first page. */
export function decodeCursor<Key>(
  cursor: string | undefined,
  schema: z.ZodType<Key>,
): Key | undefined {
  if (cursor === undefined) return undefined;
  const key = readCursor(cursor, schema);
  if (key === undefined) throw invalidField('cursor', 'Not from this list');
  return key;
}

/** A page from a query that asked for `limit + 1` rows. */
export function toPage<Row>(
  rows: Row[],
  limit: number,
  keyOf: (row: Row) => unknown,
): Page<Row> {
  const items = rows.slice(0, limit);
  const last = rows.length > limit ? items.at(-1) : undefined;
  return { items, nextCursor: last ? encodeCursor(keyOf(last)) : null };
}

const timeAndId = z.tuple([timestampSchema, uuidSchema]);

/** The condition and order of a page whose cursor holds a time and an id. */
export function newestFirst(time: PgColumn, id: PgColumn, cursor?: string) {
  const key = decodeCursor(cursor, timeAndId);
  return {
    where:
      key && sql`(${time}, ${id}) < (${sql.param(key[0], time)}, ${key[1]})`,
    order: [desc(time), desc(id)],
  };
}

/** A page of the rows that `select` finds, newest first by the field `time`. */
export async function readNewestFirst<
  Time extends string,
  Row extends Record<Time | 'id', string>,
>(
  table: Record<NoInfer<Time> | 'id', PgColumn>,
  time: Time,
  { cursor, limit }: PageQuery,
  select: (afterCursor: SQL | undefined) => Query<Row>,
): Promise<Page<Row>> {
  const { where, order } = newestFirst(table[time], table.id, cursor);
  const rows = await select(where)
    .orderBy(...order)
    .limit(limit + 1);
  return toPage(rows, limit, (row) => [row[time], row.id]);
}
