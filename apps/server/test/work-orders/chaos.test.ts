import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';

import { alarmsApi, workOrdersApi } from '@fault-tracker/contract';
import { expect, onTestFinished, test } from 'vitest';

import {
  clientOf,
  spawnServer,
  startTestServer,
  TEST_DATABASE_URL,
} from '../support';
import { act, eventOf } from '../support/railway';
import { SYSTEMS } from '../support/work-order-systems';
import { connectedRailway, seededBehaviour } from './support';

/** The full run is `CHAOS_CLOSES=500`. */
const CLOSES = Number(process.env.CHAOS_CLOSES ?? 12);
const CLOSES_PER_KILL = 170;
const CLOSES_AT_ONCE = 20;
const PATIENCE_MS = 90_000 + CLOSES * 2000;

/** A railway with open alarms, whose server is no longer running. */
async function prepare(start) {
  const server = await startTestServer({
    MMS_TIMEOUT_MS: '800',
    MMS_SETTLE_MS: '1500',
    WORK_ORDER_BACKOFF_MS: '20,50,1500',
  });
  const railway = await connectedRailway(start, server);
  await railway.post(
    ...Array.from({ length: CLOSES }, (_, index) =>
      eventOf('raise', { faultCode: `F${index}`, severity: 'minor' }),
    ),
  );
  const open = await railway.alarms({ limit: 500 });
  await server.close();
  return { ...railway, open, settings: server.settings };
}

test.for(SYSTEMS)(
  `$name: ${CLOSES} closes under failures and kill -9 make ${CLOSES} orders`,
  { timeout: 2 * PATIENCE_MS },
  async ({ start }) => {
    const { open, settings, system, behave, manager } = await prepare(start);
    system.controls.lateCommitMs = 1100;
    const chaos = seededBehaviour();
    behave(chaos);

    async function startSurvivor() {
      const server = await startTestServer(settings);
      onTestFinished(server.close);
      return server;
    }

    // The first is the one to be killed. On PostgreSQL a second shares its work.
    const servers = [await spawnServer(settings)];
    if (TEST_DATABASE_URL) servers.push(await startSurvivor());
    let turn = 0;
    const client = () =>
      clientOf(servers[turn++ % servers.length].url, manager.token);

    async function close(alarm) {
      const key = randomUUID();
      const send = () => act(client(), 'close', alarm, {}, key).catch(() => {});
      while ((await send())?.status !== 200) await pause(100);
      const params = { id: alarm.id };
      await client()
        .send(workOrdersApi.retry, { params })
        .catch(() => {});
    }

    const closeAll = (waiting) =>
      Promise.all(
        Array.from({ length: CLOSES_AT_ONCE }, async () => {
          while (waiting.length > 0) await close(waiting.pop());
        }),
      );

    const retryAllTwice = () =>
      Promise.allSettled(
        [client(), client()].map((it) => it.send(workOrdersApi.retryAll)),
      );

    /** Kills a server at the moment when a create has reached the system. */
    async function killDuringCreate(isLast) {
      let killed;
      behave((call) => {
        if (call !== 'create') return chaos();
        killed = servers[0].kill();
        behave(chaos);
        return 'commit_late';
      });
      while (!killed) await Promise.all([retryAllTwice(), pause(500)]);
      await killed;
      servers[0] = await (isLast ? startSurvivor() : spawnServer(settings));
    }

    while (open.length > 0) {
      const alarms = open.splice(0, CLOSES_PER_KILL);
      await closeAll(alarms.splice(0, alarms.length / 2));
      await Promise.all([
        killDuringCreate(open.length === 0),
        closeAll(alarms),
      ]);
    }

    const closed = async () =>
      (await client().call(alarmsApi.list, { query: { limit: 500 } })).items;
    await expect
      .poll(
        async () => {
          await retryAllTwice();
          return (await closed()).filter((it) => it.workOrderSync !== 'sent');
        },
        { timeout: PATIENCE_MS, interval: 500 + CLOSES * 4 },
      )
      .toEqual([]);
    await pause(system.controls.lateCommitMs);
    system.catchUp();

    expect(system.orders).toHaveLength(CLOSES);
    expect(
      system.orders.map(({ reference, number }) => [reference, number]).sort(),
    ).toEqual(
      (await closed()).map((it) => [it.reference, it.workOrderId]).sort(),
    );
  },
);
