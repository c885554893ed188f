/**
 * Records by id, grouped in chunks so that a change rewrites only its own. A
 * new record takes the first free slot, and stays there.
 */
export class Table<Row> {
  /** The chunks that changed since they were last saved. */
  readonly dirty = new Set<number>();
  /** Rises with every change. */
  version = 0;

  /** Chunk after chunk, with gaps where one is not full. */
  private readonly slots: (Row | undefined)[] = [];
  private readonly slotOf = new Map<string, number>();
  private firstFree = 0;

  constructor(
    protected readonly idOf: (row: Row) => string,
    private readonly chunkSize: number,
  ) {}

  get size() {
    return this.slotOf.size;
  }

  get chunkCount() {
    return Math.ceil(this.slots.length / this.chunkSize);
  }

  get(id: string): Row | undefined {
    const slot = this.slotOf.get(id);
    return slot === undefined ? undefined : this.slots[slot];
  }

  all(): Row[] {
    return this.slots.filter(isTaken);
  }

  put(row: Row) {
    const id = this.idOf(row);
    const slot = this.slotOf.get(id) ?? this.freeSlot();
    this.slotOf.set(id, slot);
    this.fill(slot, row);
  }

  remove(id: string) {
    const slot = this.slotOf.get(id);
    if (slot === undefined) return;
    this.slotOf.delete(id);
    this.firstFree = Math.min(this.firstFree, slot);
    this.fill(slot, undefined);
  }

  chunk(index: number): Row[] {
    const start = index * this.chunkSize;
    return this.slots.slice(start, start + this.chunkSize).filter(isTaken);
  }

  /** Puts back a chunk as it was saved: the next one, unless told which. */
  restoreChunk(rows: Row[], index = this.chunkCount) {
    if (rows.length > this.chunkSize) throw new Error('The chunk is too long');
    for (let at = 0; at < this.chunkSize; at++) {
      const row = rows[at];
      const slot = index * this.chunkSize + at;
      if (row) this.slotOf.set(this.idOf(row), slot);
      this.slots[slot] = row;
    }
    this.version += 1;
  }

  private freeSlot() {
    while (this.slots[this.firstFree]) this.firstFree += 1;
    return this.firstFree;
  }

  private fill(slot: number, row: Row | undefined) {
    this.slots[slot] = row;
    this.dirty.add(Math.floor(slot / this.chunkSize));
    this.version += 1;
  }
}

const isTaken = <Row>(slot: Row | undefined) => slot !== undefined;
