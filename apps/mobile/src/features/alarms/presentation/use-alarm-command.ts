import { useTranslation } from 'react-i18next';

import { showNotice } from '@/core/components';
import { useFailureText } from '@/core/failures/use-failure-text';
import type { Enqueue } from '@/core/sync';
import { useServices } from '@/wiring';

/** Queues a command, and tells the user when it could not be stored. */
export function useAlarmCommand(): Enqueue {
  const { t } = useTranslation('alarms');
  const { enqueue } = useServices();
  const failureText = useFailureText();
  return async (...command) =>
    (await enqueue(...command)).orTee((failure) =>
      showNotice({
        tone: 'critical',
        title: t('detail.notSaved'),
        message: failureText(failure),
      }),
    );
}
