import { accountsApi } from '@fault-tracker/contract';
import { mmsApi } from '@fault-tracker/contract/admin';
import { expect, test } from 'vitest';

import { loadConfig } from '../../src/core/config';
import { startDemo } from '../../src/demo/start-demo';
import { clientOf } from '../support';
import { newInstallation } from '../support/settings';

test('the demo finds its own maintenance system again, and keeps one that was chosen', async () => {
  const config = loadConfig(await newInstallation());
  async function inOneRun(work) {
    const { url, close } = await startDemo(config, { quiet: true });
    try {
      const { accessToken } = await clientOf(url).call(accountsApi.signIn, {
        body: { email: 'admin@demo.test', password: 'demo-password' },
      });
      const admin = clientOf(url, accessToken);
      await work(admin, await admin.call(mmsApi.get));
    } finally {
      await close();
    }
  }

  await inOneRun((_, { type }) => expect(type).toBe('adapterA'));
  await inOneRun(async (admin, body) => {
    expect(await admin.call(mmsApi.test, { body })).toEqual({
      ok: true,
      unproven: expect.any(Array),
    });
    await admin.call(mmsApi.set, {
      body: { ...body, siteId: 'OWN', apiKey: 'own' },
    });
  });
  await inOneRun((_, { siteId }) => expect(siteId).toBe('OWN'));
});
