import { randomUUID } from 'node:crypto';

import { batchApi, logbookApi } from '@fault-tracker/contract';
import { expect, test } from 'vitest';

import { newRailway } from '../support/railway';

const writeOf = (call, body, params?) => ({
  call,
  params,
  body,
  idempotencyKey: randomUUID(),
});
const entry = { assetId: 'P1', text: 'Rod adjusted' };
const acknowledge = ({ id, updatedAt }) =>
  writeOf('POST /alarms/:id/acknowledge', { updatedAt }, { id });

test('each write meets the checks that it would alone', async () => {
  const [ours, theirs] = [await newRailway(), await newRailway()];
  const { id, updatedAt } = await ours.raise();
  const assigneeId = ours.colleague.id;
  const writes = [
    acknowledge({ id, updatedAt }),
    acknowledge(await theirs.raise()),
    acknowledge({ id: '../../auth/sign-in', updatedAt }),
    writeOf('POST /alarms/:id/assign', { updatedAt, assigneeId }, { id }),
    writeOf('POST /logbook', { ...entry, text: '' }),
  ];

  const { answers } = await ours.maintainer.call(batchApi.send, {
    body: { writes },
  });
  expect(answers).toMatchObject([
    { status: 200, body: { id, assigneeId: ours.maintainer.id } },
    { status: 404, body: { code: 'not_found' } },
    { status: 400, body: { detail: expect.stringMatching(/^id: /) } },
    { status: 403, body: { code: 'forbidden' } },
    { status: 400, body: { detail: expect.stringMatching(/^text: /) } },
  ]);
});

test('a key holds across a batch and a single call', async () => {
  const { maintainer } = await newRailway();
  const write = writeOf('POST /logbook', entry);
  const { answers } = await maintainer.call(batchApi.send, {
    body: { writes: [write, write] },
  });
  const alone = await maintainer.call(logbookApi.create, {
    body: entry,
    key: write.idempotencyKey,
  });

  expect(answers.map(({ body }) => body)).toEqual([alone, alone]);
  expect((await maintainer.call(logbookApi.list)).items).toEqual([alone]);
});

test.each([
  ['writes.1.call', [writeOf('POST /auth/sign-in', {})]],
  ['writes.1.call', [writeOf('POST /batch', { writes: [] })]],
  ['writes', Array(10).fill(writeOf('POST /logbook', entry))],
])('a batch with a wrong %s is refused whole', async (field, more) => {
  const { maintainer } = await newRailway();
  const writes = [writeOf('POST /logbook', entry), ...more];
  const { status, body } = await maintainer.send(batchApi.send, {
    body: { writes },
  });

  expect([status, body.detail.split(':')[0]]).toEqual([400, field]);
  expect((await maintainer.call(logbookApi.list)).items).toEqual([]);
});
