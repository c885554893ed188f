import * as z from 'zod';

import { assetTypeSchema } from '../assets';
import { doneSchema, languageSchema, text, uuidParamsSchema } from '../common';
import { documentKindSchema, equipmentDocumentSchema } from '../documents';
import type { Endpoint } from '../endpoint';
import { expectedSchema } from './changes';

export const MAX_DOCUMENT_BYTES = 100 * 1024 * 1024;

export const documentDetailsSchema = z.object({
  title: text(1, 200),
  assetType: assetTypeSchema,
  language: languageSchema,
});
export type DocumentDetails = z.infer<typeof documentDetailsSchema>;

export const documentLinkSchema = documentDetailsSchema.extend({
  kind: documentKindSchema,
  url: text(1, 2000).pipe(
    z.url({
      protocol: /^https?$/,
      normalize: true,
      error: 'Not an address that starts with http:// or https://',
    }),
  ),
});
export type DocumentLink = z.infer<typeof documentLinkSchema>;

export const documentAdminApi = {
  upload: {
    method: 'POST',
    path: '/admin/documents/upload',
    summary: 'Store a PDF, or an MP4 or MOV video, as a document',
    access: 'admin',
    query: documentDetailsSchema,
    multipart: true,
    response: equipmentDocumentSchema,
  },
  link: {
    method: 'POST',
    path: '/admin/documents',
    summary: 'Add a document that is kept elsewhere',
    access: 'admin',
    body: documentLinkSchema,
    response: equipmentDocumentSchema,
  },
  update: {
    method: 'PUT',
    path: '/admin/documents/:id',
    summary: "Change a document's title, asset type or language",
    access: 'admin',
    params: uuidParamsSchema,
    body: documentDetailsSchema.extend(expectedSchema.shape),
    response: equipmentDocumentSchema,
  },
  remove: {
    method: 'DELETE',
    path: '/admin/documents/:id',
    summary: 'Remove a document',
    access: 'admin',
    params: uuidParamsSchema,
    response: doneSchema,
  },
} as const satisfies Record<string, Endpoint>;
