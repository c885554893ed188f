import { pushApi } from '@fault-tracker/contract';
import { arrayContains, desc } from 'drizzle-orm';

import type { Config } from '../../core/config';
import type { Feature } from '../../core/feature';
import { route } from '../../core/http/route';
import { pushTokens, sessions, users } from '../accounts/tables';
import { historyWorker } from './history';
import { readRoster } from './roster';
import { timerWorkers } from './run-timers';
import { pushWorker } from './send-alerts';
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
  workers: [pushWorker, historyWorker, ...timerWorkers(config)],
  syncSources: [
    {
      audience: 'organisation',
      tables: [users, sessions, pushTokens],
      read: async (scope) => ({
        roster: await readRoster(scope, {
          hasGateway: !!config.pushGatewayUrl,
        }),
      }),
    },
    {
      audience: 'user',
      tables: [messages],
      read: async (scope, _since, userId) => ({
        messages: await scope
          .select(messages, arrayContains(messages.userIds, [userId]))
          .orderBy(desc(messages.revision))
          .limit(SYNCED_MESSAGES),
      }),
    },
  ],
});
