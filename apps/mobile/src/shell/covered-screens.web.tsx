// As on a phone, a covered screen is not drawn and keeps its layout. Left to
// itself the router paints every tab, and takes a page under another out of the
// layout, so that its lists measure nothing and have to start over.
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

export const STACK_OPTIONS = { presentation: 'transparentModal' } as const;

export function Coverable({ children }: { children: ReactNode }) {
  return (
    <View style={[styles.screen, !useIsFocused() && styles.covered]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, contain: 'strict' } as ViewStyle,
  covered: { contentVisibility: 'hidden' } as ViewStyle,
});
