import type { Asset } from '@fault-tracker/contract';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, goBack, Page } from '@/core/components';
import { useRouteParams } from '@/core/routing';
import { useAsset } from '@/core/sync';
import { AfterFirstSync } from '@/core/sync/after-first-sync';

interface AssetRouteProps {
  /** Shown while there is no asset to give to `page`. */
  title: string;
  page: ComponentType<{ asset: Asset }>;
}

/** Opens a page on the asset that the route's `id` names. */
export function AssetRoute({ title, page: AssetPage }: AssetRouteProps) {
  const { t } = useTranslation(['map', 'common']);
  const { id } = useRouteParams<{ id: string }>();
  const asset = useAsset(id);
  if (asset) return <AssetPage key={asset.id} asset={asset} />;
  return (
    <Page title={title}>
      <AfterFirstSync>
        <EmptyState
          icon={SearchX}
          title={t('unknownAsset')}
          action={{ label: t('common:action.back'), onPress: goBack }}
        />
      </AfterFirstSync>
    </Page>
  );
}
