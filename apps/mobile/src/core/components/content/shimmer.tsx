import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { durations, makeStyles, radii, spacing } from '@/core/theme';

import { animation, MovingView } from '../basics/motion';

const sweep = animation({
  animationName: { from: { left: '-40%' }, to: { left: '100%' } },
  animationDuration: `${durations.shimmer}ms`,
  animationIterationCount: 'infinite',
});

/** A thin loading bar along the bottom edge of its parent. */
export function Shimmer() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="progressbar" aria-label={t('loading')} style={styles.track}>
      <MovingView style={[styles.glint, sweep]} />
    </View>
  );
}

const useStyles = makeStyles(({ tones }) => ({
  track: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    bottom: 0,
    height: spacing.xs,
    overflow: 'hidden',
  },
  glint: {
    width: '40%',
    height: '100%',
    borderRadius: radii.round,
    backgroundColor: tones.action.fill,
  },
}));
