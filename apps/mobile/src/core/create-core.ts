import { once } from 'es-toolkit/function/once';

import { createTransport } from './http/transport';
import { createMediaLinks } from './media/media-links';
import { createPhotoStore } from './media/photo-store';
import type { CorePorts } from './ports/types';
import { createSessionService } from './session/session-service';
import { createPriorityWriter } from './storage/priority-writer';
import { createUserStore } from './storage/user-store';
import { createSyncService } from './sync/sync-service';
import { createClock } from './time/clock';
import { DEFAULT_TIMING, type Timing } from './timing';

export type Core = ReturnType<typeof createCore>;

/** The services that every feature builds on. Nothing runs until `start`. */
export function createCore(ports: CorePorts, timing: Timing = DEFAULT_TIMING) {
  const write = createPriorityWriter(ports.storage);
  const clock = createClock(ports);
  const photos = createPhotoStore(ports, write, clock.now);
  const { sync, api, enqueue, accountData } = createSyncService({
    ports,
    timing,
    write,
    clock,
    photos,
  });
  const transport = createTransport(timing, ports);
  const session = createSessionService(ports, transport, write, accountData);
  const serverUrl = () => session.store.getState().serverUrl;
  let running:
    | (ReturnType<typeof session.start> & { stopClock(): void; users: number })
    | undefined;

  return {
    session,
    api,
    sync,
    enqueue,
    photos,
    clock,
    media: createMediaLinks(api, photos, serverUrl),
    userStore: createUserStore(ports.storage, write, session.account),
    newId: ports.newId,

    /**
     * Runs the services until all who started them have stopped. `ready`
     * resolves once the session is known and its cache is loaded.
     */
    start() {
      const shared = (running ??= {
        ...session.start(),
        stopClock: clock.watch(),
        users: 0,
      });
      shared.users += 1;
      return {
        ready: shared.ready,
        stop: once(async () => {
          shared.users -= 1;
          if (shared.users > 0) return;
          running = undefined;
          shared.stopClock();
          await shared.stop();
        }),
      };
    },
  };
}
