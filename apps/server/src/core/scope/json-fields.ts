import { getTableColumns, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';

import { isoText } from '../database/columns';
import { commaList } from './bulk';

/** A select list with which `rowsAsJson` gives a table's rows as `select` does. */
export const jsonFieldsOf = (table: PgTable) =>
  commaList(
    Object.entries(getTableColumns(table)).map(([field, column]) => {
      const isTime = column.getSQLType().startsWith('timestamp');
      return sql`${isTime ? isoText(column) : column} as ${sql.identifier(field)}`;
    }),
  );
