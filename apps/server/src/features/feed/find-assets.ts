import { and, eq, sql } from 'drizzle-orm';

import type { Reader } from '../../core/scope/reader';
import { type MonitoredAsset, readMonitoredAssets } from '../assets/monitored';
import { assets } from '../assets/tables';

/**
 * The assets that events name, by the id that they give. An id may differ in
 * letter case where only one asset fits.
 */
export async function findAssets(scope: Reader, ids: ReadonlySet<string>) {
  const exact = await readMonitoredAssets(scope, ids);
  const found = new Map(exact.map((asset) => [asset.id, asset]));
  const missing = [...ids].filter((id) => !found.has(id));
  if (missing.length === 0) return found;

  const fits = and(
    sql`lower(${assets.id}) = lower(given)`,
    eq(assets.level, 'asset'),
  );
  const matches = await scope.rows<{ given: string; id: string }>(sql`
    select given, min(id) as id
    from json_array_elements_text(${JSON.stringify(missing)}::json) as given
    join ${assets} on ${scope.owns(assets, fits)}
    group by given having count(*) = 1`);
  const others = await readMonitoredAssets(
    scope,
    matches.map(({ id }) => id),
  );
  for (const asset of others) found.set(asset.id, asset);
  for (const { given, id } of matches) {
    found.set(given, found.get(id) as MonitoredAsset);
  }
  return found;
}
