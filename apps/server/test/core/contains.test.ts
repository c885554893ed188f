import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { contains, matcherOf } from '../../src/core/database/columns';
import { sharedServer } from '../support/server';

test.each([
  ['übergang öst', true],
  ['STRAßE (', true],
  ['GANG', true],
  ['ü.ergang', false],
  ['%', false],
])('in the C locale too, a search for "%s" gives %s', async (text, found) => {
  const { orm } = (await sharedServer()).runtime.database;
  const stored = 'ÜBERGANG Öst, Straße (alt)';
  const name = sql`(${stored}::text collate "C")`;
  const { rows } = await orm.execute(
    sql`select ${contains(name, text)} as found`,
  );
  expect(rows).toEqual([{ found }]);
  expect(matcherOf(text).test(stored)).toBe(found);
});

test('a long text beyond ASCII that fails at its end does not hang the matcher', () => {
  const name = 'стрелка駅'.repeat(20);
  expect(matcherOf(`${name}!`).test(name)).toBe(false);
  expect(matcherOf(`${name}ß`).test(`${name.toUpperCase()}SS`)).toBe(true);
});
