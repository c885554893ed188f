// Version 0.1.0 wrote both fixtures in the midst of its work: its gateway and
// its maintenance system were down, and a storm's history was still to be noted.
import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { brotliDecompressSync } from 'node:zlib';

import {
  accountsApi,
  alarmsApi,
  assetsApi,
  feedApi,
  syncApi,
} from '@fault-tracker/contract';
import { feedAdminApi, mmsApi } from '@fault-tracker/contract/admin';
import { extract } from 'tar';
import { expect, onTestFinished, test } from 'vitest';

import { AdjustableClock } from '../../src/core/adjustable-clock';
import { restoreBackup } from '../../src/core/backup/restore';
import { iso } from '../../src/core/clock';
import { loadConfig } from '../../src/core/config';
import { startMaximoStandIn } from '../../src/demo/stand-ins/maximo';
import {
  clientOf,
  newInstallation,
  PASSWORD,
  startTestServer,
} from '../support';
import { startGatewayStandIn } from '../support/gateway-stand-in';
import { act, eventOf } from '../support/railway';

const FIXTURE = path.join(import.meta.dirname, '../fixtures/0.1.0-at-work');
const WRITTEN_AT = '2027-01-06T13:13:20Z';

const INSTALLATIONS = {
  async 'data folder'() {
    const settings = await newInstallation({ embedded: true });
    rmSync(path.join(settings.DATA_DIR, 'database'), { recursive: true });
    extract({ cwd: settings.DATA_DIR, sync: true, strict: true }).end(
      brotliDecompressSync(readFileSync(`${FIXTURE}.tar.br`)),
    );
    return settings;
  },
  async backup() {
    const settings = await newInstallation();
    await restoreBackup(loadConfig(settings), `${FIXTURE}.tar.gz`);
    return settings;
  },
};

test.each(Object.keys(INSTALLATIONS))(
  'a %s of 0.1.0 opens whole, and the work that was pending is done',
  async (kind) => {
    const gateway = await startGatewayStandIn();
    onTestFinished(gateway.close);
    const system = await startMaximoStandIn();
    onTestFinished(system.close);
    const clock = new AdjustableClock();
    await clock.set(WRITTEN_AT);
    const server = await startTestServer(
      { ...(await INSTALLATIONS[kind]()), PUSH_GATEWAY_URL: gateway.url },
      { clock },
    );
    onTestFinished(server.close);
    const { accessToken } = await clientOf(server.url).call(
      accountsApi.signIn,
      { body: { email: 'admin@example.test', password: PASSWORD } },
    );
    const admin = clientOf(server.url, accessToken);
    const alarmsIn = async (state) =>
      (await admin.call(alarmsApi.list, { query: { state } })).items;
    const current = async (code) =>
      (await alarmsIn('current')).filter(({ faultCode }) =>
        faultCode.startsWith(code),
      );
    const statusOf = async (id) =>
      (await admin.call(assetsApi.get, { params: { id } })).status;

    expect(await alarmsIn('current')).toHaveLength(14);
    const [taken] = await current('TAKEN');
    expect(taken).toMatchObject({ state: 'in_progress', assetId: 'P1' });
    expect(await statusOf('north')).toBe('failed');
    const [entry] = (await admin.call(syncApi.changes)).logbook;
    expect(entry).toMatchObject({ text: 'Rod bent', alarmId: taken.id });
    expect((await admin.request(entry.photoUrls[0])).status).toBe(200);
    expect(await alarmsIn('historic')).toMatchObject([
      { faultCode: 'CLOSED', workOrderId: null },
    ]);

    // The stand-in has another port now. The work order is due in two minutes.
    await admin.call(mmsApi.set, { body: system.settings });
    await clock.advance(3 * 60_000);

    const [unheard] = await current('UNHEARD');
    expect(gateway.to('phone').map(({ data }) => data.alarmId)).toEqual([
      unheard.id,
    ]);
    expect(await alarmsIn('historic')).toMatchObject([
      { workOrderSync: 'sent' },
    ]);
    expect(system.orders).toHaveLength(1);
    const notices = (await current('STORM')).map(
      ({ events }) => events.filter(({ kind }) => kind === 'notified').length,
    );
    expect(notices).toEqual(Array(12).fill(1));

    // The feed still knows its faults: a repeat adds no alarm, and a clear ends one.
    const { secret } = await admin.call(feedAdminApi.createKey, {
      body: { name: 'After the upgrade' },
    });
    const at = iso(clock.now());
    const events = [
      eventOf('raise', { faultCode: 'TAKEN', at }),
      eventOf('clear', { faultCode: 'UNHEARD', assetId: 'S1', at }),
    ];
    await clientOf(server.url, secret).call(feedApi.events, {
      body: { events },
    });
    expect(await current('UNHEARD')).toMatchObject([{ clearedAt: at }]);
    expect(await statusOf('S1')).toBe('ok');
    const [repeated, ...others] = await current('TAKEN');
    expect(others).toEqual([]);
    expect((await act(admin, 'close', repeated)).body.state).toBe('closed');
  },
  120_000,
);
