import { browserFolder } from './browser-folder';
import type { PhotoFiles } from './types';

const { read, write, ...files } = browserFolder('fault-tracker-photos');

export const photoFiles: PhotoFiles = {
  ...files,
  async moveIn(uri, name) {
    const response = await fetch(uri);
    await write(name, await response.blob());
  },
  async formPart(name) {
    const blob = await read(name);
    return blob ? new File([blob], name, { type: 'image/jpeg' }) : null;
  },
};
