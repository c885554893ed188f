import { timestampSchema, uuidSchema } from '@fault-tracker/contract';
import { desc, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import * as z from 'zod';

import { decodeCursor } from '../../core/paging';

const keySchema = z.tuple([timestampSchema, uuidSchema]);

/** The condition and order of a page whose cursor holds a time and an id. */
export function newestFirst(time: PgColumn, id: PgColumn, cursor?: string) {
  const key = decodeCursor(cursor, keySchema);
  return {
    where:
      key && sql`(${time}, ${id}) < (${sql.param(key[0], time)}, ${key[1]})`,
    order: [desc(time), desc(id)],
  };
}
