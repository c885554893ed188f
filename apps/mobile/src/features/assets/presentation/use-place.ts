import type { Asset } from '@fault-tracker/contract';
import { useTranslation } from 'react-i18next';

import { useAssetAncestors } from '@/core/sync';
import { dotted, useFormat } from '@/core/translations';

const NO_BREAK_SPACE = '\u00a0';

/** The nearest node above that names a place, which a group of assets does not. */
export const useAreaOf = (nodeId: string) =>
  useAssetAncestors(nodeId).findLast(({ level }) => level !== 'group');

/** Where an asset is: "East Jn · km 12.480 · left". */
export function usePlace(asset: Asset | undefined) {
  const { t } = useTranslation();
  const format = useFormat();
  const area = useAreaOf(asset?.id ?? '');
  if (!asset) return '';
  const spot = [
    asset.kmPost !== null && format.kmPost(asset.kmPost),
    asset.trackSide !== 'none' && t(`trackSide.${asset.trackSide}`),
  ].map((part) => part && part.replaceAll(' ', NO_BREAK_SPACE));

  return dotted(area?.name, ...spot);
}
