import { Dimensions, PixelRatio } from 'react-native';

const NARROW_PHONE = 360;
const { width, height } = Dimensions.get('window');

/** How far system text size may enlarge text that is large or boxed in. */
export const TIGHT_FONT_SCALE =
  Math.min(width, height) < NARROW_PHONE ? 1.15 : 1.3;

/** Without it, Android ignores soft hyphens and cuts a long word anywhere. */
export const HYPHENATION =
  PixelRatio.getFontScale() > TIGHT_FONT_SCALE ? 'normal' : 'none';
