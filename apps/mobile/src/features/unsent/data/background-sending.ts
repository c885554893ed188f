import type { Core } from '@/core/create-core';
import type { CorePorts } from '@/core/ports/types';
import { createSerialQueue } from '@/core/storage/serial-queue';
import { KEYS, keysUnder } from '@/core/storage/keys';
import { isWaiting } from '@/core/sync/queue/queued-write';

import type { Background } from '../domain/background';

const REMINDER_DELAY_MS = 5 * 60_000;

type Ports = Pick<CorePorts, 'foreground' | 'storage'> & {
  background: Background;
};

/** Sends the queue while the app is off screen, and reminds of what stays. */
export function createBackgroundSending(
  { session, start, sync }: Core,
  { background, foreground, storage }: Ports,
) {
  const serially = createSerialQueue();
  // The work is safe in the queue, whatever the system refuses.
  const askSystem = (call: () => Promise<void>) =>
    serially(call).catch(() => undefined);

  /**
   * The reminder is scheduled at once, since the app may be suspended at any
   * moment, and cancelled when the work has left or the user is back.
   */
  function keepReminderCurrent() {
    /** The writes that were waiting while the user was not looking. */
    const unwatched = new Set<string>();
    let isScheduled: boolean | undefined;

    function update() {
      const { writes } = sync.view.getState();
      if (foreground.isActive()) unwatched.clear();
      else for (const { id } of writes.filter(isWaiting)) unwatched.add(id);
      const isDue = writes.some(({ id }) => unwatched.has(id));
      // A start in the background leaves an earlier run's reminder of a refusal.
      const isKept =
        isScheduled === undefined &&
        !isDue &&
        !foreground.isActive() &&
        writes.length > 0;
      if (isDue === isScheduled || isKept) return;
      isScheduled = isDue;
      void askSystem(() =>
        isDue
          ? background.scheduleReminder(REMINDER_DELAY_MS)
          : background.cancelReminder(),
      );
    }

    update();
    const stops = [foreground.onChange(update), sync.view.subscribe(update)];
    return () => stops.forEach((stop) => stop());
  }

  session.whileSignedIn(() => {
    void askSystem(background.registerTask);
    return keepReminderCurrent();
  });

  return {
    /** The background task. It joins the app's sync, or starts it for a while. */
    async run(): Promise<boolean> {
      if ((await keysUnder(storage, KEYS.queue)).length === 0) return true;
      const running = start();
      await running.ready;
      await sync.sendQueue();
      const isSent = !sync.view.getState().writes.some(isWaiting);
      // The system may end the app as soon as the task has answered.
      await askSystem(() => Promise.resolve());
      await running.stop();
      return isSent;
    },
  };
}
