/** Colour means status, so `action` (blue) is the only tone for controls. */
export type Tone =
  'critical' | 'major' | 'minor' | 'success' | 'action' | 'neutral';

interface ToneColors {
  /** Text and icons, on the ground, a block or `tint`. */
  text: string;
  /** A quiet background. */
  tint: string;
  /** Bars, pins and dots; it carries no text. */
  fill: string;
}

const light = {
  colors: {
    ground: '#FFFFFF',
    block: '#EFEFEF',
    /** A control that lies on a block. */
    raised: '#E0E0E0',
    /** Sheets, dialogs and the chosen segment. */
    surface: '#FFFFFF',
    /** A map without tiles. */
    land: '#F5F4EE',
    frost: '#FFFFFFD9',
    scrim: '#00000066',
    shadow: '#00000026',
    hairline: '#E6E6E8',
    outline: '#8A8B91',
    text: '#000000',
    muted: '#5F6066',
    primary: '#0562E0',
    danger: '#B20C00',
    safe: '#00714F',
    onFill: '#FFFFFF',
    hazard: '#FF9800',
    onHazard: '#000000',
    offline: '#FED11D',
    onOffline: '#000000',
  },
  tones: {
    critical: { text: '#B20C00', tint: '#F7E4E2', fill: '#B20C00' },
    major: { text: '#A34A00', tint: '#FBEEDF', fill: '#FF9800' },
    minor: { text: '#756000', tint: '#F4F0DD', fill: '#FED11D' },
    success: { text: '#00714F', tint: '#E0F1EA', fill: '#53C46C' },
    action: { text: '#0558C9', tint: '#E1ECFB', fill: '#0562E0' },
    neutral: { text: '#5F6066', tint: '#EFEFEF', fill: '#8A8B91' },
  } satisfies Record<Tone, ToneColors>,
};

const dark: typeof light = {
  colors: {
    ground: '#0E0F11',
    block: '#28292B',
    raised: '#3B3C3F',
    surface: '#191A1C',
    land: '#15171A',
    frost: '#191A1CD9',
    scrim: '#000000A6',
    shadow: '#00000080',
    hairline: '#2E2F32',
    outline: '#7C7D83',
    text: '#FFFFFF',
    muted: '#A9AAB0',
    primary: '#0562E0',
    danger: '#B20C00',
    safe: '#00714F',
    onFill: '#FFFFFF',
    hazard: '#FF9800',
    onHazard: '#000000',
    offline: '#FED11D',
    onOffline: '#000000',
  },
  tones: {
    critical: { text: '#FF8A80', tint: '#37201F', fill: '#F44336' },
    major: { text: '#FFB040', tint: '#332716', fill: '#FF9800' },
    minor: { text: '#FED11D', tint: '#2F2A13', fill: '#FED11D' },
    success: { text: '#53C46C', tint: '#182B1E', fill: '#53C46C' },
    action: { text: '#6DB0FF', tint: '#172638', fill: '#6DB0FF' },
    neutral: { text: '#A9AAB0', tint: '#28292B', fill: '#8A8B91' },
  },
};

export const themes = {
  light: { scheme: 'light', ...light },
  dark: { scheme: 'dark', ...dark },
} as const;

export type Theme = (typeof themes)[keyof typeof themes];
