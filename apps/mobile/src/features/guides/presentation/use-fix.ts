import { useTranslation } from 'react-i18next';

import type { Outcome } from '@/core/failures';
import { useFailureNotice } from '@/core/failures/use-failure-notice';
import { useScreenStore } from '@/core/screen-store';
import { useLogbookEntries } from '@/core/sync';
import { useServices } from '@/wiring';

import { resolutionOf, stepsTried } from '../domain/fix-path';

/** The fixes in progress by alarm id; null while they are being loaded. */
export function useFixes() {
  return useScreenStore(useServices().fixes.store, (state) =>
    state.status === 'ready' ? state.fixes : null,
  );
}

export const useFix = (alarmId: string | undefined) =>
  useFixes()?.get(alarmId ?? '');

/** All that guided fixes have tried on the alarm. */
export function useStepsTried(alarmId: string): string[] {
  const { language } = useTranslation().i18n;
  const fix = useFix(alarmId);
  const entries = useLogbookEntries({ alarmId });
  return alarmId ? stepsTried(entries, fix, language) : [];
}

/** The close form's code and note, if the alarm's fix has worked. */
export function useFixResolution(alarmId: string) {
  const { language } = useTranslation().i18n;
  const fix = useFix(alarmId);
  return fix && resolutionOf(fix, language);
}

/** Tells the user when a change of a fix was not stored; true when it was. */
export function useSaveCheck() {
  const { t } = useTranslation('guides');
  const showFailure = useFailureNotice(t('notSaved'));
  return async (saving: Outcome<void>) => showFailure(await saving).isOk();
}
