import {
  type Control,
  type FieldPath,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SearchSelectField } from '@/core/components';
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
  const onFocus = usePrepareSearch();
  const asset = useAsset(value ?? '');
  const place = usePlace(asset);
  return (
    <SearchSelectField
      label={t('picker.label')}
      placeholder={t('picker.choose')}
      value={asset?.name}
      detail={place}
      error={invalid ? t('picker.invalid') : undefined}
      title={t('picker.choose')}
      search={{ label: t('picker.search'), autoFocus: true, onFocus }}
    >
      {(text, close) => (
        <AssetMatches
          text={text}
          onPick={(assetId) => {
            close();
            onChange(assetId);
          }}
        />
      )}
    </SearchSelectField>
  );
}
