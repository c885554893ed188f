import { useTranslation } from 'react-i18next';

import type { Action } from '@/core/components';
import { useFailureNotice } from '@/core/failures/use-failure-notice';
import { useServices } from '@/wiring';

import type { Mend } from '../domain/wake-checks';

const ALL_ALERTS = { critical: true, major: true, assigned: true };

/** Gives the button for a mend. */
export function useMend() {
  const { t } = useTranslation('alerts');
  const { alerts, enqueue } = useServices();
  const showFailure = useFailureNotice();
  const kind = 'update_settings';
  const actions: Record<Mend, () => unknown> = {
    askPermission: alerts.setUp,
    register: alerts.setUp,
    appSettings: () => alerts.openSettings?.('app'),
    channelSettings: () => alerts.openSettings?.('criticalChannel'),
    doNotDisturbAccess: () => alerts.openSettings?.('doNotDisturbAccess'),
    goOnDuty: () => enqueue({ kind, offDutyUntil: null }).then(showFailure),
    switchOn: () =>
      enqueue({ kind, notifications: ALL_ALERTS }).then(showFailure),
  };
  return (mend: Mend): Action => ({
    label: t(`wake.mend.${mend}`),
    onPress: () => void actions[mend](),
  });
}
