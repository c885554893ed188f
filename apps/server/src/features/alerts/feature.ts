import { pushApi } from '@fault-tracker/contract';
import { desc } from 'drizzle-orm';

import type { Config } from '../../core/config';
import type { Feature } from '../../core/feature';
import { route } from '../../core/http/route';
import { pushTokens, users } from '../accounts/tables';
import { historyWorker } from './history';
import { alertOutbox } from './outbox';
import { readRoster } from './roster';
import { sendAlerts } from './send-alerts';
import { messages } from './tables';
import { sendTestNotification } from './test-notification';

const SYNCED_MESSAGES = 20;

export const alertsFeature = (config: Config): Feature => ({
  routes: [
    route(pushApi.status, () => ({
      gatewayConfigured: config.pushGatewayUrl !== undefined,
    })),

    route(pushApi.sendTest, async ({ scope, user }) => ({
      outcome: await sendTestNotification(scope, config, user.id),
    })),
  ],
  workers: [...alertOutbox.workers(sendAlerts), historyWorker],
  syncSources: [
    {
      tables: [users, pushTokens],
      read: async (scope) => ({
        roster: await readRoster(scope, {
          hasGateway: !!config.pushGatewayUrl,
        }),
      }),
    },
    {
      tables: [messages],
      read: async (scope) => ({
        messages: await scope
          .select(messages)
          .orderBy(desc(messages.revision))
          .limit(SYNCED_MESSAGES),
      }),
    },
  ],
});
