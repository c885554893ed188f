import { createStore, delMany, get, getMany, keys, set } from 'idb-keyval';

import type { KeyValueStore } from './types';

// AsyncStorage is localStorage on the web, which is too small for the replica.
const store = createStore('fault-tracker', 'values');

export const keyValueStore: KeyValueStore = {
  keys: () => keys<string>(store),
  get: async (key) => (await get<string>(key, store)) ?? null,
  getMany: async (wanted) =>
    (await getMany<string>(wanted, store)).map((value) => value ?? null),
  set: (key, value) => set(key, value, store),
  remove: (unwanted) => delMany(unwanted, store),
};
