import { pushKeyOf } from '@fault-tracker/contract';
import { router, usePathname } from 'expo-router';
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
    if (unshown.length === 0) return;
    for (const alert of alerts.takeUnshown()) {
      const { alarmId, text, isSummary, isMissed } = alert;
      const openAlarmAction = alarmId && {
        label: t('open'),
        onPress: () => open(alarmId),
      };
      const openListAction = {
        label: t('openList'),
        onPress: () => router.navigate('/alarms'),
      };
      showNotice({
        // A summary is about other alarms too, so it outlasts its first one's notice.
        key: isSummary ? `summary/${pushKeyOf(alert)}` : pushKeyOf(alert),
        tone: SEVERITY_LOOKS[alert.severity].tone,
        title: text.title,
        message: isMissed ? `${t('missed')}\n${text.body}` : text.body,
        action: isSummary ? openListAction : openAlarmAction || undefined,
      });
    }
  }, [alerts, unshown, t]);

  return null;
}
