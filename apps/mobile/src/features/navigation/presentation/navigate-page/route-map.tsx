import { type Asset, type Position, toPosition } from '@fault-tracker/contract';
import Flag from 'lucide-react-native/icons/flag';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, RoundIcon } from '@/core/components';
import { radii, sizes, spacing, useTheme } from '@/core/theme';
import {
  boundsOf,
  padBounds,
  type Viewport,
} from '@/features/map/domain/bounds';
import {
  MapCanvas,
  MapLine,
  MapMarker,
} from '@/features/map/presentation/canvas/map-canvas';
import {
  LAYERS,
  PinSymbol,
  UserMarker,
} from '@/features/map/presentation/canvas/symbols';
import { TrackLayer } from '@/features/map/presentation/canvas/track-layer';

import type { GuidanceState } from '../../domain/guidance';

const MARGIN_M = 60;
const INSET = {
  top: spacing.lg,
  right: spacing.lg,
  bottom: spacing.lg,
  left: spacing.lg,
};

interface RouteMapProps {
  asset: Asset;
  state: GuidanceState;
  fix: Position;
  destination: Position;
}

/** The whole trip before setting off, and after that the way to the next turn. */
function placesToShow(state: GuidanceState, destination: Position) {
  if (!('progress' in state)) return [destination];
  const points = state.route.geometry.coordinates;
  const [next] = state.progress.stepsAhead;
  const turn = next && next.maneuver !== 'depart' && points[next.pointIndex];
  return turn ? [toPosition(turn)] : [destination, ...points.map(toPosition)];
}

export function RouteMap(props: RouteMapProps) {
  const { asset, state, fix, destination } = props;
  const { t } = useTranslation('navigation');
  const { tones } = useTheme();
  const [viewport, setViewport] = useState<Viewport>();
  const focus = useMemo(
    () =>
      padBounds(boundsOf([fix, ...placesToShow(state, destination)]), MARGIN_M),
    [fix, state, destination],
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
        {'route' in state && (
          <MapLine
            points={state.route.geometry.coordinates}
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
          key={asset.status}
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
