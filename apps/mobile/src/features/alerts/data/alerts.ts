import {
  pushApi,
  pushKeyOf,
  pushMessageSchema,
  testNotificationText,
} from '@fault-tracker/contract';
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
import { createPushTest } from './push-test';
import { createRegistration } from './registration';
import { createSeenStore } from './seen-store';
import { watchReplica } from './watch-replica';

export interface AlertPorts {
  push: PushChannel;
  notifier: Notifier;
}

const UNKNOWN = { soundSettings: null, registration: null, lastTest: null };

export function createAlerts(
  core: Core,
  { push, notifier, foreground }: AlertPorts & { foreground: Foreground },
): Alerts {
  const { api, session, sync, userStore } = core;
  const { platform, openSettings } = notifier;
  const store = createStore<AlertsState>(() => ({
    permission: null,
    ...UNKNOWN,
    tap: null,
    unshown: [],
  }));
  const { isNew: isNewNotice, keepNew } = createSeenStore(userStore, 'notices');
  const { isNew: isNewTap } = createSeenStore(userStore, 'taps');
  const registration = createRegistration(core, push);
  const pushTest = createPushTest(core, push, store);

  async function refresh({ ask = false } = {}) {
    const account = session.account();
    let permission = await notifier.permission();
    // An iPhone that allows alerts may not have been asked about critical ones.
    const mayAsk =
      permission === 'undetermined' ||
      (permission === 'granted' && platform === 'ios');
    if (ask && mayAsk) permission = await notifier.requestPermission();
    if (permission !== 'granted' || !platform) {
      return store.setState({ permission, soundSettings: null });
    }
    const soundSettings = await notifier.soundSettings();
    store.setState({ permission, soundSettings });
    await pushTest.lookOnScreen();
    const outcome = await registration.ensure(platform, soundSettings);
    if (session.account() === account)
      store.setState({ registration: outcome });
  }

  const showInApp = (announcement: Announcement) =>
    store.setState(({ unshown }) => ({ unshown: [...unshown, announcement] }));

  async function announce(announcement: Announcement) {
    const { text, notice, isHandover } = announcement;
    if (isHandover) showInApp(announcement);
    if (!(await isNewNotice(pushKeyOf(announcement), notice))) return;
    const fallBack = () => isHandover || showInApp(announcement);
    if ((await notifier.permission()) !== 'granted') return void fallBack();
    await notifier
      .show(text, pushMessageSchema.parse(announcement))
      .catch(fallBack);
  }

  function showTest(ifShown: TestResult): Promise<TestResult> {
    const language = sync.view.getState().user?.language ?? 'en';
    return notifier.show(testNotificationText(language)).then(
      () => ifShown,
      () => 'not_allowed',
    );
  }

  // Not tied to a sign-in: the tap may be what leads to one.
  let tappedKey: string | undefined;
  push.onOpen((tap) => {
    tappedKey = pushKeyOf(tap);
    store.setState({ tap });
  });

  session.whileSignedIn(() => {
    // A browser lets a page ask only after a click.
    void refresh({ ask: platform !== null });
    const stops = [
      pushTest.watch(),
      push.onMessage((announcement) => {
        void announce(announcement);
        void sync.syncNow();
      }),
      watchReplica(core, {
        foreground: platform ? foreground : undefined,
        onNews: (announcement) => void announce(announcement),
        onMissed: (missed) => showInApp({ ...missed, isMissed: true }),
        keepUnseen: (news) =>
          keepNew(news, (one) => [pushKeyOf(one), one.notice]),
        tappedKey: () => tappedKey,
      }),
      foreground.onChange((isActive) => {
        if (isActive) void refresh();
        else tappedKey = undefined;
      }),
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
      store.setState({ ...UNKNOWN, unshown: [] });
    };
  });

  return {
    store,
    platform,
    openSettings,
    setUp: () => refresh({ ask: true }),

    async takeTap() {
      const { tap } = store.getState();
      store.setState({ tap: null });
      if (!tap || !(await isNewTap(tap.tapId, 1))) return null;
      void isNewNotice(pushKeyOf(tap), tap.notice);
      return tap.alarmId ?? null;
    },

    takeUnshown() {
      const { unshown } = store.getState();
      store.setState({ unshown: [] });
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
      return (await pushTest.send()).asyncMap<TestResult>(async (outcome) =>
        outcome === 'no_gateway' ? showTest(outcome) : outcome,
      );
    },
  };
}
