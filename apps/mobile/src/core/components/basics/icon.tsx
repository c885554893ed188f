import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  radii,
  sizes,
  stylesFor,
  type Tone,
  useTheme,
  useToneTints,
} from '@/core/theme';

export type Glyph = LucideIcon;

interface IconProps {
  icon: Glyph;
  tone?: Tone | undefined;
  size?: keyof typeof sizes.icon;
}

/** Decoration: whatever it means is also said in words beside it. */
export const Icon = memo(function Icon({
  icon: Shape,
  tone,
  size = 'md',
  color,
}: IconProps & { color?: string }) {
  const { colors, tones } = useTheme();
  return (
    <Shape
      style={styles.icon}
      size={sizes.icon[size]}
      color={color ?? (tone ? tones[tone].text : colors.text)}
    />
  );
});

export function RoundIcon({ icon, tone = 'neutral', size = 'md' }: IconProps) {
  const tints = useToneTints();
  return (
    <View style={[discs[size], tints[tone]]}>
      <Icon icon={icon} tone={tone} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });

const discs = stylesFor(sizes.disc, (size) => ({
  width: size,
  height: size,
  borderRadius: radii.round,
  alignItems: 'center',
  justifyContent: 'center',
}));
