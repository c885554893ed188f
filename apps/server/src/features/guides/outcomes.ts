import type {
  ActionOutcome,
  GuideDraft,
  OutcomeTally,
  QueuedWriteTimes,
} from '@fault-tracker/contract';
import { and, desc, eq, isNotNull, isNull, or } from 'drizzle-orm';

import { correctedTime } from '../../core/corrected-time';
import { anyOf } from '../../core/database/columns';
import type { Writer } from '../../core/scope/writer';
import { alarms } from '../alarms/tables';
import { findGuide } from './read-guides';
import { actionOutcomes, guides } from './tables';

const countedFor = (faultCode: string, actionIds: string[]) =>
  and(
    eq(actionOutcomes.faultCode, faultCode),
    anyOf(actionOutcomes.actionId, actionIds),
    eq(actionOutcomes.counted, true),
  );

/**
 * An action counts once for an alarm, with the result that came last. An
 * outcome may have waited in a phone while its action was removed, so that is
 * no reason to refuse it.
 */
export async function recordOutcome(
  tx: Writer,
  writtenCode: string,
  outcome: ActionOutcome & QueuedWriteTimes,
) {
  const { id, alarmId, actionId, fixId, fixed } = outcome;
  await tx.get(alarms, eq(alarms.id, alarmId), 'Alarm');
  if (await tx.find(actionOutcomes, eq(actionOutcomes.id, id))) return;

  const stored = await findGuide(tx, writtenCode);
  const faultCode = stored?.guide.faultCode ?? writtenCode;
  const isKnown = !!stored?.guide.actions.some(
    (action) => action.id === actionId,
  );
  const onAlarm = and(
    eq(actionOutcomes.faultCode, faultCode),
    eq(actionOutcomes.actionId, actionId),
    eq(actionOutcomes.alarmId, alarmId),
  );
  const [replaced] = await tx.update(
    actionOutcomes,
    and(onAlarm, eq(actionOutcomes.counted, true)),
    { counted: false },
  );
  const ofThisFix = or(
    isNull(actionOutcomes.fixId),
    fixId ? eq(actionOutcomes.fixId, fixId) : undefined,
  );
  await tx.update(actionOutcomes, and(onAlarm, ofThisFix), { fixed: null });
  const occurredAt = correctedTime(outcome, tx.now);
  await tx.insert(actionOutcomes, {
    id,
    faultCode,
    actionId,
    alarmId,
    fixId,
    fixed,
    counted: false,
    occurredAt,
  });
  if (!stored || !isKnown) return;

  // A result that is taken back gives way to an earlier fix's, if there is one.
  const [standing] =
    fixed === null
      ? await tx
          .select(actionOutcomes, and(onAlarm, isNotNull(actionOutcomes.fixed)))
          .orderBy(desc(actionOutcomes.occurredAt))
          .limit(1)
      : [outcome];
  if (standing) {
    await tx.update(actionOutcomes, eq(actionOutcomes.id, standing.id), {
      counted: true,
    });
  }
  const before = stored.tallies.find((tally) => tally.actionId === actionId);
  const after = {
    actionId,
    count: (before?.count ?? 0) + Number(!!standing) - Number(!!replaced),
    fixed:
      (before?.fixed ?? 0) +
      Number(!!standing?.fixed) -
      Number(!!replaced?.fixed),
  };
  await tx.update(guides, eq(guides.faultCode, faultCode), {
    tallies: [...stored.tallies.filter((tally) => tally !== before), after],
  });
}

/** The tallies that remain. A later action with a freed id starts afresh. */
export async function dropOutcomesOfRemovedActions(
  tx: Writer,
  { faultCode, actions }: Pick<GuideDraft, 'faultCode' | 'actions'>,
  tallies: OutcomeTally[],
) {
  const removed = tallies
    .map(({ actionId }) => actionId)
    .filter((actionId) => !actions.some(({ id }) => id === actionId));
  if (removed.length > 0) {
    await tx.update(actionOutcomes, countedFor(faultCode, removed), {
      counted: false,
    });
  }
  return tallies.filter(({ actionId }) => !removed.includes(actionId));
}
