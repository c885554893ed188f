import { type Alarm, holdOf, isCurrent } from '@fault-tracker/contract';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Pause from 'lucide-react-native/icons/pause';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/core/components';

import { useStandingContext } from './use-standing';

/** Badges for a row that say why an alarm is silent. */
export function WaitingMarks({ alarm }: { alarm: Alarm }) {
  const { t } = useTranslation('alarms');
  const { nowMs, isUnderPlannedWork } = useStandingContext();
  if (!isCurrent(alarm)) return null;
  return (
    <>
      {holdOf(alarm, nowMs) && <Badge icon={Pause} label={t('mark.hold')} />}
      {isUnderPlannedWork(alarm) && (
        <Badge icon={HardHat} label={t('mark.plannedWork')} />
      )}
    </>
  );
}
