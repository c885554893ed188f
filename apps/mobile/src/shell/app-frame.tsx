import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaView } from 'react-native-safe-area-context';

import { OverlayHost } from '@/core/components';
import { makeStyles, themes, useTheme } from '@/core/theme';

const NAVIGATION_THEMES = {
  light: {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: themes.light.colors.ground },
  },
  dark: {
    ...DarkTheme,
    colors: { ...DarkTheme.colors, background: themes.dark.colors.ground },
  },
};

/** Keeps every screen clear of the status bar, the notch and the keyboard. */
export function AppFrame({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { scheme } = useTheme();
  return (
    <ThemeProvider value={NAVIGATION_THEMES[scheme]}>
      <GestureHandlerRootView style={styles.ground}>
        <StatusBar />
        <KeyboardAvoidingView behavior="padding" style={styles.ground}>
          <SafeAreaView
            role="main"
            edges={['top', 'left', 'right']}
            style={styles.ground}
          >
            {children}
          </SafeAreaView>
        </KeyboardAvoidingView>
        <OverlayHost />
      </GestureHandlerRootView>
    </ThemeProvider>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  ground: { flex: 1, backgroundColor: colors.ground },
}));
