import type { Position } from '@fault-tracker/contract';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Column, Text } from '@/core/components';
import { makeStyles, radii, sizes, spacing, useTheme } from '@/core/theme';
import { useFormat } from '@/core/translations';

import type { LocationFix } from '@/features/location/domain/location';
import { distanceAndBearing } from '@/features/location/domain/bearing';
import { useBearingText } from '../use-bearing-text';

/** No receiver is trusted to be better than this. */
const BEST_ACCURACY_M = 3;

export function BearingCard({
  fix,
  target,
}: {
  fix: LocationFix;
  target: Position;
}) {
  const { t } = useTranslation('navigation');
  const format = useFormat();
  const bearingText = useBearingText();
  const styles = useStyles();
  const color = useTheme().tones.action.text;
  const direction = distanceAndBearing(fix, target);
  // Inside the circle of uncertainty, the arrow could point anywhere.
  const isTooClose =
    direction.distanceM <= Math.max(fix.accuracyM ?? 0, BEST_ACCURACY_M);

  return (
    <Card>
      <Column align="center" gap="xs">
        <View aria-hidden style={styles.dial}>
          <Text
            strong
            variant="caption"
            allowFontScaling={false}
            style={styles.north}
          >
            {t('trackside.north')}
          </Text>
          {isTooClose ? (
            <MapPin size={sizes.disc.lg} color={color} />
          ) : (
            <View
              style={{ transform: [{ rotate: `${direction.bearing}deg` }] }}
            >
              <ArrowUp size={sizes.disc.lg + spacing.lg} color={color} />
            </View>
          )}
        </View>
        <Text variant="display">{format.distance(direction.distanceM)}</Text>
        <Text strong centered>
          {isTooClose ? t('trackside.tooClose') : bearingText(direction)}
        </Text>
        <Text variant="detail" muted centered>
          {fix.accuracyM === null
            ? t('trackside.noAccuracy')
            : t('trackside.accuracy', {
                distance: format.distance(fix.accuracyM),
              })}
        </Text>
        {!isTooClose && (
          <Text variant="detail" muted centered>
            {t('trackside.northUp')}
          </Text>
        )}
      </Column>
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  dial: {
    width: 2 * sizes.disc.lg,
    height: 2 * sizes.disc.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.ground,
  },
  north: { position: 'absolute', top: spacing.xs },
}));
