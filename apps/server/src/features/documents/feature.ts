import { documentsApi, sortDocuments } from '@fault-tracker/contract';
import {
  documentAdminApi,
  MAX_DOCUMENT_BYTES,
} from '@fault-tracker/contract/admin';
import { eq } from 'drizzle-orm';
import * as z from 'zod';

import type { Feature } from '../../core/feature';
import { route } from '../../core/http/route';
import { decodeCursor, toPage } from '../../core/paging';
import { notFound } from '../../core/problem';
import { addDocumentFile, listDocuments, removeDocument } from './store';
import { documents } from './tables';

export const documentsFeature: Feature = {
  routes: [
    // The order depends on the reader, so the cursor is a position.
    route(
      documentsApi.list,
      async ({ scope, user, query: { assetType, cursor, limit } }) => {
        const start = decodeCursor(cursor, z.int().min(0)) ?? 0;
        const sorted = sortDocuments(
          await listDocuments(scope, assetType),
          user.language,
        );
        return toPage(sorted.slice(start), limit, () => start + limit);
      },
    ),
    route(
      documentAdminApi.upload,
      ({ config, commit, upload, query }) =>
        addDocumentFile(config, commit, upload.file, query),
      { maxBytes: MAX_DOCUMENT_BYTES },
    ),
    route(documentAdminApi.link, ({ commit, body }) =>
      commit((tx) => tx.insert(documents, body)),
    ),
    route(documentAdminApi.update, ({ commit, params, body }) =>
      commit(async (tx) => {
        const [changed] = await tx.update(
          documents,
          eq(documents.id, params.id),
          body,
        );
        if (!changed) throw notFound('Document');
        return changed;
      }),
    ),
    route(documentAdminApi.remove, ({ config, commit, params }) =>
      removeDocument(config, commit, params.id),
    ),
  ],
  syncSources: [
    {
      audience: 'organisation',
      tables: [documents],
      read: async (scope) => ({ documents: await listDocuments(scope) }),
    },
  ],
};
