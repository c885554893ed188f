import { getTableColumns, is, SQL, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

/** Rows as a value for each column: one for each cell would pass the limit of 65,535. */
interface Recordset {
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

/** A column's values as a set-returning function, and how to read one of them. */
function listOf(column: PgColumn, name: SQL, values: unknown[]) {
  const type = column.getSQLType();
  if (type === 'jsonb') {
    return {
      list: sql`jsonb_array_elements(${JSON.stringify(values)}::jsonb)`,
      cell: sql`nullif(${name}, 'null')`,
    };
  }
  const texts =
    column.dataType === 'array'
      ? values.map((value) => value && column.mapToDriverValue(value))
      : values;
  return {
    list: sql`json_array_elements_text(${JSON.stringify(texts)}::json)`,
    cell: sql`${name}::${sql.raw(type)}`,
  };
}

/** By column, and what all rows share only once: `json_to_recordset` is far slower. */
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
  const lists: SQL[] = [];
  const listNames: SQL[] = [];
  const outputs = fields.map((field, index) => {
    const column = columnOf(table, field);
    const name = sql`${sql.identifier(field)}`;
    const values = rows.map((row): unknown => Reflect.get(row, field) ?? null);
    // The first is always a list, which gives the number of rows.
    if (index > 0 && values.every((value) => value === values[0])) {
      const type = sql.raw(column.getSQLType());
      return sql`${sql.param(values[0], column)}::${type} as ${name}`;
    }
    const { list, cell } = listOf(column, name, values);
    lists.push(list);
    listNames.push(name);
    return sql`${cell} as ${name}`;
  });
  return {
    fields,
    source: sql`(select ${commaList(outputs)}
      from rows from (${commaList(lists)}) as cells (${commaList(listNames)})) as given`,
  };
}
