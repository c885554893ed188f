import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, useColorScheme, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { OverlayHost } from '@/core/components';
import { makeStyles, ThemeContext, themes } from '@/core/theme';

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

/** Gives every screen the system's theme, read once for all of them. */
export function AppFrame({ children }: { children: ReactNode }) {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ThemeContext value={themes[scheme]}>
      <ThemeProvider value={NAVIGATION_THEMES[scheme]}>
        <SafeFrame>{children}</SafeFrame>
      </ThemeProvider>
    </ThemeContext>
  );
}

/** Keeps every screen clear of the status bar, the notch and the keyboard. */
function SafeFrame({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.ground}>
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
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  ground: { flex: 1, backgroundColor: colors.ground },
}));
