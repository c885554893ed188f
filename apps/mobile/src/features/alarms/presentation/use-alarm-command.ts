import { useTranslation } from 'react-i18next';

import { dismissNotice } from '@/core/components';
import { useFailureNotice } from '@/core/failures/use-failure-notice';
import type { Enqueue } from '@/core/sync';
import { useServices } from '@/wiring';

/**
 * Queues a command, and tells the user when it could not be stored. Taking an
 * alarm answers its alert, which then leaves the screen.
 */
export function useAlarmCommand(): Enqueue {
  const { t } = useTranslation('alarms');
  const { enqueue } = useServices();
  const showFailure = useFailureNotice(t('detail.notSaved'));
  return async (command, ...options) => {
    const result = showFailure(await enqueue(command, ...options));
    const isAnswer = command.kind === 'acknowledge' || command.kind === 'take';
    if (isAnswer && result.isOk()) dismissNotice(command.alarmId);
    return result;
  };
}
