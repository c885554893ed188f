import { startOfDay } from 'date-fns/startOfDay';
import { createContext, type ReactNode, use, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { formattersFor } from './formatters';
import { useClockValue } from './use-now';

function formatOn(today: number, language: string) {
  const format = formattersFor(language);
  return { ...format, ...format.datesOn(today) };
}

const FormatContext = createContext<ReturnType<typeof formatOn> | null>(null);

/** Gives a new format each day, so that a memoised "14:02" gains its date. */
export function FormatProvider({ children }: { children: ReactNode }) {
  const today = useClockValue((now) => startOfDay(now).getTime());
  const { language } = useTranslation().i18n;
  const format = useMemo(() => formatOn(today, language), [today, language]);
  return <FormatContext value={format}>{children}</FormatContext>;
}

export function useFormat() {
  const format = use(FormatContext);
  if (!format) throw new Error('useFormat needs a FormatProvider');
  return format;
}
