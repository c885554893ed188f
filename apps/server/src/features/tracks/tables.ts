import type { LngLat } from '@fault-tracker/contract';
import { integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';

import {
  orgIdColumn,
  revisionColumn,
  timeColumn,
} from '../../core/database/columns';

/** One row for an organisation: its lines are only ever read whole. */
export const tracks = pgTable('tracks', {
  orgId: orgIdColumn().primaryKey(),
  revision: revisionColumn(),
  version: text().notNull(),
  lines: jsonb().$type<LngLat[][]>().notNull(),
  lineCount: integer().notNull(),
  pointCount: integer().notNull(),
  updatedAt: timeColumn().notNull(),
});
