import { useTranslation } from 'react-i18next';

import type { Outcome } from '@/core/failures';
import { useFailureNotice } from '@/core/failures/use-failure-notice';
import { useScreenStore } from '@/core/screen-store';
import { useServices } from '@/wiring';

import { resolutionOf } from '../domain/fix-path';

/** The fixes in progress by alarm id; null while they are being loaded. */
export function useFixes() {
  return useScreenStore(useServices().fixes.store, (state) =>
    state.status === 'ready' ? state.fixes : null,
  );
}

export const useFix = (alarmId: string | undefined) =>
  useFixes()?.get(alarmId ?? '');

/** The close sheet's props for an alarm on which a fix is in progress. */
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
