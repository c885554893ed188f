import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { type Theme, themes } from './palettes';
import { stylesFor } from './styles-for';

export const ThemeContext = createContext<Theme>(themes.light);

export const useTheme = () => use(ThemeContext);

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

export const useToneTexts = makeStyles(({ tones }) =>
  stylesFor(tones, ({ text }) => ({ color: text })),
);

export const useToneTints = makeStyles(({ tones }) =>
  stylesFor(tones, ({ tint }) => ({ backgroundColor: tint })),
);
