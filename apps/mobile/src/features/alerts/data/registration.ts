import { pushApi } from '@fault-tracker/contract';

import type { Core } from '@/core/create-core';

import type { Registration } from '../domain/alerts';
import type { SoundSettings, PushChannel } from '../domain/push-channel';

/** Gives the server this phone's token, unless it has it for this sign-in. */
export function createRegistration(
  { api, sync }: Pick<Core, 'api' | 'sync'>,
  push: PushChannel,
) {
  let lastSent: string | undefined;

  return {
    forget: () => (lastSent = undefined),
    async ensure(
      platform: 'ios' | 'android',
      { bypass }: SoundSettings,
    ): Promise<Registration> {
      const token = await push.register().catch(() => undefined);
      if (!token) return 'no_token';
      const allowsCriticalAlerts = platform === 'ios' && bypass === 'on';
      const body = { token, platform, allowsCriticalAlerts };
      const isStored = sync.view.getState().user?.pushTokens.includes(token);
      if (isStored && lastSent === JSON.stringify(body)) return 'registered';

      const result = await api.call(pushApi.registerToken, { body });
      if (result.isOk()) lastSent = JSON.stringify(body);
      return result.isOk() || isStored ? 'registered' : 'not_sent';
    },
  };
}
