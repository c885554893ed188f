const INVISIBLE = /[\u200B-\u200F\u202A-\u202E\u2066-\u2069]/g;
/** "Tel.: " before the number, or "(24/7)" after it. */
const REMARKS = /^[^\d+(*#]+|\s\([^)]*\)$/g;
const EXTENSION = /[\s,;]*(?:ext\.?|x|dw\.?|poste|,)\s*(\d+)$/i;
/** The 0 of "+44 (0)20" is dialled only in place of the country code. */
const TRUNK_PREFIX = /^(\(?(?:\+|00)\s*\d{1,3}\)?[\s.-]*)\(0\)?/;
const SEPARATORS = /[\s()./\u2010-\u2015-]/g;
const DIALLABLE = /^\+?[\d*#]{2,17}$/;

/**
 * The `tel:` link for a number as people write it. Null where the text is not
 * one number, since dialling a guess is worse than showing it.
 */
export function phoneLinkOf(written: string): string | null {
  const text = written.replace(INVISIBLE, '').trim().replace(REMARKS, '');
  const extension = EXTENSION.exec(text)?.[1];
  const number = text
    .replace(EXTENSION, '')
    .replace(TRUNK_PREFIX, '$1')
    .replace(SEPARATORS, '');
  if (!DIALLABLE.test(number)) return null;
  return `tel:${number.replaceAll('#', '%23')}${extension ? `,${extension}` : ''}`;
}
