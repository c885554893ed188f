import { BlurView } from 'expo-blur';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { makeStyles, radii, useTheme } from '@/core/theme';

/** A panel that floats over the map. */
export function FrostedPanel({ style, children, ...props }: ViewProps) {
  const styles = useStyles();
  const { scheme } = useTheme();
  return (
    <View {...props} style={[styles.panel, style]}>
      <BlurView tint={scheme} style={StyleSheet.absoluteFill} />
      <View style={[StyleSheet.absoluteFill, styles.frost]} />
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  panel: {
    overflow: 'hidden',
    borderRadius: radii.block,
    borderWidth: 1,
    borderColor: colors.raised,
  },
  frost: { backgroundColor: colors.frost },
}));
