import { Pressable } from 'react-native';
import Animated, { type CSSAnimationProperties } from 'react-native-reanimated';

/** These two take CSS transitions and {@link animation}s in their style. */
export const MovingView = Animated.View;
export const MovingPressable = Animated.createAnimatedComponent(Pressable);

export const animation = <const Style extends CSSAnimationProperties>(
  style: Style,
) => style;
