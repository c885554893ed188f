import {
  type Alarm,
  holdOf,
  isCurrent,
  isEscalated,
  needsManualRetry,
} from '@fault-tracker/contract';
import ClipboardX from 'lucide-react-native/icons/clipboard-x';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Headset from 'lucide-react-native/icons/headset';
import Pause from 'lucide-react-native/icons/pause';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/core/components';
import { useOrgConfig } from '@/core/sync';
import { useFormat } from '@/core/translations';

import { useStandingContext } from './use-standing';
import { WriteMark } from './write-mark';

/** Badges for what an alarm's state does not say. Most alarms have none. */
export function AlarmMarks({ alarm }: { alarm: Alarm }) {
  const { t } = useTranslation(['alarms', 'workOrders']);
  const format = useFormat();
  const { nowMs, isUnderPlannedWork } = useStandingContext();
  const sendsWorkOrders = useOrgConfig()?.mmsType !== 'none';
  return (
    <>
      {alarm.occurrences > 1 && (
        <Badge
          label={t('mark.times', { value: format.number(alarm.occurrences) })}
        />
      )}
      {holdOf(alarm, nowMs) && <Badge icon={Pause} label={t('mark.hold')} />}
      {isCurrent(alarm) && isUnderPlannedWork(alarm) && (
        <Badge icon={HardHat} label={t('mark.plannedWork')} />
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
