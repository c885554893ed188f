import { NodePgDatabase, NodePgSession } from 'drizzle-orm/node-postgres';
import { withTimeout } from 'es-toolkit';
import pg from 'pg';

import { codeOf, OperatorError } from '../errors';
import { KeyedQueue } from '../keyed-queue';
import type { Logger } from '../log';
import {
  dialect,
  MAX_WAIT_MS,
  RolledBackError,
  VALUE_PARSERS,
  type Connection,
  type Database,
  type Work,
} from './database';

/** No transaction waits for anything but the database, so this is generous. */
const FROZEN_AFTER_MS = 5000;
/** A connection that hangs must not hold up the organisation's other writes. */
export const WRITE_TIMEOUT_MS = 30_000;

export const connectionOptions = (url: string): pg.ClientConfig => ({
  connectionString: url,
  application_name: 'fault-tracker',
  connectionTimeoutMillis: 10_000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
});

function connectionOf(client: pg.Pool | pg.PoolClient): Connection {
  const session = new NodePgSession(client, dialect, undefined);
  return {
    orm: new NodePgDatabase(dialect, session, undefined),
    async query<Row>(text: string, values?: unknown[]) {
      const results = [await client.query(text, values)].flat();
      return (results.at(-1)?.rows ?? []) as Row[];
    },
  };
}

export async function openPostgres(
  url: string,
  log: Logger,
): Promise<Database> {
  const types = new pg.TypeOverrides();
  for (const [typeId, parse] of Object.entries(VALUE_PARSERS)) {
    types.setTypeParser(Number(typeId), parse);
  }
  const pool = new pg.Pool({
    ...connectionOptions(url),
    types,
    max: 20,
    // A statement is sent without waiting for the answer to the last.
    pipeline: true,
    // PostgreSQL takes an organisation's write lock from a frozen instance,
    // whether that has stopped sending statements or reading their rows.
    idle_in_transaction_session_timeout: FROZEN_AFTER_MS,
    options: `-c tcp_user_timeout=${FROZEN_AFTER_MS}`,
  });
  const onLost = (err: Error) => log.warn({ err }, 'Database connection lost');
  pool.on('connect', (client) => client.on('error', onLost));
  pool.on('error', () => undefined);

  try {
    await pool.query('select 1');
  } catch (error) {
    await pool.end();
    const reason = (error as Error).message || codeOf(error);
    throw new OperatorError(`Cannot connect to DATABASE_URL: ${reason}`);
  }

  async function transaction<Result>(work: Work<Result>, timeoutMs?: number) {
    const client = await pool.connect();
    let hasEnded = false;
    const end = async (statement: string) => {
      const { command } = await client.query(statement);
      hasEnded = true;
      return command;
    };
    const run = async () => {
      await client.query('begin');
      const result = await work(connectionOf(client)).catch(
        async (error: unknown) => {
          await end('rollback').catch(() => undefined);
          throw error;
        },
      );
      if ((await end('commit')) === 'ROLLBACK') throw new RolledBackError();
      return result;
    };
    try {
      return await (timeoutMs ? withTimeout(run, timeoutMs) : run());
    } finally {
      // A connection in the midst of a transaction is closed, not reused.
      client.release(!hasEnded);
    }
  }

  // Writes wait here, so that they do not each hold a connection meanwhile.
  const writes = new KeyedQueue();

  return {
    ...connectionOf(pool),
    embedded: false,
    background: connectionOf(pool),
    transaction,
    write: (orgId, priority, work) =>
      writes.add(
        orgId,
        () => transaction(work, WRITE_TIMEOUT_MS),
        -MAX_WAIT_MS[priority],
      ),
    snapshot: (read) =>
      transaction(async (tx) => {
        await tx.query(`
          set transaction isolation level repeatable read, read only;
          set local idle_in_transaction_session_timeout = '1h'`);
        return read(tx);
      }),
    // PostgreSQL cannot say how much room it has, so this takes a little.
    checkSpace: async () =>
      void (await pool.query(
        'create temp table probe on commit drop as select generate_series(1, 5000)',
      )),
    // The pool reconnects by itself.
    watch: () => new Promise(() => undefined),
    close: () => pool.end(),
  };
}
