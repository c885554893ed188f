import { EQUIPMENT_FAILED_CODE } from '@fault-tracker/contract';
import { and, sql } from 'drizzle-orm';

import { anyOf } from '../../core/database/columns';
import type { Reader } from '../../core/scope/reader';
import { iso, type StoredAlarm } from '../alarms/stored-alarm';
import { alarmIsClosed, alarmIsLive, alarms } from '../alarms/tables';
import type { ConditionEvent } from './event-times';

/**
 * The alarms that some events can bear on, oldest first: the live ones of their
 * assets, and a fault's last closed one if an event is dated before its close.
 */
export async function readTouchedAlarms(
  scope: Reader,
  events: readonly ConditionEvent[],
): Promise<StoredAlarm[]> {
  const faults = events.map((event) => ({
    asset: event.assetId,
    code: event.kind === 'status' ? EQUIPMENT_FAILED_CODE : event.faultCode,
    at: iso(event.at),
  }));
  const isLive = and(alarmIsLive, sql`asset_id = fault.asset`);
  const isOwn = and(
    alarmIsClosed,
    sql`source = 'feed' and asset_id = fault.asset and fault_code = fault.code`,
  );
  // Look-ups fault by fault: a storm outgrows the planner's statistics.
  const found = await scope.rows<{ id: string }>(sql`
    with fault as (
      select asset, code, min(at) as at
      from json_to_recordset(${JSON.stringify(faults)}::json)
        as given(asset text, code text, at timestamptz)
      group by asset, code
    )
    select id from (select distinct asset from fault) as fault, lateral (
      select id from ${alarms} where ${scope.owns(alarms, isLive)} offset 0
    ) as live
    union
    select id from fault, lateral (
      select id, closed_at from ${alarms} where ${scope.owns(alarms, isOwn)}
      order by raised_at desc limit 1
    ) as last where closed_at >= fault.at`);
  if (found.length === 0) return [];

  const ids = found.map(({ id }) => id);
  return scope.select(alarms, anyOf(alarms.id, ids)).orderBy(alarms.raisedAt);
}
