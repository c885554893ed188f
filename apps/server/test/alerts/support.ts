import { randomUUID } from 'node:crypto';

import { alarmsApi, pushApi } from '@fault-tracker/contract';
import { eq } from 'drizzle-orm';
import {
  afterAll,
  beforeAll,
  beforeEach,
  expect,
  onTestFinished,
} from 'vitest';

import { iso } from '../../src/core/clock';
import { jobs } from '../../src/core/jobs/tables';
import { pushJob } from '../../src/features/alerts/queue';
import { startTestServer, startTimedServer } from '../support';
import { startGatewayStandIn } from '../support/gateway-stand-in';
import { newRailway } from '../support/railway';

/** Gives a test file a server with a gateway, and a railway for each test. */
export function withGateway() {
  let gateway;
  let server;
  beforeAll(async () => {
    gateway = await startGatewayStandIn();
    server = await startTestServer({ PUSH_GATEWAY_URL: gateway.url });
  });
  beforeEach(() => {
    gateway.behave = () => 'ok';
    gateway.disabledPlatforms.clear();
  });
  afterAll(async () => {
    await gateway.close();
    await server.close();
  });

  return () => railwayWithPhones(server, gateway);
}

/** A railway on a server of its own, whose clock the test winds. */
export async function timedRailway(settings = {}) {
  const gateway = await startGatewayStandIn();
  onTestFinished(gateway.close);
  const { server, clock } = await startTimedServer({
    PUSH_GATEWAY_URL: gateway.url,
    FEED_SILENCE_MS: '999999999',
    ...settings,
  });
  return {
    ...(await railwayWithPhones(server, gateway)),
    server,
    clock,
    wait: (minutes) => clock.advance(minutes * 60_000),
    inMinutes: (minutes) => iso(clock.now() + minutes * 60_000),
  };
}

export const waitingPushes = (scope) =>
  scope.select(jobs, eq(jobs.name, pushJob.name));

async function railwayWithPhones(server, gateway) {
  const railway = await newRailway({}, server);
  const { addUser, scope, manager } = railway;
  return {
    ...railway,
    gateway,

    /** A user with a registered phone; `pushes` is what it has been sent. */
    async addPhone({
      platform = 'android',
      allowsCriticalAlerts = false,
      pushToken = `${randomUUID()}${randomUUID()}`,
      ...values
    } = {}) {
      const user = await addUser({ areaIds: ['harbour'], ...values });
      const body = { token: pushToken, platform, allowsCriticalAlerts };
      await user.call(pushApi.registerToken, { body });
      const pushes = () => gateway.to(pushToken);
      const titles = () => pushes().map(({ title }) => title);
      return { ...user, pushToken, pushes, titles };
    },

    allSent: () => expect.poll(() => waitingPushes(scope)).toEqual([]),

    async notified({ id }) {
      const { events } = await manager.call(alarmsApi.get, {
        params: { id },
      });
      return events.filter(({ kind }) => kind === 'notified');
    },
  };
}
