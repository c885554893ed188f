import fs from 'node:fs';
import path from 'node:path';

import { pino } from 'pino';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';

import { openEmbeddedDatabase } from '../../src/core/database/embedded';
import { UPKEEP_INTERVAL_MS } from '../../src/core/database/upkeep';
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

test('every commit is flushed to the disk', async () => {
  const fsync = vi.spyOn(fs, 'fsyncSync');
  for (let commits = 1; commits <= 20; commits += 1) {
    await database.transaction((tx) =>
      tx.query(`insert into notes values ('a')`),
    );
    expect(fsync.mock.calls.length).toBeGreaterThanOrEqual(commits);
  }
});

test('a new folder is flushed whole, even after a first start was cut short', async () => {
  const folder = tempFolder();
  fs.mkdirSync(path.join(folder, 'database.new'));
  fs.writeFileSync(path.join(folder, 'database.new', 'PG_VERSION'), '');
  const fsync = vi.spyOn(fs, 'fsyncSync');

  const fresh = await openEmbeddedDatabase(folder, log);
  const files = fs.readdirSync(path.join(folder, 'database', 'base'), {
    recursive: true,
  });
  expect(fsync.mock.calls.length).toBeGreaterThan(files.length);
  await fresh.close();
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
