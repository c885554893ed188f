import { startOfDay } from 'date-fns/startOfDay';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { formattersFor } from './formatters';
import { useClockValue } from './use-now';

/** A new object each day, so that a memoised "14:02" gains its date. */
export function useFormat() {
  const today = useClockValue((now) => startOfDay(now).getTime());
  const format = formattersFor(useTranslation().i18n.language);
  return useMemo(
    () => ({ ...format, ...format.datesOn(today) }),
    [format, today],
  );
}
