import { assetIdSchema, text } from '@fault-tracker/contract';
import {
  assetAdminApi,
  type AssetDetails,
} from '@fault-tracker/contract/admin';
import { and, eq, ne, or, sql } from 'drizzle-orm';
import * as z from 'zod';

import { contains } from '../../core/database/columns';
import { route } from '../../core/http/route';
import { decodeCursor, toPage } from '../../core/paging';
import { invalidField, ProblemError } from '../../core/problem';
import type { Writer } from '../../core/scope/writer';
import { alarmIsOpen, alarms } from '../alarms/tables';
import { readAsset, toAsset } from '../assets/records';
import { rollUp } from '../assets/rollup';
import { assets } from '../assets/tables';
import { requireOwnMedia } from '../media/store';
import { readPathNames, toAreas } from './places';

const assetKeySchema = z.tuple([text(0, 500), assetIdSchema]);
const areaKeySchema = z.tuple([z.int32(), text(0, 500), assetIdSchema]);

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

export const assetRoutes = [
  route(assetAdminApi.search, async ({ scope, query }) => {
    const { search, type, service, limit } = query;
    const after = decodeCursor(query.cursor, assetKeySchema);
    const where = and(
      eq(assets.level, 'asset'),
      eq(assets.retired, service === 'retired'),
      type && eq(assets.type, type),
      or(contains(assets.name, search), contains(assets.id, search)),
      after && sql`(${assets.name}, ${assets.id}) > ${after}`,
    );
    const rows = await scope
      .select(assets, where)
      .orderBy(assets.name, assets.id)
      .limit(limit + 1);
    const nameOf = await readPathNames(scope, rows);
    const placed = rows.map((row) => ({
      ...toAsset(row),
      place: nameOf(row.ancestorIds),
    }));
    return toPage(placed, limit, ({ name, id }) => [name, id]);
  }),

  route(
    assetAdminApi.areas,
    async ({ scope, query: { search, cursor, limit } }) => {
      const { id, name, ancestorIds } = assets;
      const depth = sql`cardinality(${ancestorIds})`;
      const after = decodeCursor(cursor, areaKeySchema);
      const where = and(
        ne(assets.level, 'asset'),
        eq(assets.retired, false),
        contains(name, search),
        after && sql`(${depth}, ${name}, ${id}) > ${after}`,
      );
      const rows = await scope
        .selectFields({ id, name, ancestorIds }, assets, where)
        .orderBy(depth, name, id)
        .limit(limit + 1);
      const page = toPage(rows, limit, (row) => [
        row.ancestorIds.length,
        row.name,
        row.id,
      ]);
      return { ...page, items: await toAreas(scope, page.items) };
    },
  ),

  route(assetAdminApi.update, ({ commit, params, body }) =>
    commit((tx) => updateAsset(tx, params.id, body)),
  ),
];
