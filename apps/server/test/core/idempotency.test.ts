import { afterAll, beforeAll, expect, test } from 'vitest';
import * as z from 'zod';

import { forgetOldKeys } from '../../src/core/http/idempotency';
import { route } from '../../src/core/http/route';
import { invalidField } from '../../src/core/problem';
import { idempotencyRecords } from '../../src/core/tables';
import { createFeedKey } from '../../src/features/organisations/organisations';
import { feedKeys } from '../../src/features/organisations/tables';
import { formOf, newOrganisation, startTestServer } from '../support';

const shared = {
  method: 'POST',
  summary: '',
  access: 'user',
  response: z.object({ key: z.string() }),
};
const add = {
  ...shared,
  path: '/add',
  body: z.object({ name: z.string(), sentAt: z.string().optional() }),
};
const upload = { ...shared, path: '/upload', multipart: true };

const routes = [
  route(add, ({ commit, body }) =>
    commit(async (tx) => {
      const created = await createFeedKey(tx, body.name);
      if (body.name === 'refused') throw invalidField('name', 'Refused');
      return created;
    }),
  ),
  route(
    upload,
    ({ scope }) => scope.write((tx) => createFeedKey(tx, 'upload')),
    { maxBytes: 10 },
  ),
];

let server;
beforeAll(async () => {
  server = await startTestServer({}, { features: [{ routes }] });
});
afterAll(() => server.close());

async function setUp() {
  const organisation = await newOrganisation({}, server);
  const send = (body, key = 'k') =>
    organisation.maintainer.send(add, { body, key });
  const added = async () => (await organisation.scope.count(feedKeys)) - 1;
  return { ...organisation, send, added };
}

test('repeats, even concurrent or sent later, get one answer and make one change', async () => {
  const { send, added, scope } = await setUp();
  const answers = await Promise.all(
    ['1', '2', '3', '4'].map((sentAt) => send({ name: 'a', sentAt })),
  );
  answers.push(await send({ name: 'a' }));

  const { key } = answers[0].body;
  expect(answers.map(({ body }) => body)).toEqual(Array(5).fill({ key }));
  expect(await added()).toBe(1);
  expect(JSON.stringify(await scope.select(idempotencyRecords))).not.toContain(
    key,
  );
});

test('the same key for another write is 422, but other users have their own keys', async () => {
  const { send, added, colleague } = await setUp();
  await send({ name: 'a' });
  expect((await send({ name: 'b' })).body).toMatchObject({
    status: 422,
    code: 'idempotency_key_reused',
  });
  await colleague.call(add, { body: { name: 'a' }, key: 'k' });
  expect(await added()).toBe(2);
});

test('a refusal changes nothing and is not remembered', async () => {
  const { send, added } = await setUp();
  expect((await send({ name: 'refused' })).status).toBe(400);
  expect((await send({ name: 'a' })).status).toBe(200);
  expect(await added()).toBe(1);
});

test('an upload is compared by its content, and limited in size', async () => {
  const { maintainer, added } = await setUp();
  const send = (content) =>
    maintainer.send(upload, { form: formOf(content), key: 'k' });
  expect((await send('eleven long')).status).toBe(413);
  expect((await send('photo')).body).toEqual((await send('photo')).body);
  expect((await send('other')).status).toBe(422);
  expect(await added()).toBe(1);
});

test.each([
  [31, 1],
  [91, 2],
])('after %i days, a repeat leaves %i changes', async (days, changes) => {
  const { send, added, scope } = await setUp();
  await send({ name: 'a' });
  const createdAt = new Date(Date.now() - days * 86_400_000).toISOString();
  await scope.write((tx) =>
    tx.update(idempotencyRecords, undefined, { createdAt }),
  );
  await forgetOldKeys.run({ scope }, scope.now);
  await send({ name: 'a' });
  expect(await added()).toBe(changes);
});
