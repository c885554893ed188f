import Search from 'lucide-react-native/icons/search';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';

import { CutShortNote, EmptyState, List } from '@/core/components';
import { useAssetSearch } from '@/core/sync';
import { AfterFirstSync } from '@/core/sync/after-first-sync';

import { AssetListRow } from './asset-list-row';

interface AssetMatchesProps {
  text: string;
  onPick: (assetId: string) => void;
}

/** The assets that a search finds. Typing never waits for it. */
export function AssetMatches({ text, onPick }: AssetMatchesProps) {
  const { t } = useTranslation('assets');
  const searched = useDeferredValue(text);
  const { found, isCutShort } = useAssetSearch(searched);
  return (
    <AfterFirstSync>
      <List
        data={found}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <AssetListRow id={item.id} onPress={onPick} />
        )}
        ListFooterComponent={isCutShort ? <CutShortNote /> : null}
        ListEmptyComponent={
          <EmptyState
            icon={Search}
            title={t(searched ? 'picker.none' : 'picker.prompt')}
          />
        }
      />
    </AfterFirstSync>
  );
}
