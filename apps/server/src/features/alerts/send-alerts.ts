import { alertText } from '@fault-tracker/contract';

import type { Lease } from '../../core/jobs/outbox';
import type { JobContext } from '../../core/jobs/worker';
import type { Reader } from '../../core/scope/reader';
import { planPushes } from './plan';
import { pushGatewayOf } from './push-gateway';
import {
  readClosedIds,
  readCoveringAreas,
  readPhones,
  readSubjects,
} from './queries';
import { settleRound } from './settle';
import type { AlertBatch } from './tables';

/** One round: everything that waits goes to the gateway before any write. */
export async function sendAlerts(
  { scope, config, log }: JobContext,
  batches: AlertBatch[],
  lease: Lease,
): Promise<void> {
  const gateway = pushGatewayOf(config);
  const deliveries = gateway
    ? await gateway.send(await preparePushes(scope, batches))
    : [];

  const errors = new Set(deliveries.flatMap(({ error }) => error ?? []));
  if (errors.size > 0) {
    log.warn({ errors: [...errors].slice(0, 5) }, 'Some pushes were not sent');
  }
  await lease.write((tx) => settleRound(tx, batches, deliveries));
}

async function preparePushes(scope: Reader, batches: AlertBatch[]) {
  const phones = await readPhones(scope);
  if (phones.length === 0) return [];
  const waiting = await stillWaiting(scope, batches);
  const areas = await readCoveringAreas(
    scope,
    new Set(waiting.map(({ alert }) => alert.assetId)),
    new Set(phones.flatMap(({ user }) => user.areaIds)),
  );
  const plan = planPushes(waiting, phones, areas);
  const leadIds = new Set(plan.map(({ lead }) => lead.alarmId));
  const subjects = await readSubjects(scope, leadIds);

  return plan.flatMap((planned) => {
    const { lead, count } = planned;
    const { alarmId, severity, notice } = lead;
    const [{ language, platform }] = planned.phones;
    const subject = subjects.get(alarmId);
    if (!subject) return [];
    return {
      ...alertText(language, lead, subject, count),
      platform,
      tokens: planned.phones.map(({ token }) => token),
      message: { alarmId, severity, notice },
      planned,
    };
  });
}

/** Nobody is woken for an alarm that was closed while the gateway was down. */
async function stillWaiting(scope: Reader, batches: AlertBatch[]) {
  const waiting = batches
    .toSorted((a, b) => a.queuedAt.localeCompare(b.queuedAt))
    .flatMap((batch) => batch.alerts.map((alert) => ({ alert, batch })));
  const closed = await readClosedIds(
    scope,
    waiting
      .filter(({ batch }) => batch.failedRounds > 0)
      .map(({ alert }) => alert.alarmId),
  );
  return waiting.filter(
    ({ alert }) => alert.afterClose || !closed.has(alert.alarmId),
  );
}
