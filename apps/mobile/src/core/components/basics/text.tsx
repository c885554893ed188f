import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeProps,
} from 'react-native';

import {
  fonts,
  HYPHENATION,
  makeStyles,
  maxFontScaleOf,
  type TextVariant,
  type Tone,
  typography,
  useToneTexts,
} from '@/core/theme';

interface TextProps extends NativeProps {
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
  const styles = useStyles();
  const tones = useToneTexts();
  const plain = muted ? styles.muted : styles.plain;
  return (
    <NativeText
      android_hyphenationFrequency={HYPHENATION}
      maxFontSizeMultiplier={maxFontScaleOf(typography[variant].fontSize)}
      {...(headingLevel && { role: 'heading', 'aria-level': headingLevel })}
      {...props}
      style={[
        variants[variant],
        tone ? tones[tone] : plain,
        strong && styles.strong,
        centered && styles.centered,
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
  const styles = useStyles();
  const tones = useToneTexts();
  return (
    <NativeText style={[styles.strong, tone ? tones[tone] : styles.plain]}>
      {children}
    </NativeText>
  );
}

const variants = StyleSheet.create(typography);

const useStyles = makeStyles(({ colors }) => ({
  plain: { color: colors.text },
  muted: { color: colors.muted },
  strong: { fontFamily: fonts.strong },
  centered: { textAlign: 'center' },
}));
