import { isInForce, type PlannedWork } from '@fault-tracker/contract';
import { useTranslation } from 'react-i18next';

import { useAsset, usePlannedWorkTime } from '@/core/sync';
import { useFormat } from '@/core/translations';

export function useWorkText(work: PlannedWork) {
  const { t } = useTranslation('plannedWork');
  const format = useFormat();
  const hasBegun = isInForce(work, usePlannedWorkTime());
  const [from, until] = [format.when(work.from), format.when(work.until)];
  return {
    hasBegun,
    until,
    place: useAsset(work.nodeId)?.name ?? work.nodeId,
    period: hasBegun ? t('until', { until }) : t('between', { from, until }),
  };
}
