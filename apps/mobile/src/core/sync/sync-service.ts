import type { Alarm } from '@fault-tracker/contract';

import { fail, type Outcome } from '../failures';
import type { Api } from '../http';
import type { AccountData } from '../session/session-service';
import { AccountSync, type SyncParts } from './account-sync';
import type { Command } from './queue/commands';
import type { Remedy } from './queue/remedies';
import {
  createViewStore,
  signedOutView,
  type ViewStore,
} from './view/view-store';

/**
 * Stores a command, to be sent when it can be. Resolves with the write's id,
 * which is also the id of any record it makes. A repeat of an `id` is ignored.
 */
export type Enqueue = (
  command: Command,
  options?: {
    id?: string;
    /** The id of a refused write that this one is made from. */
    replaces?: string;
  },
) => Outcome<string>;

export interface SyncService {
  /** The replica with the queue laid over it, and the state of the sync. */
  view: ViewStore;
  syncNow(): Outcome<void>;
  /** Resolves once every write that can go now has been tried. */
  sendQueue(): Promise<void>;
  /** Brings an alarm into the replica, so that it can be shown and acted on. */
  fetchAlarm(id: string): Outcome<Alarm>;
  /** Sends a waiting write now, or applies a refused one's remedy: the first, unless told. */
  retry(writeId: string, remedy?: Remedy['kind']): Outcome<void>;
  /** Sends a refused fault report again, for another asset. */
  moveReport(writeId: string, assetId: string): Outcome<void>;
  discard(writeId: string): Outcome<void>;
}

/** One face for the sync of whoever is signed in. */
export function createSyncService(parts: SyncParts) {
  const view = createViewStore();
  let current: AccountSync | undefined;

  const signedIn = <Value>(
    work: (account: AccountSync) => Outcome<Value>,
  ): Outcome<Value> =>
    current ? work(current) : Promise.resolve(fail('sessionEnded'));

  const sync: SyncService = {
    view,
    syncNow: () => signedIn((account) => account.syncNow()),
    sendQueue: async () => current?.sendQueue(),
    fetchAlarm: (id) => signedIn((account) => account.fetchAlarm(id)),
    retry: (id, remedy) => signedIn((account) => account.retry(id, remedy)),
    moveReport: (id, assetId) =>
      signedIn((account) => account.moveReport(id, assetId)),
    discard: (id) => signedIn((account) => account.discard(id)),
  };

  const api: Api = {
    call: (...call) => signedIn((account) => account.link.read(...call)),
  };

  const enqueue: Enqueue = (
    command,
    { id = parts.ports.newId(), replaces } = {},
  ) => signedIn((account) => account.enqueue(command, id, replaces));

  const accountData: AccountData = {
    async open(user) {
      const account = new AccountSync(user, parts, view);
      const opened = await account.open();
      if (opened.isOk()) current = account;
      return opened;
    },
    async close(options) {
      const closing = current?.close(options);
      current = undefined;
      view.setState(signedOutView());
      await closing;
    },
  };

  return { sync, api, enqueue, accountData };
}
