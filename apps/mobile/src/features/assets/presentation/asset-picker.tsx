import { useState } from 'react';
import {
  type Control,
  type FieldPath,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SearchField, SelectField, Sheet } from '@/core/components';
import { useAsset, usePrepareSearch } from '@/core/sync';

import { AssetMatches } from './asset-matches';
import { usePlace } from './use-place';

export function AssetPicker<Values extends FieldValues, Output>(props: {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}) {
  const {
    field: { value, onChange },
    fieldState: { invalid },
  } = useController(props);
  const { t } = useTranslation('assets');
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
  const { t } = useTranslation('assets');
  const [text, setText] = useState('');
  return (
    <>
      <SearchField
        autoFocus
        label={t('picker.search')}
        value={text}
        onChangeText={setText}
        onFocus={usePrepareSearch()}
      />
      <AssetMatches text={text} onPick={onPick} />
    </>
  );
}
