import { assetIdSchema, assetsApi } from '@fault-tracker/contract';
import { sql } from 'drizzle-orm';

import type { Feature } from '../../core/feature';
import { route } from '../../core/http/route';
import { decodeCursor } from '../../core/paging';
import type { Directories } from './directory';
import { findPage, type TreeOrder } from './find-page';
import { readAsset, toAsset } from './records';

const BY_ID: TreeOrder = { columns: sql`id`, keyOf: ({ id }) => id };

export const assetsFeature = (directories: Directories): Feature => ({
  routes: [
    route(assetsApi.list, async ({ scope, query }) => {
      const { parentId, level, type, status, limit } = query;
      const page = await findPage(scope, directories, {
        order: BY_ID,
        after: decodeCursor(query.cursor, assetIdSchema),
        limit,
        filter: { retired: false, parentId, level, type, status },
      });
      return { ...page, items: page.items.map(toAsset) };
    }),
    route(assetsApi.get, ({ scope, params }) => readAsset(scope, params.id)),
  ],
});
