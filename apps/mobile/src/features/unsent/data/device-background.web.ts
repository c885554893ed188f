import type { Background } from '../domain/background';

const nothing = () => Promise.resolve();

/** A hidden tab goes on sending by itself, and a closed one can do nothing. */
export const background: Background = {
  defineTask: () => undefined,
  registerTask: nothing,
  scheduleReminder: nothing,
  cancelReminder: nothing,
};
