import { ASSET_STATUSES, type AssetStatus } from '@fault-tracker/contract';
import { eq, sql } from 'drizzle-orm';

import { anyOf } from '../../core/database/columns';
import { recordsetOf } from '../../core/scope/bulk';
import type { Reader } from '../../core/scope/reader';
import { together } from '../../core/scope/together';
import type { Writer } from '../../core/scope/writer';
import { assets, assetStatuses } from './tables';

interface StatusChange {
  before: Placement & { id: string };
  after: Placement;
}

/** Stores some assets' new statuses and rolls them up the tree. */
export async function changeStatuses(tx: Writer, changes: StatusChange[]) {
  const changed = changes.filter(
    ({ before, after }) => before.status !== after.status,
  );
  const rows = changed.map(({ before: { id }, after: { status } }) => ({
    id,
    status,
    statusUpdatedAt: tx.now,
  }));
  await together([
    tx.updateMany(assetStatuses, ['id'], rows),
    shiftCounts(tx, changed),
  ]);
}

/** What an asset adds to the nodes above it. */
export interface Placement {
  ancestorIds: string[];
  status: AssetStatus;
  retired: boolean;
}

type PlacementChange = { before?: Placement | undefined; after: Placement };

/**
 * Call it in the transaction that adds, moves or retires assets. A node with no
 * asset in service below it is retired, and comes back when it has one again.
 */
export async function rollUp(tx: Writer, changes: PlacementChange[]) {
  const ids = await shiftCounts(tx, changes);
  if (ids.length === 0) return;
  await tx.execute(
    assets,
    sql`
    update ${assets} set retired = ${IS_EMPTY}, revision = ${tx.revision}
    from ${assetStatuses}
    where ${tx.owns(assets, anyOf(assets.id, ids))} and retired <> ${IS_EMPTY}
      and ${tx.owns(assetStatuses, eq(assetStatuses.id, assets.id))}`,
  );
}

/** How the counts below each node change. */
function shiftsOf(changes: PlacementChange[]) {
  const shifts = new Map<string, Record<AssetStatus, number>>();
  function count(asset: Placement | undefined, by: number) {
    if (!asset || asset.retired) return;
    for (const id of asset.ancestorIds) {
      const shift = shifts.get(id) ?? {
        failed: 0,
        degraded: 0,
        unknown: 0,
        ok: 0,
      };
      shift[asset.status] += by;
      shifts.set(id, shift);
    }
  }
  for (const { before, after } of changes) {
    count(before, -1);
    count(after, 1);
  }

  return [...shifts]
    .filter(([, by]) => Object.values(by).some(Boolean))
    .map(([id, by]) => ({
      id,
      failedBelow: by.failed,
      degradedBelow: by.degraded,
      unknownBelow: by.unknown,
      okBelow: by.ok,
    }));
}

const countOf = (status: AssetStatus) =>
  `${status}_below + given."${status}Below"`;
const COUNTS = ASSET_STATUSES.map(
  (status) => `${status}_below = ${countOf(status)}`,
);
const WORST_FIRST = ASSET_STATUSES.map(
  (status) => `when ${countOf(status)} > 0 then '${status}'`,
);
const ROLLUP = sql.raw(`case ${WORST_FIRST.join(' ')} else 'unknown' end`);
const TOTAL = sql.raw(
  `(${ASSET_STATUSES.map((status) => `${status}_below`).join(' + ')})`,
);
const IS_EMPTY = sql`(${TOTAL} = 0)`;

/** How many assets in service lie below each of some nodes. */
export async function readAssetCounts(scope: Reader, ids: Iterable<string>) {
  const rows = await scope.rowsAsJson<{ id: string; total: number }>(sql`
    select id, ${TOTAL} as total from ${assetStatuses}
    where ${scope.owns(assetStatuses, anyOf(assetStatuses.id, ids))}`);
  return new Map(rows.map(({ id, total }) => [id, total]));
}

/**
 * Updates the counts of the nodes above some assets, and resolves to their ids.
 * Phones are sent a node again only if its status changed.
 */
async function shiftCounts(tx: Writer, changes: PlacementChange[]) {
  const shifts = shiftsOf(changes);
  if (shifts.length === 0) return [];
  await tx.execute(
    assetStatuses,
    sql`
    update ${assetStatuses} set ${sql.raw(COUNTS.join(', '))}, status = ${ROLLUP},
      status_updated_at = case when status = ${ROLLUP}
        then status_updated_at else ${tx.now} end,
      revision = case when status = ${ROLLUP} then revision else ${tx.revision} end
    from ${recordsetOf(assetStatuses, shifts).source}
    where ${tx.owns(assetStatuses)} and ${assetStatuses.id} = given.id`,
  );
  return shifts.map(({ id }) => id);
}
