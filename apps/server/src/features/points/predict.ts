import { setImmediate } from 'node:timers/promises';

import { isSerious, SEVERITIES } from '@fault-tracker/contract';
import { millisecondsInDay } from 'date-fns/constants';
import { and, count, eq, gte, lt, or } from 'drizzle-orm';
import { chunk } from 'es-toolkit';

import { iso } from '../../core/clock';
import { anyOf } from '../../core/database/columns';
import type { Reader } from '../../core/scope/reader';
import type { Scope } from '../../core/scope/scope';
import { alarmIsClosed, alarmIsOpen, alarms } from '../alarms/tables';
import { assets } from '../assets/tables';
import { readDrifts } from './drift';
import { assessRisk } from './risk';
import { pointsPredictions } from './tables';

/** Small, since the embedded database answers nobody else during a query. */
const MACHINES_PER_PAGE = 50;
const RECENT_FAULT_DAYS = 30;

async function countFaults(scope: Reader, assetIds: string[], now: number) {
  const rows = await scope
    .selectFields(
      { assetId: alarms.assetId, faults: count() },
      alarms,
      and(
        anyOf(alarms.assetId, assetIds),
        or(alarmIsOpen, alarmIsClosed),
        anyOf(alarms.severity, SEVERITIES.filter(isSerious)),
        gte(alarms.raisedAt, iso(now - RECENT_FAULT_DAYS * millisecondsInDay)),
      ),
    )
    .groupBy(alarms.assetId);
  return new Map(rows.map(({ assetId, faults }) => [assetId, faults]));
}

async function predictPage(scope: Scope, assetIds: string[], now: number) {
  const drifts = await readDrifts(scope, assetIds, now);
  if (drifts.length === 0) return;
  const faults = await countFaults(scope, assetIds, now);
  const rows = assetIds.flatMap((assetId) => {
    const own = drifts.filter((drift) => drift.assetId === assetId);
    if (own.length === 0) return [];
    const risk = assessRisk(own, faults.get(assetId) ?? 0);
    return { assetId, computedAt: iso(now), ...risk };
  });
  await scope.write((tx) =>
    tx.insertMany(pointsPredictions, rows, {
      onConflict: { key: ['orgId', 'assetId'] },
    }),
  );
}

/** Renews an organisation's predictions, and drops those it cannot renew. */
export async function predictFailures(scope: Scope, signal?: AbortSignal) {
  const now = Date.parse(scope.now);
  const machines = await scope.selectFields(
    { id: assets.id },
    assets,
    and(eq(assets.type, 'points'), eq(assets.retired, false)),
  );
  const ids = machines.map(({ id }) => id);
  for (const page of chunk(ids, MACHINES_PER_PAGE)) {
    signal?.throwIfAborted();
    await predictPage(scope, page, now);
    await setImmediate();
  }
  await scope.write((tx) =>
    tx.delete(pointsPredictions, lt(pointsPredictions.computedAt, iso(now))),
  );
}
