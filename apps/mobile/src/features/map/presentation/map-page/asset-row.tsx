import type { Asset } from '@fault-tracker/contract';
import { useTranslation } from 'react-i18next';

import {
  ASSET_STATUS_LOOKS,
  ASSET_TYPE_ICONS,
  ListRow,
  Strong,
} from '@/core/components';
import { usePlace } from '@/features/assets/presentation/use-place';

interface AssetRowProps {
  asset: Asset;
  onPress: (asset: Asset) => void;
}

export function AssetRow({ asset, onPress }: AssetRowProps) {
  const { t } = useTranslation();
  const place = usePlace(asset);
  const { tone } = ASSET_STATUS_LOOKS[asset.status];
  return (
    <ListRow
      icon={ASSET_TYPE_ICONS[asset.type]}
      tone={tone}
      title={asset.name}
      subtitle={
        <>
          <Strong tone={tone}>{t(`assetStatus.${asset.status}`)}</Strong>
          {!!place && ` · ${place}`}
        </>
      }
      onPress={() => onPress(asset)}
    />
  );
}
