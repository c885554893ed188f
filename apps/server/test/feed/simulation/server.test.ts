import { randomUUID } from 'node:crypto';

import { assetsApi, pushApi } from '@fault-tracker/contract';
import { expect, onTestFinished, test } from 'vitest';

import { alarmIsLive, alarms } from '../../../src/features/alarms/tables';
import { startGatewayStandIn } from '../../support/gateway-stand-in';
import { act, newRailway } from '../../support/railway';
import { startTimedServer } from '../../support/server';
import { weightOf } from './equipment';
import { silenceWatch } from './silence-watch';
import { simulate } from './simulate';

const events = Number(process.env.FEED_SIMULATION_EVENTS ?? 200);
const seed = Number(process.env.FEED_SIMULATION_SEED ?? 1);

/** The real server over HTTP, with a maintainer's phone behind a gateway. */
async function serverSystem() {
  const gateway = await startGatewayStandIn();
  onTestFinished(gateway.close);
  const { server, clock } = await startTimedServer({
    PUSH_GATEWAY_URL: gateway.url,
  });
  const { scope, post, manager, addUser } = await newRailway({}, server);
  const maintainer = await addUser({ areaIds: ['north'] });
  const body = { token: randomUUID(), platform: 'android' };
  await maintainer.call(pushApi.registerToken, { body });

  const assetIds = ['P1', 'P2', 'S1'];
  const watch = silenceWatch();
  let live = [];
  return {
    assetIds,
    now: () => clock.now(),
    advance(ms) {
      watch.advance(ms);
      return clock.advance(ms);
    },
    jump(ms) {
      watch.jump(ms);
      return clock.jump(ms);
    },
    check(assets) {
      const pushes = gateway.delivered.splice(0);
      if (watch.check(assets, clock.now()).length > 0) {
        expect(pushes).not.toEqual([]);
      }
    },
    post: (batch) => post(...batch),
    async read() {
      await clock.settle();
      live = await scope
        .select(alarms, alarmIsLive)
        .orderBy(alarms.assetId, alarms.raisedAt, alarms.faultCode);
      return Promise.all(
        assetIds.map(async (id) => ({
          ...(await manager.call(assetsApi.get, { params: { id } })),
          alarms: live.filter(({ assetId }) => assetId === id),
        })),
      );
    },
    /** The alarm's weight when the gateway last took a push for the phone. */
    pushedWeight(alarmId) {
      const history = live.find(({ id }) => id === alarmId).events;
      const pushed = history.findLastIndex(({ userIds }) =>
        userIds?.includes(maintainer.id),
      );
      const told = history.slice(0, pushed + 1).findLast((e) => e.severity);
      return weightOf(told?.severity);
    },
    async act(alarm, kind) {
      expect((await act(manager, kind, alarm)).status).toBe(200);
    },
  };
}

test(
  'the server leaves no live serious failure unheard',
  { timeout: 120_000 + events * 200 },
  async () => {
    const options = { seed, events, serverClockJumps: 0.03 };
    const { stuck, ...counts } = await simulate(await serverSystem(), options);
    if (process.env.FEED_SIMULATION_EVENTS) console.log(counts);

    expect(stuck).toEqual([]);
    expect(counts.closes).toBeGreaterThan(0);
    expect(counts.checks).toBeGreaterThan(events);
  },
);
