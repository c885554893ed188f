import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { pino, type Logger } from 'pino';

import type { Config } from './config';
import { codeOf } from './errors';

export type { Logger };

// Errors of HTTP and database clients carry headers and bound values.
function describeError(error: unknown): object {
  if (error instanceof DrizzleQueryError) {
    return { ...describeError(error.cause), query: error.query };
  }
  if (!(error instanceof Error)) return { message: String(error) };
  return { message: error.message, code: codeOf(error), stack: error.stack };
}

/** Logs JSON lines. Of a request it shows the route, never what was sent. */
export const createLog = (config: Config): Logger =>
  pino({
    level: config.logLevel,
    serializers: {
      err: describeError,
      req: (request: FastifyRequest) => ({
        method: request.method,
        route: request.routeOptions.url,
        ip: request.ip,
      }),
    },
  });
