import { useTranslation } from 'react-i18next';

import { isUnreachable } from '@/core/failures';
import { useIsOnline, useLastSyncAt, useSyncFailure } from '@/core/sync';
import { useFormat } from '@/core/translations';

/** "Offline – data as of 14:02"; null while the data is live. */
export function useStaleText(): string | null {
  const { t } = useTranslation('sync');
  const format = useFormat();
  const isOnline = useIsOnline();
  const failure = useSyncFailure();
  const lastSyncAt = useLastSyncAt();

  if (isOnline && !failure) return null;
  const cause =
    isOnline && failure && !isUnreachable(failure) ? 'failing' : 'offline';
  return lastSyncAt
    ? t(`bar.${cause}`, { time: format.when(lastSyncAt) })
    : t(`bar.${cause}NoData`);
}
