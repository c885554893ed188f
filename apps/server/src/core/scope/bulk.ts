import { getTableColumns, is, SQL, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

/** Rows as one JSON value: a value per cell would pass the limit of 65,535. */
export interface Recordset {
  /** The fields that any of the rows has. */
  fields: string[];
  /** A FROM item named `given`. */
  source: SQL;
}

export const commaList = (items: SQL[]) => sql.join(items, sql`, `);

function columnOf(table: PgTable, field: string): PgColumn {
  const columns: Record<string, PgColumn> = getTableColumns(table);
  const column = columns[field];
  if (!column) throw new Error(`No column for the field ${field}`);
  return column;
}

/** A field's column name, without its table. */
export function nameOf(table: PgTable, field: string): SQL {
  const { keyAsName, name } = columnOf(table, field);
  return sql`${sql.identifier(keyAsName ? toSnakeCase(name) : name)}`;
}

export const givenValue = (field: string) =>
  sql`given.${sql.identifier(field)}`;

/** A given value, or the column's default for a row that has none. */
export function givenOrDefault(table: PgTable, field: string): SQL {
  const column = columnOf(table, field);
  if (!column.notNull || column.default === undefined) return givenValue(field);
  const fallback = is(column.default, SQL)
    ? column.default
    : sql.param(column.default, column);
  return sql`coalesce(${givenValue(field)}, ${fallback})`;
}

export function recordsetOf(
  table: PgTable,
  rows: readonly object[],
): Recordset {
  const fields = Object.keys(getTableColumns(table)).filter(
    (field) =>
      field !== 'orgId' &&
      field !== 'revision' &&
      rows.some((row) => Reflect.get(row, field) !== undefined),
  );
  const definitions = fields.map(
    (field) =>
      sql`${sql.identifier(field)} ${sql.raw(columnOf(table, field).getSQLType())}`,
  );
  return {
    fields,
    source: sql`json_to_recordset(${JSON.stringify(rows)}::json) as given(${commaList(definitions)})`,
  };
}
