import { assetIdSchema, assetsApi } from '@fault-tracker/contract';
import { and, eq, gt, sql } from 'drizzle-orm';

import type { Feature } from '../../core/feature';
import { route } from '../../core/http/route';
import { decodeCursor, toPage } from '../../core/paging';
import { readAsset, toAsset } from './records';
import { assets } from './tables';

/** For a rare status, one scan is quicker than a walk of the key. */
const UNINDEXED_ID = sql`${assets.id} || ''`;

export const assetsFeature: Feature = {
  routes: [
    route(assetsApi.list, async ({ scope, query }) => {
      const { parentId, level, type, status, limit } = query;
      const after = decodeCursor(query.cursor, assetIdSchema);
      const conditions = and(
        eq(assets.retired, false),
        parentId ? eq(assets.parentId, parentId) : undefined,
        level && eq(assets.level, level),
        type && eq(assets.type, type),
        status && eq(assets.status, status),
        after ? gt(assets.id, after) : undefined,
      );
      const rows = await scope
        .select(assets, conditions)
        .orderBy(status && status !== 'ok' ? UNINDEXED_ID : assets.id)
        .limit(limit + 1);
      return toPage(rows.map(toAsset), limit, ({ id }) => id);
    }),
    route(assetsApi.get, ({ scope, params }) => readAsset(scope, params.id)),
  ],
};
