import {
  assetIdSchema,
  type PageQuery,
  RAISED_RISK,
} from '@fault-tracker/contract';
import { and, desc, eq, gte, sql } from 'drizzle-orm';
import * as z from 'zod';

import { decodeCursor, toPage } from '../../core/paging';
import type { Reader } from '../../core/scope/reader';
import { assets } from '../assets/tables';
import { pointsPredictions } from './tables';

const { assetId, computedAt, failureProb7d, drivers } = pointsPredictions;
const cursorSchema = z.tuple([z.number(), assetIdSchema]);

/** The machines in service whose risk is raised or high, highest first. */
export async function listAtRisk(scope: Reader, { cursor, limit }: PageQuery) {
  const key = decodeCursor(cursor, cursorSchema);
  const rows = await scope
    .selectFields(
      { assetId, computedAt, failureProb7d, drivers },
      pointsPredictions,
      and(
        gte(failureProb7d, RAISED_RISK),
        key && sql`(${failureProb7d}, ${assetId}) < (${key[0]}, ${key[1]})`,
      ),
    )
    .innerJoin(assets, and(eq(assets.id, assetId), eq(assets.retired, false)))
    .orderBy(desc(failureProb7d), desc(assetId))
    .limit(limit + 1);
  return toPage(rows, limit, (row) => [row.failureProb7d, row.assetId]);
}
