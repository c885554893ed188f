import { memo } from 'react';

import {
  ASSET_STATUS_LOOKS,
  ASSET_TYPE_ICONS,
  AssetStatusBadge,
  ListRow,
} from '@/core/components';
import { useAsset } from '@/core/sync';

import { usePlace } from './use-place';

interface AssetListRowProps {
  id: string;
  onPress: (assetId: string) => void;
}

export const AssetListRow = memo(function AssetListRow({
  id,
  onPress,
}: AssetListRowProps) {
  const asset = useAsset(id);
  const place = usePlace(asset);
  if (!asset) return null;
  return (
    <ListRow
      icon={ASSET_TYPE_ICONS[asset.type]}
      tone={ASSET_STATUS_LOOKS[asset.status].tone}
      title={asset.name}
      subtitle={place}
      badges={<AssetStatusBadge status={asset.status} />}
      onPress={() => onPress(id)}
    />
  );
});
