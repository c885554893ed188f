import { File } from 'expo-file-system';

import { documentsFolder } from './documents-folder';
import type { PhotoFiles } from './types';

const { create, fileOf, ...files } = documentsFolder('photos');

export const photoFiles: PhotoFiles = {
  ...files,
  async moveIn(uri, name) {
    create();
    await new File(uri).move(fileOf(name));
  },
  async formPart(name) {
    const { exists, uri } = fileOf(name);
    // React Native's FormData takes this description in place of a Blob.
    const part = { uri, name, type: 'image/jpeg' } as unknown as Blob;
    return exists ? part : null;
  },
};
