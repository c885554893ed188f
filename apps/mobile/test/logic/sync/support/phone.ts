import { expect, onTestFinished } from 'vitest';

import { createCore } from '@/core/create-core';
import { DEFAULT_TIMING } from '@/core/timing';

import { PASSWORD } from '../../../../../server/test/support/organisation';
import { emptyDisk, memoryPorts } from '../../../support/memory-ports';
import { createNetwork, fates } from './network';

export { newRailway } from '../../../../../server/test/support/railway';

const QUICK = {
  ...DEFAULT_TIMING,
  request: 200,
  firstRetry: 10,
  longestRetry: 50,
  probe: 30,
  poll: 100,
  pullGap: 10,
  progressGap: 10,
  cacheSave: 20,
};

const never = () => new Promise(() => undefined);

/** Once the app is killed, none of its calls has an effect or an answer. */
function mortal(port, life) {
  const guard =
    (call) =>
    async (...args) => {
      if (life.isOver) return never();
      const result = call(...args);
      await result.catch(() => undefined);
      return life.isOver ? never() : result;
    };
  return Object.fromEntries(
    Object.entries(port).map(([name, call]) => [name, guard(call)]),
  );
}

/**
 * The app's real core on a phone that can lose its signal, have its clock
 * changed, and be killed. `adjust` may replace ports at every start, and
 * `extend` add services to the core.
 */
export function createPhone(
  serverUrl,
  {
    disk = emptyDisk(),
    timing = {},
    adjust = () => ({}),
    extend = () => ({}),
  } = {},
) {
  const network = createNetwork();
  let life, running;

  const phone = {
    disk,
    network,
    /** Added to the real time, for the wall clock and the monotonic one. */
    skew: { wall: 0, monotonic: 0 },
    ports: undefined,
    core: undefined,

    get view() {
      return phone.core.sync.view.getState();
    },
    get session() {
      return phone.core.session.store.getState().session;
    },
    get refused() {
      return phone.view.writes.filter(({ refusal }) => refusal);
    },
    get waiting() {
      return phone.view.writes.filter(({ refusal }) => !refusal);
    },

    async start() {
      life = { isOver: false };
      const base = memoryPorts(disk);
      const ports = {
        ...base,
        clock: {
          wallMs: () => Date.now() + phone.skew.wall,
          monotonicMs: () => performance.now() + phone.skew.monotonic,
        },
        ...adjust(base),
      };
      phone.ports = {
        ...ports,
        storage: mortal(ports.storage, life),
        secrets: mortal(ports.secrets, life),
        httpAdapter: mortal({ adapter: network.adapter }, life).adapter,
      };
      phone.core = createCore(phone.ports, { ...QUICK, ...timing });
      Object.assign(phone.core, extend(phone.core));
      running = phone.core.start();
      await running.ready;
    },

    kill() {
      life.isOver = true;
      void running.stop();
    },

    async restart() {
      phone.kill();
      await phone.start();
    },

    async signIn({ user }) {
      const form = { serverUrl, email: user.email, password: PASSWORD };
      (await phone.core.session.signIn(form))._unsafeUnwrap();
    },

    goOffline() {
      network.otherwise = fates.drop;
      phone.ports.connectivity.emit(false);
    },

    goOnline() {
      network.otherwise = fates.pass;
      phone.ports.connectivity.emit(true);
    },

    /** Lets time pass for this phone alone. */
    wait(ms) {
      phone.skew.wall += ms;
      phone.skew.monotonic += ms;
    },

    enqueue: async (command, options) =>
      (await phone.core.enqueue(command, options))._unsafeUnwrap(),

    /** Acts on an alarm as it is on this phone's screen. */
    act: (kind, { id }, fields = {}) =>
      phone.enqueue({
        kind,
        alarmId: id,
        updatedAt: phone.view.alarms.get(id).updatedAt,
        ...(kind === 'close' && { resolutionCode: 'REPAIRED' }),
        ...fields,
      }),

    log: (text, fields = {}) =>
      phone.enqueue({ kind: 'create_entry', assetId: 'P1', text, ...fields }),

    edit(id, text, photos) {
      const entry = phone.view.logbook.get(id);
      const content = { text, photos: photos ?? entry.photoUrls };
      return phone.enqueue({ kind: 'edit_entry', entry, ...content });
    },

    remove: (id) =>
      phone.enqueue({
        kind: 'delete_entry',
        entry: phone.view.logbook.get(id),
      }),

    takePhoto: async () =>
      (await phone.core.photos.pick('camera', 1))[0]._unsafeUnwrap(),

    /** Until nothing is waiting and the replica is up to date. */
    async settle() {
      await expect.poll(() => phone.waiting).toEqual([]);
      await expect
        .poll(async () => (await phone.core.sync.syncNow()).error)
        .toBeUndefined();
    },

    /** Until the cache on disk is as new as the replica is now. */
    async cached() {
      const { lastSyncAt } = phone.view;
      const saved = () =>
        JSON.parse(disk.values.get('cache/manifest') ?? '{}').value?.progress;
      await expect.poll(() => saved()?.lastSyncAt >= lastSyncAt).toBe(true);
    },
  };
  onTestFinished(() => phone.kill());
  return phone;
}

/** A phone on which this user has signed in and synced. */
export async function newPhone(railway, user = railway.maintainer, options) {
  const phone = createPhone(railway.server.url, options);
  await phone.start();
  await phone.signIn(user);
  await phone.settle();
  return phone;
}
