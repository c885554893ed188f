import { assetIdSchema, assetsApi } from '@fault-tracker/contract';
import { and, eq, gt, sql } from 'drizzle-orm';

import type { Feature } from '../../core/feature';
import { route } from '../../core/http/route';
import { decodeCursor, toPage } from '../../core/paging';
import { readAsset, readNodes, toAsset } from './records';
import { addMissingSearchTexts } from './search';
import { assets, assetStatuses } from './tables';

export const assetsFeature: Feature = {
  prepare: addMissingSearchTexts,
  routes: [
    route(assetsApi.list, async ({ scope, query }) => {
      const { parentId, level, type, status, limit } = query;
      const after = decodeCursor(query.cursor, assetIdSchema);
      const nodes = await readNodes(
        scope,
        and(
          eq(assets.retired, false),
          parentId ? eq(assets.parentId, parentId) : undefined,
          level && eq(assets.level, level),
          type && eq(assets.type, type),
          status && eq(assetStatuses.status, status),
          after ? gt(assets.id, after) : undefined,
        ),
        { order: sql`${assets.id}`, limit: limit + 1 },
      );
      return toPage(nodes.map(toAsset), limit, ({ id }) => id);
    }),
    route(assetsApi.get, ({ scope, params }) => readAsset(scope, params.id)),
  ],
};
