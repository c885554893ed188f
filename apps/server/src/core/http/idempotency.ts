import { createHash } from 'node:crypto';

import { idempotencyKeySchema } from '@fault-tracker/contract';
import { and, eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';

import { purge } from '../jobs/purge';
import { parseInput, ProblemError } from '../problem';
import type { Reader } from '../scope/reader';
import type { Scope } from '../scope/scope';
import type { Writer } from '../scope/writer';
import type { Secrets } from '../secrets';
import { idempotencyRecords as records } from '../tables';
import type { ScopedContext } from './route';
import type { Upload } from './upload';

const KEPT_DAYS = 90;

type Commit = ScopedContext<unknown>['commit'];

interface Write {
  request: FastifyRequest;
  upload: Upload | undefined;
  callerId: string;
  scope: Scope;
  secrets: Secrets;
}

function fingerprintOf({ request, upload, secrets }: Write): string {
  const { method, routeOptions, params, query } = request;
  const { sentAt: _sentAt, ...content } = {
    ...(upload ? upload.fields : (request.body as object)),
  } as Record<string, unknown>;
  const file = upload && createHash('sha256').update(upload.file).digest('hex');
  const fields = Object.entries(content).sort(([a], [b]) => (a < b ? -1 : 1));
  return secrets.sign(
    'idempotency',
    JSON.stringify([method, routeOptions.url, params, query, fields, file]),
  );
}

/** Runs a request's handler, unless its Idempotency-Key has succeeded before. */
export async function handleOnce(
  write: Write,
  handle: (commit: Commit) => unknown,
): Promise<unknown> {
  const { request, callerId, scope, secrets } = write;
  const transact: Commit = (work) => scope.write(work, 'urgent');
  const header = request.headers['idempotency-key'];
  if (header === undefined || ['GET', 'HEAD'].includes(request.method)) {
    return handle(transact);
  }
  const key = parseInput(idempotencyKeySchema, header, 'Idempotency-Key');
  const fingerprint = fingerprintOf(write);
  const thisRecord = and(eq(records.callerId, callerId), eq(records.key, key));
  const seal = (answer: unknown) => secrets.encrypt(JSON.stringify({ answer }));

  async function recall(reader: Reader) {
    const record = await reader.find(records, thisRecord);
    if (!record) return undefined;
    if (record.fingerprint !== fingerprint) {
      throw new ProblemError(
        'idempotency_key_reused',
        'This Idempotency-Key was used for a different write',
      );
    }
    return JSON.parse(secrets.decrypt(record.answer)) as { answer: unknown };
  }

  const remember = (tx: Writer, answer: unknown) =>
    tx.insertMany(
      records,
      [{ callerId, key, fingerprint, answer: seal(answer), createdAt: tx.now }],
      { onConflict: 'skip' },
    );

  const earlier = await recall(scope);
  if (earlier) return earlier.answer;

  let committed = false;
  const answer = await handle((work) =>
    transact(async (tx) => {
      if (committed) throw new Error('A request commits only once');
      committed = true;
      // A twin of this request may have committed while it waited for the lock.
      const twin = await recall(tx);
      if (twin) return twin.answer;
      const result = await work(tx);
      await remember(tx, result);
      return result;
    }),
  );
  // A handler that needs many transactions, such as an import, has no commit.
  if (!committed) await scope.write((tx) => remember(tx, answer));
  return answer;
}

export const forgetOldKeys = purge(
  'forget-idempotency-keys',
  records,
  records.createdAt,
  KEPT_DAYS,
);
