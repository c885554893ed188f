import * as z from 'zod';

import { assetTypeSchema } from './assets';
import { pageOf, pageQuerySchema, primaryLanguageOf } from './common';
import type { Endpoint } from './endpoint';

export const documentKindSchema = z.enum(['pdf', 'video']);

export const equipmentDocumentSchema = z.object({
  id: z.string(),
  assetType: assetTypeSchema,
  title: z.string(),
  kind: documentKindSchema,
  /** A stored file's address, or a link to elsewhere. */
  url: z.string(),
  language: z.string(),
});
export type EquipmentDocument = z.infer<typeof equipmentDocumentSchema>;

/** Documents in the reader's language first, then English, each by title. */
export function sortDocuments(
  documents: readonly EquipmentDocument[],
  language: string,
): EquipmentDocument[] {
  const preferred = [primaryLanguageOf(language), 'en'];
  const rank = (document: EquipmentDocument) =>
    preferred.indexOf(primaryLanguageOf(document.language)) + 1 ||
    Number.MAX_VALUE;
  return [...documents].sort(
    (a, b) => rank(a) - rank(b) || a.title.localeCompare(b.title),
  );
}

export const documentsApi = {
  list: {
    method: 'GET',
    path: '/documents',
    summary: "List manuals and videos, the user's language first",
    access: 'user',
    query: pageQuerySchema.extend({ assetType: assetTypeSchema.optional() }),
    response: pageOf(equipmentDocumentSchema),
  },
} as const satisfies Record<string, Endpoint>;
