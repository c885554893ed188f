import { randomUUID } from 'node:crypto';

import { eq, sql } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { anyOf } from '../../src/core/database/columns';
import { users } from '../../src/features/accounts/tables';
import { newOrganisation } from '../support';

const newUser = (values = {}) => ({
  email: `${randomUUID()}@example.test`,
  displayName: 'New',
  role: 'maintainer',
  createdAt: '2026-01-02T04:04:05.678+01:00',
  ...values,
});

test("no helper reaches another organisation's rows", async () => {
  const [ours, theirs] = [await newOrganisation(), await newOrganisation()];
  const { id, email } = theirs.manager.user;
  const loosely = sql`false or ${eq(users.id, id)}`;

  await ours.scope.write(async (tx) => {
    expect(await tx.select(users, loosely)).toEqual([]);
    expect(await tx.update(users, loosely, { admin: true })).toEqual([]);
    expect(await tx.delete(users, loosely)).toBe(0);
    await tx.updateMany(users, ['id'], [{ id, admin: true }]);
    await tx.insertMany(users, [newUser({ email, admin: true })], {
      onConflict: { key: ['email'] },
    });
  });

  expect(await theirs.scope.find(users, loosely)).toMatchObject({
    admin: false,
  });
  expect(() => ours.scope.rows(sql`select * from ${users}`)).toThrow(
    'not kept',
  );
});

test('bulk writes fill in defaults, stamp the revision and skip or overwrite', async () => {
  const { scope } = await newOrganisation();
  const rows = [newUser({ areaIds: ['a,"b"'], language: 'de' }), newUser()];

  const revision = await scope.write(async (tx) => {
    await tx.insertMany(users, rows.slice(0, 1));
    expect(
      await tx.insertMany(users, rows, {
        onConflict: 'skip',
        returning: ['email', 'createdAt'],
      }),
    ).toEqual([
      { email: rows[1].email, createdAt: '2026-01-02T03:04:05.678Z' },
    ]);
    await tx.insertMany(users, [{ ...rows[0], displayName: 'A' }], {
      onConflict: { key: ['email'], update: ['displayName'] },
    });
    await tx.updateMany(
      users,
      ['email'],
      [{ email: rows[1].email, displayName: 'B' }],
    );
    return tx.revision;
  });

  const emails = rows.map((row) => row.email);
  expect(
    await scope
      .select(users, anyOf(users.email, emails))
      .orderBy(users.displayName),
  ).toMatchObject([
    { displayName: 'A', language: 'de', areaIds: ['a,"b"'], revision },
    { displayName: 'B', language: 'en', areaIds: [], revision },
  ]);
});

test('raw rows hold numbers and ISO times', async () => {
  const { scope } = await newOrganisation();
  expect(
    await scope.rows(sql`
      select count(*), 1.5 as mean, timestamptz '2026-01-01 01:00+01' as at
      from ${users} where ${scope.owns(users)}`),
  ).toEqual([{ count: 4, mean: 1.5, at: '2026-01-01T00:00:00.000Z' }]);
});

test('concurrent writes get rising revisions', async () => {
  const { scope } = await newOrganisation();
  const seen = [];
  await Promise.all(
    Array.from({ length: 30 }, () => scope.write(async (tx) => seen.push(tx))),
  );
  seen.slice(1).forEach((tx, index) => {
    expect(tx.revision).toBe(seen[index].revision + 1);
  });
});

test('bulk writes keep every text and list as given, shared or not', async () => {
  const { scope } = await newOrganisation();
  const texts = ['null', 'NULL', '', ' "a" \\ {b}, \n ü 🚂'];
  const notifications = (major) => ({ critical: true, major, assigned: false });
  const rows = texts.map((text, index) =>
    newUser({
      displayName: text,
      areaIds: texts.slice(index + 1),
      passwordHash: index ? text : null,
      admin: index > 1,
      notifications: notifications(index > 1),
    }),
  );
  const twins = rows.map((row) => ({ ...rows.at(-1), email: `2${row.email}` }));

  for (const given of [rows, twins]) {
    await scope.write((tx) => tx.insertMany(users, given));
    for (const { createdAt, ...row } of given) {
      expect(await scope.find(users, eq(users.email, row.email))).toMatchObject(
        row,
      );
    }
  }
});

test('waiting writes run by priority, then in the order of asking', async () => {
  const { scope } = await newOrganisation();
  const order = [];
  const write = (name, priority) =>
    scope.write(async () => order.push(name), priority);
  await Promise.all([
    write('running'),
    write('background', 'background'),
    write('first'),
    write('second'),
    write('urgent', 'urgent'),
  ]);
  expect(order).toEqual(['running', 'urgent', 'first', 'second', 'background']);
});

test('raw SQL can write only in the way that tells phones', async () => {
  const { scope } = await newOrganisation();
  const rename = sql`update ${users} set display_name = 'Renamed' where ${scope.owns(users)}`;
  await expect(scope.rows(rename)).rejects.toThrow('syntax error');
  await expect(
    scope.write((tx) =>
      tx.rows(sql`with done as (${rename} returning 1) select * from done`),
    ),
  ).rejects.toThrow('must be at the top level');

  const changed = await scope.write(async (tx) => {
    await tx.execute(users, rename);
    return [...tx.changedTables];
  });
  expect(changed).toEqual(['users']);
});
