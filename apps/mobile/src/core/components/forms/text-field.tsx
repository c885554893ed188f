import { type ReactNode, type Ref, useRef, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import {
  fonts,
  makeStyles,
  maxFontScaleOf,
  radii,
  sizes,
  spacing,
  typography,
  useTheme,
} from '@/core/theme';

import { FieldFrame, type FieldFrameProps } from './field-frame';
import { useKeepInView } from './form-scroll-view';

export interface TextFieldProps
  extends FieldFrameProps, Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  leading?: ReactNode;
  /** A unit or an icon button, inside the field. */
  trailing?: ReactNode;
  /** Large figures, for a measured value. */
  large?: boolean;
  /** Without a fill of its own, for use on a frosted panel. */
  clear?: boolean | undefined;
}

export function TextField({
  label,
  hint,
  error,
  hideLabel,
  leading,
  trailing,
  large,
  clear,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setFocused] = useState(false);
  const { fontSize } = large ? typography.display : typography.body;
  const frame = useRef<View>(null);
  const onFrameLayout = useKeepInView(frame, isFocused);
  return (
    <View ref={frame} onLayout={onFrameLayout}>
      <FieldFrame label={label} hint={hint} error={error} hideLabel={hideLabel}>
        <View
          style={[
            styles.box,
            clear && styles.clear,
            isFocused && styles.focused,
            !!error && styles.invalid,
          ]}
        >
          {leading}
          <TextInput
            aria-label={label}
            aria-invalid={!!error}
            placeholderTextColor={colors.muted}
            keyboardAppearance={scheme}
            maxFontSizeMultiplier={maxFontScaleOf(fontSize)}
            {...input}
            onFocus={(event) => {
              setFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setFocused(false);
              onBlur?.(event);
            }}
            style={[
              styles.input,
              large && styles.large,
              input.multiline && styles.multiline,
            ]}
          />
          {trailing}
        </View>
      </FieldFrame>
    </View>
  );
}

const useStyles = makeStyles(({ colors, tones }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.search,
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
    borderWidth: sizes.border,
    borderColor: 'transparent',
    backgroundColor: colors.block,
  },
  clear: { backgroundColor: 'transparent' },
  focused: { borderColor: tones.action.text },
  invalid: { borderColor: tones.critical.text },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touch,
    paddingVertical: spacing.md,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    // The box shows the focus instead.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  large: { fontSize: typography.display.fontSize },
  multiline: {
    minHeight: 2 * sizes.mainAction,
    // Longer text scrolls inside, so that the field fits above a keyboard.
    maxHeight: 3 * sizes.mainAction,
    textAlignVertical: 'top',
  },
}));
