import {
  type AssetRow,
  hasEveryWord,
  searchTextsOf,
  searchWordsOf,
} from '@fault-tracker/contract';

interface Entry {
  id: string;
  /** The search text of its name and id. */
  own: string;
  /** The same, with that of its place. */
  text: string;
}

/** Finds equipment by name, id and place. */
export class AssetSearch {
  private readonly entries: Entry[] = [];

  constructor(rows: AssetRow[]) {
    const names = searchTextsOf(rows.map((row) => row[3]));
    const ids = searchTextsOf(
      rows.map((row) => (row[2] === 'asset' ? row[0] : '')),
    );
    const parents = new Map<string | null, number>();
    rows.forEach((row, at) => row[2] !== 'asset' && parents.set(row[0], at));

    const places = new Map<string | null, string>();
    function placeOf(id: string | null): string {
      const known = places.get(id);
      const at = parents.get(id);
      if (known !== undefined || at === undefined) return known ?? '';
      const place = names[at] + placeOf(rows[at]?.[1] ?? null);
      places.set(id, place);
      return place;
    }

    rows.forEach((row, at) => {
      if (row[2] !== 'asset') return;
      const own = `${names[at]}${ids[at]}`;
      this.entries.push({ id: row[0], own, text: own + placeOf(row[1]) });
    });
  }

  /** Groups of ids, from the best matches to the worst, each up to `limit` long. */
  find(query: string, limit: number): string[][] {
    const words = searchWordsOf(query);
    if (words.length === 0) return [];
    const phrase = words.join('');
    const whole = ` ${phrase} `;
    // "Points 1" is a better match for "Points 1 East" than for "Points 12".
    const notInLongerNumber = new RegExp(`(^|\\D)${phrase}(?!\\d)`);
    const groups = [
      (own: string) => own.includes(whole),
      (own: string) => own.includes(phrase) && notInLongerNumber.test(own),
      (own: string) => hasEveryWord(own, words),
      () => true,
    ].map((fits) => ({ fits, ids: [] as string[] }));

    for (const { id, own, text } of this.entries) {
      if (!hasEveryWord(text, words)) continue;
      groups
        .find(({ fits, ids }) => ids.length < limit && fits(own))
        ?.ids.push(id);
    }
    return groups.map(({ ids }) => ids);
  }
}
