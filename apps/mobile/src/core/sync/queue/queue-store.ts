import { ok } from 'neverthrow';

import { attempt, type Outcome } from '../../failures';
import type { CorePorts } from '../../ports/types';
import { createSerialQueue } from '../../storage/serial-queue';
import { type Account, accountKey, KEYS, keysUnder } from '../../storage/keys';
import type { PriorityWriter } from '../../storage/priority-writer';
import { decode, encode } from '../../storage/versioned';
import { type QueuedWrite, WRITE_FORMAT } from './queued-write';

const byPosition = (a: QueuedWrite, b: QueuedWrite) =>
  a.position - b.position || a.id.localeCompare(b.id);

/**
 * One account's writes, each under its own key. Memory changes only after the
 * store has. A value that this version cannot read is left where it is.
 */
export class QueueStore {
  /** In the order they were made. */
  writes: readonly QueuedWrite[] = [];
  /** Records that are damaged, or that a newer version wrote. */
  unreadableIds: readonly string[] = [];

  private readonly known = new Map<string, QueuedWrite>();
  private readonly texts = new WeakMap<QueuedWrite, string>();
  /** Accepted by the server, but kept on disk until the cache shows that. */
  private readonly settled = new Set<string>();
  private readonly serially = createSerialQueue();
  private readonly prefix: string;

  constructor(
    account: Account,
    private readonly ports: Pick<CorePorts, 'storage' | 'tabs'>,
    private readonly write: PriorityWriter,
    private readonly onChange: () => void,
  ) {
    this.prefix = KEYS.queue + accountKey(account);
  }

  /** Runs reads and changes with no other change, of any tab, in between. */
  transact<Value>(work: () => Promise<Value>): Promise<Value> {
    return this.serially(() => this.ports.tabs.exclusive(KEYS.queue, work));
  }

  get(id: string) {
    return this.settled.has(id) ? undefined : this.known.get(id);
  }

  /** Whether the write is queued, or has only just left the queue. */
  has(id: string) {
    return this.known.has(id);
  }

  nextPosition() {
    let last = 0;
    for (const { position } of this.known.values()) {
      last = Math.max(last, position);
    }
    return last + 1;
  }

  loadAll(): Outcome<void> {
    return attempt(async () => {
      const keys = await keysUnder(this.ports.storage, this.prefix);
      const ids = keys.map((key) => key.slice(this.prefix.length));
      await this.load([
        ...new Set([...ids, ...this.known.keys(), ...this.unreadableIds]),
      ]);
    }, 'storageFull');
  }

  /** The write as it is stored now; another tab may have changed it. */
  async reread(id: string) {
    await this.load([id]).catch(() => undefined);
    return this.get(id);
  }

  async put(write: QueuedWrite): Outcome<void> {
    const text = encode(WRITE_FORMAT, write);
    const stored = await this.write(this.prefix + write.id, text);
    if (stored.isErr()) return stored;
    this.known.set(write.id, write);
    this.texts.set(write, text);
    this.publish();
    this.ports.tabs.announce('queue');
    return stored;
  }

  async remove(ids: string[]): Outcome<void> {
    if (ids.length === 0) return ok();
    const keys = ids.map((id) => this.prefix + id);
    const removed = await attempt(
      () => this.ports.storage.remove(keys),
      'storageFull',
    );
    if (removed.isErr()) return removed;
    for (const id of ids) {
      this.known.delete(id);
      this.settled.delete(id);
      this.markUnreadable(id, false);
    }
    this.publish();
    this.ports.tabs.announce('queue');
    return removed;
  }

  /** Takes a write out of the queue; a restart before `remove` repeats it. */
  settle(id: string) {
    this.settled.add(id);
    this.publish();
  }

  settledIds() {
    return [...this.settled];
  }

  private async load(ids: string[]) {
    const texts = await this.ports.storage.getMany(
      ids.map((id) => this.prefix + id),
    );
    let changed = false;
    ids.forEach((id, index) => {
      const text = texts[index] ?? undefined;
      const before = this.known.get(id);
      const isSame = text === (before && this.texts.get(before));
      if (isSame && !this.unreadableIds.includes(id)) return;
      changed = true;
      const write = decode(WRITE_FORMAT, text);
      this.markUnreadable(id, text !== undefined && !write);
      if (write && text) {
        this.known.set(id, write);
        this.texts.set(write, text);
      } else {
        this.known.delete(id);
      }
    });
    if (changed) this.publish();
  }

  private markUnreadable(id: string, isUnreadable: boolean) {
    if (isUnreadable === this.unreadableIds.includes(id)) return;
    const others = this.unreadableIds.filter((other) => other !== id);
    this.unreadableIds = isUnreadable ? [...others, id] : others;
  }

  private publish() {
    this.writes = [...this.known.values()]
      .filter(({ id }) => !this.settled.has(id))
      .sort(byPosition);
    this.onChange();
  }
}
