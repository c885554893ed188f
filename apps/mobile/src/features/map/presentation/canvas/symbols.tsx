import type { AssetStatus, Position } from '@fault-tracker/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ASSET_STATUS_LOOKS, Text } from '@/core/components';
import { makeStyles, radii, sizes, spacing, useTheme } from '@/core/theme';

import { MapMarker } from './map-canvas';

export const LAYERS = {
  ok: 1,
  unknown: 2,
  degraded: 3,
  user: 4,
  failed: 5,
  chosen: 6,
} as const;

const FAILURE_MARK = '!';

/** Each status has a shape of its own, for those who cannot tell the colours. */
export function StatusDot({
  status,
  small,
}: {
  status: AssetStatus;
  small?: boolean;
}) {
  const styles = useStyles();
  const { tones } = useTheme();
  const { fill } = tones[ASSET_STATUS_LOOKS[status].tone];
  const isLarge = status === 'failed' && !small;
  return (
    <View
      style={[
        styles.dot,
        { backgroundColor: fill },
        styles[status],
        isLarge && styles.large,
      ]}
    >
      {status === 'failed' && (
        <Text
          strong
          variant="caption"
          allowFontScaling={false}
          style={styles.mark}
        >
          {FAILURE_MARK}
        </Text>
      )}
    </View>
  );
}

interface PinSymbolProps {
  status: AssetStatus;
  /** How many assets a cluster holds, written out. */
  count?: string | undefined;
  chosen?: boolean;
}

export function PinSymbol({ status, count, chosen }: PinSymbolProps) {
  const styles = useStyles();
  const { tone } = ASSET_STATUS_LOOKS[status];
  const { fill, tint } = useTheme().tones[tone];
  return (
    <View aria-hidden style={[styles.target, chosen && styles.chosen]}>
      {status === 'failed' && <View style={styles.halo} />}
      {count ? (
        <View
          style={[styles.cluster, { backgroundColor: tint, borderColor: fill }]}
        >
          <Text strong variant="caption" tone={tone} allowFontScaling={false}>
            {count}
          </Text>
        </View>
      ) : (
        <StatusDot status={status} />
      )}
      {!!count && (status === 'failed' || status === 'degraded') && (
        <View style={styles.corner}>
          <StatusDot status={status} small />
        </View>
      )}
    </View>
  );
}

export function UserMarker({ lat, lng }: Position) {
  const { t } = useTranslation('map');
  const styles = useStyles();
  return (
    <MapMarker {...{ lat, lng }} label={t('yourPosition')} layer={LAYERS.user}>
      <View style={styles.target}>
        <View style={[styles.halo, styles.user]} />
        <View style={[styles.dot, styles.user]} />
      </View>
    </MapMarker>
  );
}

const round = (size: number) =>
  ({
    minWidth: size,
    height: size,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  }) as const;

const useStyles = makeStyles(({ colors, tones }) => ({
  target: { ...round(sizes.touch), width: sizes.touch },
  chosen: { borderWidth: sizes.border, borderColor: colors.text },
  halo: {
    ...round(sizes.touch - spacing.xs),
    position: 'absolute',
    backgroundColor: tones.critical.fill,
    opacity: 0.22,
  },
  dot: {
    ...round(sizes.pin.dot),
    borderWidth: sizes.border,
    borderColor: colors.ground,
  },
  ok: {},
  unknown: { backgroundColor: colors.ground, borderColor: tones.neutral.fill },
  degraded: { borderRadius: spacing.xs, transform: [{ rotate: '45deg' }] },
  failed: { borderWidth: 0 },
  large: { ...round(sizes.pin.failure), borderWidth: sizes.border },
  mark: { color: colors.onFill },
  cluster: {
    ...round(sizes.pin.cluster),
    paddingHorizontal: spacing.hair,
    borderWidth: sizes.border,
  },
  corner: { position: 'absolute', top: 0, right: 0 },
  user: { backgroundColor: tones.action.fill },
}));
