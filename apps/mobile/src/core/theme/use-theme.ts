import { StyleSheet, useColorScheme } from 'react-native';

import { type Theme, themes } from './palettes';

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? themes.dark : themes.light;
}

/** A hook for styles that depend on the theme; each set is built once. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
) {
  const built: Partial<Record<Theme['scheme'], Styles>> = {};
  const stylesOf = (theme: Theme) =>
    (built[theme.scheme] ??= StyleSheet.create(build(theme)));
  return function useStyles(): Styles {
    return stylesOf(useTheme());
  };
}
