import { makeStyles, radii, sizes, type Tone } from '@/core/theme';

import { type Glyph, Icon } from '../basics/icon';
import { Press } from '../basics/press';

interface IconButtonProps {
  icon: Glyph;
  /** What screen readers say. */
  label: string;
  onPress: () => void;
  tone?: Tone;
  /** Without the round background. */
  plain?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  tone,
  plain,
  onPress,
  disabled,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Press
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, !plain && styles.disc]}
    >
      <Icon icon={icon} tone={tone} />
    </Press>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: {
    width: sizes.touch,
    height: sizes.touch,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: { backgroundColor: colors.raised },
}));
