import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { Failure } from './failure';

/** A failure as one sentence in the user's language. */
export function useFailureText() {
  const { t } = useTranslation('sync');
  return useCallback(
    ({ kind }: Pick<Failure, 'kind'>): string => t(`failure.${kind}`),
    [t],
  );
}
