import {
  type Alarm,
  isEscalated,
  needsManualRetry,
} from '@fault-tracker/contract';
import ClipboardX from 'lucide-react-native/icons/clipboard-x';
import Headset from 'lucide-react-native/icons/headset';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/core/components';
import { useOrgConfig } from '@/core/sync';
import { useFormat } from '@/core/translations';

import { WriteMark } from './write-mark';

/** Badges for what an alarm's state does not say. Most alarms have none. */
export function AlarmMarks({ alarm }: { alarm: Alarm }) {
  const { t } = useTranslation(['alarms', 'workOrders']);
  const format = useFormat();
  const sendsWorkOrders = useOrgConfig()?.mmsType !== 'none';
  return (
    <>
      {alarm.occurrences > 1 && (
        <Badge
          label={t('mark.times', { value: format.number(alarm.occurrences) })}
        />
      )}
      {isEscalated(alarm) && (
        <Badge tone="major" icon={Headset} label={t('event.escalated')} />
      )}
      {sendsWorkOrders && needsManualRetry(alarm) && (
        <Badge
          tone="critical"
          icon={ClipboardX}
          label={t('workOrders:notSent')}
        />
      )}
      <WriteMark alarmId={alarm.id} />
    </>
  );
}
