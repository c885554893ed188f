import type { Asset } from '@fault-tracker/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';

import {
  CutShortNote,
  FrostedPanel,
  SearchField,
  Text,
} from '@/core/components';
import { useAssetSearch, usePrepareSearch } from '@/core/sync';
import { radii, sizes, spacing } from '@/core/theme';

import { AssetRow } from './asset-row';

const MAX_RESULTS = 12;

export function Search({ onChoose }: { onChoose: (asset: Asset) => void }) {
  const { t } = useTranslation('map');
  const [text, setText] = useState('');
  const query = text.trim();
  const { found: results, isCutShort } = useAssetSearch(query, MAX_RESULTS);

  function choose(asset: Asset) {
    setText('');
    Keyboard.dismiss();
    onChoose(asset);
  }

  return (
    <FrostedPanel style={styles.panel}>
      <SearchField
        clear
        label={t('search')}
        value={text}
        onChangeText={setText}
        onFocus={usePrepareSearch()}
        onSubmitEditing={() => results[0] && choose(results[0])}
      />
      {query !== '' && (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.results}
        >
          {results.map((asset) => (
            <AssetRow key={asset.id} asset={asset} onPress={choose} />
          ))}
          {results.length === 0 && (
            <Text variant="detail" muted role="status" style={styles.none}>
              {t('noMatch')}
            </Text>
          )}
          {isCutShort && <CutShortNote />}
        </ScrollView>
      )}
    </FrostedPanel>
  );
}

const styles = StyleSheet.create({
  panel: { flexShrink: 1, minHeight: sizes.search, borderRadius: radii.field },
  results: { paddingHorizontal: spacing.gutter },
  none: { paddingVertical: spacing.gutter },
});
