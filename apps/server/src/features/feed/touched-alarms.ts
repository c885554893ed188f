import { and, sql } from 'drizzle-orm';

import { iso } from '../../core/clock';
import { anyOf } from '../../core/database/columns';
import { recordsetOf } from '../../core/scope/bulk';
import type { Reader } from '../../core/scope/reader';
import { type StoredAlarm } from '../alarms/stored-alarm';
import { alarmIsClosed, alarmIsLive, alarms } from '../alarms/tables';
import type { AssetCondition } from '../assets/condition';
import { storedClearsOf } from './asset-rules';
import type { ConditionEvent } from './event-times';
import { MAX_DELAY_MS } from './overruling';

/** Of each asset. A late event that lies in an older alarm makes a new one. */
export const MAX_CLOSED_ALARMS = 50;

/** From when on closed alarms matter, if a batch has bad news that is late. */
export function lateSince(
  { monitoring }: AssetCondition,
  events: readonly ConditionEvent[],
  now: number,
) {
  const isLate = (event: ConditionEvent) =>
    event.kind === 'raise'
      ? storedClearsOf(monitoring, event.faultCode).some(
          ({ statedAt }) => statedAt > event.statedAt,
        )
      : event.kind === 'status' &&
        event.statedAt < (monitoring?.reported?.at ?? 0);
  const late = events.find(isLate);
  return late && iso(Math.min(late.at, now - MAX_DELAY_MS));
}

/**
 * The alarms that a batch can bear on, oldest first: the live ones of its
 * assets, and the closed ones that were failing after a late event's time.
 */
export async function readTouchedAlarms(
  scope: Reader,
  touched: { asset: AssetCondition; events: ConditionEvent[] }[],
  now: number,
): Promise<StoredAlarm[]> {
  const rows = touched.map(({ asset, events }) => ({
    assetId: asset.id,
    clearedAt: lateSince(asset, events, now) ?? null,
  }));
  if (rows.length === 0) return [];
  const isOwn = sql`asset_id = given."assetId"`;
  const lastedInto = sql`cleared_at >= given."clearedAt"`;
  // The look-ups go asset by asset, as a storm outgrows the statistics.
  const found = await scope.rows<{ id: string }>(sql`
    select found.id from ${recordsetOf(alarms, rows).source}, lateral (
      (select id from ${alarms}
        where ${scope.owns(alarms, and(alarmIsLive, isOwn))} offset 0)
      union all
      (select id from ${alarms} where given."clearedAt" is not null
        and ${scope.owns(alarms, and(alarmIsClosed, isOwn, lastedInto))}
        order by raised_at desc limit ${MAX_CLOSED_ALARMS})
    ) as found`);
  if (found.length === 0) return [];

  const ids = found.map(({ id }) => id);
  return scope.select(alarms, anyOf(alarms.id, ids)).orderBy(alarms.raisedAt);
}
