import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing, stylesFor } from '@/core/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Takes the room that is left in its parent. */
  fill?: boolean;
  align?: keyof typeof alignments;
}

export function Column({ gap, fill, align, style, ...props }: StackProps) {
  return (
    <View
      {...props}
      style={[
        gap && gaps[gap],
        align && alignments[align],
        fill && styles.fill,
        style,
      ]}
    />
  );
}

export function Row({
  gap = 'sm',
  align = 'center',
  wrap,
  style,
  ...props
}: StackProps & { wrap?: boolean }) {
  return (
    <Column
      {...props}
      gap={gap}
      align={align}
      style={[styles.row, wrap && styles.wrap, style]}
    />
  );
}

const gaps = stylesFor(spacing, (gap) => ({ gap }));

const alignments = StyleSheet.create({
  'flex-start': { alignItems: 'flex-start' },
  'flex-end': { alignItems: 'flex-end' },
  center: { alignItems: 'center' },
  baseline: { alignItems: 'baseline' },
  stretch: { alignItems: 'stretch' },
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
