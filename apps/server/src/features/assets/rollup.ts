import { ASSET_STATUSES, type AssetStatus } from '@fault-tracker/contract';
import { type SQL, sql } from 'drizzle-orm';

import { recordsetOf } from '../../core/scope/bulk';
import { together } from '../../core/scope/together';
import type { Writer } from '../../core/scope/writer';
import { assets } from './tables';

export interface StatusChange {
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
  await together([tx.updateMany(assets, ['id'], rows), rollUp(tx, changed)]);
}

/** What an asset adds to the nodes above it. */
export interface Placement {
  ancestorIds: string[];
  status: AssetStatus;
  retired: boolean;
}

/**
 * Call it in the transaction that adds, moves or retires assets. A node with no
 * asset in service below it is retired, and comes back when it has one again.
 */
export async function rollUp(
  tx: Writer,
  changes: { before?: Placement | undefined; after: Placement }[],
) {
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

  const moved = [...shifts]
    .filter(([, by]) => Object.values(by).some(Boolean))
    .map(([id, by]) => ({
      id,
      failedBelow: by.failed,
      degradedBelow: by.degraded,
      unknownBelow: by.unknown,
      okBelow: by.ok,
    }));
  if (moved.length > 0)
    await shiftCounts(tx, recordsetOf(assets, moved).source);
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
const IS_EMPTY = sql.raw(`(${ASSET_STATUSES.map(countOf).join(' + ')} = 0)`);

/**
 * Adds to nodes' counters. Phones are sent a node again only if its status or
 * retirement changed.
 */
export async function shiftCounts(tx: Writer, given: SQL) {
  await tx.execute(
    assets,
    sql`
    update ${assets} set ${sql.raw(COUNTS.join(', '))},
      status = ${ROLLUP}, retired = ${IS_EMPTY},
      status_updated_at = case when status = ${ROLLUP}
        then status_updated_at else ${tx.now} end,
      revision = case when status = ${ROLLUP} and retired = ${IS_EMPTY}
        then revision else ${tx.revision} end
    from ${given} where ${tx.owns(assets)} and ${assets.id} = given.id`,
  );
}
