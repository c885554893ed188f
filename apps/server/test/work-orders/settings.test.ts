import { organisationApi } from '@fault-tracker/contract';
import { mmsApi } from '@fault-tracker/contract/admin';
import { describe, expect, test } from 'vitest';

import { maintenanceSystems } from '../../src/features/work-orders/tables';
import { SYSTEMS } from '../support/work-order-systems';
import { connectedRailway } from './support';

describe.each(SYSTEMS)('$name', ({ start }) => {
  async function setUp() {
    const railway = await connectedRailway(start);
    const { apiKey, password, ...visible } = railway.system.settings;
    const check = (body) => railway.admin.call(mmsApi.test, { body });
    return { ...railway, check, visible, secret: apiKey ?? password };
  }

  test('the secret is neither read back nor stored in the clear', async () => {
    const { admin, scope, visible, secret } = await setUp();
    const read = await admin.call(mmsApi.get);
    expect(read).toMatchObject(visible);
    const stored = await scope.select(maintenanceSystems);
    expect(JSON.stringify([read, stored])).not.toContain(secret);
    expect(await admin.call(organisationApi.config)).toMatchObject({
      mmsType: visible.type,
    });
  });

  test('the stored secret is kept for its own address only', async () => {
    const { admin, check, visible } = await setUp();
    await admin.call(mmsApi.set, { body: visible });
    expect(await check(visible)).toMatchObject({ ok: true });

    const other = await connectedRailway(start);
    const body = { ...visible, baseUrl: other.system.settings.baseUrl };
    for (const endpoint of [mmsApi.set, mmsApi.test]) {
      expect((await admin.send(endpoint, { body })).body).toMatchObject({
        status: 400,
        detail: expect.stringMatching(/^(apiKey|password):/),
      });
    }
  });

  test("a save from an older page does not undo a colleague's", async () => {
    const { admin } = await setUp();
    const expected = await admin.call(mmsApi.get);
    const save = (changes) =>
      admin.send(mmsApi.set, { body: { ...expected, ...changes, expected } });
    expect((await save({ sendAsCompleted: false })).status).toBe(200);
    expect((await save({ sendAsCompleted: false })).status).toBe(200);

    for (const changes of [{ assetsAs: 'location' }, { type: 'none' }]) {
      expect((await save(changes)).body).toMatchObject({
        status: 409,
        current: { sendAsCompleted: false },
      });
    }
    expect(await admin.call(mmsApi.get)).toEqual({
      ...expected,
      sendAsCompleted: false,
    });
  });

  test('a connection test says what it could not prove, and finds an ignored filter', async () => {
    const { check, visible, system } = await setUp();
    system.orders.push({ number: '7', reference: 'OTHER', fields: {} });
    expect((await check(visible)).unproven).toContain(
      'Whether the account may create orders and complete them.',
    );
    system.controls.ignoresFilter = true;
    expect(await check(visible)).toMatchObject({
      ok: false,
      code: 'search_ignored',
    });
  });

  test('a connection test names the cause and creates nothing', async () => {
    const { check, visible, system } = await setUp();
    expect(
      await check({ ...visible, apiKey: 'wrong', password: 'wrong' }),
    ).toMatchObject({ ok: false, code: 'sign_in_refused' });
    await system.close();
    expect(await check(visible)).toMatchObject({ ok: false });
    expect(system.orders).toEqual([]);
  });
});

test.each([
  'http://localhost/maximo',
  'http://127.0.0.1@localhost/maximo',
  'ftp://127.0.0.1/maximo',
  'http://127.0.0.1:99999/maximo',
  'http://127.0.0.1/elsewhere',
])('the address %s is refused', async (baseUrl) => {
  const { admin, system } = await connectedRailway();
  const body = { ...system.settings, baseUrl };
  expect((await admin.send(mmsApi.set, { body })).body).toMatchObject({
    status: 400,
    detail: expect.stringContaining('baseUrl'),
  });
});
