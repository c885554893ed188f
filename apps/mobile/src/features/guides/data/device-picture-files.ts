import { File } from 'expo-file-system';

import { documentsFolder } from '@/core/ports/documents-folder';

import type { PictureFiles } from '../domain/picture-files';

const { create, fileOf, ...files } = documentsFolder('guide-pictures');

export const pictureFiles: PictureFiles = {
  ...files,
  async download(url, name) {
    create();
    return (await File.downloadFileAsync(url, fileOf(name))).size;
  },
};
