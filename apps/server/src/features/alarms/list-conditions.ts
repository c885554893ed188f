import type { AlarmFilter } from '@fault-tracker/contract';
import { and, eq, gte, lte, type SQL, sql } from 'drizzle-orm';

import type { Reader } from '../../core/scope/reader';
import { assets } from '../assets/tables';
import { alarms } from './tables';

/** An alarm's place in a list. */
export interface AlarmKey {
  raisedAt: string;
  id: string;
}

export interface AlarmSearch extends AlarmFilter {
  /** Keeps to the alarms behind the cursor. */
  after: SQL | undefined;
  limit: number;
}

export const KEY_FIELDS = sql`raised_at as "raisedAt", id`;
export const NEWEST_FIRST = sql`order by raised_at desc, id desc`;

/** The filters that an alarm's own row decides, but for state and search. */
export const ownConditions = ({ severity, from, to, after }: AlarmSearch) =>
  and(
    severity && eq(alarms.severity, severity),
    from ? gte(alarms.raisedAt, from) : undefined,
    to ? lte(alarms.raisedAt, to) : undefined,
    after,
  );

/** The filters that its asset decides; undefined when there are none. */
export const assetConditions = ({ assetId, assetType, areaId }: AlarmFilter) =>
  and(
    assetId ? eq(assets.id, assetId) : undefined,
    assetType && eq(assets.type, assetType),
    areaId
      ? sql`(${assets.id} = ${areaId} or ${areaId} = any(${assets.ancestorIds}))`
      : undefined,
  );

/** Whether the asset of a row of `alarms` meets a condition: one look-up. */
export const itsAssetMeets = (scope: Reader, condition: SQL) =>
  sql`(select ${condition} from ${assets}
    where ${scope.owns(assets, eq(assets.id, alarms.assetId))})`;
