import { createStore, del, get, keys, set } from 'idb-keyval';

/** Files by name, in a database of the browser. */
export function browserFolder(databaseName: string) {
  const store = createStore(databaseName, 'files');
  const objectUrls = new Map<string, string>();
  const read = (name: string) => get<Blob>(name, store);
  return {
    read,
    write: (name: string, blob: Blob) => set(name, blob, store),
    names: () => keys<string>(store),
    async uriOf(name: string) {
      const blob = await read(name);
      if (!blob) return null;
      const url = objectUrls.get(name) ?? URL.createObjectURL(blob);
      objectUrls.set(name, url);
      return url;
    },
    remove: (name: string) => del(name, store),
  };
}
