import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { radii, sizes, type Tone, useTheme } from '@/core/theme';

export type Glyph = LucideIcon;

interface IconProps {
  icon: Glyph;
  tone?: Tone | undefined;
  size?: keyof typeof sizes.icon;
}

/** Decoration: whatever it means is also said in words beside it. */
export function Icon({
  icon: Shape,
  tone,
  size = 'md',
  color,
}: IconProps & { color?: string }) {
  const { colors, tones } = useTheme();
  return (
    <View aria-hidden>
      <Shape
        size={sizes.icon[size]}
        color={color ?? (tone ? tones[tone].text : colors.text)}
      />
    </View>
  );
}

export function RoundIcon({ icon, tone = 'neutral', size = 'md' }: IconProps) {
  const { tones } = useTheme();
  return (
    <View
      style={{
        width: sizes.disc[size],
        height: sizes.disc[size],
        borderRadius: radii.round,
        backgroundColor: tones[tone].tint,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon icon={icon} tone={tone} size={size} />
    </View>
  );
}
