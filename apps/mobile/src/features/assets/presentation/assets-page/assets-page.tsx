import { assetStatusSchema } from '@fault-tracker/contract';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Page, SearchField } from '@/core/components';
import { useRouteParams } from '@/core/routing';
import { useAssetCounts, useHasAllData, usePrepareSearch } from '@/core/sync';
import { AfterFirstSync } from '@/core/sync/after-first-sync';

import { AssetMatches } from '../asset-matches';
import { NoAssets } from '../no-assets';
import { openAsset } from '../open-asset';
import { SilentFeedBanner } from '../silent-feed-banner';
import { AssetTree } from './asset-tree';
import { AssetsOfStatus } from './assets-of-status';

export function AssetsPage() {
  const { t } = useTranslation(['assets', 'common']);
  const status = assetStatusSchema.safeParse(useRouteParams().status).data;
  const count = Object.values(useAssetCounts()).reduce((a, b) => a + b);
  const isCounted = useHasAllData() && count > 0;
  return (
    <Page
      tab
      scroll={false}
      title={t('common:tabs.assets')}
      subtitle={isCounted ? t('count', { count }) : undefined}
    >
      <AfterFirstSync>
        {count === 0 ? (
          <NoAssets />
        ) : (
          <>
            <SilentFeedBanner />
            {status ? <AssetsOfStatus status={status} /> : <AssetBrowser />}
          </>
        )}
      </AfterFirstSync>
    </Page>
  );
}

function AssetBrowser() {
  const { t } = useTranslation('assets');
  const [text, setText] = useState('');
  const [chosen, setChosen] = useState<ReadonlyMap<string, boolean>>(new Map());
  const choose = useCallback(
    (id: string, isOpen: boolean) =>
      setChosen((all) => new Map(all).set(id, isOpen)),
    [],
  );
  return (
    <>
      <SearchField
        label={t('search')}
        value={text}
        onChangeText={setText}
        onFocus={usePrepareSearch()}
      />
      {text.trim() ? (
        <AssetMatches text={text} onPick={openAsset} />
      ) : (
        <AssetTree chosen={chosen} onChoose={choose} />
      )}
    </>
  );
}
