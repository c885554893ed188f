import {
  API_BASE,
  batchApi,
  type Endpoint,
  pathOf,
  QUEUED_CALLS,
} from '@fault-tracker/contract';

import type { Feature } from '../../core/feature';
import { route } from '../../core/http/route';

export const batchFeature: Feature = {
  routes: [
    route(batchApi.send, async ({ request, body: { writes } }) => ({
      // Each takes its own route, so it meets every check that it would alone.
      answers: await Promise.all(
        writes.map(async ({ call, params, idempotencyKey, body }) => {
          const endpoint = QUEUED_CALLS[call] as Endpoint;
          const reply = await request.server.inject({
            method: endpoint.method,
            url: API_BASE + pathOf(endpoint, params),
            headers: {
              authorization: request.headers.authorization,
              'idempotency-key': idempotencyKey,
            },
            body,
          });
          return { status: reply.statusCode, body: reply.json<unknown>() };
        }),
      ),
    })),
  ],
};
