import {
  API_VERSION,
  API_VERSION_HEADER,
  OLDEST_APP_API_VERSION,
} from '@fault-tracker/contract';
import type { FastifyInstance } from 'fastify';

import { ProblemError } from '../problem';

/** Names our version in each reply, and refuses a caller that names too old a one. */
export function checkApiVersions(app: FastifyInstance) {
  app.addHook('onRequest', async (request, reply) => {
    void reply.header(API_VERSION_HEADER, API_VERSION);
    if (Number(request.headers[API_VERSION_HEADER]) < OLDEST_APP_API_VERSION) {
      throw new ProblemError(
        'app_outdated',
        `Update the app: this server needs API version ${OLDEST_APP_API_VERSION} or later`,
      );
    }
  });
}
