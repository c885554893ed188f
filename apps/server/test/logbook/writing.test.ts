import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import path from 'node:path';

import {
  accountsApi,
  logbookApi,
  mediaIdOf,
  syncApi,
} from '@fault-tracker/contract';
import { assetAdminApi } from '@fault-tracker/contract/admin';
import { millisecondsInDay } from 'date-fns/constants';
import { expect, test } from 'vitest';

import { mediaDirOf } from '../../src/core/config';
import {
  REMOVED_FILE_DAYS,
  UNUSED_UPLOAD_DAYS,
} from '../../src/features/media/removal';
import { uploadPhoto } from '../media/photos';
import { clientOf, PASSWORD, startTimedServer } from '../support';
import { act, newRailway, queuedFor } from '../support/railway';

const write = (user, fields = {}) =>
  user.send(logbookApi.create, {
    body: { assetId: 'P1', text: 'Oiled the slides', ...fields },
  });
const change = (user, action, { id, updatedAt }, fields = {}) =>
  user.send(logbookApi[action], {
    params: { id },
    body: { updatedAt, text: 'Corrected', ...fields },
  });
const entriesOf = async (user) => (await user.call(logbookApi.list)).items;

test('an entry starts an acknowledged alarm, and is taken on a closed one', async () => {
  const { raise, alarms, maintainer, manager } = await newRailway();
  const { body: alarm } = await act(maintainer, 'acknowledge', await raise());
  await write(maintainer, { alarmId: alarm.id });
  expect(await alarms()).toMatchObject([{ state: 'in_progress' }]);

  await act(manager, 'close', alarm);
  expect((await write(maintainer, { alarmId: alarm.id })).status).toBe(200);
  const [{ state, events }] = await alarms();
  expect(state).toBe('closed');
  expect(events.filter(({ kind }) => kind === 'logged')).toHaveLength(2);
});

test('a repeated id neither doubles an entry nor brings it back', async () => {
  const { maintainer, colleague } = await newRailway();
  const id = randomUUID();
  const [{ body: entry }, { body: twin }] = await Promise.all([
    write(maintainer, { id }),
    write(maintainer, { id }),
  ]);
  expect([twin]).toEqual(await entriesOf(maintainer));
  expect((await write(colleague, { id })).status).toBe(400);

  for (let time = 0; time < 2; time++) {
    expect((await change(maintainer, 'remove', entry)).status).toBe(200);
  }
  expect((await write(maintainer, { id })).status).toBe(200);
  expect(await entriesOf(maintainer)).toEqual([]);
});

test('a wrong field is named, and nothing is stored', async () => {
  const { raise, maintainer } = await newRailway();
  const own = await uploadPhoto(maintainer);
  const foreign = await uploadPhoto((await newRailway()).maintainer);
  for (const fields of [
    { text: ' ' },
    { text: 'x'.repeat(4001) },
    { photoUrls: Array(6).fill(own) },
    { photoUrls: [own, foreign] },
    { photoUrls: [`/api/media/${'-'.repeat(36)}`] },
    { alarmId: (await raise({ assetId: 'P2' })).id },
  ]) {
    const { body } = await write(maintainer, fields);
    expect(body.status).toBe(400);
    expect(body.detail).toContain(Object.keys(fields)[0]);
  }
  expect(await entriesOf(maintainer)).toEqual([]);
});

test('an edit keeps the photos and path that it leaves out', async () => {
  const { maintainer } = await newRailway();
  const kept = {
    photoUrls: [await uploadPhoto(maintainer)],
    guidedPath: ['A'],
  };
  const { body: entry } = await write(maintainer, kept);
  const { body: edited } = await change(maintainer, 'edit', entry);
  expect(edited).toMatchObject({ ...kept, text: 'Corrected' });

  const replaced = { photoUrls: [], guidedPath: ['A', 'B'] };
  await change(maintainer, 'edit', edited, replaced);
  expect(await entriesOf(maintainer)).toMatchObject([replaced]);
});

test.each(['edit', 'remove'])(
  'only the author may %s, within 24 hours by the corrected times',
  async (action) => {
    const { maintainer, manager } = await newRailway();
    const { body: entry } = await write(maintainer, queuedFor(25 * 60));
    expect((await change(manager, action, entry)).body.code).toBe('forbidden');
    expect((await change(maintainer, action, entry)).body.code).toBe(
      'edit_window_closed',
    );
    const inTime = await change(maintainer, action, entry, queuedFor(120));
    expect(inTime.status).toBe(200);
  },
);

test('a change on another device wins', async () => {
  const { maintainer } = await newRailway();
  const { body: stale } = await write(maintainer);
  const { body: current } = await change(maintainer, 'edit', stale);
  for (const action of ['edit', 'remove']) {
    expect((await change(maintainer, action, stale)).body).toMatchObject({
      code: 'conflict',
      current,
      changedBy: { kind: 'edited', userId: maintainer.id },
    });
  }
  await change(maintainer, 'remove', current);
  expect((await change(maintainer, 'edit', current)).body).toMatchObject({
    current: null,
    changedBy: { kind: 'deleted' },
  });
});

test("a fix's record and its author's words never overwrite each other", async () => {
  const { raise, maintainer, colleague } = await newRailway();
  const { id: alarmId } = await raise();
  const params = { id: randomUUID() };
  const record = (line, user = maintainer) =>
    user.send(logbookApi.recordFix, {
      params,
      body: {
        assetId: 'P1',
        alarmId,
        guidedPath: [line],
        guidedFix: { faultCode: 'F', result: 'open', lineKinds: ['answer'] },
      },
    });
  const { entry: first } = (await record('One')).body;
  await record('Two');
  expect((await record('Theirs', colleague)).status).toBe(403);

  const noted = await change(maintainer, 'edit', first, {
    guidedPath: ['Forged'],
  });
  expect(noted.body).toMatchObject({ text: 'Corrected', guidedPath: ['Two'] });
  const { entry: latest } = (await record('Three')).body;
  expect(latest).toMatchObject({ text: 'Corrected', guidedPath: ['Three'] });
  expect((await change(maintainer, 'edit', first)).status).toBe(409);

  const emptied = await change(maintainer, 'edit', noted.body, { text: '' });
  await change(maintainer, 'remove', emptied.body);
  expect((await record('Four')).body).toEqual({ entry: null });
  expect(await entriesOf(maintainer)).toEqual([]);

  const { body: plain } = await write(maintainer);
  expect((await change(maintainer, 'edit', plain, { text: '' })).status).toBe(
    400,
  );
});

test("a deletion reaches a colleague's phone, and ends access to its photos", async () => {
  const { maintainer, colleague } = await newRailway();
  const photoUrls = [
    await uploadPhoto(maintainer),
    await uploadPhoto(maintainer),
  ];
  const statuses = () =>
    Promise.all(
      photoUrls.map(async (url) => (await colleague.request(url)).status),
    );
  const { body: entry } = await write(maintainer, { photoUrls });
  const { body: other } = await write(maintainer, {
    photoUrls: photoUrls.slice(1),
  });
  const { cursor } = await colleague.call(syncApi.changes);

  await change(maintainer, 'remove', entry);
  const { removed } = await colleague.call(syncApi.changes, {
    query: { cursor },
  });
  expect(removed.logbook).toEqual([entry.id]);
  expect(await statuses()).toEqual([404, 200]);

  await change(maintainer, 'edit', other, { photoUrls: photoUrls.slice(0, 1) });
  expect(await statuses()).toEqual([200, 404]);
});

test("a deleted entry's photo leaves the disk, and no unused file is served for long", async () => {
  const { server, clock } = await startTimedServer();
  const { maintainer, admin } = await newRailway({}, server);
  const [deleted, takenUp, unused, landmark] = await Promise.all(
    [1, 2, 3, 4].map(() => uploadPhoto(maintainer)),
  );
  const { body: entry } = await write(maintainer, {
    photoUrls: [deleted, takenUp, landmark],
  });
  await change(maintainer, 'remove', entry);
  await write(maintainer, { photoUrls: [takenUp] });
  await admin.call(assetAdminApi.update, {
    params: { id: 'P1' },
    body: { guidePhotos: [landmark] },
  });

  const folder = mediaDirOf(server.runtime.services.config);
  const stateOf = async (url) => {
    const { accessToken } = await clientOf(server.url).call(
      accountsApi.signIn,
      { body: { email: admin.user.email, password: PASSWORD } },
    );
    if ((await clientOf(server.url, accessToken).request(url)).ok)
      return 'served';
    return existsSync(path.join(folder, mediaIdOf(url))) ? 'hidden' : 'gone';
  };
  const states = () =>
    Promise.all([deleted, takenUp, unused, landmark].map(stateOf));

  await clock.jump((UNUSED_UPLOAD_DAYS - 1) * millisecondsInDay);
  expect(await states()).toEqual(['hidden', 'served', 'served', 'served']);
  await clock.jump(REMOVED_FILE_DAYS * millisecondsInDay);
  expect(await states()).toEqual(['gone', 'served', 'hidden', 'served']);
});
