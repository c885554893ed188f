import {
  appLanguageOf,
  isAlerted,
  MAX_SEPARATE_ALERTS,
  worstAlert,
} from '@fault-tracker/contract';

import { groupBy } from '../../core/group-by';
import type { Phone } from './queries';
import type { AlertBatch, QueuedAlert } from './tables';

/** An alert, with the batch that it came in. */
export interface Waiting {
  alert: QueuedAlert;
  batch: AlertBatch;
}

/** One notification for phones that share a language and a platform. */
export interface Planned {
  phones: [Phone, ...Phone[]];
  /** What it shows and opens. */
  lead: QueuedAlert;
  /** The number of alarms that it stands for; above 1 in a summary. */
  count: number;
  covers: Waiting[];
}

/**
 * Decides who gets what. Alerts that concern the same people are judged once,
 * and so are phones that get the same: a storm does not cost alarms × users.
 */
export function planPushes(
  waiting: Waiting[],
  phones: Phone[],
  areasOfAsset: Map<string, string[]>,
): Planned[] {
  const areasOf = (alert: QueuedAlert) => areasOfAsset.get(alert.assetId) ?? [];
  const audiences = groupBy(waiting, ({ alert }) => {
    const { reason, severity, actorId, assigneeId } = alert;
    return JSON.stringify([
      reason,
      severity,
      actorId,
      assigneeId,
      areasOf(alert),
    ]);
  }).map((members, index) => ({ members, index }));
  const partlyServed = new Set(
    [...new Set(waiting.map(({ batch }) => batch))].flatMap(({ sent }) =>
      Object.keys(sent),
    ),
  );

  const listeners = phones.map((phone) => ({
    phone,
    own: audiences.filter(({ members: [{ alert }] }) =>
      isAlerted(phone.user, alert, areasOf(alert)),
    ),
  }));
  const cohorts = groupBy(listeners, ({ phone, own }) =>
    JSON.stringify([
      own.map(({ index }) => index),
      appLanguageOf(phone.language),
      phone.platform,
      partlyServed.has(phone.token) && phone.token,
    ]),
  );

  return cohorts.flatMap(([{ phone, own }, ...others]) => {
    const unsent = own
      .flatMap(({ members }) => members)
      .filter(
        (item) => !partlyServed.has(phone.token) || !wasSent(item, phone),
      );
    return bundle(unsent).map((push) => ({
      ...push,
      phones: [phone, ...others.map((other) => other.phone)],
    }));
  });
}

function wasSent({ alert, batch }: Waiting, { token }: Phone) {
  const sent = Object.hasOwn(batch.sent, token) ? batch.sent[token] : [];
  return sent === 'all' || sent?.includes(alert.alarmId);
}

/** One push for each alarm, with its latest news, or one for them all. */
function bundle(waiting: Waiting[]): Omit<Planned, 'phones'>[] {
  const pushes = groupBy(waiting, ({ alert }) => alert.alarmId).map(
    (covers) => ({
      lead: covers.reduce((latest, other) =>
        other.alert.notice > latest.alert.notice ? other : latest,
      ).alert,
      count: 1,
      covers,
    }),
  );
  if (pushes.length <= MAX_SEPARATE_ALERTS) return pushes;
  const lead = worstAlert(pushes.map((push) => push.lead));
  return [{ lead, count: pushes.length, covers: waiting }];
}
