import { sql, type SQLWrapper } from 'drizzle-orm';
import { bigint, customType, uuid } from 'drizzle-orm/pg-core';

import { toIsoTime } from './database';

export const idColumn = () => uuid().primaryKey().defaultRandom();

/** Name it `orgId`: a scope can only reach tables that have one. */
export const orgIdColumn = () => uuid().notNull();

/** Name it `revision`: each write stamps it, and phones are told to sync. */
export const revisionColumn = () => bigint({ mode: 'number' }).notNull();

/** A time to the millisecond, read and written as ISO 8601. */
export const timeColumn = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  toDriver: toIsoTime,
  fromDriver: toIsoTime,
});

/** Like `inArray`, but with one bound value however long the list is. */
export const anyOf = (column: SQLWrapper, values: Iterable<string | number>) =>
  sql`${column} = any(${sql.param([...values])})`;

/** A time as ISO 8601 text, for JSON that the database builds. */
export const isoText = (time: SQLWrapper) =>
  sql<string>`to_char(${time} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
