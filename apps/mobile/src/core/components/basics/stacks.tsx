import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '@/core/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Takes the room that is left in its parent. */
  fill?: boolean;
  align?: ViewStyle['alignItems'];
}

export function Column({ gap, fill, align, style, ...props }: StackProps) {
  return (
    <View
      {...props}
      style={[
        { gap: gap && spacing[gap], alignItems: align },
        fill && { flex: 1 },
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
      style={[{ flexDirection: 'row' }, wrap && { flexWrap: 'wrap' }, style]}
    />
  );
}
