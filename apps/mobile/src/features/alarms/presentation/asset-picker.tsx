import type { Asset } from '@fault-tracker/contract';
import Search from 'lucide-react-native/icons/search';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ASSET_STATUS_LOOKS,
  ASSET_TYPE_ICONS,
  EmptyState,
  List,
  ListRow,
  SearchField,
  SelectField,
  Sheet,
} from '@/core/components';
import { useAsset, useAssetSearch } from '@/core/sync';

import { usePlace } from './use-place';

interface AssetPickerProps {
  value: string | undefined;
  onChange: (assetId: string) => void;
  invalid?: boolean;
}

export function AssetPicker({ value, onChange, invalid }: AssetPickerProps) {
  const { t } = useTranslation('alarms');
  const [isOpen, setOpen] = useState(false);
  const asset = useAsset(value ?? '');
  const place = usePlace(asset);
  return (
    <>
      <SelectField
        label={t('picker.label')}
        placeholder={t('picker.choose')}
        value={asset?.name}
        detail={place}
        error={invalid ? t('picker.invalid') : undefined}
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={isOpen}
        scroll={false}
        title={t('picker.choose')}
        onClose={() => setOpen(false)}
      >
        <AssetSearch
          onPick={(assetId) => {
            setOpen(false);
            onChange(assetId);
          }}
        />
      </Sheet>
    </>
  );
}

function AssetSearch({ onPick }: { onPick: (assetId: string) => void }) {
  const { t } = useTranslation('alarms');
  const [text, setText] = useState('');
  const searched = useDeferredValue(text);
  const assets = useAssetSearch(searched);
  return (
    <>
      <SearchField
        autoFocus
        label={t('picker.search')}
        value={text}
        onChangeText={setText}
      />
      <List
        data={assets}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <AssetOption asset={item} onPress={() => onPick(item.id)} />
        )}
        ListEmptyComponent={
          <EmptyState
            icon={Search}
            title={t(searched ? 'picker.none' : 'picker.prompt')}
          />
        }
      />
    </>
  );
}

function AssetOption({
  asset,
  onPress,
}: {
  asset: Asset;
  onPress: () => void;
}) {
  return (
    <ListRow
      icon={ASSET_TYPE_ICONS[asset.type]}
      tone={ASSET_STATUS_LOOKS[asset.status].tone}
      title={asset.name}
      subtitle={usePlace(asset)}
      onPress={onPress}
    />
  );
}
