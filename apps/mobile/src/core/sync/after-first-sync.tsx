import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ErrorState } from '../components';
import { useCore } from '../core-context';
import { useFailureText } from '../failures/use-failure-text';
import { useHasAllData, useSyncFailure } from './hooks/status';

interface AfterFirstSyncProps {
  /** Set when the part that has arrived is enough for this content. */
  isEnough?: boolean;
  children: ReactNode;
}

/** Holds back content that would mislead while the replica is incomplete. */
export function AfterFirstSync({ isEnough, children }: AfterFirstSyncProps) {
  const { t } = useTranslation(['sync', 'common']);
  const { sync } = useCore();
  const failureText = useFailureText();
  const failure = useSyncFailure();
  if (useHasAllData() || isEnough) return children;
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
