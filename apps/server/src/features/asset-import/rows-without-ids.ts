import { setImmediate } from 'node:timers/promises';

import type { Position } from '@fault-tracker/contract';
import type { RowNote } from '@fault-tracker/contract/admin';
import { and, eq, gt, sql } from 'drizzle-orm';
import { around, distance } from 'geokdbush';
import KDBush from 'kdbush';

import type { Reader } from '../../core/scope/reader';
import { assets } from '../assets/tables';
import type { DraftRow } from './file/draft';

const SAME_ASSET_METRES = 25;
const POSSIBLE_DOUBLE_METRES = 1000;
const PAGE_ROWS = 5000;

type Stored = Position & { id: string; name: string };

async function* storedAssets(scope: Reader) {
  for (let after: string | undefined = ''; after !== undefined;) {
    const where = and(eq(assets.level, 'asset'), gt(assets.id, after));
    const page: Stored[] = await scope.rowsAsJson(sql`
      select id, name, lat, lng from ${assets} where ${scope.owns(assets, where)}
      order by id limit ${PAGE_ROWS}`);
    yield* page;
    after = page[PAGE_ROWS - 1]?.id;
  }
}

/** The stored assets of one name. */
class SameNameAssets {
  readonly assets: Stored[] = [];
  readonly taken = new Set<Stored | undefined>();
  #index?: KDBush;

  nearest({ lat, lng }: Position) {
    if (!this.#index) {
      this.#index = new KDBush(this.assets.length);
      for (const asset of this.assets) this.#index.add(asset.lng, asset.lat);
      this.#index.finish();
    }
    const [at = -1] = around(
      this.#index,
      lng,
      lat,
      1,
      POSSIBLE_DOUBLE_METRES / 1000,
    );
    const asset = this.assets[at];
    return (
      asset && {
        asset,
        metres: distance(lng, lat, asset.lng, asset.lat) * 1000,
      }
    );
  }
}

/**
 * A derived id changes with the position. So a row with a new one takes the id
 * of a stored asset that has its name, lies beside it, and is in no other row.
 * Resolves to what the administrator should know of such rows.
 */
export async function matchRowsWithoutIds(scope: Reader, rows: DraftRow[]) {
  const notes: RowNote[] = [];
  if (!rows.some(({ hasDerivedId }) => hasDerivedId)) return notes;

  const unmatched = new Map(rows.map((row) => [row.draft.id, row]));
  const byName = new Map<string, SameNameAssets>();
  for await (const asset of storedAssets(scope)) {
    if (unmatched.delete(asset.id)) continue;
    const sameName = byName.get(asset.name) ?? new SameNameAssets();
    sameName.assets.push(asset);
    byName.set(asset.name, sameName);
  }

  let count = 0;
  for (const { row, draft, hasDerivedId } of unmatched.values()) {
    if (++count % 1000 === 0) await setImmediate();
    const sameName = byName.get(draft.name);
    const near = hasDerivedId && sameName?.nearest(draft);
    if (!sameName || !near) continue;
    const away = `${Math.ceil(near.metres)} m from the stored asset of that name (${near.asset.id})`;
    if (near.metres <= SAME_ASSET_METRES && !sameName.taken.has(near.asset)) {
      sameName.taken.add(near.asset);
      draft.id = near.asset.id;
      if (near.metres === 0) continue;
      notes.push({
        row,
        detail: `"${draft.name}" is ${away}, and corrects its position.`,
      });
    } else {
      notes.push({
        row,
        detail: `"${draft.name}" is ${away}, and is added as a second one. If they are the same, correct the stored position first.`,
      });
    }
  }
  return notes;
}
