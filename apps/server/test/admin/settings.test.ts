import { settingsApi } from '@fault-tracker/contract/admin';
import { expect, test } from 'vitest';

import { newOrganisation } from '../support';
import { newRailway } from '../support/railway';
import { phoneOf } from './phone';

test('changed settings reach phones, and the others stay', async () => {
  const { admin, maintainer } = await newOrganisation();
  const phone = await phoneOf(maintainer);
  const body = {
    supportPhone: '+44 (20) 7946-0000',
    resolutionCodes: ['FIXED'],
  };
  await admin.call(settingsApi.update, { body });
  expect((await phone()).orgConfig).toMatchObject({
    ...body,
    languages: ['en', 'de', 'fr'],
  });
});

test.each([
  { supportPhone: 'ask the signaller' },
  { supportEmail: 'help@example.test?bcc=other@example.test' },
  { languages: [] },
  { languages: ['German'] },
  { resolutionCodes: ['FIXED', 'FIXED'] },
  { contractActive: true },
])('%j is refused by name', async (body) => {
  const { admin } = await newOrganisation();
  expect(await admin.send(settingsApi.update, { body })).toMatchObject({
    status: 400,
    body: { detail: expect.stringContaining(Object.keys(body)[0]) },
  });
});

test('the checklist follows what is stored', async () => {
  const { admin, raise } = await newRailway();
  const done = async () =>
    Object.entries(await admin.call(settingsApi.setup)).flatMap(
      ([step, isDone]) => (isDone ? step : []),
    );
  expect(await done()).toEqual(['assets', 'feedKey']);

  await admin.call(settingsApi.update, {
    body: { supportEmail: 'help@example.test' },
  });
  await raise();
  expect(await done()).toEqual([
    'assets',
    'supportContact',
    'feedKey',
    'firstAlarm',
  ]);
});
