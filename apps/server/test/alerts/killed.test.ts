import { feedApi, pushApi } from '@fault-tracker/contract';
import { expect, onTestFinished, test } from 'vitest';

import { clientOf, spawnServer, startTestServer } from '../support';
import { startGatewayStandIn } from '../support/gateway-stand-in';
import { eventOf, newRailway } from '../support/railway';

test('an alert that was cut off by kill -9 is sent by the next server', async () => {
  const gateway = await startGatewayStandIn();
  onTestFinished(gateway.close);
  const first = await startTestServer({ PUSH_GATEWAY_URL: gateway.url });
  const { manager, feed } = await newRailway({}, first);
  const body = { token: 'phone', platform: 'android' };
  await manager.call(pushApi.registerToken, { body });
  await first.close();

  gateway.behave = () => 'hang';
  const killed = await spawnServer(first.settings);
  await clientOf(killed.url, feed.token).call(feedApi.events, {
    body: { events: [eventOf('raise')] },
  });
  await expect.poll(() => gateway.calls).toBe(1);
  await killed.kill();

  gateway.behave = () => 'ok';
  onTestFinished((await startTestServer(first.settings)).close);
  await expect.poll(() => gateway.to('phone')).toHaveLength(1);
});
