/**
 * Records by id, grouped in chunks so that a change rewrites only its own. A
 * new record joins the first chunk with room, and stays there.
 */
export class Table<Row> {
  /** The chunks that changed since they were last saved. */
  readonly dirty = new Set<number>();
  /** Rises with every change. */
  version = 0;

  private readonly chunks: Map<string, Row>[] = [];
  private readonly homes = new Map<string, number>();
  private firstWithRoom = 0;

  constructor(
    private readonly idOf: (row: Row) => string,
    private readonly chunkSize: number,
  ) {}

  get size() {
    return this.homes.size;
  }

  get chunkCount() {
    return this.chunks.length;
  }

  get(id: string): Row | undefined {
    return this.chunks[this.homes.get(id) ?? -1]?.get(id);
  }

  all(): Row[] {
    const rows: Row[] = [];
    for (const chunk of this.chunks) rows.push(...chunk.values());
    return rows;
  }

  put(row: Row) {
    const id = this.idOf(row);
    const home = this.homes.get(id) ?? this.chunkWithRoom();
    (this.chunks[home] ??= new Map()).set(id, row);
    this.homes.set(id, home);
    this.touch(home);
  }

  remove(id: string) {
    const home = this.homes.get(id);
    if (home === undefined) return;
    this.chunks[home]?.delete(id);
    this.homes.delete(id);
    this.firstWithRoom = Math.min(this.firstWithRoom, home);
    this.touch(home);
  }

  chunk(index: number): Row[] {
    return [...(this.chunks[index]?.values() ?? [])];
  }

  /** Adds the next chunk as it was saved. */
  restoreChunk(rows: Row[]) {
    const chunk = new Map<string, Row>();
    for (const row of rows) {
      const id = this.idOf(row);
      chunk.set(id, row);
      this.homes.set(id, this.chunks.length);
    }
    this.chunks.push(chunk);
    this.version += 1;
  }

  private chunkWithRoom() {
    while ((this.chunks[this.firstWithRoom]?.size ?? 0) >= this.chunkSize) {
      this.firstWithRoom += 1;
    }
    return this.firstWithRoom;
  }

  private touch(chunk: number) {
    this.dirty.add(chunk);
    this.version += 1;
  }
}
