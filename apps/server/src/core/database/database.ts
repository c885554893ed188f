import type { SQL } from 'drizzle-orm';
import {
  PgDialect,
  type PgDatabase,
  type PgQueryResultHKT,
} from 'drizzle-orm/pg-core';

type Orm = PgDatabase<PgQueryResultHKT>;

/** The database, or one transaction on it; alike on both drivers. */
export interface Connection {
  orm: Orm;
  /** Without `values`, the text may hold several statements. */
  query<Row>(text: string, values?: unknown[]): Promise<Row[]>;
}

export type Work<Result> = (connection: Connection) => Promise<Result>;

/**
 * How long a write of each priority can give way to others. A person waits
 * for an urgent write, and nobody for one in the background.
 */
export const MAX_WAIT_MS = { urgent: 0, normal: 2000, background: 60_000 };
export type Priority = keyof typeof MAX_WAIT_MS;

export interface Database extends Connection {
  /** Embedded means that no other process has it open. */
  embedded: boolean;
  /** For a long series of queries, which would otherwise keep writes waiting. */
  background: Connection;
  /** Inside, use only the given connection: the outer one would wait forever. */
  transaction<Result>(work: Work<Result>): Promise<Result>;
  /** A transaction that waits, by priority, for its organisation's others. */
  write<Result>(
    orgId: string,
    priority: Priority,
    work: Work<Result>,
  ): Promise<Result>;
  /**
   * Reads the data as of one moment, for as long as it takes, while others
   * write. `scratch` names a new folder that may hold a copy meanwhile.
   */
  snapshot<Result>(read: Work<Result>, scratch: string): Promise<Result>;
  /** Rejects if the disk is too full to count on the next write. */
  checkSpace(): Promise<void>;
  /** Resolves if only a restart can help. Call it once migrations are over. */
  watch(): Promise<Error>;
  close(): Promise<void>;
}

/** A transaction's work went on after one of its statements had failed. */
export class RolledBackError extends Error {
  override message = 'A statement failed, so the transaction was rolled back';
}

export const toIsoTime = (value: string) => new Date(value).toISOString();

/** By type id: bigint and numeric as numbers, timestamptz as ISO 8601. */
export const VALUE_PARSERS: Record<number, (value: string) => unknown> = {
  20: Number,
  1700: Number,
  1184: toIsoTime,
};

/** One for all connections, since it remembers the columns' names. */
export const dialect = new PgDialect({ casing: 'snake_case' });

export const compile = (query: SQL) => dialect.sqlToQuery(query);
