import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyReply } from 'fastify';

/** Below this, packing costs more than it saves. */
export const MIN_PACKED_BYTES = 4096;

/** As @fastify/compress has it. The default, 11, takes seconds for a page. */
const BROTLI_OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 4 } };

const PACKERS = {
  br: (json: Buffer) => promisify(brotliCompress)(json, BROTLI_OPTIONS),
  gzip: (json: Buffer) => promisify(gzip)(json),
};
type Encoding = keyof typeof PACKERS;
export const ENCODINGS = Object.keys(PACKERS) as Encoding[];

type Bodies = { json: Buffer } & Partial<Record<Encoding, Promise<Buffer>>>;
const bodiesOf = new WeakMap<object, Bodies>();

/** The body for an answer that many requests get. It is encoded only once. */
export async function sharedBodyOf(answer: object, reply: FastifyReply) {
  const bodies = bodiesOf.get(answer) ?? {
    json: Buffer.from(reply.serialize(answer) as string),
  };
  bodiesOf.set(answer, bodies);
  const { json } = bodies;
  void reply.type('application/json; charset=utf-8');

  const accepted = reply.request.headers['accept-encoding'] ?? '';
  const encoding =
    json.length >= MIN_PACKED_BYTES && negotiate(accepted, ENCODINGS);
  if (!encoding) return json;
  const body = await (bodies[encoding] ??= PACKERS[encoding](json));
  void reply.headers({ 'content-encoding': encoding, vary: 'accept-encoding' });
  return body;
}
