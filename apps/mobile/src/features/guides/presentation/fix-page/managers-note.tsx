import { isEscalated } from '@fault-tracker/contract';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/core/components';
import { useAlarm, useAlarmWrites } from '@/core/sync';

/** Whether the escalation has left the phone, since that decides who knows. */
export function ManagersNote({ alarmId }: { alarmId: string }) {
  const { t } = useTranslation('guides');
  const alarm = useAlarm(alarmId);
  const isUnsent = useAlarmWrites(alarmId).some(
    ({ command }) => command.kind === 'escalate',
  );
  if (isUnsent) {
    return (
      <Banner tone="major" icon={CloudOff} title={t('escalation.unsent')} />
    );
  }
  return (
    alarm &&
    isEscalated(alarm) && (
      <Banner tone="neutral" icon={BellRing} title={t('escalation.sent')} />
    )
  );
}
