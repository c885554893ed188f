import { useTranslation } from 'react-i18next';

import { useFailureNotice } from '@/core/failures/use-failure-notice';
import type { Enqueue } from '@/core/sync';
import { useServices } from '@/wiring';

/** Queues a command, and tells the user when it could not be stored. */
export function useAlarmCommand(): Enqueue {
  const { t } = useTranslation('alarms');
  const { enqueue } = useServices();
  const showFailure = useFailureNotice(t('detail.notSaved'));
  return async (...command) => showFailure(await enqueue(...command));
}
