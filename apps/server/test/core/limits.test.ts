import { once } from 'node:events';
import { request } from 'node:http';

import { accountsApi, feedApi, mediaApi } from '@fault-tracker/contract';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';

import { MAX_HELD_BYTES } from '../../src/core/http/upload';
import { MAX_NESTING, outlineJson } from '../../src/core/json-outline';
import { SIGN_INS_PER_MINUTE } from '../../src/features/accounts/password-routes';
import { imageOf } from '../media/photos';
import { formOf, newOrganisation, startTestServer } from '../support';

const nested = (value, depth) =>
  depth === 0 ? value : [nested(value, depth - 1)];

test('an outline cuts off exactly what is too deep, whatever strings hold', () => {
  const text = fc.string({ unit: fc.constantFrom(...'"\\[]{},a') });
  const cut = (value, depth = 0) => {
    if (!Array.isArray(value)) return value;
    return depth < MAX_NESTING
      ? value.map((inner) => cut(inner, depth + 1))
      : null;
  };
  fc.assert(
    fc.property(fc.array(fc.tuple(text, fc.nat(MAX_NESTING + 4))), (parts) => {
      const value = parts.map((part) => nested(...part));
      const { shallow, isTooDeep } = outlineJson(JSON.stringify(value));
      expect(JSON.parse(shallow)).toEqual(cut(value));
      expect(isTooDeep).toBe(parts.some(([, depth]) => depth >= MAX_NESTING));
    }),
    { seed: 1 },
  );
});

test('a body of countless tiny values is refused', async () => {
  const { maintainer, feed } = await newOrganisation();
  const body = { alerts: Array(200_000).fill(0) };
  expect(
    (await maintainer.send(accountsApi.updateMe, { body })).body,
  ).toMatchObject({ status: 413, detail: expect.stringContaining('values') });
  expect((await feed.send(feedApi.alertmanager, { body })).body).toMatchObject({
    status: 400,
    detail: expect.stringContaining('50000'),
  });
});

test("a stranger's sign-ins are small, and limited even when malformed", async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const { anonymous, maintainer } = await newOrganisation({}, server);
  const signIn = async (body) =>
    (await anonymous.send(accountsApi.signIn, { body })).body;

  expect(await signIn({ email: 'x'.repeat(5000) })).toMatchObject({
    code: 'too_large',
  });
  for (let call = 1; call < SIGN_INS_PER_MINUTE; call++) {
    expect(await signIn(nested(0, 40))).toMatchObject({ status: 400 });
  }
  expect(await signIn({})).toMatchObject({ code: 'rate_limited' });
  await anonymous.call(accountsApi.refresh, {
    body: { refreshToken: maintainer.refreshToken },
  });
});

test('uploads are refused while too much is held, and broken-off ones free it', async () => {
  const { admin, server } = await newOrganisation();
  const form = formOf(await imageOf());
  const stalled = Array.from({ length: 11 }, () => {
    const call = request(`${server.url}/api/admin/tracks`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${admin.token}`,
        'content-type': 'multipart/form-data; boundary=x',
        'content-length': MAX_HELD_BYTES / 10,
      },
    });
    call.on('error', () => undefined).flushHeaders();
    return call;
  });
  const upload = async () =>
    (await admin.send(mediaApi.upload, { form })).status;

  // Once one is refused, the other ten are held.
  await Promise.any(stalled.map((call) => once(call, 'response')));
  expect(await upload()).toBe(429);
  for (const call of stalled) call.destroy();
  await expect.poll(upload).toBe(200);
});
