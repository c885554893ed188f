import { and, eq, isNull, not, or, sql } from 'drizzle-orm';
import { sumBy } from 'es-toolkit';

import { anyOf } from '../../core/database/columns';
import type { Reader } from '../../core/scope/reader';
import { users } from '../accounts/tables';
import { isAdmitted } from '../accounts/users';
import { toAreas } from '../assets/places';
import { readAssetCounts } from '../assets/rollup';
import { assets } from '../assets/tables';

const SHOWN_AREAS = 8;

/** The assets that are in no active maintainer's areas, and the largest parts of the tree that hold them. */
export async function readUncovered(scope: Reader) {
  const isMaintainer = and(isAdmitted, eq(users.role, 'maintainer'));
  const { id, ancestorIds, retired } = assets;
  const areas = await scope.selectFields(
    { id, ancestorIds },
    assets,
    sql`${id} in (select unnest(area_ids) from ${users} where ${scope.owns(users, isMaintainer)})`,
  );
  const covered = new Set(areas.map((area) => area.id));
  const partlyCovered = new Set(
    areas
      .filter((area) => !area.ancestorIds.some((above) => covered.has(above)))
      .flatMap((area) => area.ancestorIds),
  );
  const gaps = await scope
    .selectFields(
      { id, ancestorIds, retired },
      assets,
      and(
        eq(retired, false),
        or(isNull(assets.parentId), anyOf(assets.parentId, partlyCovered)),
        not(anyOf(id, [...covered, ...partlyCovered])),
      ),
    )
    .orderBy(assets.name, id);

  const counts = await readAssetCounts(
    scope,
    gaps.map((gap) => gap.id),
  );
  // An asset has none below it, and counts as one.
  const sizeOf = (gap: { id: string }) => counts.get(gap.id) || 1;
  const largest = gaps
    .toSorted((a, b) => sizeOf(b) - sizeOf(a))
    .slice(0, SHOWN_AREAS);
  return {
    assets: sumBy(gaps, sizeOf),
    areas: (await toAreas(scope, largest)).map((area) => ({
      ...area,
      assets: sizeOf(area),
    })),
  };
}
