import { CHANGE_CHANNEL, type Change, type Changes } from '../changes';
import { type Clock, iso } from '../clock';
import type { Connection, Database, Priority } from '../database/database';
import { storeJobs } from '../jobs/store-jobs';
import { Reader } from './reader';
import { together } from './together';
import { Writer } from './writer';

// The row lock puts an organisation's writes in one order. So a reader that
// has seen a revision has seen every earlier one, however late it committed.
const ADVANCE_CLOCK = `
  insert into clocks (org_id, revision) values ($1, 1)
  on conflict (org_id) do update set revision = clocks.revision + 1
  returning revision`;

const NOTE_TABLES = `
  update clocks set table_revisions = table_revisions || $2::jsonb where org_id = $1`;

export interface Storage {
  database: Database;
  clock: Clock;
  changes: Changes;
}

/** All that a feature gets of the database: one organisation's part. */
export class Scope extends Reader {
  readonly #storage: Storage;

  constructor(storage: Storage, orgId: string) {
    super(storage.database, orgId);
    this.#storage = storage;
  }

  /** The time now, as `tx.now` is inside a transaction. */
  get now(): string {
    return iso(this.#storage.clock.now());
  }

  /** For a long series of reads: each gives way to whatever else is waiting. */
  get background(): Reader {
    return new Reader(this.#storage.database.background, this.orgId);
  }

  /**
   * Runs one transaction, when no other of the organisation runs. Inside it,
   * read through `tx`, never this scope.
   */
  async write<Result>(
    work: (tx: Writer) => Promise<Result>,
    priority: Priority = 'normal',
  ): Promise<Result> {
    const { database, changes } = this.#storage;
    const [result, change] = await database.write(
      this.orgId,
      priority,
      async (connection) => {
        const tx = await this.#begin(connection);
        return [await work(tx), await this.#finish(connection, tx)] as const;
      },
    );
    if (change) changes.emit('change', change);
    return result;
  }

  /** Reads until `done` holds or the time is up; resolves to the last read. */
  async waitFor<Value>(
    read: () => Promise<Value>,
    done: (value: Value) => boolean,
    timeoutMs: number,
  ): Promise<Value> {
    const stop = new AbortController();
    const timer = setTimeout(() => stop.abort(), timeoutMs);
    try {
      for (;;) {
        const changed = this.#storage.changes.next(this.orgId, stop.signal);
        const value = await read();
        if (done(value) || stop.signal.aborted) return value;
        await changed;
      }
    } finally {
      clearTimeout(timer);
      stop.abort();
    }
  }

  async #begin(connection: Connection): Promise<Writer> {
    const [{ revision }] = (await connection.query(ADVANCE_CLOCK, [
      this.orgId,
    ])) as [{ revision: number }];
    return new Writer(connection, this.orgId, revision, this.now);
  }

  async #finish(connection: Connection, tx: Writer): Promise<Change | null> {
    const { database, changes } = this.#storage;
    await storeJobs(tx);
    const tables = [...tx.changedTables];
    if (tables.length === 0) return null;

    const change = { orgId: this.orgId, tables };
    const revisions = tables.map((table) => [table, tx.revision]);
    await together([
      connection.query(NOTE_TABLES, [
        this.orgId,
        JSON.stringify(Object.fromEntries(revisions)),
      ]),
      !database.embedded &&
        connection.query('select pg_notify($1, $2)', [
          CHANGE_CHANNEL,
          changes.payloadOf(change),
        ]),
    ]);
    return change;
  }
}
