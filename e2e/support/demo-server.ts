import { randomUUID } from 'node:crypto';

import {
  accountsApi,
  alarmsApi,
  assetsApi,
  type AssetType,
  feedApi,
} from '@fault-tracker/contract';

import { clientOf } from '../../apps/server/test/support/client';
import { startServer } from './cli';

export const PASSWORD = 'demo-password';
export type Account =
  'maintainer' | 'colleague' | 'manager' | 'admin' | 'inactive';
export const emailOf = (account: Account) => `${account}@demo.test`;

export type DemoServer = Awaited<ReturnType<typeof startDemoServer>>;

/** Runs `demo --memory --quiet` on a free port, with any further settings. */
export async function startDemoServer(settings = {}) {
  const { url, stop } = await startServer(['demo', '--memory', '--quiet'], {
    WORK_ORDER_BACKOFF_MS: '100,200,300',
    ...settings,
  });

  const feed = clientOf(url, 'demo-feed-key');
  const usedAssets = new Set();

  /** An API client for a demo account. */
  async function as(account: Account) {
    const { accessToken, user } = await clientOf(url).call(accountsApi.signIn, {
      body: { email: emailOf(account), password: PASSWORD },
    });
    return { user, ...clientOf(url, accessToken) };
  }

  /** A healthy asset that no other test on this server has been given. */
  async function takeAsset(type: AssetType = 'points') {
    const manager = await as('manager');
    const { items } = await manager.call(assetsApi.list, {
      query: { level: 'asset', status: 'ok', type, limit: 500 },
    });
    const current = await manager.call(alarmsApi.list, {
      query: { state: 'current', limit: 500 },
    });
    for (const { assetId } of current.items) usedAssets.add(assetId);
    const asset = items.find(({ id }) => !usedAssets.has(id));
    if (!asset) throw new Error(`Every ${type} asset is taken`);
    usedAssets.add(asset.id);
    return asset;
  }

  async function report(event) {
    const { rejected } = await feed.call(feedApi.events, {
      body: {
        events: [
          { eventId: randomUUID(), at: new Date().toISOString(), ...event },
        ],
      },
    });
    if (rejected.length > 0) throw new Error(rejected[0].detail);
  }

  /** Posts a fault to the feed. The default code has no guide. */
  async function raiseFault({
    type = 'points',
    faultCode = 'DOOR-OPEN',
    severity = 'critical',
    description = 'Cabinet door open',
    asset = undefined,
  } = {}) {
    asset ??= await takeAsset(type);
    const fault = { assetId: asset.id, faultCode };
    await report({ kind: 'raise', ...fault, severity, description });
    const manager = await as('manager');
    const { items } = await manager.call(alarmsApi.list, {
      query: { assetId: asset.id, state: 'current' },
    });
    const alarm = items.find((each) => each.faultCode === faultCode);
    return {
      asset,
      alarm,
      path: `/alarm/${alarm.id}`,
      clear: () => report({ kind: 'clear', ...fault }),
      /** The alarm as the server has it now. */
      read: () => manager.call(alarmsApi.get, { params: { id: alarm.id } }),
    };
  }

  /** Winds the server's clock. Resolves once the jobs that fell due have run. */
  async function advanceClock(minutes: number) {
    const response = await fetch(`${url}/api/demo/clock/advance`, {
      method: 'POST',
      headers: {
        authorization: 'Bearer demo-feed-key',
        'content-type': 'application/json',
      },
      body: JSON.stringify({ minutes }),
    });
    if (!response.ok) throw new Error(await response.text());
  }

  return { url, feed, advanceClock, as, takeAsset, report, raiseFault, stop };
}
