import { lazy, Suspense } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '@/core/components';
import { useHasAssets, useHasAllData } from '@/core/sync';
import { AfterFirstSync } from '@/core/sync/after-first-sync';
import { NoAssets } from '@/features/assets/presentation/no-assets';

const NetworkMap = lazy(async () => ({
  default: (await import('../maps')).NetworkMap,
}));

export function MapPage() {
  const { t } = useTranslation();
  const isSynced = useHasAllData();
  const hasAssets = useHasAssets();
  if (!isSynced || !hasAssets) {
    return (
      <Page tab title={t('tabs.map')}>
        <AfterFirstSync>
          <NoAssets />
        </AfterFirstSync>
      </Page>
    );
  }
  return (
    <Suspense fallback={<Page tab loading title={t('tabs.map')} />}>
      <NetworkMap />
    </Suspense>
  );
}
