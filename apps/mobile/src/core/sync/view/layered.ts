import { addToGroup } from '@fault-tracker/contract';
import { shallow } from 'zustand/vanilla/shallow';

import type { QueuedWrite } from '../queue/queued-write';
import type { Table } from '../replica/table';

const NO_WRITES: readonly QueuedWrite[] = [];

interface Layer<Row> {
  synced: Row | undefined;
  writes: readonly QueuedWrite[];
  shown: Row | undefined;
}

/**
 * A table with queued writes laid over it. A record keeps its identity until
 * it, or one of its own writes, changes.
 */
export class Layered<Row extends { id: string }> {
  private layers = new Map<string, Layer<Row>>();
  private tableVersion = -1;
  private rows?: readonly Row[];

  constructor(
    private readonly table: Table<Row>,
    private readonly apply: (
      synced: Row | undefined,
      writes: readonly QueuedWrite[],
    ) => Row | undefined,
  ) {}

  get(id: string): Row | undefined {
    const layer = this.layers.get(id);
    return layer ? layer.shown : this.table.get(id);
  }

  /** The same array until a record changes. */
  all(): readonly Row[] {
    return (this.rows ??= [
      ...this.table.all().filter(({ id }) => !this.layers.has(id)),
      ...[...this.layers.values()].flatMap(({ shown }) => shown ?? []),
    ]);
  }

  /** The writes that bear on a record, refused ones included. */
  writesOn(id: string): readonly QueuedWrite[] {
    return this.layers.get(id)?.writes ?? NO_WRITES;
  }

  update(
    writes: readonly QueuedWrite[],
    targetsOf: (write: QueuedWrite) => (string | null)[],
  ) {
    const groups = new Map<string, QueuedWrite[]>();
    for (const write of writes) {
      for (const id of targetsOf(write)) {
        if (id !== null) addToGroup(groups, id, write);
      }
    }

    let changed =
      this.tableVersion !== this.table.version ||
      this.layers.size !== groups.size;
    const layers = new Map<string, Layer<Row>>();
    for (const [id, own] of groups) {
      const synced = this.table.get(id);
      let layer = this.layers.get(id);
      if (!layer || layer.synced !== synced || !shallow(layer.writes, own)) {
        layer = { synced, writes: own, shown: this.apply(synced, own) };
        changed = true;
      }
      layers.set(id, layer);
    }
    this.layers = layers;
    this.tableVersion = this.table.version;
    if (changed) this.rows = undefined;
  }
}
