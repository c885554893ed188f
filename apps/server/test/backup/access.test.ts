import path from 'node:path';

import {
  accountsApi,
  alarmsApi,
  feedApi,
  pushApi,
} from '@fault-tracker/contract';
import {
  feedAdminApi,
  passwordLinkApi,
  userAdminApi,
} from '@fault-tracker/contract/admin';
import { expect, onTestFinished, test } from 'vitest';

import { loadConfig } from '../../src/core/config';
import { readPhones } from '../../src/features/alerts/queries';
import { operations } from '../../src/operations/operations';
import { restore } from '../../src/operations/restore';
import {
  clientOf,
  newInstallation,
  newOrganisation,
  PASSWORD,
  startTestServer,
  tempFolder,
} from '../support';
import { addAssets } from '../sync/support';

test('a restore brings back no access that was withdrawn, or says that it cannot know', async () => {
  const first = await startTestServer();
  const { admin, maintainer, colleague, manager, feed, addUser, scope } =
    await newOrganisation({ name: 'North' }, first);
  const [demoted, unlicensed] = [
    await addUser({ admin: true }),
    await addUser(),
  ];
  await addAssets(scope, 1);
  const alarm = await maintainer.call(alarmsApi.report, {
    body: { assetId: 'A0', severity: 'major', description: 'Bent rod' },
  });
  await maintainer.call(alarmsApi.take, {
    params: { id: alarm.id },
    body: { updatedAt: alarm.updatedAt },
  });
  const link = await admin.call(userAdminApi.resetPassword, {
    params: { id: admin.id },
  });
  const [early, late] = ['early', 'late'].map((name) =>
    path.join(tempFolder(), name),
  );
  await operations.backup(first.runtime, { file: early });

  const update = ({ id }, body) =>
    admin.call(userAdminApi.update, { params: { id }, body });
  await update(maintainer, { active: false });
  await update(demoted, { admin: false, email: 'moved@example.test' });
  await update(manager, { role: 'maintainer', email: demoted.user.email });
  await operations.licence(first.runtime, {
    org: 'North',
    user: unlicensed.user.email,
    active: false,
  });
  await colleague.call(accountsApi.signOut, {
    body: { refreshToken: colleague.refreshToken },
  });
  await admin.call(accountsApi.changePassword, {
    body: { currentPassword: PASSWORD, newPassword: 'a new password' },
  });
  const [oldKey] = (await admin.call(feedAdminApi.keys)).items;
  await admin.call(feedAdminApi.revokeKey, { params: { id: oldKey.id } });
  const newKey = await admin.call(feedAdminApi.createKey, {
    body: { name: 'New' },
  });
  const newcomer = await addUser();
  const phone = { token: 'phone', platform: 'ios', allowsCriticalAlerts: true };
  await newcomer.call(pushApi.registerToken, { body: phone });
  await operations.backup(first.runtime, { file: late });
  await first.close();

  const restoreInto = (settings, file) =>
    restore(loadConfig(settings), file, { replace: true });
  expect(await restoreInto(first.settings, early)).toContain(
    'stay as they were',
  );

  const server = await startTestServer(first.settings);
  onTestFinished(server.close);
  const send = ({ token }, endpoint, body?) =>
    clientOf(server.url, token).send(endpoint, { body });
  const me = async (user) => (await send(user, accountsApi.me)).body;
  const signIn = async ({ user: { email } }, password) =>
    (await send({}, accountsApi.signIn, { email, password })).status;
  const post = async (token) =>
    (await send({ token }, feedApi.events, { events: [] })).status;

  expect([await post(feed.token), await post(newKey.secret)]).toEqual([
    401, 200,
  ]);
  expect(await signIn(maintainer, PASSWORD)).toBe(403);
  expect(await signIn(admin, PASSWORD)).toBe(401);
  expect(await signIn(admin, 'a new password')).toBe(200);
  expect((await send({}, passwordLinkApi.inspect, link)).status).toBe(404);
  expect(await me(colleague)).toMatchObject({ code: 'unauthenticated' });
  expect(await me(unlicensed)).toMatchObject({ code: 'licence_inactive' });
  expect(await me(demoted)).toMatchObject({ admin: false });
  expect(await me(manager)).toMatchObject({ role: 'maintainer' });
  expect(await me(newcomer)).toMatchObject({ id: newcomer.id });
  expect(await readPhones(server.runtime.scopeOf(scope.orgId))).toMatchObject([
    phone,
  ]);
  const [released] = (await send(admin, alarmsApi.list)).body.items;
  expect(released).toMatchObject({ id: alarm.id, assigneeId: null });

  // An empty database, and then one that is older than the backup.
  const spare = await newInstallation();
  for (const file of [early, late]) {
    expect(await restoreInto(spare, file)).toContain('works again');
  }
}, 240_000);
