import { existsSync } from 'node:fs';
import path from 'node:path';

import { documentsApi, mediaIdOf } from '@fault-tracker/contract';
import {
  adminGuidesApi,
  documentAdminApi,
} from '@fault-tracker/contract/admin';
import { expect, test } from 'vitest';

import { mediaDirOf } from '../../src/core/config';
import { phoneOf } from '../admin/phone';
import { formOf, newOrganisation } from '../support';

const PDF = '%PDF-1.7\n%%EOF';
const details = { title: 'Manual', assetType: 'points', language: 'en' };

const upload = (admin, content) =>
  admin.send(documentAdminApi.upload, {
    query: details,
    form: formOf(content, {}, 'manual.pdf'),
  });

const link = (admin, fields) =>
  admin.send(documentAdminApi.link, {
    body: {
      ...details,
      kind: 'pdf',
      url: 'https://example.test/manual.pdf',
      ...fields,
    },
  });

test.each([
  [PDF, 'pdf', 'application/pdf'],
  ['\0\0\0\x18ftypisom\0\0\0\0', 'video', 'video/mp4'],
  ['\0\0\0\x14ftypqt  \0\0\0\0', 'video', 'video/quicktime'],
])(
  'an upload is typed by its content: %#',
  async (content, kind, contentType) => {
    const { admin, maintainer } = await newOrganisation();
    const { body } = await upload(admin, content);
    const download = await maintainer.request(body.url);
    expect(body.kind).toBe(kind);
    expect(download.headers.get('content-type')).toBe(contentType);
    expect(await download.text()).toBe(content);
  },
);

test('other content is refused, whatever the file is called', async () => {
  const { admin } = await newOrganisation();
  for (const content of ['', '<html>%PDF-1.7', '\0\0\0\x18ftypheic\0\0\0\0']) {
    expect((await upload(admin, content)).status).toBe(400);
  }
});

test('a link must be http or https', async () => {
  const { admin } = await newOrganisation();
  for (const url of [
    'javascript:alert(1)',
    'data:text/html,x',
    'ftp://example.test/a',
    '/api/media/x',
    'manual',
  ]) {
    expect((await link(admin, { url })).body.detail).toContain('url');
  }
  const { body } = await link(admin, {
    url: ' HTTPS://example.test/a manual.pdf ',
  });
  expect(body.url).toBe('https://example.test/a%20manual.pdf');
});

test("the list has the reader's language first, by asset type and in pages", async () => {
  const { admin, addUser } = await newOrganisation();
  for (const language of ['fr', 'en', 'de']) await link(admin, { language });
  await link(admin, { assetType: 'signal' });
  const reader = await addUser({ language: 'de-CH' });
  const list = (query) =>
    reader.call(documentsApi.list, {
      query: { assetType: 'points', ...query },
    });

  const first = await list({ limit: 2 });
  const rest = await list({ cursor: first.nextCursor });
  expect(
    [...first.items, ...rest.items].map(({ language }) => language),
  ).toEqual(['de', 'en', 'fr']);
  expect(rest.nextCursor).toBeNull();
});

test('adding, changing and removing reach phones; the file goes too', async () => {
  const { admin, maintainer, server } = await newOrganisation();
  const phone = await phoneOf(maintainer);
  const { body: added } = await upload(admin, PDF);
  const params = { id: added.id };
  const file = path.join(
    mediaDirOf(server.runtime.services.config),
    mediaIdOf(added.url),
  );
  expect((await phone()).documents).toEqual([added]);

  await admin.call(documentAdminApi.update, {
    params,
    body: { ...details, title: 'Handbook' },
  });
  expect((await phone()).documents).toEqual([{ ...added, title: 'Handbook' }]);

  const stranger = (await newOrganisation()).admin;
  expect(
    (await stranger.send(documentAdminApi.remove, { params })).status,
  ).toBe(404);
  expect(existsSync(file)).toBe(true);
  await admin.call(documentAdminApi.remove, { params });
  expect((await phone()).documents).toEqual([]);
  expect(existsSync(file)).toBe(false);
});

test("a save from an older page does not undo a colleague's", async () => {
  const { admin } = await newOrganisation();
  const { body: expected } = await upload(admin, PDF);
  const save = (changes) =>
    admin.send(documentAdminApi.update, {
      params: { id: expected.id },
      body: { ...details, ...changes, expected },
    });
  expect((await save({ title: 'Handbook' })).body).toEqual({
    ...expected,
    title: 'Handbook',
  });
  expect((await save({ assetType: 'power' })).body).toMatchObject({
    status: 409,
    current: { title: 'Handbook' },
  });
});

test('a removed video stays for the guide that shows it', async () => {
  const { admin } = await newOrganisation();
  const { id, url } = (await upload(admin, '\0\0\0\x18ftypisom')).body;
  const step = {
    id: 'watch',
    question: 'Done?',
    mediaUrl: url,
    mediaKind: 'video',
    answers: [{ label: 'No' }],
  };
  const guide = {
    faultCode: 'PTS',
    firstNodeId: step.id,
    nodes: [step],
    actions: [],
  };
  await admin.call(adminGuidesApi.save, { body: { guide } });
  await admin.call(documentAdminApi.remove, { params: { id } });
  expect((await admin.request(url)).status).toBe(200);
});
