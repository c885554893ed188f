import { pushApi } from '@fault-tracker/contract';
import { expect, onTestFinished, test } from 'vitest';

import { startThrowawayPostgres } from '../../scripts/postgres';
import { alarms } from '../../src/features/alarms/tables';
import {
  newInstallation,
  startTestServer,
  TEST_DATABASE_URL,
} from '../support';
import { startGatewayStandIn } from '../support/gateway-stand-in';
import { newRailway } from '../support/railway';
import { startWriteLoad } from '../support/write-load';
import { listen } from '../sync/support';

test.runIf(TEST_DATABASE_URL)(
  'a crash of the database under load loses nothing, and both instances carry on',
  async () => {
    const postgres = await startThrowawayPostgres();
    onTestFinished(postgres.remove);
    const gateway = await startGatewayStandIn();
    onTestFinished(gateway.close);
    const settings = {
      ...(await newInstallation()),
      DATABASE_URL: postgres.url,
      PUSH_GATEWAY_URL: gateway.url,
      LOG_LEVEL: 'silent',
    };
    const servers = [
      await startTestServer(settings),
      await startTestServer(settings),
    ];
    for (const server of servers) onTestFinished(server.close);

    const { maintainer, manager, anonymous, scope, raise } = await newRailway(
      {},
      servers[0],
    );
    await manager.call(pushApi.registerToken, {
      body: { token: 'phone', platform: 'android' },
    });
    const live = await listen(servers[1].url, maintainer.token);
    const load = startWriteLoad(
      (attempt) => servers[attempt % 2].url,
      maintainer.token,
    );
    await expect.poll(() => load.answered.length).toBeGreaterThan(50);

    postgres.crash();
    expect((await anonymous.request('/api/health')).status).toBe(503);
    // Anything but a 401, which would sign the phone out.
    expect((await maintainer.request('/api/me')).status).toBeGreaterThanOrEqual(
      500,
    );
    postgres.start();

    const answered = await load.finish();
    expect((await scope.select(alarms)).map(({ id }) => id).sort()).toEqual(
      answered,
    );

    const { signals } = live;
    const alarm = await raise();
    await expect.poll(() => live.signals).toBeGreaterThan(signals);
    await expect
      .poll(() => gateway.delivered.map(({ data }) => data.alarmId))
      .toEqual([alarm.id]);
  },
  180_000,
);
