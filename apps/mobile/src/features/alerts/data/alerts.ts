import { pushApi, testNotificationText } from '@fault-tracker/contract';
import { ok } from 'neverthrow';
import { createStore } from 'zustand/vanilla';

import type { Core } from '@/core/create-core';
import type { Foreground } from '@/core/ports/types';

import type { Alerts, AlertsState, TestResult } from '../domain/alerts';
import type {
  Announcement,
  Notifier,
  PushChannel,
} from '../domain/push-channel';
import { createRegistration } from './registration';
import { createSeenLedger } from './seen-ledger';
import { watchReplica } from './watch-replica';

export interface AlertPorts {
  push: PushChannel;
  notifier: Notifier;
}

export function createAlerts(
  core: Core,
  { push, notifier, foreground }: AlertPorts & { foreground: Foreground },
): Alerts {
  const { api, session, sync, userStore } = core;
  const { platform, openSettings } = notifier;
  const store = createStore<AlertsState>(() => ({
    permission: null,
    tap: null,
    unshown: null,
  }));
  const isNewNotice = createSeenLedger(userStore, 'notices');
  const isNewTap = createSeenLedger(userStore, 'taps');
  const registration = createRegistration(core, push, platform);

  async function refresh({ ask = false } = {}) {
    let permission = await notifier.permission();
    if (ask && permission === 'undetermined') {
      permission = await notifier.requestPermission();
    }
    store.setState({ permission });
    if (permission === 'granted') await registration.ensure();
  }

  async function announce(announcement: Announcement) {
    const { text, ...message } = announcement;
    if (!(await isNewNotice(message.alarmId, message.notice))) return;
    const showInApp = () => store.setState({ unshown: announcement });
    if ((await notifier.permission()) !== 'granted') return showInApp();
    await notifier.show(text, message).catch(showInApp);
  }

  function showTest(ifShown: TestResult): Promise<TestResult> {
    const language = sync.view.getState().user?.language ?? 'en';
    return notifier.show(testNotificationText(language)).then(
      () => ifShown,
      () => 'not_allowed',
    );
  }

  // Not tied to a sign-in: the tap may be what leads to one.
  push.onOpen((tap) => store.setState({ tap }));

  session.whileSignedIn(() => {
    // A browser lets a page ask only after a click.
    void refresh({ ask: platform !== null });
    const stops = [
      push.onMessage((announcement) => {
        void announce(announcement);
        void sync.syncNow();
      }),
      watchReplica(
        sync,
        platform ? foreground : undefined,
        (announcement) => void announce(announcement),
      ),
      foreground.onChange((isActive) => isActive && void refresh()),
      sync.view.subscribe((now, before) => {
        if (before.connection === 'offline' && now.connection === 'online') {
          void refresh();
        }
      }),
    ];
    return () => {
      for (const stop of stops) stop();
      registration.forget();
      const { status } = session.store.getState().session;
      if (status === 'signedOut') notifier.dismissAll();
      store.setState({ unshown: null });
    };
  });

  return {
    store,
    platform,
    openSettings,
    requestPermission: () => refresh({ ask: true }),

    async takeTap() {
      const { tap } = store.getState();
      store.setState({ tap: null });
      if (!tap || !(await isNewTap(tap.tapId, 1))) return null;
      void isNewNotice(tap.alarmId, tap.notice);
      return tap.alarmId;
    },

    takeUnshown() {
      const { unshown } = store.getState();
      store.setState({ unshown: null });
      return unshown;
    },

    hasGateway: async () =>
      (await api.call(pushApi.status, {})).map(
        ({ gatewayConfigured }) => gatewayConfigured,
      ),

    async sendTest() {
      await refresh({ ask: true });
      if (store.getState().permission !== 'granted') return ok('not_allowed');
      if (!platform) return ok(await showTest('browser'));
      return (await api.call(pushApi.sendTest, {})).asyncMap<TestResult>(
        async ({ outcome }) =>
          outcome === 'no_gateway' ? showTest(outcome) : outcome,
      );
    },
  };
}
