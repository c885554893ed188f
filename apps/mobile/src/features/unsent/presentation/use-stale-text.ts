import { useTranslation } from 'react-i18next';

import { type Failure, isUnreachable } from '@/core/failures';
import { useIsOnline, useLastSyncAt, useSyncFailure } from '@/core/sync';
import { useFormat } from '@/core/translations';

function causeOf(failure: Failure) {
  const { kind } = failure;
  if (kind === 'appOutdated' || kind === 'serverOutdated') return kind;
  return isUnreachable(failure) ? 'offline' : 'failing';
}

/** "Offline – data as of 14:02"; null while the data is live. */
export function useStaleText(): string | null {
  const { t } = useTranslation('sync');
  const format = useFormat();
  const isOnline = useIsOnline();
  const failure = useSyncFailure();
  const lastSyncAt = useLastSyncAt();

  if (isOnline && !failure) return null;
  const cause = isOnline && failure ? causeOf(failure) : 'offline';
  return lastSyncAt
    ? t(`bar.${cause}`, { time: format.when(lastSyncAt) })
    : t(`bar.${cause}NoData`);
}
