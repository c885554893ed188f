import {
  accountsApi,
  alarmsApi,
  feedApi,
  pushApi,
} from '@fault-tracker/contract';
import { mmsApi } from '@fault-tracker/contract/admin';
import { sum, uniq } from 'es-toolkit';
import {
  afterAll,
  beforeAll,
  describe,
  expect,
  onTestFinished,
  test,
} from 'vitest';

import { startMaximoStandIn } from '../../src/demo/stand-ins/maximo';
import { alarms } from '../../src/features/alarms/tables';
import { waitingPushes } from '../alerts/support';
import {
  clientOf,
  newInstallation,
  spawnServer,
  startTestServer,
  TEST_DATABASE_URL,
} from '../support';
import { startGatewayStandIn } from '../support/gateway-stand-in';
import { act, eventOf, newRailway } from '../support/railway';
import { startWriteLoad } from '../support/write-load';
import { listen, replicaOf } from '../sync/support';

describe.runIf(TEST_DATABASE_URL)('two instances on one PostgreSQL', () => {
  let gateway, one, other;
  const onBoth = ({ token }) =>
    [one, other].map(({ url }) => clientOf(url, token));

  beforeAll(async () => {
    gateway = await startGatewayStandIn();
    const settings = {
      ...(await newInstallation()),
      PUSH_GATEWAY_URL: gateway.url,
    };
    // Together, so that both try to make the key and the schema.
    [one, other] = await Promise.all([
      startTestServer(settings),
      startTestServer(settings),
    ]);
  });
  afterAll(() => Promise.all([one.close(), other.close(), gateway.close()]));

  test('a change on one reaches a phone on the other', async () => {
    const { maintainer, raise } = await newRailway({}, one);
    const replica = await replicaOf(onBoth(maintainer)[1]).sync();
    const live = await listen(other.url, maintainer.token);

    const alarm = await raise();
    await expect.poll(() => live.signals).toBeGreaterThan(1);
    expect([...(await replica.sync()).alarms.keys()]).toEqual([alarm.id]);
  });

  test('what is sent to both makes one alarm, one push and one order', async () => {
    const maximo = await startMaximoStandIn();
    onTestFinished(maximo.close);
    const { admin, manager, feed, scope } = await newRailway({}, one);
    await admin.call(mmsApi.set, { body: maximo.settings });
    await manager.call(pushApi.registerToken, {
      body: { token: 'phone', platform: 'android' },
    });

    const events = Array.from({ length: 8 }, (_, index) =>
      eventOf('raise', { faultCode: `F${index}` }),
    );
    for (const event of events) {
      await Promise.all(
        onBoth(feed).map((client) =>
          client.call(feedApi.events, { body: { events: [event] } }),
        ),
      );
    }
    await expect.poll(() => waitingPushes(scope)).toEqual([]);
    const { items } = await manager.call(alarmsApi.list);
    expect(items).toHaveLength(8);
    // Alarms of a section that wait together make one push, which counts them.
    const counts = gateway.delivered.map(({ title }) => parseInt(title) || 1);
    expect(sum(counts)).toBe(8);
    const opened = gateway.delivered.map(({ data }) => data.alarmId);
    expect(uniq(opened)).toEqual(opened);

    await Promise.all(
      items.flatMap((alarm) =>
        onBoth(manager).map((client) =>
          act(client, 'close', alarm, {}, alarm.id),
        ),
      ),
    );
    await expect
      .poll(async () =>
        (await scope.select(alarms)).map((alarm) => alarm.workOrderSync),
      )
      .toEqual(Array(8).fill('sent'));
    expect(maximo.orders).toHaveLength(8);
  });

  test('failed sign-ins are counted over both', async () => {
    const { maintainer } = await newRailway({}, one);
    const body = { email: maintainer.user.email, password: 'guess' };
    const guess = (attempt) =>
      onBoth({})[attempt % 2].send(accountsApi.signIn, { body });
    for (let attempt = 0; attempt < 10; attempt += 1) await guess(attempt);
    expect((await guess(10)).status).toBe(429);
  });

  test('killing an instance under load loses and doubles nothing', async () => {
    const { maintainer, scope } = await newRailway({}, one);
    const doomed = await spawnServer(one.settings);
    const load = startWriteLoad(
      (attempt) => [doomed, one][attempt % 2].url,
      maintainer.token,
    );
    await expect.poll(() => load.answered.length).toBeGreaterThan(100);
    await doomed.kill('SIGKILL');

    const answered = await load.finish();
    expect((await scope.select(alarms)).map(({ id }) => id).sort()).toEqual(
      answered,
    );
  }, 180_000);
});
