import type { AssetRow } from '@fault-tracker/contract';

import { Table } from './table';

const CHUNK_SIZE = 250;

/** So few that reading them leaves time for a frame. */
const CHUNKS_PER_TURN = 10;

interface SavedChunk {
  text: string;
  rows?: AssetRow[];
}

export const idOf = (row: AssetRow) => row[0];

/**
 * The table of assets. Parsing a national network would hold up the first
 * screen, so saved chunks stay text until a row of theirs is asked for.
 */
export class AssetRows {
  private readonly table = new Table(idOf, CHUNK_SIZE);
  private unread: SavedChunk[] = [];
  private readonly hints = new Map<string, SavedChunk | undefined>();
  private isDamaged = false;

  /** `chunkOf` says where the assets are that the first screens may name. */
  restore(texts: string[], chunkOf: Record<string, number> = {}) {
    if (!texts.every((text) => text.endsWith(']]'))) {
      throw new Error('A chunk is cut short');
    }
    this.unread = texts.map((text) => ({ text }));
    for (const [id, index] of Object.entries(chunkOf)) {
      this.hints.set(id, this.unread[index]);
    }
  }

  get(id: string): AssetRow | undefined {
    const known = this.table.get(id);
    if (known || !id) return known;
    const chunk = this.hints.get(id);
    const hinted = chunk && this.parse(chunk).find((row) => idOf(row) === id);
    return hinted ?? this.whole().get(id);
  }

  whole() {
    this.read(this.unread.length);
    return this.table;
  }

  /** False where a saved chunk could not be read, so that rows are missing. */
  isIntact() {
    this.whole();
    return !this.isDamaged;
  }

  /** Reads all but a small rest, with pauses in which the app answers taps. */
  async readGradually() {
    while (this.unread.length > CHUNKS_PER_TURN) {
      await new Promise((resolve) => setTimeout(resolve));
      this.read(CHUNKS_PER_TURN);
    }
  }

  private read(count: number) {
    if (count === 0) return;
    for (const chunk of this.unread.splice(0, count)) {
      this.table.restoreChunk(this.parse(chunk));
    }
    if (this.unread.length === 0) this.hints.clear();
  }

  private parse(chunk: SavedChunk): AssetRow[] {
    try {
      chunk.rows ??= JSON.parse(chunk.text) as AssetRow[];
      if (chunk.rows.length <= CHUNK_SIZE) return chunk.rows;
    } catch {
      // As for a chunk that is too long.
    }
    this.isDamaged = true;
    return [];
  }
}
