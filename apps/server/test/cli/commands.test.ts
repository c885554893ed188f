import { accountsApi } from '@fault-tracker/contract';
import { passwordLinkApi } from '@fault-tracker/contract/admin';
import { expect, test } from 'vitest';

import { clientOf, newInstallation, runCli, spawnServer } from '../support';

const password = 'a long password';

test('from init to a licensed sign-in, and a clean stop with no secret in the log', async () => {
  const settings = {
    ...(await newInstallation()),
    ADMIN_PASSWORD: password,
    LOG_LEVEL: 'debug',
  };
  const run = (...args) => runCli(args, settings);
  expect(
    await run('init', '--org', 'North', '--admin', 'Admin@North.test'),
  ).toMatchObject({ code: 0 });

  const server = await spawnServer(settings);
  const session = await clientOf(server.url).call(accountsApi.signIn, {
    body: { email: 'admin@north.test', password },
  });
  expect(session.user).toMatchObject({
    role: 'manager',
    admin: true,
    contractActive: true,
  });
  const admin = clientOf(server.url, session.accessToken);
  await admin.request(`/api/me?signature=${session.refreshToken}`);

  // The server holds the data folder meanwhile.
  const reset = await run('reset-password', '--user', 'Admin@North.test');
  const [, token] = /\/console\/set-password#(\S+)/.exec(reset.stdout);
  expect(
    await admin.call(passwordLinkApi.inspect, { body: { token } }),
  ).toMatchObject({ email: 'admin@north.test' });
  expect(await run('licence', '--org', 'north', 'off')).toMatchObject({
    code: 0,
  });
  expect((await admin.send(accountsApi.me)).body.code).toBe('licence_inactive');
  expect(await run('licence', '--org', 'South', 'on')).toMatchObject({
    code: 1,
    stderr: 'No organisation is named "South".\n',
  });

  const { code, stdout, stderr } = await server.kill('SIGTERM');
  expect({ code, stderr }).toEqual({ code: 0, stderr: '' });
  expect(stdout).toContain('/api/auth/sign-in');
  for (const secret of [password, session.accessToken, session.refreshToken]) {
    expect(stdout).not.toContain(secret);
  }
}, 180_000);
