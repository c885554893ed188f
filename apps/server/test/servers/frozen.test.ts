import { accountsApi, feedApi } from '@fault-tracker/contract';
import pg from 'pg';
import { pino } from 'pino';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

import {
  openPostgres,
  WRITE_TIMEOUT_MS,
} from '../../src/core/database/postgres';
import {
  clientOf,
  newInstallation,
  spawnServer,
  startTestServer,
  TEST_DATABASE_URL,
} from '../support';
import { eventOf, newRailway } from '../support/railway';

async function quietRailway() {
  const settings = { ...(await newInstallation()), LOG_LEVEL: 'silent' };
  const server = await startTestServer(settings);
  onTestFinished(server.close);
  const railway = await newRailway({}, server);
  const health = async () =>
    (await railway.anonymous.request('/api/health')).status;
  return { ...railway, server, health };
}

/** Holds a lock from outside; resolves to a function that gives it up. */
async function hold(url: string, statement: string) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(`begin; ${statement}`);
  return () => client.end();
}

describe.runIf(TEST_DATABASE_URL)('on PostgreSQL', () => {
  test("an instance that is frozen in a write loses its lock, and the other's feed goes on", async () => {
    const { server, feed, raise, alarms, health } = await quietRailway();
    const { settings, runtime } = server;
    const frozen = await spawnServer(settings);
    const isWaiting = async () =>
      (
        await runtime.database.query(`
          select from pg_locks where not granted and relation = 'alarms'::regclass`)
      ).length > 0;

    const release = await hold(
      settings.DATABASE_URL,
      'lock alarms in share mode',
    );
    const cutOff = clientOf(frozen.url, feed.token).send(feedApi.events, {
      body: { events: [eventOf('raise', { assetId: 'P2' })] },
    });
    await expect.poll(isWaiting).toBe(true);
    void frozen.kill('SIGSTOP');
    await expect.poll(health).toBe(503);
    await release();

    let isStored = false;
    const raised = raise().finally(() => (isStored = true));
    await expect.poll(() => isStored).toBe(true);
    await expect.poll(health).toBe(200);

    // Monitoring is told that the batch failed, so it sends it again.
    void frozen.kill('SIGCONT');
    expect((await cutOff).status).toBeGreaterThanOrEqual(500);
    expect(await alarms()).toMatchObject([{ id: (await raised).id }]);
  }, 120_000);

  test("a token check on a connection that hangs holds up nobody else's", async () => {
    const { maintainer, manager } = await quietRailway();
    const { query } = pg.Pool.prototype;
    let isHung = false;
    const spy = vi
      .spyOn(pg.Pool.prototype, 'query')
      .mockImplementation(function (config, ...rest) {
        if (isHung || config.name !== 'callers_of_sessions')
          return query.call(this, config, ...rest);
        isHung = true;
        return new Promise(() => undefined);
      });
    onTestFinished(() => spy.mockRestore());

    const unlucky = maintainer.send(accountsApi.me);
    await expect.poll(() => isHung).toBe(true);
    const other = manager.send(accountsApi.me);
    expect((await Promise.race([unlucky, other])).status).toBe(200);
    // Not a 401, which would sign the phone out.
    expect((await unlucky).status).toBe(503);
  });

  test("a write whose connection hangs is given up, and the organisation's next one runs", async () => {
    const { DATABASE_URL } = await newInstallation();
    const database = await openPostgres(
      DATABASE_URL,
      pino({ level: 'silent' }),
    );
    onTestFinished(database.close);
    await database.query('create table notes (text text)');
    const note = (tx, text) =>
      tx.query('insert into notes values ($1)', [text]);

    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    onTestFinished(() => void vi.useRealTimers());
    const hung = database.write('railway', 'normal', async (tx) => {
      await note(tx, 'lost');
      vi.advanceTimersByTime(WRITE_TIMEOUT_MS);
      await tx.query('select pg_sleep(1)');
    });
    const next = database.write('railway', 'normal', (tx) => note(tx, 'next'));
    await expect(hung).rejects.toThrow('timed out');
    await next;
    // The lock waits for the first transaction to end.
    expect(await database.query('lock notes; table notes')).toEqual([
      { text: 'next' },
    ]);
  });
});
