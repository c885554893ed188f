import fs from 'node:fs';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { pino } from 'pino';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';

import { openEmbeddedDatabase } from '../../src/core/database/embedded/open-embedded';
import { openPglite } from '../../src/core/database/embedded/open-pglite';
import { STUCK_AFTER_MS } from '../../src/core/database/embedded/single-connection';
import { UPKEEP_INTERVAL_MS } from '../../src/core/database/embedded/upkeep';
import { newInstallation, tempFolder } from '../support';

const log = pino({ level: 'silent' });
let dataDir;
let database;

beforeAll(async () => {
  dataDir = (await newInstallation({ embedded: true })).DATA_DIR;
  database = await openEmbeddedDatabase(dataDir, log);
  await database.query('create table notes (text text)');
});
afterAll(() => database.close());
afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

// In this thread, since a spy cannot see into the worker.
test('a new folder is flushed whole, even after a start was cut short, and so is every commit', async () => {
  const folder = path.join(tempFolder(), 'database');
  fs.mkdirSync(`${folder}.new`);
  fs.writeFileSync(path.join(`${folder}.new`, 'PG_VERSION'), '');
  const fsync = vi.spyOn(fs, 'fsyncSync');

  const fresh = await openPglite({ folder });
  const files = fs.readdirSync(path.join(folder, 'base'), { recursive: true });
  expect(fsync.mock.calls.length).toBeGreaterThan(files.length);

  await fresh.exec('create table notes (text text)');
  for (let commits = 1; commits <= 20; commits += 1) {
    fsync.mockClear();
    await fresh.exec(`insert into notes values ('a')`);
    expect(fsync).toHaveBeenCalled();
  }
  await fresh.close();
});

test('a query leaves the event loop free', async () => {
  const query = database.query('select pg_sleep(0.5)').then(() => 'query');
  expect(await Promise.race([query, setTimeout(20, 'timer')])).toBe('timer');
});

test("a person's reads and write wait for one of the feed's writes, not for one each", async () => {
  vi.useFakeTimers({ toFake: ['performance'] });
  const order = [];
  const write = (name, priority) =>
    database.write('railway', priority, async () => order.push(name));
  async function request() {
    await database.query('select 1');
    await database.query('select 2');
    await write('person', 'urgent');
  }
  await Promise.all([
    database.write('railway', 'normal', async () => {
      order.push('first');
      void request();
    }),
    write('second', 'normal'),
  ]);
  expect(order).toEqual(['first', 'person', 'second']);
});

test('reads without end do not keep a write waiting for ever', async () => {
  let isWritten = false;
  const read = async () => {
    while (!isWritten) await database.query('select 1');
  };
  await Promise.all([
    read(),
    read(),
    database.write('railway', 'normal', async () => (isWritten = true)),
  ]);
  expect(isWritten).toBe(true);
});

test('a series of background reads gives way to a write', async () => {
  vi.useFakeTimers({ toFake: ['performance'] });
  const order = [];
  const read = async (name) => {
    await database.background.query('select 1');
    order.push(name);
  };
  await Promise.all([
    database.transaction(async () => undefined),
    read('first').then(() => read('second')),
    database.write('railway', 'normal', async () => order.push('write')),
  ]);
  expect(order).toEqual(['write', 'first', 'second']);
});

test('a snapshot is of one moment, and writes go on while it is made and read', async () => {
  await database.query(`
    create table accounts as select id, 0 as balance from generate_series(0, 19999) id;
    create index on accounts (id)`);
  let transfers = 0;
  const transfer = () =>
    database.transaction(async (tx) => {
      const add = 'update accounts set balance = balance + $1 where id = $2';
      await tx.query(add, [-1, 0]);
      await tx.query(add, [1, 1 + ((transfers * 7919) % 19_999)]);
      transfers += 1;
    });
  const totalsIn = async (connection) =>
    (
      await connection.query(`
        select count(*), sum(balance), -min(balance) as transfers from accounts`)
    )[0];
  await transfer();
  let isOver = false;
  const load = (async () => {
    while (!isOver) await transfer();
  })();

  const scratch = path.join(tempFolder(), 'copy');
  const [first, second] = await database
    .snapshot(async (copy) => {
      const before = await totalsIn(copy);
      await transfer();
      return [before, await totalsIn(copy)];
    }, scratch)
    .finally(() => (isOver = true));
  await load;

  expect(first).toMatchObject({ count: 20_000, sum: 0 });
  expect(first.transfers).toBeGreaterThan(1);
  expect(second).toEqual(first);
  expect(fs.existsSync(scratch)).toBe(false);
});

test('a folder in use is refused', async () => {
  await expect(openEmbeddedDatabase(dataDir, log)).rejects.toThrow('is in use');
});

test('it vacuums, analyses and checkpoints by itself', async () => {
  await database.close();
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  database = await openEmbeddedDatabase(dataDir, log);
  await database.query(
    `insert into notes select 'b' from generate_series(1, 1000)`,
  );
  await database.query(`delete from notes where text = 'b'`);
  const [{ position }] = await database.query(
    'select pg_current_wal_lsn() as position',
  );

  vi.advanceTimersByTime(UPKEEP_INTERVAL_MS);
  await vi.waitFor(async () => {
    expect(
      await database.query(`
        select vacuum_count, analyze_count, n_dead_tup,
          (pg_control_checkpoint()).redo_lsn >= '${position}' as checkpointed
        from pg_stat_user_tables where relname = 'notes'`),
    ).toEqual([
      { vacuum_count: 1, analyze_count: 1, n_dead_tup: 0, checkpointed: true },
    ]);
  }, 20_000);
});

test('a database that answers nothing is given up, with what waits for it', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout'] });
  const failure = database.watch();
  const endless = database.query('do $$ begin loop end loop; end $$');
  const waiting = database.query('select 1');
  vi.advanceTimersByTime(STUCK_AFTER_MS);

  await Promise.all(
    [endless, waiting].map((query) =>
      expect(query).rejects.toThrow('has answered nothing for 120 s'),
    ),
  );
  expect((await failure).message).toContain('start the server again');
});
