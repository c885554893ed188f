import type { Asset } from '@fault-tracker/contract';

import {
  ASSET_STATUS_LOOKS,
  ASSET_TYPE_ICONS,
  AssetStatusBadge,
  ListRow,
} from '@/core/components';
import { usePlace } from '@/features/alarms/presentation/use-place';

interface AssetListRowProps {
  asset: Asset;
  onPress: (assetId: string) => void;
}

export function AssetListRow({ asset, onPress }: AssetListRowProps) {
  return (
    <ListRow
      icon={ASSET_TYPE_ICONS[asset.type]}
      tone={ASSET_STATUS_LOOKS[asset.status].tone}
      title={asset.name}
      subtitle={usePlace(asset)}
      badges={<AssetStatusBadge status={asset.status} />}
      onPress={() => onPress(asset.id)}
    />
  );
}
