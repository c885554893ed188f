import { gzipSync } from 'node:zlib';

import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyReply } from 'fastify';

/** Below this, packing costs more than it saves. */
export const MIN_PACKED_BYTES = 4096;
/** Larger ones are packed as any answer is, off this thread. */
const MAX_PACKED_HERE_BYTES = 128 * 1024;

const encodings = new WeakMap<object, { json: Buffer; gzip?: Buffer }>();

/** The body for an answer that many requests get. It is encoded only once. */
export function sharedBodyOf(answer: object, reply: FastifyReply): Buffer {
  const encoded = encodings.get(answer) ?? {
    json: Buffer.from(reply.serialize(answer) as string),
  };
  encodings.set(answer, encoded);
  const { json } = encoded;
  void reply.type('application/json; charset=utf-8');

  const accepted = reply.request.headers['accept-encoding'] ?? '';
  if (
    json.length < MIN_PACKED_BYTES ||
    json.length > MAX_PACKED_HERE_BYTES ||
    !negotiate(accepted, ['gzip'])
  ) {
    return json;
  }
  void reply.headers({ 'content-encoding': 'gzip', vary: 'accept-encoding' });
  return (encoded.gzip ??= gzipSync(json));
}
