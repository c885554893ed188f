import { workOrdersApi } from '@fault-tracker/contract';

import type { Feature } from '../../core/feature';
import { route } from '../../core/http/route';
import { worker } from '../../core/jobs/worker';
import { attemptWorkOrder } from './attempt';
import { afterFirstAttempt } from './first-attempt';
import { sendOrderJob } from './send-order-job';
import { decideWorkOrder, retryAllWorkOrders, retryWorkOrder } from './retry';
import { settingsRoutes } from './settings-routes';

export const workOrdersFeature: Feature = {
  routes: [
    route(
      workOrdersApi.retry,
      async ({ commit, scope, user, params, body }) => {
        const retry = { actorId: user.id, times: body ?? {} };
        const alarm = await commit((tx) =>
          retryWorkOrder(tx, params.id, retry),
        );
        return afterFirstAttempt(scope, alarm);
      },
    ),

    route(
      workOrdersApi.decide,
      async ({ commit, scope, user, params, body }) => {
        const retry = { actorId: user.id, times: body };
        const alarm = await commit((tx) =>
          decideWorkOrder(tx, params.id, body.workOrderId, retry),
        );
        return afterFirstAttempt(scope, alarm);
      },
    ),

    route(workOrdersApi.retryAll, ({ commit, user, body }) =>
      commit(async (tx) => {
        const retry = { actorId: user.id, times: body ?? {} };
        return { retried: await retryAllWorkOrders(tx, retry) };
      }),
    ),

    ...settingsRoutes,
  ],
  workers: [
    worker(sendOrderJob, (context, [id]) => attemptWorkOrder(context, id), {
      concurrency: 8,
    }),
  ],
};
