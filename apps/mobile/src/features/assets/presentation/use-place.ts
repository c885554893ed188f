import type { Asset } from '@fault-tracker/contract';
import { useTranslation } from 'react-i18next';

import { useAssetAncestors } from '@/core/sync';
import { dotted, useFormat } from '@/core/translations';

const NO_BREAK_SPACE = '\u00a0';

/** Where an asset is: "East Jn · km 12.480 · left". */
export function usePlace(asset: Asset | undefined) {
  const { t } = useTranslation();
  const format = useFormat();
  const ancestors = useAssetAncestors(asset?.id ?? '');
  if (!asset) return '';
  const spot = [
    asset.kmPost !== null && format.kmPost(asset.kmPost),
    asset.trackSide !== 'none' && t(`trackSide.${asset.trackSide}`),
  ].map((part) => part && part.replaceAll(' ', NO_BREAK_SPACE));
  const area = ancestors.findLast(({ level }) => level !== 'group');
  return dotted(area?.name, ...spot);
}
