import { useFailureNotice } from '@/core/failures/use-failure-notice';
import { type Command, useIsOnline, useQueuedWrites } from '@/core/sync';
import { useServices } from '@/wiring';

type Settings = Omit<Extract<Command, { kind: 'update_settings' }>, 'kind'>;

/** Queues a change of the user's settings, and says if it could not be stored. */
export function useUpdateSettings() {
  const { enqueue } = useServices();
  const showFailure = useFailureNotice();
  return (change: Settings) =>
    void enqueue({ kind: 'update_settings', ...change }).then(showFailure);
}

/** Whether a change of this setting waits for a connection. */
export function useIsSettingQueued(name: keyof Settings) {
  const isOnline = useIsOnline();
  const isQueued = useQueuedWrites().some(
    ({ command }) =>
      command.kind === 'update_settings' && command[name] !== undefined,
  );
  return isQueued && !isOnline;
}
