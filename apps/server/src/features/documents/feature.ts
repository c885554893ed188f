import { documentsApi, sortDocuments } from '@fault-tracker/contract';
import {
  documentAdminApi,
  MAX_DOCUMENT_BYTES,
} from '@fault-tracker/contract/admin';
import { eq } from 'drizzle-orm';
import * as z from 'zod';

import { requireExpectedValues } from '../../core/expected-values';
import type { Feature } from '../../core/feature';
import { route } from '../../core/http/route';
import { decodeCursor, toPage } from '../../core/paging';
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
        const { expected, ...details } = body;
        const hasId = eq(documents.id, params.id);
        const before = await tx.get(documents, hasId, 'Document');
        requireExpectedValues(before, details, expected);
        await tx.update(documents, hasId, details);
        return { ...before, ...details };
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
