import { type Asset, ASSET_STATUSES } from '@fault-tracker/contract';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BelowFold,
  Button,
  IconButton,
  Text,
  TitleBlock,
} from '@/core/components';
import { useAssetLayout } from '@/core/sync';

import { type Pin, worstAssetsOf } from '../../domain/pin';
import { AssetRow } from './asset-row';
import { useStatusSummary } from './use-status-summary';

/** While the sheet is at its lowest. */
const ROWS_IN_SIGHT = 2;
const FIRST_ROWS = 12;
const FURTHER_ROWS = 50;

const sizeOf = (pins: Pin[]) =>
  pins.reduce((sum, pin) => sum + pin.assetIds.length, 0);

interface PinsTitleProps {
  pins: Pin[];
  /** Given for the assets of one place, as opposed to all in view. */
  onClose: (() => void) | undefined;
}

export function PinsTitle({ pins, onClose }: PinsTitleProps) {
  const { t } = useTranslation('map');
  const summarise = useStatusSummary();
  const counts = { failed: 0, degraded: 0, unknown: 0, ok: 0 };
  for (const pin of pins) {
    for (const status of ASSET_STATUSES) counts[status] += pin.counts[status];
  }
  return (
    <TitleBlock
      title={t(onClose ? 'atOnePlace' : 'inView', { count: sizeOf(pins) })}
      subtitle={summarise(counts) || t('noneInView')}
      action={
        onClose && <IconButton icon={X} label={t('close')} onPress={onClose} />
      }
    />
  );
}

interface PinsListProps {
  pins: Pin[];
  /** Zooming cannot part these assets, so the list must reach them all. */
  isOnePlace: boolean;
  onChoose: (asset: Asset) => void;
}

/** What the pins show, for a screen reader and for a glove. */
export function PinsList({ pins, isOnePlace, onChoose }: PinsListProps) {
  const { t } = useTranslation('map');
  const [rows, setRows] = useState(FIRST_ROWS);
  const assets = worstAssetsOf(pins, useAssetLayout().assets, rows);
  const hidden = sizeOf(pins) - assets.length;
  const rowOf = (asset: Asset) => (
    <AssetRow key={asset.id} asset={asset} onPress={onChoose} />
  );
  return (
    <>
      {assets.slice(0, ROWS_IN_SIGHT).map(rowOf)}
      <BelowFold>{assets.slice(ROWS_IN_SIGHT).map(rowOf)}</BelowFold>
      {hidden > 0 && isOnePlace && (
        <Button
          compact
          variant="plain"
          label={t('showMore', { number: Math.min(hidden, FURTHER_ROWS) })}
          onPress={() => setRows(rows + FURTHER_ROWS)}
        />
      )}
      {hidden > 0 && !isOnePlace && (
        <Text variant="caption" muted centered>
          {t('more')}
        </Text>
      )}
    </>
  );
}
