import { pushApi } from '@fault-tracker/contract';

import type { Core } from '@/core/create-core';

import type { Notifier, PushChannel } from '../domain/push-channel';

/** Gives the server this phone's token, unless it has it for this sign-in. */
export function createRegistration(
  { api, sync }: Pick<Core, 'api' | 'sync'>,
  push: PushChannel,
  platform: Notifier['platform'],
) {
  let registered: string | undefined;

  return {
    forget: () => (registered = undefined),
    async ensure() {
      if (!platform) return;
      // No signal, or a build without push credentials: a later try may work.
      const token = await push.register().catch(() => undefined);
      const stored = sync.view.getState().user?.pushTokens ?? [];
      if (!token || (token === registered && stored.includes(token))) return;
      const body = { token, platform };
      const result = await api.call(pushApi.registerToken, { body });
      if (result.isOk()) registered = token;
    },
  };
}
