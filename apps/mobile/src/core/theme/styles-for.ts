import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

/** One style for each step of a scale, made once and not in every render. */
export const stylesFor = <
  Key extends string,
  Step,
  Style extends ViewStyle | TextStyle,
>(
  scale: Record<Key, Step>,
  styleOf: (step: Step) => Style,
) =>
  StyleSheet.create(
    Object.fromEntries(
      Object.entries<Step>(scale).map(([key, step]) => [key, styleOf(step)]),
    ),
  ) as Record<Key, Style>;
