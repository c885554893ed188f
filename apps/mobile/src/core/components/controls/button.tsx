import { ActivityIndicator, StyleSheet } from 'react-native';

import {
  CONTROL_FONT_SCALE,
  radii,
  sizes,
  spacing,
  TIGHT_FONT_SCALE,
  useTheme,
} from '@/core/theme';

import { type Glyph, Icon } from '../basics/icon';
import { Press } from '../basics/press';
import { Text } from '../basics/text';

/** Something the user can do, as other components take it. */
export interface Action {
  label: string;
  onPress: () => void;
  icon?: Glyph | undefined;
}

export interface ButtonProps extends Action {
  /** `raised` is the secondary button on a card; `plain` has no fill. */
  variant?: 'primary' | 'secondary' | 'raised' | 'danger' | 'safe' | 'plain';
  /** 48 high instead of 56. */
  compact?: boolean;
  /** 80 high with larger text, for confirming a safety step. */
  large?: boolean;
  /** Shares a `Row` equally with its neighbours. */
  fill?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  compact,
  large,
  fill,
  busy,
  disabled,
}: ButtonProps) {
  const { colors, tones } = useTheme();
  const [backgroundColor, color] = (
    {
      primary: [colors.primary, colors.onFill],
      secondary: [colors.block, colors.text],
      raised: [colors.raised, colors.text],
      danger: [colors.danger, colors.onFill],
      safe: [colors.safe, colors.onFill],
      plain: [undefined, tones.action.text],
    } as const
  )[variant];
  const usualHeight = large ? sizes.safetyAction : sizes.mainAction;
  const minHeight = compact ? sizes.touch : usualHeight;
  return (
    <Press
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => busy || onPress()}
      style={[
        styles.button,
        { backgroundColor, minHeight },
        fill && styles.fill,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && <Icon icon={icon} color={color} size={large ? 'lg' : 'md'} />
      )}
      <Text
        variant={large ? 'heading' : 'body'}
        strong
        centered
        maxFontSizeMultiplier={fill ? TIGHT_FONT_SCALE : CONTROL_FONT_SCALE}
        style={[styles.label, { color }]}
      >
        {label}
      </Text>
    </Press>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  fill: { flex: 1, paddingHorizontal: spacing.xs },
  label: { flexShrink: 1 },
});
