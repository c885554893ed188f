import {
  testNotificationText,
  type TestOutcome,
} from '@fault-tracker/contract';
import { eq } from 'drizzle-orm';

import type { Config } from '../../core/config';
import type { Scope } from '../../core/scope/scope';
import { pushTokens } from '../accounts/tables';
import { pushGatewayOf } from './push-gateway';
import { readPhones } from './queries';
import { dropDeadTokens } from './settle';

/** Takes the same way to the phone as a critical alarm, once and at once. */
export async function sendTestNotification(
  scope: Scope,
  config: Config,
  userId: string,
): Promise<TestOutcome> {
  const gateway = pushGatewayOf(config);
  if (!gateway) return 'no_gateway';
  const phones = await readPhones(scope, eq(pushTokens.userId, userId));
  const deliveries = await gateway.send(
    phones.map(({ token, platform, allowsCriticalAlerts, language }) => ({
      ...testNotificationText(language),
      platform,
      allowsCriticalAlerts,
      tokens: [token],
      message: null,
    })),
  );
  await scope.write((tx) => dropDeadTokens(tx, deliveries));

  if (deliveries.some(({ outcome }) => outcome === 'accepted')) return 'sent';
  return deliveries.every(({ outcome }) => outcome === 'dead')
    ? 'no_phone'
    : 'gateway_failed';
}
