import { ASSET_STATUSES } from '@fault-tracker/contract';
import { useTranslation } from 'react-i18next';

import { dotted, useFormat } from '@/core/translations';

import type { Pin } from '../../domain/pin';

/** "2 Failed · 103 OK". */
export function useStatusSummary() {
  const { t } = useTranslation();
  const format = useFormat();
  return (counts: Pin['counts']) =>
    dotted(
      ...ASSET_STATUSES.map(
        (status) =>
          counts[status] > 0 &&
          `${format.number(counts[status])}\u00A0${t(`counted.${status}`, { count: counts[status] })}`,
      ),
    );
}
