import { delay } from 'es-toolkit/promise/delay';

import { Table } from './table';

/** So few that reading them leaves time for a frame. */
const CHUNKS_PER_TURN = 10;

/** Ids as a text to search. A false match only makes a chunk be read early. */
const listOf = (ids: string[]) => ` ${ids.join(' ')} `;

/**
 * A table whose saved chunks stay text until one of their rows is asked for,
 * since parsing a national network would hold up the first screen.
 */
export class LazyTable<Row> extends Table<Row> {
  /** A saved chunk could not be read, so its rows are missing. */
  isDamaged = false;

  private readonly unread = new Map<number, { text: string; ids: string }>();

  /** Takes the JSON of each saved chunk, and what `idsByChunk` gave then. */
  restoreTexts(texts: string[], idsByChunk: string[]) {
    texts.forEach((text, index) => {
      const ids = idsByChunk[index];
      if (ids === undefined) throw new Error('The ids of a chunk are missing');
      this.unread.set(index, { text, ids });
      this.restoreChunk([]);
    });
  }

  idsByChunk() {
    return Array.from(
      { length: this.chunkCount },
      (_, index) =>
        this.unread.get(index)?.ids ?? listOf(this.chunk(index).map(this.idOf)),
    );
  }

  /** Reads the rest, with pauses in which the app answers taps. */
  async readGradually() {
    while (this.unread.size > 0) {
      await delay(0);
      this.readNext(CHUNKS_PER_TURN);
    }
  }

  override get size() {
    this.readNext(Infinity);
    return super.size;
  }

  override get(id: string) {
    const known = super.get(id);
    if (known || !id || this.unread.size === 0) return known;
    const wanted = listOf([id]);
    for (const [index, { ids }] of this.unread) {
      if (!ids.includes(wanted)) continue;
      this.read(index);
      if (super.get(id)) break;
    }
    return super.get(id);
  }

  override all() {
    this.readNext(Infinity);
    return super.all();
  }

  override put(row: Row) {
    // A new row must not take a slot of a chunk that is still unread.
    if (!this.get(this.idOf(row))) this.readNext(Infinity);
    super.put(row);
  }

  override remove(id: string) {
    if (this.get(id)) super.remove(id);
  }

  override chunk(index: number) {
    this.read(index);
    return super.chunk(index);
  }

  private readNext(count: number) {
    if (this.unread.size === 0) return;
    for (const index of [...this.unread.keys()].slice(0, count)) {
      this.read(index);
    }
  }

  private read(index: number) {
    const saved = this.unread.get(index);
    if (!saved) return;
    this.unread.delete(index);
    try {
      this.restoreChunk(JSON.parse(saved.text) as Row[], index);
    } catch {
      this.isDamaged = true;
    }
  }
}
