import {
  COMMAND_REFUSALS,
  type CommandRefusal,
  RETIRED_ASSET,
} from '@fault-tracker/contract';
import { useTranslation } from 'react-i18next';

import { useFailureText } from '@/core/failures/use-failure-text';
import type { QueuedWrite } from '@/core/sync';
import { useFormat } from '@/core/translations';

const OVERTAKING_EVENTS = [
  'acknowledged',
  'assigned',
  'closed',
  'released',
  'returned',
  'started',
  'taken',
  'worsened',
] as const;

const RULES = [
  ...(Object.keys(COMMAND_REFUSALS) as CommandRefusal[]),
  RETIRED_ASSET,
] as const;

/** Why the server refused a write: for a conflict, who did what and when. */
export function useRefusalText({ command, refusal }: QueuedWrite) {
  const { t } = useTranslation('sync');
  const format = useFormat();
  const failureText = useFailureText();
  if (!refusal) return null;

  const { changedBy } = refusal;
  const event = OVERTAKING_EVENTS.find((kind) => kind === changedBy?.kind);
  const rule = RULES.find((one) => one === refusal.reason);
  let reason = rule ? t(`refusal.rule.${rule}`) : failureText(refusal);
  if (changedBy?.kind === 'edited') {
    reason = t('refusal.changedElsewhere');
  } else if (
    changedBy?.kind === 'deleted' ||
    ('entry' in command && refusal.kind === 'notFound')
  ) {
    reason = t('refusal.deletedElsewhere');
  } else if (changedBy?.kind === 'released' && !changedBy.userId) {
    reason = t('refusal.releasedByServer', { time: format.when(changedBy.at) });
  } else if (changedBy && event) {
    reason = t(`refusal.${event}`, {
      name: changedBy.displayName ?? t('refusal.someone'),
      time: format.when(changedBy.at),
    });
  }
  return refusal.keptAsEntry ? `${reason} ${t('refusal.keptAsEntry')}` : reason;
}
