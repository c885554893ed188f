import type { Severity } from '@fault-tracker/contract';
import { and, eq, gt, sql } from 'drizzle-orm';

import type { Reader } from '../../core/scope/reader';
import { clocks } from '../../core/tables';
import type { AssetSet } from './list-assets';
import { alarmIsClosed, alarms } from './tables';

/** So few assets are looked up sooner than narrowed down. */
const FEW_ASSETS = 200;

interface Known {
  assetIds: Set<string>;
  /** Up to which they are complete; 0 before the first read. */
  revision: number;
}

/**
 * Which assets have had a closed alarm of each severity. Most have never had
 * some, and proving that from their histories would read all of those.
 */
export class PastSeverities {
  readonly #known = new Map<string, Known>();

  /** Leaves out assets that have no closed alarm of this severity. */
  async narrow(
    scope: Reader,
    assets: AssetSet | undefined,
    severity: Severity | undefined,
  ): Promise<AssetSet | undefined> {
    if (!severity || !assets || assets.size <= FEW_ASSETS) return assets;
    const affected = await this.#assetsWith(scope, severity);
    const ids = assets.ids().filter((id) => affected.has(id));
    return {
      size: ids.length,
      share: ids.length / affected.size,
      ids: () => ids,
      has: assets.has,
    };
  }

  async #assetsWith(scope: Reader, severity: Severity) {
    const key = `${scope.orgId} ${severity}`;
    const known = this.#known.get(key) ?? { assetIds: new Set(), revision: 0 };
    this.#known.set(key, known);
    const unseen = and(
      alarmIsClosed,
      eq(alarms.severity, severity),
      // The first read needs only the index of history, which has no revision.
      known.revision > 0 ? gt(alarms.revision, known.revision) : undefined,
    );
    const [news] = await scope.rows<{ revision: number; ids: string[] }>(sql`
      select revision, to_json(array(
        select distinct asset_id from ${alarms} where ${scope.owns(alarms, unseen)}
      )) as ids from ${clocks} where ${scope.owns(clocks)}`);
    for (const id of news?.ids ?? []) known.assetIds.add(id);
    known.revision = Math.max(known.revision, news?.revision ?? 0);
    return known.assetIds;
  }
}
