import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { SEVERITY_LOOKS, showNotice } from '@/core/components';
import { openAlarm } from '@/features/alarms/presentation/alarm-row';
import { useServices } from '@/wiring';

import { useAlertsState } from './use-alerts-state';

/** Opens tapped alerts, and shows those that the system will not. */
export function AlertListener() {
  const { t } = useTranslation('alerts');
  const { alerts } = useServices();
  const tap = useAlertsState((state) => state.tap);
  const unshown = useAlertsState((state) => state.unshown);
  const pathname = usePathname();

  const open = useEffectEvent((alarmId: string | null) => {
    if (alarmId && pathname !== `/alarm/${alarmId}`) openAlarm(alarmId);
  });

  useEffect(() => {
    if (tap) void alerts.takeTap().then((alarmId) => open(alarmId));
  }, [alerts, tap]);

  useEffect(() => {
    const alert = unshown && alerts.takeUnshown();
    if (!alert) return;
    showNotice({
      tone: SEVERITY_LOOKS[alert.severity].tone,
      title: alert.text.title,
      message: alert.text.body,
      action: { label: t('open'), onPress: () => open(alert.alarmId) },
    });
  }, [alerts, unshown, t]);

  return null;
}
