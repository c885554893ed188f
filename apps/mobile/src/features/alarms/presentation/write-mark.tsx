import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';

import { Badge, QueuedBadge } from '@/core/components';
import { useAlarmMark } from '@/core/sync';

/** Says that work on the alarm has not reached the server, if so. */
export function WriteMark({ alarmId }: { alarmId: string }) {
  const { t } = useTranslation('alarms');
  const mark = useAlarmMark(alarmId);
  if (mark === 'refused')
    return <Badge tone="critical" icon={CircleAlert} label={t('refused')} />;
  return mark && <QueuedBadge />;
}
