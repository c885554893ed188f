import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoFiles } from './types';

// Only names are stored: iOS moves the documents folder at every update.
const folder = () => new Directory(Paths.document, 'photos');
const fileOf = (name: string) => new File(folder(), name);

export const photoFiles: PhotoFiles = {
  async moveIn(uri, name) {
    folder().create({ idempotent: true });
    await new File(uri).move(fileOf(name));
  },
  async names() {
    if (!folder().exists) return [];
    return folder()
      .list()
      .map((file) => file.name);
  },
  async uriOf(name) {
    const file = fileOf(name);
    return file.exists ? file.uri : null;
  },
  async formPart(name) {
    const { exists, uri } = fileOf(name);
    // React Native's FormData takes this description in place of a Blob.
    const part = { uri, name, type: 'image/jpeg' } as unknown as Blob;
    return exists ? part : null;
  },
  remove: async (name) => fileOf(name).delete(),
};
