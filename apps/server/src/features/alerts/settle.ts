import type { Alert, Message } from '@fault-tracker/contract';
import { groupBy, uniq } from 'es-toolkit';

import { anyOf } from '../../core/database/columns';
import { groupByValue } from '../../core/group-by-value';
import type { Writer } from '../../core/scope/writer';
import { pushTokens } from '../accounts/tables';
import { type Receipt, recordReceipts } from './history';
import type { Delivery } from './push-gateway';
import type { Push } from './push-payload';
import type { Phone } from './queries';
import { type PushBatch, pushJob } from './queue';

const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 8000;
/** After this many failed rounds the history says that nobody was reached. */
const ROUNDS_BEFORE_SAYING_SO = 3;

/** Whom a push is for, and what it stands for. */
interface Content {
  phones: Phone[];
  covers: (Alert | Message)[];
}
export type RoundPush = Push & { content: Content };

/** What became of an alert or a message. Those that fared alike share one. */
interface Fate {
  owedTokens: string[];
  reachedUserIds: string[];
}

export async function dropDeadTokens(tx: Writer, deliveries: Delivery<Push>[]) {
  const dead = deliveries.filter(({ outcome }) => outcome === 'dead');
  if (dead.length === 0) return;
  const tokens = dead.map(({ token }) => token);
  await tx.delete(pushTokens, anyOf(pushTokens.token, tokens));
  tx.announce(pushTokens);
}

/** Stores how a round went: what is left to send, and who was reached. */
export async function settleRound(
  tx: Writer,
  batches: PushBatch[],
  deliveries: Delivery<RoundPush>[],
) {
  await dropDeadTokens(tx, deliveries);
  const fateOf = fatesOf(deliveries);
  const receipts: Receipt[] = [];

  for (const batch of batches) {
    const { message, queuedAt, failedRounds } = batch;
    if (message) retry(tx, batch, fateOf(message));
    for (const [fate, alerts] of groupByValue(batch.alerts, fateOf)) {
      retry(tx, { ...batch, alerts }, fate);
      const { owedTokens, reachedUserIds: userIds } = fate;
      const isTooEarly =
        owedTokens.length > 0 && failedRounds + 1 !== ROUNDS_BEFORE_SAYING_SO;
      if (userIds.length === 0 && isTooEarly) continue;
      receipts.push({
        alarmIds: alerts.filter(isRecorded).map(({ alarmId }) => alarmId),
        userIds,
        unlessSince: userIds.length > 0 ? tx.now : queuedAt,
      });
    }
  }
  await recordReceipts(tx, receipts);
}

/** Reminders and hand-overs are in the history already, and would only crowd it. */
const isRecorded = ({ reason }: Alert) =>
  reason !== 'reminder' && reason !== 'lost' && reason !== 'joined';

function retry(tx: Writer, batch: PushBatch, { owedTokens }: Fate) {
  if (owedTokens.length === 0) return;
  const { failedRounds } = batch;
  const stepMs = Math.min(FIRST_RETRY_MS * 2 ** failedRounds, LONGEST_RETRY_MS);
  // Retries fall on multiples of their step, so they meet and can be bundled.
  const delayMs = stepMs - (Date.parse(tx.now) % stepMs);
  tx.enqueue(
    pushJob,
    { ...batch, tokens: owedTokens, failedRounds: failedRounds + 1 },
    { delayMs },
  );
}

function fatesOf(deliveries: Delivery<RoundPush>[]) {
  const pushes = [...groupByValue(deliveries, ({ push }) => push.content)].map(
    ([{ phones, covers }, own]) => {
      const { accepted = [], failed = [] } = groupBy(own, (one) => one.outcome);
      const reached = new Set(accepted.map(({ token }) => token));
      return {
        covers,
        owedTokens: failed.map(({ token }) => token),
        reachedUserIds: phones.flatMap(({ token, userId }) =>
          reached.has(token) ? userId : [],
        ),
      };
    },
  );
  const indexesOf = new Map<Alert | Message, number[]>();
  for (const [index, { covers }] of pushes.entries()) {
    for (const item of covers) {
      if (!indexesOf.get(item)?.push(index)) indexesOf.set(item, [index]);
    }
  }

  const fates = new Map<string, Fate>();
  return (item: Alert | Message): Fate => {
    const indexes = indexesOf.get(item) ?? [];
    const key = indexes.join();
    const own = () => indexes.flatMap((index) => pushes[index] ?? []);
    const fate = fates.get(key) ?? {
      owedTokens: own().flatMap((push) => push.owedTokens),
      reachedUserIds: uniq(own().flatMap((push) => push.reachedUserIds)),
    };
    fates.set(key, fate);
    return fate;
  };
}
