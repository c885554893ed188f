import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/core/components';

import { AppFrame } from './app-frame';

export function CrashPage({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <AppFrame>
      <ErrorState
        title={t('crash.title')}
        message={t('crash.message')}
        onRetry={retry}
      />
    </AppFrame>
  );
}
