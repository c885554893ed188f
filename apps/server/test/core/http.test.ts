import { accountsApi } from '@fault-tracker/contract';
import { expect, test } from 'vitest';

import { newOrganisation } from '../support';

test('a bad field is named in a problem', async () => {
  const { maintainer } = await newOrganisation();
  const answer = await maintainer.send(accountsApi.updateMe, {
    body: { language: 'Deutsch' },
  });
  expect(answer.headers.get('content-type')).toContain(
    'application/problem+json',
  );
  expect(answer.body).toMatchObject({
    status: 400,
    code: 'invalid_request',
    detail: expect.stringMatching(/^language: /),
  });
});

test.each([
  ['broken JSON', 'application/json', '{"language":', 400],
  [
    'deep JSON',
    'application/json',
    `{"a":${'['.repeat(1e5)}${']'.repeat(1e5)}}`,
    400,
  ],
  ['a large body', 'application/json', `"${'a'.repeat(1_100_000)}"`, 413],
  ['another type', 'text/xml', '<a/>', 415],
])('%s is refused', async (_name, type, body, status) => {
  const { maintainer } = await newOrganisation();
  const response = await maintainer.request('/api/me', {
    method: 'PATCH',
    headers: { 'content-type': type },
    body,
  });
  expect(await response.json()).toMatchObject({ status });
});

test.each([
  ['/api/nothing', 404],
  ['/api/%zz', 400],
  ['/missing.js', 404],
])('%s is a problem, not a page', async (path, status) => {
  const { anonymous } = await newOrganisation();
  expect(await (await anonymous.request(path)).json()).toMatchObject({
    status,
  });
});

test('the OpenAPI page lists every route, and works over plain HTTP', async () => {
  const { anonymous, server } = await newOrganisation();
  const page = await anonymous.request('/api/docs');
  expect(page.status).toBe(200);
  expect(page.headers.get('content-security-policy')).not.toContain(
    'upgrade-insecure',
  );

  const { paths } = await (await anonymous.request('/api/docs/json')).json();
  for (const { method, path } of server.endpoints) {
    const operations = paths[`/api${path.replace(/:(\w+)/g, '{$1}')}`];
    expect(operations, path).toHaveProperty(method.toLowerCase());
  }
});

test("the OpenAPI page shows a feed event's fields and an upload's", async () => {
  const { anonymous } = await newOrganisation();
  const { paths } = await (await anonymous.request('/api/docs/json')).json();
  const fieldsOf = (path, type = 'multipart/form-data') =>
    paths[`/api${path}`].post.requestBody.content[type].schema.properties;

  expect(
    JSON.stringify(fieldsOf('/feed/events', 'application/json')),
  ).toContain('peakCurrentA');
  expect(fieldsOf('/media').file).toMatchObject({ format: 'binary' });
  expect(fieldsOf('/admin/assets/import')).toHaveProperty('dryRun');
});
