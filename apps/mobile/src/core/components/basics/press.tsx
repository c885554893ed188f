import { useState } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated from 'react-native-reanimated';

import { durations, opacities } from '@/core/theme';

const FadingPressable = Animated.createAnimatedComponent(Pressable);

export interface PressProps extends Omit<
  PressableProps,
  'style' | 'onPressIn' | 'onPressOut'
> {
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped: a button by default, fading while held. */
export function Press({ style, ...props }: PressProps) {
  const [isHeld, setHeld] = useState(false);
  const opacity = isHeld ? opacities.pressed : 1;
  return (
    <FadingPressable
      role="button"
      {...props}
      onPressIn={() => setHeld(true)}
      onPressOut={() => setHeld(false)}
      style={[
        style,
        {
          opacity: props.disabled ? opacities.disabled : opacity,
          transitionProperty: 'opacity',
          transitionDuration: durations.press,
        },
      ]}
    />
  );
}
