import type { User } from '@fault-tracker/contract';

import { attempt, type Outcome } from '../../failures';
import type { CorePorts } from '../../ports/types';
import { createSerialQueue } from '../../storage/serial-queue';
import { type Account, accountKey, KEYS, keysUnder } from '../../storage/keys';
import { decode, encode } from '../../storage/versioned';
import {
  type ChunkKeys,
  cutToFit,
  keysIn,
  type Manifest,
  MANIFEST_FORMAT,
  MANIFEST_KEY,
  TABLE_NAMES,
  tableOf,
} from './cache-format';
import { type Reference, Replica } from './replica';

/** Held while the cache exists, and given to the queue on a full disk. */
const RESERVE_LENGTH = 256 * 1024;

/** A tab leaves the cache to another that has saved it this recently. */
const OTHER_TAB_LEASE_MS = 60_000;

interface Saved {
  manifest: Manifest;
  of: Replica;
  reference: Reference;
  layoutVersion: number;
}

const savedAs = (manifest: Manifest, replica: Replica): Saved => ({
  manifest,
  of: replica,
  reference: replica.reference,
  layoutVersion: replica.assets.layoutVersion,
});

/**
 * The replica on disk. Changed chunks go under new keys and the manifest, which
 * holds the cursor, goes last: a save cut short leaves the one before intact.
 */
export class ReplicaCache {
  private readonly owner: string;
  private readonly serially = createSerialQueue();
  /** What is on disk, as long as nothing else has touched it. */
  private saved?: Saved;
  private lastSeenStamp?: string;

  constructor(
    account: Account,
    private readonly ports: CorePorts,
  ) {
    this.owner = accountKey(account);
  }

  /** An empty replica where the cache is missing, damaged or someone else's. */
  load(user: User): Promise<Replica> {
    return this.exclusively(() => this.read(user)).catch(
      () => new Replica(user),
    );
  }

  save(replica: Replica): Outcome<void> {
    return attempt(
      () => this.exclusively(() => this.write(replica)),
      'storageFull',
    );
  }

  async erase() {
    await this.exclusively(() => this.keepOnly([])).catch(() => undefined);
  }

  private exclusively<Value>(work: () => Promise<Value>) {
    return this.serially(() => this.ports.tabs.exclusive(KEYS.cache, work));
  }

  private async readManifest() {
    const text = await this.ports.storage.get(MANIFEST_KEY);
    const manifest = decode(MANIFEST_FORMAT, text);
    return manifest?.owner === this.owner ? manifest : undefined;
  }

  private async read(user: User): Promise<Replica> {
    const replica = new Replica(user);
    const manifest = await this.readManifest();
    if (!manifest) return replica;
    this.lastSeenStamp = manifest.stamp;

    const keys = keysIn(manifest);
    const texts = await this.ports.storage.getMany(keys);
    const found = new Map(keys.map((key, index) => [key, texts[index]]));
    const join = (parts: ChunkKeys) =>
      parts.map((key) => found.get(key) ?? '\0').join('');
    const parse = (parts: ChunkKeys): unknown => JSON.parse(join(parts));

    // A missing or broken part makes these throw.
    const { tables, assetDirectory } = manifest;
    if (assetDirectory) {
      replica.assets.restore(
        tables.assets.map(join),
        parse(assetDirectory.ids) as string[],
        assetDirectory.counts,
      );
    }
    for (const name of TABLE_NAMES) {
      if (name === 'assets' && assetDirectory) continue;
      for (const parts of tables[name]) {
        tableOf(replica, name).restoreChunk(parse(parts) as unknown[]);
      }
    }
    const reference = parse(manifest.reference) as Reference;
    if (reference.user.id !== user.id) return new Replica(user);
    // A part that the stored copy lacks stays empty until the server sends it.
    replica.reference = { ...replica.reference, ...reference };
    replica.progress = manifest.progress;
    this.saved = savedAs(manifest, replica);
    return replica;
  }

  private async write(replica: Replica) {
    const { storage, clock } = this.ports;
    const onDisk = await this.readManifest().catch(() => undefined);
    if (onDisk && onDisk.stamp !== this.lastSeenStamp) {
      const age = Math.abs(clock.wallMs() - onDisk.savedAt);
      if (age < OTHER_TAB_LEASE_MS) return;
    }
    const isIntact =
      this.saved?.of === replica && this.saved.manifest.stamp === onDisk?.stamp;
    const { manifest, values, undo } = this.snapshot(replica, isIntact);
    const saved = savedAs(manifest, replica);

    try {
      // Saved with a gap, it would look whole at the next start.
      if (replica.assets.rows.isDamaged) throw new Error('Assets are missing');
      const keys = await storage.keys();
      if (!keys.includes(KEYS.reserve)) {
        await storage.set(KEYS.reserve, ' '.repeat(RESERVE_LENGTH));
      }
      for (const [key, value] of values) await storage.set(key, value);
      await storage.set(MANIFEST_KEY, encode(MANIFEST_FORMAT, manifest));
    } catch (error) {
      undo();
      await this.keepOnly(onDisk ? [MANIFEST_KEY, ...keysIn(onDisk)] : []);
      throw error;
    }
    this.saved = saved;
    this.lastSeenStamp = manifest.stamp;

    const wanted = [MANIFEST_KEY, ...keysIn(manifest)];
    if ((await this.keepOnly(wanted)) < wanted.length) {
      // The queue took the room while this save was under way.
      await this.keepOnly([]);
      throw new Error('The cache was given up');
    }
  }

  /** Everything to write, taken in one go so that it matches its cursor. */
  private snapshot(replica: Replica, reuse: boolean) {
    const before = reuse ? this.saved : undefined;
    const stamp = this.ports.newId();
    const values = new Map<string, string>();
    const add = (content: unknown): ChunkKeys =>
      cutToFit(JSON.stringify(content)).map((part) => {
        const key = `${KEYS.cache}${stamp.slice(-12)}/${values.size}`;
        values.set(key, part);
        return key;
      });

    const undos: (() => void)[] = [];
    const tables = TABLE_NAMES.map((name) => {
      const table = tableOf(replica, name);
      const dirty = new Set(table.dirty);
      table.dirty.clear();
      undos.push(() => dirty.forEach((index) => table.dirty.add(index)));
      const chunks = Array.from({ length: table.chunkCount }, (_, index) => {
        const kept = before?.manifest.tables[name][index];
        return kept && !dirty.has(index) ? kept : add(table.chunk(index));
      });
      return [name, chunks];
    });

    const { assets } = replica;
    const keptIds =
      before?.layoutVersion === assets.layoutVersion
        ? before.manifest.assetDirectory?.ids
        : undefined;
    const manifest: Manifest = {
      owner: this.owner,
      stamp,
      savedAt: this.ports.clock.wallMs(),
      progress: replica.progress,
      reference:
        before?.reference === replica.reference
          ? before.manifest.reference
          : add(replica.reference),
      tables: Object.fromEntries(tables) as Manifest['tables'],
      assetDirectory: {
        counts: assets.counts(),
        ids: keptIds ?? add(assets.rows.idsByChunk()),
      },
    };
    return { manifest, values, undo: () => undos.forEach((undo) => undo()) };
  }

  /** Removes the rest of the cache, and counts the wanted keys it found. */
  private async keepOnly(keys: string[]): Promise<number> {
    const wanted = new Set(keys);
    const present = await keysUnder(this.ports.storage, KEYS.cache);
    const unwanted = present.filter((key) => !wanted.has(key));
    await this.ports.storage.remove(unwanted);
    return present.length - unwanted.length;
  }
}
