import { CONTROL_FONT_SCALE, makeStyles, radii, spacing } from '@/core/theme';

import { type Glyph, Icon } from '../basics/icon';
import { Press } from '../basics/press';
import { Text } from '../basics/text';
import type { Action } from './button';

/** One of a few side actions; put them in `Tiles`. */
export function ActionTile({ icon, label, onPress }: Action & { icon: Glyph }) {
  const styles = useStyles();
  return (
    <Press onPress={() => onPress()} style={styles.tile}>
      <Icon icon={icon} tone="action" />
      <Text
        variant="caption"
        centered
        maxFontSizeMultiplier={CONTROL_FONT_SCALE}
      >
        {label}
      </Text>
    </Press>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.hair,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.block,
  },
}));
