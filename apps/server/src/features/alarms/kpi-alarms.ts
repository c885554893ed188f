import type { KpiAlarm, Period } from '@fault-tracker/contract';
import { and, eq, gte, lte, or, sql } from 'drizzle-orm';

import { iso } from '../../core/clock';
import { anyOf } from '../../core/database/columns';
import type { Reader } from '../../core/scope/reader';
import { spellsOf } from './spells';
import { alarmIsClosed, alarmIsLive, alarms, settledSpells } from './tables';

/** An asset's alarms that touch a period, each with its spells of failure. */
export async function readKpiAlarms(
  scope: Reader,
  assetId: string,
  period: Period,
): Promise<KpiAlarm[]> {
  const [from, to] = [iso(period.from), iso(period.to)];
  const { id, severity, raisedAt, closedAt, clearedAt, signals } = alarms;
  const lastedInto = sql`greatest(${closedAt}, ${clearedAt}) >= ${from}`;
  const rows = await scope.selectFields(
    { id, severity, raisedAt, closedAt, clearedAt, signals },
    alarms,
    and(
      eq(alarms.assetId, assetId),
      lte(raisedAt, to),
      or(alarmIsLive, and(alarmIsClosed, lastedInto)),
    ),
  );
  const settled = await scope.select(
    settledSpells,
    and(
      anyOf(
        settledSpells.alarmId,
        rows.map((row) => row.id),
      ),
      lte(settledSpells.startedAt, to),
      gte(settledSpells.clearedAt, from),
    ),
  );

  return rows.map((row) => ({
    severity: row.severity,
    raisedAt: Date.parse(row.raisedAt),
    closedAt: row.closedAt === null ? null : Date.parse(row.closedAt),
    isStillFailing: row.clearedAt === null,
    spells: [
      ...settled
        .filter(({ alarmId }) => alarmId === row.id)
        .map((spell) => ({
          startedAt: Date.parse(spell.startedAt),
          clearedAt: Date.parse(spell.clearedAt),
        })),
      ...spellsOf(row.signals).map(({ start, end }) => ({
        startedAt: start,
        clearedAt: end,
      })),
    ],
  }));
}
