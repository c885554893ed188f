import { settingsApi, userAdminApi } from '@fault-tracker/contract/admin';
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
  { contacts: [{ label: 'Signaller', phone: '' }] },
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

test('further numbers reach phones, with an extension too', async () => {
  const { admin, maintainer } = await newOrganisation();
  const phone = await phoneOf(maintainer);
  const body = {
    supportPhone: '020 7946 0018 ext. 12',
    contacts: [{ label: 'Signaller', phone: '+44 (0)20 7946 0019' }],
  };
  await admin.call(settingsApi.update, { body });
  expect((await phone()).orgConfig).toMatchObject(body);
});

test("a change from an older page does not undo a colleague's", async () => {
  const { admin, maintainer } = await newOrganisation();
  const save = (body) => admin.send(settingsApi.update, { body });
  await save({ supportPhone: '111' });
  const expected = { supportPhone: '' };
  expect(await save({ supportPhone: '222', expected })).toMatchObject({
    status: 409,
    body: { current: { supportPhone: '111' } },
  });
  expect(await save({ supportPhone: '111', expected })).toMatchObject({
    status: 200,
  });

  const change = (body) =>
    admin.send(userAdminApi.update, {
      params: { id: maintainer.user.id },
      body,
    });
  await change({ language: 'de' });
  expect(
    await change({ language: 'fr', expected: { language: 'en' } }),
  ).toMatchObject({ status: 409 });
});
