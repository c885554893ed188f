import { accountsApi } from '@fault-tracker/contract';
import { assetAdminApi, userAdminApi } from '@fault-tracker/contract/admin';
import { expect, test } from 'vitest';

import { newOrganisation, PASSWORD } from '../support';
import { newRailway } from '../support/railway';
import { phoneOf } from './phone';

const change = (admin, user, body) =>
  admin.send(userAdminApi.update, { params: { id: user.id }, body });

test("a changed profile reaches the user's phone and their colleagues'", async () => {
  const { admin, maintainer, colleague } = await newRailway();
  const [own, other] = [await phoneOf(maintainer), await phoneOf(colleague)];
  const { items } = await admin.call(assetAdminApi.areas, {
    query: { search: 'coast' },
  });
  const profile = { role: 'manager', language: 'fr', areaIds: [items[0].id] };

  const { body } = await change(admin, maintainer, profile);
  expect(body.areas).toEqual([
    { id: items[0].id, label: 'Name of north › Name of coast-line' },
  ]);
  expect((await own()).user).toMatchObject(profile);
  expect((await other()).colleagues).toContainEqual(
    expect.objectContaining({ id: maintainer.id, role: 'manager' }),
  );
});

test('a deactivated user is refused until reactivated', async () => {
  const { admin, maintainer, anonymous } = await newOrganisation();
  const signIn = () =>
    anonymous.send(accountsApi.signIn, {
      body: { email: maintainer.user.email, password: PASSWORD },
    });

  await change(admin, maintainer, { active: false });
  expect((await maintainer.send(accountsApi.me)).status).toBe(401);
  expect((await signIn()).body.code).toBe('account_deactivated');
  await change(admin, maintainer, { active: true });
  expect((await signIn()).status).toBe(200);
});

test.each([{ admin: false }, { active: false }])(
  'the last administrator who can sign in is kept from %o',
  async (body) => {
    const { admin, addUser } = await newOrganisation();
    await addUser({ admin: true, passwordHash: null });
    await addUser({ admin: true, active: false });
    await addUser({ admin: true, contractActive: false });
    expect((await change(admin, admin, body)).status).toBe(409);

    const second = await addUser({ admin: true });
    const answers = await Promise.all([
      change(admin, admin, body),
      change(second, second, body),
    ]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  },
);

test('the contract flag, an unknown area and a taken address are refused', async () => {
  const { admin, maintainer, colleague } = await newOrganisation();
  for (const [body, status, cause] of [
    [{ contractActive: true }, 400, 'contractActive'],
    [{ areaIds: ['nowhere'] }, 400, 'areaIds'],
    [{ email: colleague.user.email }, 409, 'email'],
  ]) {
    expect(await change(admin, maintainer, body)).toMatchObject({
      status,
      body: { detail: expect.stringContaining(cause) },
    });
  }
});

test("the list pages through the organisation's own users", async () => {
  const { admin } = await newOrganisation();
  const other = await newOrganisation();
  const first = await admin.call(userAdminApi.list, { query: { limit: 3 } });
  const rest = await admin.call(userAdminApi.list, {
    query: { cursor: first.nextCursor },
  });
  expect(
    new Set([...first.items, ...rest.items].map(({ id }) => id)).size,
  ).toBe(4);
  expect(rest).toMatchObject({
    items: [{ hasPassword: true, linkExpiresAt: null }],
    nextCursor: null,
  });
  expect((await change(admin, other.maintainer, { admin: true })).status).toBe(
    404,
  );
});
