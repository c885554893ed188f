// The one rule behind every search box. It ignores letter case, accents,
// punctuation and the order of words, and reads ß as ss and ü as u or ue.

/** No stored text has this character. */
const SEPARATOR = '\0';
const DIAERESIS = '\u0308';

/** Letters that Unicode does not split into a plain letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: `o${DIAERESIS}`,
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};

/** Keeps only letters, digits, the dots of umlauts and separators. */
const fold = (text: string) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[ßæœøłđıς]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/[^\p{L}\u0308\p{N}\0]+/gu, '');

const withoutDots = (folded: string) => folded.replaceAll(DIAERESIS, '');

function spellingsOf(folded: string): string {
  if (!/\u0308|[aou]e/.test(folded)) return folded;
  const long = withoutDots(folded.replace(/([aou])\u0308/g, '$1e'));
  const short = long.replace(/([aou])e/g, '$1');
  return [...new Set([withoutDots(folded), long, short])].join(' ');
}

/**
 * Each value in the form that is searched: its spellings, between spaces.
 * Folding many values at once is several times quicker on a phone.
 */
export const searchTextsOf = (values: readonly string[]): string[] =>
  values.length === 0
    ? []
    : fold(values.join(SEPARATOR))
        .split(SEPARATOR)
        .map((folded) => ` ${spellingsOf(folded)} `);

/** The searched form of a record with these values. Such texts can be joined. */
export const searchTextOf = (values: readonly (string | null | undefined)[]) =>
  searchTextsOf(values.filter((value) => typeof value === 'string')).join('');

/** The words of a query, which have only letters and digits. */
export const searchWordsOf = (query: string): string[] =>
  query
    .split(/[\s\0]+/)
    .map((word) => withoutDots(fold(word)))
    .filter(Boolean);

export const hasEveryWord = (searchText: string, words: readonly string[]) =>
  words.every((word) => searchText.includes(word));

/** The items that a query finds by their values, in the given order. */
export function filterBySearch<Item>(
  items: readonly Item[],
  query: string,
  valuesOf: (item: Item) => (string | null | undefined)[],
): Item[] {
  const words = searchWordsOf(query);
  if (words.length === 0) return [...items];
  return items.filter((item) =>
    hasEveryWord(searchTextOf(valuesOf(item)), words),
  );
}

export const digitsOf = (text: string) => text.replace(/[^0-9]/g, '');

/**
 * Whether a query is an alarm's reference or its work-order number. They count
 * only when whole, or any short word would find alarms by chance. The letters
 * of a work-order number may be left out.
 */
export function isNumberOfAlarm(
  words: readonly string[],
  alarm: { reference: string; workOrderId: string | null },
): boolean {
  const typed = words.join('');
  if (typed === alarm.reference.toLowerCase()) return true;
  const number = alarm.workOrderId;
  if (number === null || digitsOf(typed) !== digitsOf(number)) return false;
  const searchText = searchTextOf([number]);
  return digitsOf(typed)
    ? hasEveryWord(searchText, words)
    : searchText.includes(` ${typed} `);
}
