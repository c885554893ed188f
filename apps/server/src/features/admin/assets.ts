import { ASSET_LEVELS } from '@fault-tracker/contract';
import {
  assetAdminApi,
  type AssetDetails,
} from '@fault-tracker/contract/admin';
import { and, eq, sql } from 'drizzle-orm';

import { anyOf } from '../../core/database/columns';
import { route } from '../../core/http/route';
import { invalidField, ProblemError } from '../../core/problem';
import type { Writer } from '../../core/scope/writer';
import { alarmIsOpen, alarms } from '../alarms/tables';
import { findNodes } from '../assets/find-nodes';
import { readPathNames, toAreas } from '../assets/places';
import { readAsset, readNode, toAsset } from '../assets/records';
import { rollUp } from '../assets/rollup';
import { storeSearchTexts } from '../assets/search';
import { assets } from '../assets/tables';
import { attachMedia } from '../media/store';
import { readUncovered } from './coverage';

async function updateAsset(
  tx: Writer,
  id: string,
  { accessPoint, ...changes }: Partial<AssetDetails & { retired: boolean }>,
) {
  const before = await readNode(tx, id);
  if (before.level !== 'asset') {
    throw invalidField(
      'id',
      `A ${before.level} follows from the assets below it`,
    );
  }
  await attachMedia(tx, 'guidePhotos', changes.guidePhotos ?? []);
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
  await storeSearchTexts(tx, [before]);
  await rollUp(tx, [{ before, after: { ...before, retired } }]);
  return readAsset(tx, id);
}

export const assetRoutes = [
  route(assetAdminApi.search, async ({ scope, query }) => {
    const passes = and(
      eq(assets.level, 'asset'),
      eq(assets.retired, query.service === 'retired'),
      query.type && eq(assets.type, query.type),
    );
    const page = await findNodes(scope, passes, query);
    const nameOf = await readPathNames(scope, page.items);
    const items = page.items.map((row) => ({
      ...toAsset(row),
      place: nameOf(row.ancestorIds),
    }));
    return { ...page, items };
  }),

  route(assetAdminApi.areas, async ({ scope, query }) => {
    const levels = ASSET_LEVELS.filter((level) => level !== 'asset');
    const isArea = and(anyOf(assets.level, levels), eq(assets.retired, false));
    const depth = sql`array_position(${sql.param(levels)}::text[], level)`;
    const page = await findNodes(scope, isArea, query, depth);
    return { ...page, items: await toAreas(scope, page.items) };
  }),

  route(assetAdminApi.uncovered, ({ scope }) => readUncovered(scope)),

  route(assetAdminApi.update, ({ commit, params, body }) =>
    commit((tx) => updateAsset(tx, params.id, body)),
  ),
];
