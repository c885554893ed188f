import {
  addToGroup,
  type Alert,
  groupByValue,
  type Message,
} from '@fault-tracker/contract';
import { groupBy, uniq } from 'es-toolkit';

import { anyOf } from '../../core/database/columns';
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
interface PushContent {
  phones: Phone[];
  covers: (Alert | Message)[];
}
export type RoundPush = Push & { content: PushContent };

/** What became of an alert or a message. Those that fared alike share one. */
interface SendResult {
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
  const resultOf = resultsOf(deliveries);
  const receipts: Receipt[] = [];

  for (const batch of batches) {
    const { message, queuedAt, failedRounds } = batch;
    if (message) retry(tx, batch, resultOf(message));
    for (const [result, alerts] of groupByValue(batch.alerts, resultOf)) {
      retry(tx, { ...batch, alerts }, result);
      const { owedTokens, reachedUserIds: userIds } = result;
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

function retry(tx: Writer, batch: PushBatch, { owedTokens }: SendResult) {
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

function resultsOf(deliveries: Delivery<RoundPush>[]) {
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
    for (const item of covers) addToGroup(indexesOf, item, index);
  }

  const results = new Map<string, SendResult>();
  return (item: Alert | Message): SendResult => {
    const indexes = indexesOf.get(item) ?? [];
    const key = indexes.join();
    const own = () => indexes.flatMap((index) => pushes[index] ?? []);
    const result = results.get(key) ?? {
      owedTokens: own().flatMap((push) => push.owedTokens),
      reachedUserIds: uniq(own().flatMap((push) => push.reachedUserIds)),
    };
    results.set(key, result);
    return result;
  };
}
