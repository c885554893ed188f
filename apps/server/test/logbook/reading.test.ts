import { logbookApi } from '@fault-tracker/contract';
import { expect, test } from 'vitest';

import { newRailway } from '../support/railway';

test("maintainers read their own and one asset's or alarm's; managers all", async () => {
  const { raise, maintainer, colleague, manager } = await newRailway();
  const alarmId = (await raise()).id;
  for (const [user, body] of [
    [maintainer, { assetId: 'P1', text: 'mine' }],
    [colleague, { assetId: 'P1', text: 'on alarm', alarmId }],
    [colleague, { assetId: 'S1', text: 'elsewhere' }],
  ]) {
    await user.call(logbookApi.create, { body });
  }
  const read = async (user, query = {}) => {
    const { status, body } = await user.send(logbookApi.list, { query });
    return body.items?.map(({ text }) => text) ?? status;
  };

  const theirs = { authorId: colleague.id };
  expect(await read(maintainer)).toEqual(['mine']);
  expect(await read(maintainer, { assetId: 'P1' })).toEqual([
    'on alarm',
    'mine',
  ]);
  expect(await read(maintainer, { alarmId })).toEqual(['on alarm']);
  expect(await read(maintainer, theirs)).toBe(403);
  expect(await read(manager, theirs)).toEqual(['elsewhere', 'on alarm']);

  const first = await manager.call(logbookApi.list, { query: { limit: 1 } });
  expect(await read(manager, { cursor: first.nextCursor })).toEqual([
    'on alarm',
    'mine',
  ]);
});
