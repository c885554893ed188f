// A browser plays CSS by itself, which spares each start the loading of Reanimated.
import { StyleSheet, type ViewStyle } from 'react-native';
import type { CSSAnimationProperties } from 'react-native-reanimated';

export { Pressable as MovingPressable, View as MovingView } from 'react-native';

export const animation = ({ animationName, ...rest }: CSSAnimationProperties) =>
  StyleSheet.create({
    style: { ...rest, animationKeyframes: [animationName] } as ViewStyle,
  }).style;
