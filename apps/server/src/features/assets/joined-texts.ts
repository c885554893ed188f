import { matcherOf } from '../../core/database/columns';

/** PostgreSQL stores no such character, and requests with one are refused. */
const SEPARATOR = '\0';

/** Many short texts as one, which is ten times quicker to search. */
export class JoinedTexts {
  readonly #joined: string;
  readonly #ends: Uint32Array;

  constructor(texts: string[]) {
    this.#joined = texts.join(SEPARATOR);
    let end = 0;
    this.#ends = Uint32Array.from(texts, ({ length }) => (end += length + 1));
  }

  /** Sets `marks` to 1 at the place of each text that holds `part`. */
  mark(part: string, marks: Uint8Array) {
    const matcher = matcherOf(part);
    let place = 0;
    while (matcher.test(this.#joined)) {
      while ((this.#ends[place] ?? Infinity) <= matcher.lastIndex) place++;
      marks[place] = 1;
      matcher.lastIndex = this.#ends[place] ?? Infinity;
    }
  }
}
