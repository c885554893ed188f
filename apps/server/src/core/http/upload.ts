import { finished } from 'node:stream';

import type { FastifyReply, FastifyRequest } from 'fastify';

import { hasCode } from '../errors';
import { invalidField, ProblemError } from '../problem';

export interface Upload {
  file: Buffer;
  /** As the client claims them: never use them in a path, or trust them. */
  filename: string;
  mimeType: string;
  /** The form's other fields, as text. */
  fields: Record<string, string>;
}

const FORM_LIMITS = { files: 1, fields: 20, fieldSize: 64 * 1024 };
const FORM_OVERHEAD_BYTES = FORM_LIMITS.fields * FORM_LIMITS.fieldSize;

/** Uploads are held in memory until they are answered, and briefly twice. */
export const MAX_HELD_BYTES = 200 * 1024 * 1024;
let heldBytes = 0;

function holdUntilAnswered(reply: FastifyReply, bytes: number) {
  if (heldBytes + bytes > MAX_HELD_BYTES) {
    throw new ProblemError(
      'rate_limited',
      'The server is receiving other files. Try again in a minute.',
    );
  }
  heldBytes += bytes;
  finished(reply.raw, () => (heldBytes -= bytes));
}

const tooLarge = (field: string, bytes: number) =>
  new ProblemError('too_large', `${field}: Larger than ${bytes} bytes`);

async function readParts(request: FastifyRequest, maxBytes: number) {
  const fields = new Map<string, string>();
  let upload: Omit<Upload, 'fields'> | undefined;
  const limits = { ...FORM_LIMITS, fileSize: maxBytes };
  for await (const part of request.parts({ limits })) {
    if (part.type === 'file') {
      const file = await part.toBuffer();
      if (part.fieldname !== 'file') continue;
      upload = { file, filename: part.filename, mimeType: part.mimetype };
    } else if (part.valueTruncated) {
      throw tooLarge(part.fieldname, FORM_LIMITS.fieldSize);
    } else {
      const { fieldname, value } = part;
      fields.set(
        fieldname,
        typeof value === 'string' ? value : JSON.stringify(value),
      );
    }
  }
  if (!upload) throw invalidField('file', 'The form has no such file');
  return { ...upload, fields: Object.fromEntries(fields) };
}

export async function readUpload(
  reply: FastifyReply,
  maxBytes: number,
): Promise<Upload> {
  const { request } = reply;
  if (!request.isMultipart()) {
    throw invalidField('file', 'Send it as multipart/form-data');
  }
  const bytes = Number(request.headers['content-length'] ?? maxBytes);
  if (bytes > maxBytes + FORM_OVERHEAD_BYTES) throw tooLarge('file', maxBytes);
  holdUntilAnswered(reply, bytes);
  try {
    return await readParts(request, maxBytes);
  } catch (error) {
    if (error instanceof ProblemError) throw error;
    if (hasCode(error, 'FST_REQ_FILE_TOO_LARGE'))
      throw tooLarge('file', maxBytes);
    throw invalidField(
      'body',
      `Not a readable form (${(error as Error).message})`,
    );
  }
}
