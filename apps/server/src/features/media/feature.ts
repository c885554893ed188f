import { MAX_PHOTO_BYTES, mediaApi } from '@fault-tracker/contract';
import { and, eq } from 'drizzle-orm';

import { mediaDirOf } from '../../core/config';
import type { Feature } from '../../core/feature';
import { route } from '../../core/http/route';
import type { Reader } from '../../core/scope/reader';
import { imageTypeOf } from './image';
import { organisationOfLink, signLink } from './links';
import { removalWorkers } from './removal';
import { addMedia, writeMediaFile } from './store';
import { media } from './tables';

const FILE_HEADERS = {
  // The pages' policy forbids plug-ins, and a browser's PDF viewer may be one.
  'content-security-policy': "frame-ancestors 'self'",
  'cross-origin-resource-policy': 'cross-origin',
};

const readMedia = (scope: Reader, id: string) =>
  scope.get(media, and(eq(media.id, id), eq(media.removed, false)), 'File');

export const mediaFeature: Feature = {
  routes: [
    route(
      mediaApi.upload,
      async ({ commit, config, upload }) => {
        const type = await imageTypeOf(upload.file);
        const id = await writeMediaFile(config, upload.file);
        return commit(async (tx) => ({ url: await addMedia(tx, id, type) }));
      },
      { maxBytes: MAX_PHOTO_BYTES },
    ),
    route(mediaApi.link, async (context) => {
      const { orgId, id } = await readMedia(context.scope, context.params.id);
      return signLink(context, orgId, id);
    }),
    route(mediaApi.download, async (context) => {
      const { params, query, config, reply } = context;
      const orgId = query.token
        ? organisationOfLink(context, params.id, query.token)
        : (await context.authenticate()).orgId;
      const file = await readMedia(context.scopeOf(orgId), params.id);
      return reply
        .type(file.contentType)
        .headers(FILE_HEADERS)
        .sendFile(file.id, mediaDirOf(config), { contentType: false });
    }),
  ],

  workers: removalWorkers,
};
