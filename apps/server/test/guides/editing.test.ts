import { randomUUID } from 'node:crypto';

import {
  guidesApi,
  mediaUrlOf,
  syncApi,
  translateGuide,
} from '@fault-tracker/contract';
import { adminGuidesApi } from '@fault-tracker/contract/admin';
import { expect, test } from 'vitest';

import { newOrganisation } from '../support';
import { newRailway } from '../support/railway';
import { fuseGuide, organisationWithGuide } from './fuse-guide';

test('a saved guide is read by its fault code, in its organisation only', async () => {
  const { maintainer, params } = await organisationWithGuide();
  expect(await maintainer.call(guidesApi.get, { params })).toMatchObject({
    version: 1,
    nodes: [
      {
        ...params,
        mediaUrl: null,
        answers: [{ nextId: null, actionId: null }, { actionId: 'fuse' }],
      },
    ],
    actions: [{ ...params, successRate: 0.8, outcomeCount: 0 }],
  });

  const other = await newOrganisation();
  expect((await other.maintainer.send(guidesApi.get, { params })).status).toBe(
    404,
  );
});

test('an unsound guide is refused with the name of its node', async () => {
  const { maintainer, guide, save, params } = await organisationWithGuide();
  guide.nodes[0].answers[0].nextId = 'intact';

  const { status, body } = await save({ guide });

  expect(status).toBe(400);
  expect(body.detail).toContain('Step "intact" leads back to "intact"');
  expect((await maintainer.call(guidesApi.get, { params })).version).toBe(1);
});

test('a picture that this organisation does not have is refused', async () => {
  const { guide, save } = await organisationWithGuide();
  guide.nodes[0].mediaUrl = `/api/media/${randomUUID()}`;
  const { status, body } = await save({ guide });
  expect([status, body.detail]).toEqual([
    400,
    expect.stringContaining('mediaUrl'),
  ]);
});

test("one administrator's save does not overwrite another's", async () => {
  const { guide, save } = await organisationWithGuide();
  guide.actions[0].title = 'First';
  expect((await save({ guide, version: 1 })).body.version).toBe(2);

  guide.actions[0].title = 'Second';
  for (const version of [0, 1]) {
    const { status, body } = await save({ guide, version });
    expect([status, body.current.guide.actions[0].title]).toEqual([
      409,
      'First',
    ]);
  }
});

test('phones get a guide once, then its change, then its removal', async () => {
  const { maintainer, admin, guide, save, params } =
    await organisationWithGuide();
  let cursor;
  const sync = async () => {
    const page = await maintainer.call(syncApi.changes, { query: { cursor } });
    cursor = page.cursor;
    return [page.guides.map(({ version }) => version), page.removed.guides];
  };

  expect(await sync()).toEqual([[1], []]);
  await save({ guide });
  expect(await sync()).toEqual([[], []]);
  await save({ guide: { ...guide, example: true } });
  expect(await sync()).toEqual([[2], []]);
  await admin.call(adminGuidesApi.remove, { params });
  expect(await sync()).toEqual([[], [guide.faultCode]]);
  await save({ guide, version: 0 });
  expect(await sync()).toEqual([[3], []]);
});

test('what is listed imports again unchanged, and a bad file changes nothing', async () => {
  const { admin } = await newOrganisation();
  const importing = (guides) =>
    admin.send(adminGuidesApi.import, { body: { format: 1, guides } });
  const list = (cursor) =>
    admin.call(adminGuidesApi.list, { query: { limit: 2, cursor } });

  expect((await importing(['A', 'B', 'C'].map(fuseGuide))).body.created).toBe(
    3,
  );
  for (const bad of [
    fuseGuide('D'),
    { ...fuseGuide('E'), firstNodeId: 'gone' },
  ]) {
    expect((await importing([fuseGuide('D'), bad])).status).toBe(400);
  }

  const first = await list();
  const second = await list(first.nextCursor);
  const exported = [...first.items, ...second.items].map(({ guide }) => guide);
  exported[0].example = true;
  expect((await importing(exported)).body).toEqual({
    created: 0,
    updated: 1,
    unchanged: 2,
  });
});

test('a long file is counted whole, and refused whole for its last picture', async () => {
  const { admin } = await newOrganisation();
  const importing = (guides) =>
    admin.send(adminGuidesApi.import, { body: { format: 1, guides } });
  const guides = Array.from({ length: 60 }, (_, at) => fuseGuide(`CODE-${at}`));
  const last = fuseGuide('LAST');
  last.nodes[0].mediaUrl = mediaUrlOf(randomUUID());

  expect((await importing([...guides, last])).body.detail).toMatch(
    /was not uploaded/,
  );
  expect((await importing(guides)).body).toEqual({
    created: 60,
    updated: 0,
    unchanged: 0,
  });
});

test('a translation gives way to changed English until it is confirmed', async () => {
  const { maintainer, guide, save, params } = await organisationWithGuide();
  const shownAfter = async (step, german) => {
    const action = {
      ...guide.actions[0],
      steps: [step],
      translations: { de: german },
    };
    await save({ guide: { ...guide, actions: [action] } });
    const stored = await maintainer.call(guidesApi.get, { params });
    return translateGuide(stored, 'de').actions[0].steps[0];
  };
  const f1 = { steps: ['F1 tauschen'] };
  const f7 = { steps: ['F7 tauschen'] };
  expect(await shownAfter('Replace F1', f1)).toBe('F1 tauschen');
  expect(await shownAfter('Replace F7', f1)).toBe('Replace F7');
  expect(await shownAfter('Replace F7', f1)).toBe('Replace F7');
  expect(await shownAfter('Replace F7', f7)).toBe('F7 tauschen');
  expect(await shownAfter('Change F7', { ...f7, outdated: false })).toBe(
    'F7 tauschen',
  );
  expect(await shownAfter('Change F9', f7)).toBe('Change F9');
});

test('fault codes that have no guide are listed, the most frequent first', async () => {
  const { admin, raise } = await newRailway();
  await admin.call(adminGuidesApi.save, { body: { guide: fuseGuide('LAMP') } });
  await raise({ faultCode: 'lamp' });
  await raise({ faultCode: 'A' });
  await raise({ faultCode: 'B' });
  await raise({ faultCode: 'B', assetId: 'S1' });
  expect(await admin.call(adminGuidesApi.missing)).toMatchObject([
    { faultCode: 'B', alarms: 2 },
    { faultCode: 'A', alarms: 1 },
  ]);
});

test('a fault code has one guide, whatever its letter case', async () => {
  const { admin, maintainer, save } = await organisationWithGuide();
  const params = { faultCode: 'sig/1 Ä' };
  await save({ guide: { ...fuseGuide(params.faultCode), example: true } });
  expect(await maintainer.call(guidesApi.get, { params })).toMatchObject({
    faultCode: 'SIG/1 ä',
    version: 2,
  });
  await admin.call(adminGuidesApi.remove, { params });
  expect((await admin.call(adminGuidesApi.list)).items).toEqual([]);
});
