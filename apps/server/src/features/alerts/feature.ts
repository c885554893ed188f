import { pushApi } from '@fault-tracker/contract';

import type { Feature } from '../../core/feature';
import { route } from '../../core/http/route';
import { historyWorker } from './history';
import { alertOutbox } from './outbox';
import { sendAlerts } from './send-alerts';
import { sendTestNotification } from './test-notification';

export const alertsFeature: Feature = {
  routes: [
    route(pushApi.status, ({ config }) => ({
      gatewayConfigured: config.pushGatewayUrl !== undefined,
    })),

    route(pushApi.sendTest, async ({ scope, config, user }) => ({
      outcome: await sendTestNotification(scope, config, user.id),
    })),
  ],
  workers: [...alertOutbox.workers(sendAlerts), historyWorker],
};
