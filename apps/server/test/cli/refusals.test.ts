import { readFileSync } from 'node:fs';
import path from 'node:path';

import { accountsApi } from '@fault-tracker/contract';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { loadConfig } from '../../src/core/config';
import { migrate } from '../../src/core/database/migrations';
import { OperatorError } from '../../src/core/errors';
import { operations } from '../../src/operations/operations';
import { refuseDemoData } from '../../src/operations/refuse-demo-data';
import {
  newOrganisation,
  startTestServer,
  TEST_DATABASE_URL,
} from '../support';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function lineOf(attempt) {
  const error = await attempt.then(
    () => undefined,
    (failure) => failure,
  );
  expect(error).toBeInstanceOf(OperatorError);
  expect(error.message).not.toContain('\n');
  return error.message;
}

test.each([
  ['PORT', '70000'],
  ['DATABASE_URL', 'mysql://db'],
  ['WORK_ORDER_BACKOFF_MS', '1s,2s'],
  ['TRUST_PROXY', 'true'],
])('a bad %s is named', (name, value) => {
  expect(() => loadConfig({ [name]: value })).toThrow(name);
});

test('a taken port', async () => {
  const { port } = new URL(server.url);
  expect(await lineOf(startTestServer({ PORT: port }))).toContain(
    `Port ${port} is already in use`,
  );
});

test('a database of a newer version', async () => {
  const opening = server.runtime.database.transaction(async (tx) => {
    await tx.query(`insert into schema_migrations values ('later')`);
    await migrate(tx);
  });
  expect(await lineOf(opening)).toContain('newer version');
});

test('a name or an address that is taken adds nothing', async () => {
  const input = {
    org: 'West',
    admin: 'a@west.test',
    name: 'A',
    password: 'a long password',
  };
  const init = (changes) =>
    operations.init(server.runtime, { ...input, ...changes });
  await init({});
  expect(await lineOf(init({ org: 'WEST', admin: 'b@west.test' }))).toContain(
    'exists already',
  );
  await expect(init({ org: 'East' })).rejects.toThrow('already has an account');
  expect(await init({ org: 'East', admin: 'a@east.test' })).toContain('Added');
});

test("one user's licence leaves the others'", async () => {
  const { maintainer, colleague } = await newOrganisation(
    { name: 'South' },
    server,
  );
  const turnOff = (user) =>
    operations.licence(server.runtime, { org: 'South', user, active: false });
  await turnOff(maintainer.user.email);
  expect((await maintainer.send(accountsApi.me)).status).toBe(403);
  expect((await colleague.send(accountsApi.me)).status).toBe(200);
  expect(await lineOf(turnOff('nobody@south.test'))).toContain('has no user');
});

test.skipIf(TEST_DATABASE_URL)(
  "a command without the data folder's token",
  async () => {
    const holder = JSON.parse(
      readFileSync(path.join(server.settings.DATA_DIR, 'holder.json')),
    );
    const response = await fetch(`http://127.0.0.1:${holder.port}`, {
      method: 'POST',
      body: '{}',
    });
    expect(response.status).toBe(401);
  },
);

test('demo data under serve, and another secret key', async () => {
  await newOrganisation({ demo: true }, server);
  await server.close();
  const { settings } = server;
  expect(
    await lineOf(startTestServer(settings, { prepare: refuseDemoData })),
  ).toContain('holds the demo');
  expect(
    await lineOf(startTestServer({ ...settings, SECRET_KEY: 'k'.repeat(32) })),
  ).toContain('another secret key');
});
