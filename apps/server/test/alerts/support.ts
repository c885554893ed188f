import { randomUUID } from 'node:crypto';

import { alarmsApi, pushApi } from '@fault-tracker/contract';
import { afterAll, beforeAll, beforeEach, expect } from 'vitest';

import { alertBatches } from '../../src/features/alerts/tables';
import { startTestServer } from '../support';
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
  beforeEach(() => void (gateway.behave = () => 'ok'));
  afterAll(async () => {
    await gateway.close();
    await server.close();
  });

  return async () => {
    const railway = await newRailway({}, server);
    const { addUser, scope, manager } = railway;
    return {
      ...railway,
      gateway,

      /** A user with a registered phone; `pushes` is what it has been sent. */
      async addPhone({
        platform = 'android',
        pushToken = `${randomUUID()}${randomUUID()}`,
        ...values
      } = {}) {
        const user = await addUser({ areaIds: ['harbour'], ...values });
        const body = { token: pushToken, platform };
        await user.call(pushApi.registerToken, { body });
        return { ...user, pushToken, pushes: () => gateway.to(pushToken) };
      },

      allSent: () => expect.poll(() => scope.count(alertBatches)).toBe(0),

      async notified({ id }) {
        const { events } = await manager.call(alarmsApi.get, {
          params: { id },
        });
        return events.filter(({ kind }) => kind === 'notified');
      },
    };
  };
}
