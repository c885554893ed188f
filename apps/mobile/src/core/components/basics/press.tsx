import { useState } from 'react';
import {
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { durations, opacities } from '@/core/theme';

import { MovingPressable } from './motion';

export interface PressProps extends Omit<
  PressableProps,
  'style' | 'onPressIn' | 'onPressOut'
> {
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped: a button by default, fading while held. */
export function Press({ style, ...props }: PressProps) {
  const [isHeld, setHeld] = useState(false);
  return (
    <MovingPressable
      role="button"
      {...props}
      onPressIn={() => setHeld(true)}
      onPressOut={() => setHeld(false)}
      style={[
        style,
        styles.fade,
        isHeld && styles.held,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  fade: {
    opacity: 1,
    transitionProperty: 'opacity',
    transitionDuration: `${durations.press}ms`,
  },
  held: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
