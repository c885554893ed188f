import type { Asset } from '@fault-tracker/contract';
import { useTranslation } from 'react-i18next';

import { useAssetAncestors } from '@/core/sync';
import { dotted, useFormat } from '@/core/translations';

/** Where an asset is: "East Jn · km 12.480 · left". */
export function usePlace(asset: Asset | undefined) {
  const { t } = useTranslation();
  const format = useFormat();
  const ancestors = useAssetAncestors(asset?.id ?? '');
  if (!asset) return '';
  return dotted(
    ancestors.findLast(({ level }) => level !== 'group')?.name,
    asset.kmPost !== null && format.kmPost(asset.kmPost),
    asset.trackSide !== 'none' && t(`trackSide.${asset.trackSide}`),
  );
}
