import {
  fonts,
  radii,
  sizes,
  spacing,
  typography,
  useTheme,
} from '@/core/theme';

import type { DateFieldProps } from './date-field';
import { FieldFrame } from './field-frame';

export function DateField({
  label,
  value = '',
  min,
  max,
  onChange,
}: DateFieldProps) {
  const { colors, scheme } = useTheme();
  return (
    <FieldFrame label={label}>
      <input
        type="date"
        aria-label={label}
        // Left to the browser, so that a year can be typed digit by digit.
        defaultValue={value}
        min={min}
        max={max}
        onChange={({ target }) => onChange(target.value || undefined)}
        style={{
          height: sizes.search,
          paddingInline: spacing.gutter,
          border: 0,
          borderRadius: radii.field,
          background: colors.block,
          color: colors.text,
          colorScheme: scheme,
          fontFamily: fonts.regular,
          fontSize: typography.body.fontSize,
        }}
      />
    </FieldFrame>
  );
}
