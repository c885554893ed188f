import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';

import pg from 'pg';

import { connectionOptions } from './database/postgres';
import type { Logger } from './log';

export const CHANGE_CHANNEL = 'fault_tracker_changes';
/** Marks the connection that a running server keeps open. */
export const LISTENER_NAME = 'fault-tracker server';
const RECONNECT_MS = 500;

/** What one committed transaction did. */
export interface Change {
  orgId: string;
  /** The replicated tables that it wrote, and `jobs` if it queued any. */
  tables: string[];
}

/** Tells this instance of every commit, its own and those of others. */
export class Changes extends EventEmitter<{
  change: [Change];
  /** Commits of other instances may have gone unheard. */
  gap: [];
}> {
  readonly #instanceId = randomUUID();
  readonly #byOrganisation = new EventEmitter().setMaxListeners(0);
  #client?: pg.Client;
  #reconnect?: NodeJS.Timeout;

  constructor() {
    super();
    this.setMaxListeners(0);
    this.on('change', ({ orgId }) => this.#byOrganisation.emit(orgId));
  }

  /** Resolves at the organisation's next commit, or when `signal` aborts. */
  async next(orgId: string, signal: AbortSignal): Promise<void> {
    await once(this.#byOrganisation, orgId, { signal }).catch(() => undefined);
  }

  /** The NOTIFY payload that tells other instances of a change. */
  payloadOf(change: Change): string {
    return JSON.stringify([this.#instanceId, change]);
  }

  /** Hears other instances on PostgreSQL, until {@link close}. */
  async listen(databaseUrl: string, log: Logger): Promise<void> {
    const client = new pg.Client({
      ...connectionOptions(databaseUrl),
      application_name: LISTENER_NAME,
    });
    this.#client = client;
    const retry = (err: unknown) => {
      if (this.#client !== client) return;
      log.warn({ err }, 'Not hearing other instances; reconnecting');
      this.#client = undefined;
      void client.end();
      this.#reconnect = setTimeout(
        () => void this.listen(databaseUrl, log),
        RECONNECT_MS,
      );
    };
    client.on('error', retry);
    client.on('notification', ({ payload = '' }) => {
      const [sender, change] = JSON.parse(payload) as [string, Change];
      if (sender !== this.#instanceId) this.emit('change', change);
    });
    try {
      await client.connect();
      await client.query(`listen ${CHANGE_CHANNEL}`);
      this.emit('gap');
    } catch (error) {
      retry(error);
    }
  }

  async close(): Promise<void> {
    const client = this.#client;
    this.#client = undefined;
    clearTimeout(this.#reconnect);
    await client?.end();
  }
}
