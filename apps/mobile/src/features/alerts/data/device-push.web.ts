import type { PushChannel, Tap } from '../domain/push-channel';
import { createListeners } from './listeners';

export const taps = createListeners<Tap>();

/** No gateway reaches a browser: its alerts come from the replica alone. */
export const push: PushChannel = {
  register: () => Promise.reject(new Error('A browser has no push token')),
  onMessage: () => () => undefined,
  onOpen: taps.add,
  onTest: () => () => undefined,
  isTestShown: async () => false,
  dismissTest: async () => undefined,
};
