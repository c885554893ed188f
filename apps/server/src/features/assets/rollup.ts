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

  const shifts = new Map<string, Record<AssetStatus, number>>();
  for (const { ancestorIds, retired, from, to } of changed) {
    for (const id of retired ? [] : ancestorIds) {
      const shift = shifts.get(id) ?? {
        failed: 0,
        degraded: 0,
        unknown: 0,
        ok: 0,
      };
      shift[from]--;
      shift[to]++;
      shifts.set(id, shift);
    }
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

/**
 * Works out ancestors and rollups afresh; call it in the transaction that adds,
 * moves or retires assets. A node with no asset in service below it is retired,
 * and comes back when it has one again.
 */
export async function refreshAssetTree(tx: Writer) {
  await tx.rows(sql`
    with recursive paths (id, ancestor_ids) as (
      select id, '{}'::text[] from ${assets}
      where ${tx.owns(assets, sql`parent_id is null`)}
      union all
      select ${assets.id}, paths.ancestor_ids || paths.id
      from paths join ${assets} on ${tx.owns(assets, sql`parent_id = paths.id`)}
    )
    update ${assets} set ancestor_ids = paths.ancestor_ids from paths
    where ${tx.owns(assets)} and ${assets.id} = paths.id
      and ${assets.ancestorIds} <> paths.ancestor_ids`);

  const counts = ASSET_STATUSES.map((status) =>
    sql.raw(
      `count(*) filter (where level = 'asset' and status = '${status}') as ${status}`,
    ),
  );
  // A parent lists itself, so that one with nothing below it gets its zeros.
  await storeCounts(
    tx,
    sql`
      select node as id, ${sql.join(counts, sql`, `)}
      from ${assets}, unnest(
        case when level <> 'asset' then array[id] when not retired then ancestor_ids end
      ) as node
      where ${tx.owns(assets)} group by node`,
  );
}

/** Phones are sent a node again only if its status or retirement changed. */
async function storeCounts(tx: Writer, counts: SQL) {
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
