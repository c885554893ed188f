import { createTheme, type CSSVariablesResolver } from '@mantine/core';

/** The colours of the app's theme. */
const PALETTES = {
  light: {
    ground: '#FFFFFF',
    block: '#EFEFEF',
    text: '#000000',
    muted: '#5F6066',
    tones: {
      blue: '#0558C9',
      red: '#B20C00',
      orange: '#A34A00',
      green: '#00714F',
      gray: '#5F6066',
    },
  },
  dark: {
    ground: '#0E0F11',
    block: '#28292B',
    text: '#FFFFFF',
    muted: '#A9AAB0',
    tones: {
      blue: '#6DB0FF',
      red: '#FF8A80',
      orange: '#FFB040',
      green: '#53C46C',
      gray: '#A9AAB0',
    },
  },
};

export type Tone = keyof typeof PALETTES.light.tones;

/** The grey of a title block, for a `bg` property. */
export const BLOCK = 'var(--block)';

function variablesOf(palette: typeof PALETTES.light) {
  const tint = (colour: string, percent: number) =>
    `color-mix(in srgb, ${colour} ${percent}%, ${palette.ground})`;
  return {
    '--block': palette.block,
    '--mantine-color-body': palette.ground,
    '--mantine-color-text': palette.text,
    '--mantine-color-dimmed': palette.muted,
    '--mantine-color-placeholder': palette.muted,
    '--mantine-color-anchor': palette.tones.blue,
    '--mantine-color-error': palette.tones.red,
    '--mantine-color-blue-filled': '#0562E0',
    '--mantine-color-blue-filled-hover': PALETTES.light.tones.blue,
    '--mantine-color-red-filled': PALETTES.light.tones.red,
    '--mantine-color-green-filled': PALETTES.light.tones.green,
    ...Object.fromEntries(
      Object.entries(palette.tones).flatMap(([name, colour]) => [
        [`--mantine-color-${name}-text`, colour],
        [`--mantine-color-${name}-light-color`, colour],
        [`--mantine-color-${name}-light`, tint(colour, 11)],
        [`--mantine-color-${name}-light-hover`, tint(colour, 16)],
      ]),
    ),
  };
}

export const colourVariables: CSSVariablesResolver = () => ({
  variables: {},
  light: variablesOf(PALETTES.light),
  dark: variablesOf(PALETTES.dark),
});

const rem = (pixels: number) => `${pixels / 16}rem`;

export const theme = createTheme({
  fontFamily: '"Inter Variable", sans-serif',
  fontSizes: { xs: rem(13), sm: rem(15), md: rem(15), lg: rem(17) },
  headings: {
    sizes: {
      // With large text on a phone, a title's words must still fit.
      h1: { fontSize: `min(${rem(28)}, 10vw)`, lineHeight: '1.2' },
      h2: { fontSize: rem(20), lineHeight: rem(25) },
      h3: { fontSize: rem(17), lineHeight: rem(22) },
    },
  },
  spacing: { xs: rem(8), sm: rem(12), md: rem(14), lg: rem(24), xl: rem(32) },
  radius: { sm: rem(8), md: rem(10), lg: rem(14), xl: rem(18) },
  defaultRadius: 'md',
  cursorType: 'pointer',
  components: {
    Badge: {
      defaultProps: { variant: 'light', radius: 'sm', size: 'lg', tt: 'none' },
      styles: { root: { fontWeight: 600, minWidth: 'max-content' } },
    },
    // With large text a label wraps, where Mantine would cut it off.
    Button: {
      styles: {
        root: { height: 'auto' },
        inner: { minHeight: 'calc(var(--button-height) - 2px)' },
        label: { whiteSpace: 'inherit', lineHeight: 1.25 },
      },
    },
    Checkbox: { defaultProps: { radius: 4 } },
    Modal: {
      defaultProps: {
        radius: 'xl',
        padding: 'min(1.5rem, 6vw)',
        closeButtonProps: { 'aria-label': 'Close' },
      },
      styles: {
        content: { overflowWrap: 'anywhere' },
        title: { fontSize: `min(${rem(20)}, 7vw)`, fontWeight: 700 },
      },
    },
    NavLink: { styles: { root: { borderRadius: rem(10) } } },
    Table: { defaultProps: { verticalSpacing: 'xs' } },
  },
});
