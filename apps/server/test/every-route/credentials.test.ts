import { beforeAll, expect, test } from 'vitest';

import { clientOf } from '../support';
import { usedRailway } from '../support/used-railway';
import { nameOf, routesOf, sampleRequest } from './samples';

let railway;
beforeAll(async () => {
  railway = await usedRailway('Own');
});

const routes = (...kinds) =>
  routesOf(railway.server).filter(({ access }) => kinds.includes(access));

async function expectRefused(client, endpoints, code) {
  expect(endpoints).not.toEqual([]);
  for (const endpoint of endpoints) {
    const { body } = await client.send(
      endpoint,
      sampleRequest(endpoint, railway.records).request,
    );
    expect.soft(body.code, nameOf(endpoint)).toBe(code);
  }
}

test('only these routes are declared public', () => {
  expect(routes('public').map(nameOf).sort()).toEqual([
    'GET /health',
    'GET /media/:id',
    'POST /auth/password-link',
    'POST /auth/refresh',
    'POST /auth/set-password',
    'POST /auth/sign-in',
    'POST /auth/sign-out',
  ]);
});

test('no route answers without its credential', async () => {
  const { anonymous, admin, feed, server, records } = railway;
  const guarded = routes('user', 'manager', 'admin', 'feed');
  await expectRefused(anonymous, guarded, 'unauthenticated');
  await expectRefused(
    clientOf(server.url, admin.refreshToken),
    guarded,
    'unauthenticated',
  );
  await expectRefused(
    feed,
    routes('user', 'manager', 'admin'),
    'unauthenticated',
  );
  await expectRefused(admin, routes('feed'), 'unauthenticated');
  expect((await anonymous.request(records.photoUrl)).status).toBe(401);
});

test('only administrators pass below /admin, and only managers their routes', async () => {
  const admins = routesOf(railway.server).filter(({ path }) =>
    path.startsWith('/admin'),
  );
  await expectRefused(railway.manager, admins, 'forbidden');
  await expectRefused(
    railway.maintainer,
    [...admins, ...routes('manager')],
    'forbidden',
  );
});

test.each([
  ['licence_inactive', { contractActive: false }],
  ['account_deactivated', { active: false }],
])('every route refuses a user with %s', async (code, fields) => {
  const user = await railway.addUser({
    role: 'manager',
    admin: true,
    ...fields,
  });
  await expectRefused(user, routes('user', 'manager', 'admin'), code);
  expect((await user.request(railway.records.photoUrl)).status).toBe(403);
});
