import { useTranslation } from 'react-i18next';

import type { Action } from '@/core/components';
import { useServices } from '@/wiring';

import type { Remedy } from '../domain/wake-checks';
import { useUpdateSettings } from './use-settings';

const ALL_ALERTS = { critical: true, major: true, assigned: true };

/** Gives the button for a remedy. */
export function useRemedyButton() {
  const { t } = useTranslation('alerts');
  const { alerts } = useServices();
  const update = useUpdateSettings();
  const actions: Record<Remedy, () => unknown> = {
    askPermission: alerts.setUp,
    register: alerts.setUp,
    appSettings: () => alerts.openSettings?.('app'),
    channelSettings: () => alerts.openSettings?.('criticalChannel'),
    doNotDisturbAccess: () => alerts.openSettings?.('doNotDisturbAccess'),
    goOnDuty: () => update({ offDutyUntil: null }),
    switchOn: () => update({ notifications: ALL_ALERTS }),
  };
  return (remedy: Remedy): Action => ({
    label: t(`wake.remedy.${remedy}`),
    onPress: () => void actions[remedy](),
  });
}
