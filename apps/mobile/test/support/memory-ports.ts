import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';

import { createScriptedPush } from '../../src/features/alerts/data/scripted-push';

import { fakeLocation } from './fake-location';

const ANDROID_VALUE_LIMIT = 2 * 1024 * 1024;

/** A one-pixel PNG, which the server takes as an image. */
export const PIXEL = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8DwHwAFBQIAX8jx0gAAAABJRU5ErkJggg==',
  'base64',
);

/** What outlasts a restart of the app. */
export const emptyDisk = () => ({
  values: new Map(),
  secrets: new Map(),
  photos: new Map(),
  pictures: new Map(),
  /** The folder that the system may purge. */
  temporary: new Map(),
  /** In characters, for all values together. */
  capacity: Infinity,
});

function signal() {
  const listeners = new Set();
  return {
    onChange(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (value) => [...listeners].forEach((listener) => listener(value)),
  };
}

/** Behaves as AsyncStorage does on Android, limits included. */
function memoryStorage(disk) {
  const get = async (key) => {
    const value = disk.values.get(key) ?? null;
    if (value && Buffer.byteLength(value) > ANDROID_VALUE_LIMIT) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return value;
  };
  return {
    keys: async () => [...disk.values.keys()],
    get,
    getMany: (keys) => Promise.all(keys.map(get)),
    async set(key, value) {
      if (disk.capacity < Infinity) {
        let used = value.length;
        for (const [other, text] of disk.values) {
          if (other !== key) used += text.length;
        }
        if (used > disk.capacity) throw new Error('database or disk is full');
      }
      disk.values.set(key, value.toWellFormed());
    },
    async remove(keys) {
      for (const key of keys) disk.values.delete(key);
    },
  };
}

/** Every port, in memory. `connectivity.emit` and `foreground.emit` drive them. */
export function memoryPorts(disk = emptyDisk()) {
  const temporaryFile = () => {
    const uri = `file:///cache/${randomUUID()}`;
    disk.temporary.set(uri, PIXEL);
    return uri;
  };

  return {
    disk,
    ...createScriptedPush(),
    storage: memoryStorage(disk),
    secrets: {
      get: async (key) => disk.secrets.get(key) ?? null,
      set: async (key, value) => void disk.secrets.set(key, value),
      remove: async (key) => void disk.secrets.delete(key),
    },
    photoFiles: {
      async moveIn(uri, name) {
        disk.photos.set(name, disk.temporary.get(uri));
        disk.temporary.delete(uri);
      },
      names: async () => [...disk.photos.keys()],
      uriOf: async (name) =>
        disk.photos.has(name) ? `file:///documents/${name}` : null,
      formPart: async (name) =>
        disk.photos.has(name)
          ? new File([disk.photos.get(name)], name, { type: 'image/jpeg' })
          : null,
      remove: async (name) => void disk.photos.delete(name),
    },
    pictureFiles: {
      async download(url, name) {
        disk.pictures.set(name, url);
        return PIXEL.length;
      },
      names: async () => [...disk.pictures.keys()],
      uriOf: async (name) =>
        disk.pictures.has(name) ? `file:///documents/${name}` : null,
      remove: async (name) => void disk.pictures.delete(name),
    },
    photoPicker: {
      pick: async () => [temporaryFile()],
      shrink: async () => temporaryFile(),
    },
    connectivity: signal(),
    foreground: { ...signal(), isActive: () => true },
    // Jest swaps `performance.now` as it goes, which would read as a jump.
    clock: { wallMs: () => Date.now(), monotonicMs: () => Date.now() },
    liveSocket: { open: () => () => undefined },
    tabs: {
      exclusive: (_name, work) => work(),
      announce: () => undefined,
      onNews: () => () => undefined,
    },
    background: {
      registerTask: async () => undefined,
      scheduleReminder: async () => undefined,
      cancelReminder: async () => undefined,
    },
    location: fakeLocation(),
    newId: () => randomUUID(),
    defaultServerUrl: 'http://127.0.0.1:8080',
    describeLostClose: (code) => `Close not recorded: ${code}`,
  };
}
