import type { Actor, Alarm } from '@fault-tracker/contract';

import type { Writer } from '../../core/scope/writer';
import { sendMessage } from '../alerts/send-message';

/** A push has room for few steps. The alarm's history has them all. */
const STEPS_IN_ALERT = 2;

export function tellOfEscalation(
  tx: Writer,
  { id: alarmId, faultCode }: Alarm,
  actor: Actor,
  steps: string[],
) {
  const summary = [faultCode, ...steps.slice(-STEPS_IN_ALERT)].join('\n');
  return sendMessage(
    tx,
    { managers: true },
    { kind: 'escalated', alarmId, actorId: actor.id, summary },
  );
}
