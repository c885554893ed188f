import { assetIdSchema, text } from '@fault-tracker/contract';
import {
  assetAdminApi,
  type AssetDetails,
} from '@fault-tracker/contract/admin';
import { and, eq, sql } from 'drizzle-orm';
import * as z from 'zod';

import { route } from '../../core/http/route';
import { decodeCursor } from '../../core/paging';
import { invalidField, ProblemError } from '../../core/problem';
import type { Writer } from '../../core/scope/writer';
import { alarmIsOpen, alarms } from '../alarms/tables';
import type { Directories } from '../assets/directory';
import { findPage, type TreeOrder } from '../assets/find-page';
import { readAsset, toAsset } from '../assets/records';
import { rollUp } from '../assets/rollup';
import { assets } from '../assets/tables';
import { requireOwnMedia } from '../media/store';
import { readPathNames, toAreas } from './places';

const assetKeySchema = z.tuple([text(0, 500), assetIdSchema]);
const areaKeySchema = z.tuple([z.int32(), text(0, 500), assetIdSchema]);

const ASSETS_BY_NAME: TreeOrder = {
  where: sql`level = 'asset'`,
  columns: sql`name, id`,
  keyOf: ({ name, id }) => [name, id],
};

const AREAS_WIDEST_FIRST: TreeOrder = {
  where: sql`level <> 'asset'`,
  columns: sql`cardinality(ancestor_ids), name, id`,
  keyOf: ({ ancestorIds, name, id }) => [ancestorIds.length, name, id],
};

async function updateAsset(
  tx: Writer,
  id: string,
  { accessPoint, ...changes }: Partial<AssetDetails & { retired: boolean }>,
) {
  const before = await tx.get(assets, eq(assets.id, id), 'Asset');
  if (before.level !== 'asset') {
    throw invalidField(
      'id',
      `A ${before.level} follows from the assets below it`,
    );
  }
  await requireOwnMedia(tx, 'guidePhotos', changes.guidePhotos ?? []);
  const { retired = before.retired } = changes;
  if (retired && !before.retired) {
    const open = await tx.find(
      alarms,
      and(eq(alarms.assetId, id), alarmIsOpen),
    );
    if (open) {
      throw new ProblemError(
        'conflict',
        `${before.name} has an open alarm (${open.faultCode}). Close it in the app first.`,
        { current: toAsset(before) },
      );
    }
  }

  await tx.update(assets, eq(assets.id, id), {
    ...changes,
    ...(accessPoint !== undefined && {
      accessLat: accessPoint?.lat ?? null,
      accessLng: accessPoint?.lng ?? null,
    }),
  });
  await rollUp(tx, [{ before, after: { ...before, retired } }]);
  return readAsset(tx, id);
}

export const assetRoutes = (directories: Directories) => [
  route(assetAdminApi.search, async ({ scope, query }) => {
    const { search, type, limit } = query;
    const retired = query.service === 'retired';
    const page = await findPage(scope, directories, {
      order: ASSETS_BY_NAME,
      after: decodeCursor(query.cursor, assetKeySchema),
      limit,
      filter: { retired, type, partOfNameOrId: search },
    });
    const nameOf = await readPathNames(scope, page.items);
    const items = page.items.map((row) => ({
      ...toAsset(row),
      place: nameOf(row.ancestorIds),
    }));
    return { ...page, items };
  }),

  route(assetAdminApi.areas, async ({ scope, query }) => {
    const page = await findPage(scope, directories, {
      order: AREAS_WIDEST_FIRST,
      after: decodeCursor(query.cursor, areaKeySchema),
      limit: query.limit,
      filter: { retired: false, partOfName: query.search },
    });
    return { ...page, items: await toAreas(scope, page.items) };
  }),

  route(assetAdminApi.update, ({ commit, params, body }) =>
    commit((tx) => updateAsset(tx, params.id, body)),
  ),
];
