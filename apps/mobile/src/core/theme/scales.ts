export const spacing = {
  hair: 2,
  xs: 4,
  sm: 8,
  md: 12,
  gutter: 14,
  lg: 24,
  xl: 32,
  xxl: 44,
} as const;

export const radii = {
  badge: 8,
  field: 10,
  block: 12,
  button: 14,
  panel: 18,
  sheet: 30,
  round: 999,
} as const;

export const sizes = {
  touch: 48,
  search: 54,
  mainAction: 56,
  safetyAction: 80,
  border: 2,
  hazardBorder: 4,
  /** The width that a tile needs, with its share of gaps and gutters. */
  tile: 90,
  icon: { sm: 16, md: 22, lg: 32 },
  disc: { sm: 34, md: 46, lg: 72 },
  pin: { dot: 16, failure: 28, cluster: 32 },
  line: { track: 3, route: 5 },
  insetMap: 280,
  chart: 180,
  pageWidth: 720,
  /** From this window width, map panels dock to the side. */
  wide: 900,
  sidePanel: 400,
} as const;

export const durations = {
  press: 200,
  enter: 250,
  /** Two taps closer than this may be one bounce of a gloved thumb. */
  doubleTap: 400,
  /** The unit of the waits after which tabs are built in the background. */
  buildTab: 250,
  shimmer: 1200,
  notice: 6000,
} as const;

export const opacities = { pressed: 0.6, disabled: 0.4 } as const;

export const fonts = {
  regular: 'Inter_400Regular',
  strong: 'Inter_600SemiBold',
} as const;

const style = (fontSize: number, lineHeight: number, fontFamily: string) => ({
  fontSize,
  lineHeight,
  fontFamily,
});

export const typography = {
  display: style(34, 41, fonts.strong),
  title: style(28, 34, fonts.strong),
  heading: style(22, 28, fonts.strong),
  subheading: style(20, 25, fonts.strong),
  body: style(17, 22, fonts.regular),
  detail: style(15, 20, fonts.regular),
  caption: style(13, 18, fonts.regular),
};
export type TextVariant = keyof typeof typography;
