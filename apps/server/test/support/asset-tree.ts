import { ASSET_STATUSES } from '@fault-tracker/contract';
import { sql } from 'drizzle-orm';

import { shiftCounts } from '../../src/features/assets/rollup';
import { assets } from '../../src/features/assets/tables';

/** Works out ancestors and rollups afresh, for assets inserted directly. */
export async function refreshAssetTree(tx) {
  await tx.execute(
    assets,
    sql`
    with recursive paths (id, ancestor_ids) as (
      select id, '{}'::text[] from ${assets}
      where ${tx.owns(assets, sql`parent_id is null`)}
      union all
      select ${assets.id}, paths.ancestor_ids || paths.id
      from paths join ${assets} on ${tx.owns(assets, sql`parent_id = paths.id`)}
    )
    update ${assets} set ancestor_ids = paths.ancestor_ids from paths
    where ${tx.owns(assets)} and ${assets.id} = paths.id
      and ${assets.ancestorIds} <> paths.ancestor_ids`,
  );

  const counts = ASSET_STATUSES.map((status) =>
    sql.raw(
      `count(*) filter (where level = 'asset' and status = '${status}')
        - coalesce(max(${status}_below) filter (where id = node), 0) as "${status}Below"`,
    ),
  );
  // A parent lists itself, so that one with nothing below it gets its zeros.
  await shiftCounts(
    tx,
    sql`(
      select node as id, ${sql.join(counts, sql`, `)}
      from ${assets}, unnest(
        case when level <> 'asset' then array[id] when not retired then ancestor_ids end
      ) as node
      where ${tx.owns(assets)} group by node) as given`,
  );
}
