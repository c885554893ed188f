import type { Asset, Position, RoadRoute } from '@fault-tracker/contract';
import Flag from 'lucide-react-native/icons/flag';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, RoundIcon } from '@/core/components';
import { radii, sizes, spacing, useTheme } from '@/core/theme';
import { boundsOf, padBounds, type Viewport } from '../domain/bounds';
import { MapCanvas, MapLine, MapMarker } from './canvas/map-canvas';
import { LAYERS, PinSymbol, UserMarker } from './canvas/symbols';
import { TrackLayer } from './canvas/track-layer';

const MARGIN_M = 60;
const INSET = {
  top: spacing.lg,
  right: spacing.lg,
  bottom: spacing.lg,
  left: spacing.lg,
};

interface RouteMapProps {
  asset: Asset;
  route: RoadRoute | undefined;
  fix: Position;
  /** The map keeps these in view, with the user's position. */
  places: Position[];
}

export function RouteMap({ asset, route, fix, places }: RouteMapProps) {
  const { t } = useTranslation('navigation');
  const { tones } = useTheme();
  const [viewport, setViewport] = useState<Viewport>();
  const focus = useMemo(
    () => padBounds(boundsOf([fix, ...places]), MARGIN_M),
    [fix, places],
  );
  // The way to the first road is no route, so no line suggests one.
  const road = route?.geometry.coordinates.slice(
    route.steps[0]?.maneuver === 'unmapped' ? 1 : 0,
  );
  return (
    <View style={styles.frame}>
      <MapCanvas
        label={t('navigate.map')}
        focus={focus}
        inset={INSET}
        onViewportChange={setViewport}
      >
        {viewport && <TrackLayer viewport={viewport} />}
        {road && (
          <MapLine
            points={road}
            color={tones.action.fill}
            width={sizes.line.route}
            layer={1}
          />
        )}
        {asset.accessPoint && (
          <MapMarker
            {...asset.accessPoint}
            label={t('accessPoint')}
            layer={LAYERS.degraded}
          >
            <Column align="center" style={styles.flag}>
              <RoundIcon icon={Flag} tone="action" size="sm" />
            </Column>
          </MapMarker>
        )}
        <MapMarker
          status={asset.status}
          lat={asset.lat}
          lng={asset.lng}
          label={asset.name}
          layer={LAYERS.ok}
        >
          <PinSymbol status={asset.status} />
        </MapMarker>
        <UserMarker {...fix} />
      </MapCanvas>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: sizes.insetMap,
    borderRadius: radii.block,
    overflow: 'hidden',
  },
  flag: { width: sizes.touch, height: sizes.touch, justifyContent: 'center' },
});
