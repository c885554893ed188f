import { and, gt, isNull } from 'drizzle-orm';

import { anyOf } from '../../core/database/columns';
import { groupBy } from '../../core/group-by';
import type { Writer } from '../../core/scope/writer';
import { pushTokens } from '../accounts/tables';
import { type Receipt, recordReceipts } from './history';
import { alertOutbox } from './outbox';
import type { Planned } from './plan';
import type { Delivery, Push } from './push-gateway';
import { type AlertBatch, alertBatches } from './tables';

const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 10_000;
const GIVE_UP_MS = 60 * 60_000;
/** After this many failed rounds the history says that nobody was reached. */
const ROUNDS_BEFORE_SAYING_SO = 3;

export type PlannedDelivery = Delivery<Push & { planned: Planned }>;

export async function dropDeadTokens(tx: Writer, deliveries: Delivery<Push>[]) {
  const dead = deliveries.filter(({ outcome }) => outcome === 'dead');
  if (dead.length === 0) return;
  const tokens = dead.map(({ token }) => token);
  await tx.delete(pushTokens, anyOf(pushTokens.token, tokens));
}

/** Stores how a round went: what is left to send, and who was reached. */
export async function settleRound(
  tx: Writer,
  batches: AlertBatch[],
  deliveries: PlannedDelivery[],
) {
  const pushes = groupBy(deliveries, ({ push }) => push.planned).map((own) => ({
    ...own[0].push.planned,
    deliveries: own,
  }));
  const failed = new Set(
    pushes
      .filter((push) => push.deliveries.some((d) => d.outcome === 'failed'))
      .flatMap(({ covers }) => covers.map(({ batch }) => batch)),
  );
  const age = (batch: AlertBatch) => Date.now() - Date.parse(batch.queuedAt);
  const retried = [...failed].filter((batch) => age(batch) < GIVE_UP_MS);
  const finished = batches.filter((batch) => !retried.includes(batch));

  await dropDeadTokens(tx, deliveries);
  const finishedIds = finished.map(({ id }) => id);
  await tx.delete(alertBatches, anyOf(alertBatches.id, finishedIds));
  await planRetry(tx, retried, pushes);

  const overdue = retried.filter(
    ({ failedRounds }) => failedRounds + 1 === ROUNDS_BEFORE_SAYING_SO,
  );
  await recordReceipts(
    tx,
    receiptsOf(pushes, [...finished, ...overdue], tx.now),
  );
}

type SentPush = Planned & { deliveries: PlannedDelivery[] };

async function planRetry(
  tx: Writer,
  batches: AlertBatch[],
  pushes: SentPush[],
) {
  if (batches.length === 0) return;
  // All that has failed waits for the same round, so that it can be bundled.
  const [round] = await tx
    .selectFields(
      { dueAt: alertBatches.dueAt, leaseId: alertBatches.leaseId },
      alertBatches,
      and(isNull(alertBatches.leaseId), gt(alertBatches.failedRounds, 0)),
    )
    .limit(1);
  const rounds = Math.min(...batches.map(({ failedRounds }) => failedRounds));
  const delayMs = Math.min(FIRST_RETRY_MS * 2 ** rounds, LONGEST_RETRY_MS);
  const due = round ?? alertOutbox.dueIn(tx, delayMs);

  const sentOf = new Map(
    batches.map((batch) => [batch, new Map(Object.entries(batch.sent))]),
  );
  for (const { lead, count, covers, deliveries } of pushes) {
    const done = deliveries.filter(({ outcome }) => outcome !== 'failed');
    for (const batch of new Set(covers.map(({ batch }) => batch))) {
      const sent = sentOf.get(batch);
      for (const { token } of done) {
        const earlier = sent?.get(token) ?? [];
        sent?.set(token, count > 1 ? 'all' : [...earlier, lead.alarmId]);
      }
    }
  }
  await tx.updateMany(
    alertBatches,
    ['id'],
    [...sentOf].map(([{ id, failedRounds }, sent]) => ({
      id,
      ...due,
      failedRounds: failedRounds + 1,
      sent: Object.fromEntries(sent),
    })),
  );
}

/** Who was reached about each alarm; of `concluded` batches, also if nobody. */
function receiptsOf(
  pushes: SentPush[],
  concluded: AlertBatch[],
  now: string,
): Receipt[] {
  const reachedByPush = pushes.map(({ phones, deliveries }) => {
    const accepted = new Set(
      deliveries.flatMap((d) => (d.outcome === 'accepted' ? d.token : [])),
    );
    return phones.flatMap(({ token, user }) =>
      accepted.has(token) ? user.id : [],
    );
  });
  const pushesOfAlarm = new Map<string, number[]>();
  for (const [index, { covers }] of pushes.entries()) {
    if (reachedByPush[index]?.length === 0) continue;
    for (const { alert } of covers) {
      if (!pushesOfAlarm.get(alert.alarmId)?.push(index)) {
        pushesOfAlarm.set(alert.alarmId, [index]);
      }
    }
  }

  const reached = groupBy(pushesOfAlarm, ([, indexes]) => indexes.join()).map(
    (group) => ({
      alarmIds: group.map(([alarmId]) => alarmId),
      userIds: [
        ...new Set(group[0][1].flatMap((index) => reachedByPush[index] ?? [])),
      ],
      unlessSince: now,
    }),
  );
  const missed = concluded.map(({ alerts, queuedAt }) => ({
    alarmIds: alerts
      .map(({ alarmId }) => alarmId)
      .filter((alarmId) => !pushesOfAlarm.has(alarmId)),
    userIds: [],
    unlessSince: queuedAt,
  }));
  return [...reached, ...missed];
}
