import { EQUIPMENT_FAILED_CODE } from '@fault-tracker/contract';
import { and, sql } from 'drizzle-orm';

import { anyOf } from '../../core/database/columns';
import { recordsetOf } from '../../core/scope/bulk';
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
  if (events.length === 0) return [];
  const faults = events.map((event) => ({
    assetId: event.assetId,
    faultCode:
      event.kind === 'status' ? EQUIPMENT_FAILED_CODE : event.faultCode,
    raisedAt: iso(event.at),
  }));
  const isLive = and(alarmIsLive, sql`asset_id = fault.asset`);
  const isOwn = and(
    alarmIsClosed,
    sql`source = 'feed' and asset_id = fault.asset and fault_code = fault.code`,
  );
  // Look-ups fault by fault: a storm outgrows the planner's statistics.
  // History is not searched for an event that is newer than every close.
  const found = await scope.rows<{ id: string }>(sql`
    with fault as (
      select "assetId" as asset, "faultCode" as code, min("raisedAt") as at
      from ${recordsetOf(alarms, faults).source} group by 1, 2
    )
    select id from (select distinct asset from fault) as fault, lateral (
      select id from ${alarms} where ${scope.owns(alarms, isLive)} offset 0
    ) as live
    union
    select id from fault, lateral (
      select id, closed_at from ${alarms} where ${scope.owns(alarms, isOwn)}
      order by raised_at desc limit 1
    ) as last where closed_at >= fault.at and fault.at <= (
      select max(closed_at) from ${alarms} where ${scope.owns(alarms, alarmIsClosed)})`);
  if (found.length === 0) return [];

  const ids = found.map(({ id }) => id);
  return scope.select(alarms, anyOf(alarms.id, ids)).orderBy(alarms.raisedAt);
}
