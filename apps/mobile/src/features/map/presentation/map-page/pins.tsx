import type { Asset } from '@fault-tracker/contract';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useAssetLookup } from '@/core/sync';
import { useFormat } from '@/core/translations';

import { type Cluster, keyOf, type Pin } from '../../domain/pin';
import { MapMarker } from '../canvas/map-canvas';
import { LAYERS, PinSymbol } from '../canvas/symbols';
import { useStatusSummary } from './use-status-summary';

type OpenPin = (cluster: Cluster) => void;

interface PinMarkerProps extends Omit<Pin, 'counts'> {
  label: string;
  chosen?: boolean;
  onOpen?: OpenPin;
}

const PinMarker = memo(function PinMarker(props: PinMarkerProps) {
  const { lat, lng, label, status, assetIds, chosen = false, onOpen } = props;
  const { t } = useTranslation('map');
  const format = useFormat();
  const size = assetIds.length;
  const count =
    size < 1000
      ? format.number(size)
      : t('thousands', { value: Math.floor(size / 1000) });
  return (
    <MapMarker
      {...{ lat, lng, label, status }}
      layer={LAYERS[chosen ? 'chosen' : status]}
      onPress={onOpen && (() => onOpen({ lat, lng, assetIds }))}
    >
      <PinSymbol {...{ status, chosen }} count={size > 1 ? count : undefined} />
    </MapMarker>
  );
});

interface PinsProps {
  pins: Pin[];
  chosen: Asset | undefined;
  onOpen: OpenPin;
}

export const Pins = memo(function Pins({ pins, chosen, onOpen }: PinsProps) {
  const { t } = useTranslation(['map', 'common']);
  const summarise = useStatusSummary();
  const lookUp = useAssetLookup();
  const assetLabel = (asset: Asset | undefined) =>
    asset ? `${asset.name}, ${t(`common:assetStatus.${asset.status}`)}` : '';
  const labelOf = ({ assetIds, counts }: Pick<Pin, 'assetIds' | 'counts'>) =>
    assetIds.length === 1
      ? assetLabel(lookUp(assetIds[0] ?? ''))
      : `${t('assets', { count: assetIds.length })}: ${summarise(counts)}`;

  return (
    <>
      {pins.map(({ counts, ...pin }) => (
        <PinMarker
          key={keyOf(pin)}
          {...pin}
          label={labelOf({ ...pin, counts })}
          onOpen={onOpen}
        />
      ))}
      {chosen && (
        <PinMarker
          chosen
          lat={chosen.lat}
          lng={chosen.lng}
          status={chosen.status}
          assetIds={[chosen.id]}
          label={assetLabel(chosen)}
        />
      )}
    </>
  );
});
