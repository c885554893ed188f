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

/** A pattern for some text, with `spell` deciding on each letter beyond ASCII. */
const patternOf = (text: string, spell: (letter: string) => string) =>
  text
    .replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')
    .replace(/(?![a-zA-Z])\p{L}/gu, spell);

// The C locale folds only ASCII letters.
const eitherCase = (letter: string) =>
  `(?:${letter.toLowerCase()}|${letter.toUpperCase()})`;

/** Whether a value holds some text, in any case and on any database locale. */
export const contains = (value: SQLWrapper, text: string) =>
  /^[ -~]*$/.test(text)
    ? sql`strpos(lower(${value} collate "C"), ${text.toLowerCase()}) > 0`
    : sql`${value} ~* ${patternOf(text, eitherCase)}`;

// Two choices that both match would double the backtracking at each letter.
const unlessFolded = (letter: string) =>
  new RegExp(letter.toLowerCase(), 'i').test(letter.toUpperCase())
    ? letter
    : eitherCase(letter);

/** Finds what {@link contains} does, one match after another. */
export const matcherOf = (text: string) =>
  new RegExp(patternOf(text, unlessFolded), 'gi');
