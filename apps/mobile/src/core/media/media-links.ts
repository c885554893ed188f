import { mediaApi, mediaIdOf } from '@fault-tracker/contract';
import { ok } from 'neverthrow';

import { fail, type Outcome } from '../failures';
import type { Api } from '../http';
import { isLocalPhoto, type PhotoStore } from './photo-store';

interface MediaLinks {
  /** An address that an image view, a player or the browser can open. */
  resolve(photoOrUrl: string): Outcome<string>;
}

export function createMediaLinks(
  api: Api,
  photos: PhotoStore,
  serverUrl: () => string,
): MediaLinks {
  return {
    async resolve(source) {
      const local = await photos.localUri(source);
      if (local) return ok(local);
      if (isLocalPhoto(source)) return fail('photoMissing');
      const id = mediaIdOf(source);
      if (!id) return ok(source);
      const link = await api.call(mediaApi.link, { params: { id } });
      return link.map(({ url }) =>
        url.startsWith('/') ? serverUrl() + url : url,
      );
    },
  };
}
