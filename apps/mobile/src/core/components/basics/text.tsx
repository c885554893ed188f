import {
  Text as NativeText,
  type TextProps as NativeProps,
} from 'react-native';

import {
  fonts,
  type TextVariant,
  TIGHT_FONT_SCALE,
  type Tone,
  typography,
  useTheme,
} from '@/core/theme';

export interface TextProps extends NativeProps {
  variant?: TextVariant;
  tone?: Tone | undefined;
  muted?: boolean;
  strong?: boolean;
  centered?: boolean;
  /** Makes it a heading for screen readers; the page's title is level 1. */
  headingLevel?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  tone,
  muted,
  strong,
  centered,
  headingLevel,
  style,
  ...props
}: TextProps) {
  const { colors, tones } = useTheme();
  const plain = muted ? colors.muted : colors.text;
  const isLarge = variant === 'display' || variant === 'title';
  return (
    <NativeText
      maxFontSizeMultiplier={isLarge ? TIGHT_FONT_SCALE : undefined}
      {...(headingLevel && { role: 'heading', 'aria-level': headingLevel })}
      {...props}
      style={[
        typography[variant],
        { color: tone ? tones[tone].text : plain },
        strong && { fontFamily: fonts.strong },
        centered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}

/** Emphasis inside a {@link Text}, whose size it keeps. */
export function Strong({
  tone,
  children,
}: Pick<TextProps, 'tone' | 'children'>) {
  const { colors, tones } = useTheme();
  const color = tone ? tones[tone].text : colors.text;
  return (
    <NativeText style={{ color, fontFamily: fonts.strong }}>
      {children}
    </NativeText>
  );
}
