import { execFileSync, spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import { feedApi, mediaApi } from '@fault-tracker/contract';
import { expect, onTestFinished, test, vi } from 'vitest';

import { alarms } from '../../src/features/alarms/tables';
import {
  clientOf,
  formOf,
  newInstallation,
  spawnServer,
  startTestServer,
  tempFolder,
} from '../support';
import { eventOf, newRailway } from '../support/railway';
import { PHOTO } from '../support/used-railway';

const MB = 2 ** 20;
const healthOf = async (client) => (await client.request('/api/health')).status;

test('as the disk fills, uploads and backups are refused first, and health fails before alarms do', async () => {
  const server = await startTestServer({
    ...(await newInstallation({ embedded: true })),
    LOG_LEVEL: 'silent',
  });
  onTestFinished(server.close);
  const { maintainer, anonymous, raise } = await newRailway({}, server);
  const statfs = vi.spyOn(fs.promises, 'statfs');
  onTestFinished(() => statfs.mockRestore());
  const upload = () =>
    maintainer.send(mediaApi.upload, { form: formOf(PHOTO) });

  statfs.mockResolvedValue({ bsize: MB, bavail: 400 });
  expect(await upload()).toMatchObject({
    status: 503,
    body: { detail: expect.stringContaining('kept for alarms') },
  });
  await expect(
    server.runtime.database.snapshot(vi.fn(), path.join(tempFolder(), 'copy')),
  ).rejects.toThrow('kept for alarms');
  await expect.poll(() => healthOf(anonymous)).toBe(200);

  statfs.mockResolvedValue({ bsize: MB, bavail: 5 });
  await expect.poll(() => healthOf(anonymous)).toBe(503);
  expect(await raise()).toMatchObject({ state: 'raised' });

  statfs.mockResolvedValue({ bsize: MB, bavail: 600 });
  await expect.poll(() => healthOf(anonymous)).toBe(200);
  expect((await upload()).status).toBe(200);
});

/**
 * Makes the next segment of the database's log fail to be written, on a small
 * disk if this user may mount one. Otherwise a folder takes that file's name.
 */
function obstructLog(dataDir: string) {
  const log = path.join(dataDir, 'database/pg_wal');
  const saved = tempFolder();
  fs.cpSync(log, saved, { recursive: true });
  const segments = fs.readdirSync(log).filter((name) => name.length === 24);
  const size = `size=${segments.length * 16 + 5}m`;
  if (
    spawnSync('mount', ['-t', 'tmpfs', '-o', size, 'tmpfs', log]).status === 0
  ) {
    fs.cpSync(saved, log, { recursive: true });
    onTestFinished(() => void execFileSync('umount', ['--lazy', log]));
    return () => execFileSync('mount', ['-o', 'remount,size=200m', log]);
  }
  const last = segments.toSorted().at(-1);
  const number = (parseInt(last.slice(16), 16) + 1).toString(16).toUpperCase();
  const next = path.join(log, last.slice(0, 16) + number.padStart(8, '0'));
  fs.mkdirSync(next);
  return () => fs.rmdirSync(next);
}

test('a database that cannot write its log ends the server with one line, and loses no answered alarm', async () => {
  const first = await startTestServer(
    await newInstallation({ embedded: true }),
  );
  const { feed, orgId } = await newRailway({}, first);
  // Each new alarm writes half a megabyte more, which soon fills a segment.
  await first.runtime.database.query(`
    create function fill() returns trigger language plpgsql as $$ begin
      perform pg_logical_emit_message(false, '', repeat('x', 500000));
      return null;
    end $$;
    create trigger fill after insert on alarms execute function fill()`);
  await first.close();
  const makeRoom = obstructLog(first.settings.DATA_DIR);

  const server = await spawnServer(first.settings);
  const monitoring = clientOf(server.url, feed.token);
  const answered = [];
  await expect(async () => {
    while (answered.length < 200) {
      const faultCode = `FAULT-${answered.length}`;
      const events = [eventOf('raise', { faultCode })];
      await monitoring.call(feedApi.events, { body: { events } });
      answered.push(faultCode);
    }
  }).rejects.toThrow();
  const { code, stderr } = await server.ended;
  expect(code).toBe(1);
  expect(stderr).toMatch(
    /^The embedded database has stopped: could not .*pg_wal.* Check that the disk of DATA_DIR has room.*\n$/,
  );

  makeRoom();
  const next = await startTestServer(first.settings);
  onTestFinished(next.close);
  const stored = await next.runtime.scopeOf(orgId).select(alarms);
  expect(answered).not.toEqual([]);
  expect(stored.map(({ faultCode }) => faultCode)).toEqual(
    expect.arrayContaining(answered),
  );
}, 180_000);
