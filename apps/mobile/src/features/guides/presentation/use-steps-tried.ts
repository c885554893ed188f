import { useTranslation } from 'react-i18next';

import { useLogbookEntries } from '@/core/sync';

import { describeFix } from '../domain/fix-path';
import { useFix } from './use-fix';

/** The fix in progress, or else the last that anyone logged on the alarm. */
export function useStepsTried(alarmId: string): string[] {
  const { language } = useTranslation().i18n;
  const fix = useFix(alarmId);
  const entries = useLogbookEntries({ alarmId });
  if (!alarmId) return [];
  if (fix?.moves.length) return describeFix(fix, language).guidedPath;
  return (
    entries.find(({ guidedPath }) => guidedPath.length > 0)?.guidedPath ?? []
  );
}
