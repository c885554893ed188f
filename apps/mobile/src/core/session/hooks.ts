import { useStore } from 'zustand';

import { useCore } from '../core-context';

export const useSession = () =>
  useStore(useCore().session.store, (state) => state.session);

/** The server in use, or else the last one, or else the default. */
export const useServerUrl = () =>
  useStore(useCore().session.store, (state) => state.serverUrl);
