import {
  type Alarm,
  holdOf,
  isCurrent,
  type StandingContext,
} from '@fault-tracker/contract';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Pause from 'lucide-react-native/icons/pause';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/core/components';

/** Badges for a row that say why an alarm is silent. */
export function WaitingMarks({
  alarm,
  context,
}: {
  alarm: Alarm;
  context: StandingContext;
}) {
  const { t } = useTranslation('alarms');
  const { nowMs, isUnderPlannedWork } = context;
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
