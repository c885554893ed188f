import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ErrorState } from '../components';
import { useCore } from '../core-context';
import { useFailureText } from '../failures/use-failure-text';
import { useLastSyncAt, useSyncFailure } from './hooks/status';

/** Holds back content that would look like health while the replica is empty. */
export function AfterFirstSync({ children }: { children: ReactNode }) {
  const { t } = useTranslation(['sync', 'common']);
  const { sync } = useCore();
  const failureText = useFailureText();
  const failure = useSyncFailure();
  if (useLastSyncAt()) return children;
  return failure ? (
    <ErrorState
      title={t('notLoaded')}
      message={failureText(failure)}
      onRetry={sync.syncNow}
    />
  ) : (
    <EmptyState icon={RefreshCw} tone="action" title={t('common:loading')} />
  );
}
