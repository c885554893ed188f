import { STATUS_CODES } from 'node:http';

import {
  PROBLEM_CONTENT_TYPE,
  PROBLEM_STATUS,
  type Problem,
  type ProblemCode,
} from '@fault-tracker/contract';
import { TimeoutError } from 'es-toolkit';
import type { FastifyReply, FastifyRequest } from 'fastify';

import { codeOf, hasCode } from '../errors';
import { ProblemError } from '../problem';

const CODE_BY_STATUS: Record<number, ProblemCode> = {
  403: 'forbidden',
  404: 'not_found',
  413: 'too_large',
  415: 'unsupported_media_type',
  416: 'range_not_satisfiable',
  429: 'rate_limited',
};

/** System and SQLSTATE codes of a database that is away or restarting. */
const DATABASE_AWAY = /^(ECONNREFUSED|ECONNRESET|EPIPE|08...|57P0.|53300)$/;
const DISK_FULL = '53100';

export function toProblemError(
  error: Error & { statusCode?: number },
): ProblemError {
  if (error instanceof ProblemError) return error;
  const status = error.statusCode ?? 500;
  if (status >= 400 && status < 500) {
    const code = CODE_BY_STATUS[status] ?? 'invalid_request';
    return new ProblemError(code, error.message);
  }
  if (hasCode(error, DISK_FULL)) {
    return new ProblemError('unavailable', "The database's disk is full");
  }
  return error instanceof TimeoutError ||
    DATABASE_AWAY.test(codeOf(error) ?? '')
    ? new ProblemError('unavailable', 'The database is away; try again shortly')
    : new ProblemError('internal_error', 'The server failed; its log says why');
}

export function sendProblem(
  error: Error,
  request: FastifyRequest,
  reply: FastifyReply,
) {
  const { code, message, extras } = toProblemError(error);
  const status = PROBLEM_STATUS[code];
  if (status >= 500)
    request.log.error({ err: error, req: request }, 'Request failed');
  if (status === 401) reply.header('www-authenticate', 'Bearer');
  const title = STATUS_CODES[status] ?? code;
  const problem: Problem = { status, title, code, detail: message, ...extras };
  void reply
    .code(status)
    .type(PROBLEM_CONTENT_TYPE)
    .send(JSON.stringify(problem));
}
