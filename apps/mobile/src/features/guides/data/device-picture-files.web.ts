import { browserFolder } from '@/core/ports/browser-folder';

import type { PictureFiles } from '../domain/picture-files';

const { read, write, ...files } = browserFolder('fault-tracker-guide-pictures');

export const pictureFiles: PictureFiles = {
  ...files,
  async download(url, name) {
    const response = await fetch(url);
    if (!response.ok) throw new Error(`${url} answered ${response.status}`);
    const blob = await response.blob();
    await write(name, blob);
    return blob.size;
  },
};
