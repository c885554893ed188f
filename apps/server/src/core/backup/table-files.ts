import { createReadStream, createWriteStream } from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';

import pg from 'pg';

import type { Connection } from '../database/database';

const ROWS_PER_LINE = 1000;

// Each line is a JSON array of rows, so memory use does not grow with a table.
const fileOf = (folder: string, table: string) =>
  path.join(folder, `${table}.jsonl.gz`);

export async function listTables(connection: Connection): Promise<string[]> {
  const rows = await connection.query<{ name: string }>(
    `select tablename as name from pg_tables where schemaname = 'public' order by 1`,
  );
  return rows.map(({ name }) => name);
}

/** Resolves to the number of rows written. */
export async function dumpTable(tx: Connection, table: string, folder: string) {
  let count = 0;
  async function* lines() {
    await tx.query(
      `declare dump no scroll cursor for select to_json(dumped.*)::text as json from ${pg.escapeIdentifier(table)} dumped`,
    );
    for (;;) {
      const rows = await tx.query<{ json: string }>(
        `fetch ${ROWS_PER_LINE} from dump`,
      );
      if (rows.length === 0) break;
      count += rows.length;
      yield `[${rows.map(({ json }) => json.replaceAll('\n', ' ')).join()}]\n`;
    }
    await tx.query('close dump');
  }
  await pipeline(
    lines,
    createGzip({ level: 3 }),
    createWriteStream(fileOf(folder, table)),
  );
  return count;
}

/** Resolves to the number of rows read. */
export async function loadTable(tx: Connection, table: string, folder: string) {
  const name = pg.escapeIdentifier(table);
  const insert = `
    with loaded as (
      insert into ${name} select * from json_populate_recordset(null::${name}, $1::json) returning 1)
    select count(*) from loaded`;
  let count = 0;
  // Not readline, which reads on while the database is busy.
  async function load(text: AsyncIterable<string>) {
    let rest = '';
    for await (const chunk of text) {
      const [first, ...others] = chunk.split('\n');
      const lines = [rest + first, ...others];
      rest = lines.pop() ?? '';
      for (const line of lines) {
        const [loaded] = await tx.query<{ count: number }>(insert, [line]);
        count += loaded?.count ?? 0;
      }
    }
  }
  await pipeline(
    createReadStream(fileOf(folder, table)),
    createGunzip().setEncoding('utf8'),
    load,
  );
  return count;
}
