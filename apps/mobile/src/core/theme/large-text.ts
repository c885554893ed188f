import { Dimensions, PixelRatio } from 'react-native';

const NARROW_PHONE = 360;
const { width, height } = Dimensions.get('window');
const shortSide = Math.min(width, height);
const isNarrow = shortSide < NARROW_PHONE;

/** How far system text size may enlarge text that is large or boxed in. */
export const TIGHT_FONT_SCALE = isNarrow ? 1.15 : 1.3;

/** The same for buttons, bars and notices, which leave less room for the page. */
export const CONTROL_FONT_SCALE = isNarrow ? 1.3 : 1.5;

/** At this size a line still holds a long word, such as "Überwachungskabel". */
const LARGEST_FONT_SIZE = shortSide / 11.4;

/** How far system text size may enlarge any other text of this size. */
export const maxFontScaleOf = (fontSize: number) =>
  Math.max(TIGHT_FONT_SCALE, LARGEST_FONT_SIZE / fontSize);

/** The window's width, at the usual text size, that text and an icon need. */
const ICON_ROOM = 240;

/** Where text is very large, it takes the place of an icon beside it. */
export const HAS_ROOM_FOR_ICONS =
  shortSide / PixelRatio.getFontScale() >= ICON_ROOM;

/** Without it, Android ignores soft hyphens and cuts a long word anywhere. */
export const HYPHENATION =
  PixelRatio.getFontScale() > TIGHT_FONT_SCALE ? 'normal' : 'none';
