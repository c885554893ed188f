import { pushApi } from '@fault-tracker/contract';
import * as z from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import type { Core } from '@/core/create-core';

import type { AlertsState, LastTest } from '../domain/alerts';
import type { PushChannel } from '../domain/push-channel';

const KEY = 'last';

/** Has the server push a test, and remembers whether it reached this phone. */
export function createPushTest(
  { api, clock, userStore }: Pick<Core, 'api' | 'clock' | 'userStore'>,
  push: PushChannel,
  store: StoreApi<AlertsState>,
) {
  const stored = userStore.collection({
    name: 'push-test',
    version: 1,
    schema: z.object({ at: z.number(), hasArrived: z.boolean() }).nullable(),
  });

  async function remember(lastTest: LastTest | null) {
    store.setState({ lastTest });
    await stored.write(KEY, lastTest);
  }
  const noteArrival = () => remember({ at: clock.now(), hasArrived: true });

  return {
    /** Follows the signed-in user's tests until the returned function is called. */
    watch() {
      void stored
        .read(KEY)
        .then((saved = null) =>
          store.setState(({ lastTest }) => ({ lastTest: lastTest ?? saved })),
        );
      return push.onTest(() => void noteArrival());
    },

    /** The system shows a test that comes while the app is closed, and tells nobody. */
    async lookOnScreen() {
      const isAwaited = (await stored.read(KEY))?.hasArrived === false;
      if (isAwaited && (await push.isTestShown())) await noteArrival();
    },

    async send() {
      const before = store.getState().lastTest;
      await push.dismissTest();
      // The push can overtake the server's answer.
      const awaited = { at: clock.now(), hasArrived: false };
      await remember(awaited);
      const result = await api.call(pushApi.sendTest, {});
      const wasTried = result.isOk() && result.value.outcome !== 'no_gateway';
      if (!wasTried && store.getState().lastTest === awaited) {
        await remember(before);
      }
      return result.map(({ outcome }) => outcome);
    },
  };
}
