import { ASSET_STATUSES, type AssetStatus } from '@fault-tracker/contract';
import { type SQL, sql } from 'drizzle-orm';

import type { Writer } from '../../core/scope/writer';
import { assets } from './tables';

export interface StatusChange {
  id: string;
  ancestorIds: string[];
  retired: boolean;
  from: AssetStatus;
  to: AssetStatus;
}

/** Stores some assets' new statuses and rolls them up the tree. */
export async function changeStatuses(tx: Writer, changes: StatusChange[]) {
  const changed = changes.filter(({ from, to }) => from !== to);
  if (changed.length === 0) return;
  await tx.updateMany(
    assets,
    ['id'],
    changed.map(({ id, to }) => ({ id, status: to, statusUpdatedAt: tx.now })),
  );

  await rollUp(
    tx,
    changed.map(({ from, to, ...asset }) => ({
      before: { ...asset, status: from },
      after: { ...asset, status: to },
    })),
  );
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

  const given = JSON.stringify([...shifts].map(([id, by]) => ({ id, ...by })));
  await storeCounts(
    tx,
    sql`
      select given.id, failed_below + failed as failed,
        degraded_below + degraded as degraded,
        unknown_below + unknown as unknown, ok_below + ok as ok
      from json_to_recordset(${given}::json)
        as given(id text, failed int, degraded int, unknown int, ok int)
      join ${assets} on ${tx.owns(assets, sql`${assets.id} = given.id`)}`,
  );
}

/** Phones are sent a node again only if its status or retirement changed. */
export async function storeCounts(tx: Writer, counts: SQL) {
  const worstFirst = ASSET_STATUSES.map(
    (status) => `when ${status} > 0 then '${status}'`,
  );
  await tx.rows(sql`
    update ${assets} set
      failed_below = failed, degraded_below = degraded,
      unknown_below = unknown, ok_below = ok,
      status = rollup, retired = empty,
      status_updated_at = case when status = rollup
        then status_updated_at else ${tx.now} end,
      revision = case when (status, retired) = (rollup, empty)
        then revision else ${tx.revision} end
    from (
      select *, failed + degraded + unknown + ok = 0 as empty,
        case ${sql.raw(worstFirst.join(' '))} else 'unknown' end as rollup
      from (${counts}) as counts
    ) as node
    where ${tx.owns(assets)} and ${assets.id} = node.id
      and (failed_below, degraded_below, unknown_below, ok_below, status, retired)
        <> (failed, degraded, unknown, ok, rollup, empty)`);
}
