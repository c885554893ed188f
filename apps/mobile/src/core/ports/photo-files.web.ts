import { createStore, del, get, keys, set } from 'idb-keyval';

import type { PhotoFiles } from './types';

const store = createStore('fault-tracker-photos', 'files');
const objectUrls = new Map<string, string>();

export const photoFiles: PhotoFiles = {
  async moveIn(uri, name) {
    const response = await fetch(uri);
    await set(name, await response.blob(), store);
  },
  names: () => keys<string>(store),
  async uriOf(name) {
    const blob = await get<Blob>(name, store);
    if (!blob) return null;
    const url = objectUrls.get(name) ?? URL.createObjectURL(blob);
    objectUrls.set(name, url);
    return url;
  },
  async formPart(name) {
    const blob = await get<Blob>(name, store);
    return blob ? new File([blob], name, { type: 'image/jpeg' }) : null;
  },
  remove: (name) => del(name, store),
};
