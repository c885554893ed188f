import type { SecretStore } from './types';

const keyOf = (key: string) => `fault-tracker/${key}`;

export const secretStore: SecretStore = {
  get: async (key) => localStorage.getItem(keyOf(key)),
  set: async (key, value) => localStorage.setItem(keyOf(key), value),
  remove: async (key) => localStorage.removeItem(keyOf(key)),
};
