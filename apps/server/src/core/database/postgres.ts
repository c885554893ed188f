import { NodePgDatabase, NodePgSession } from 'drizzle-orm/node-postgres';
import pg from 'pg';

import { codeOf, OperatorError } from '../errors';
import type { Logger } from '../log';
import {
  dialect,
  VALUE_PARSERS,
  type Connection,
  type Database,
} from './database';

export const connectionOptions = (url: string): pg.ClientConfig => ({
  connectionString: url,
  application_name: 'fault-tracker',
  connectionTimeoutMillis: 10_000,
  keepAlive: true,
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
    // A frozen instance must not hold an organisation's write lock for ever.
    idle_in_transaction_session_timeout: 60_000,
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

  return {
    ...connectionOf(pool),
    embedded: false,
    async transaction(work) {
      const client = await pool.connect();
      let broken = false;
      try {
        await client.query('begin');
        const result = await work(connectionOf(client));
        await client.query('commit');
        return result;
      } catch (error) {
        await client.query('rollback').catch(() => (broken = true));
        throw error;
      } finally {
        client.release(broken);
      }
    },
    close: () => pool.end(),
  };
}
