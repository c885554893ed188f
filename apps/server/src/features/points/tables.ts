import type { PredictionDriver } from '@fault-tracker/contract';
import {
  doublePrecision,
  jsonb,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';

import { orgIdColumn, timeColumn } from '../../core/database/columns';

/** The latest for each machine that had enough throws. */
export const pointsPredictions = pgTable(
  'points_predictions',
  {
    orgId: orgIdColumn(),
    assetId: text().notNull(),
    computedAt: timeColumn().notNull(),
    failureProb7d: doublePrecision().notNull(),
    drivers: jsonb().$type<PredictionDriver[]>().notNull(),
  },
  ({ orgId, assetId }) => [primaryKey({ columns: [orgId, assetId] })],
);
