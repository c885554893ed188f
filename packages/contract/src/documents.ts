import * as z from 'zod';

import { assetTypeSchema } from './assets';
import { pageOf, pageQuerySchema } from './common';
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
  const primary = (tag: string) => tag.split('-')[0];
  const preferred = [primary(language), 'en'];
  const rank = (document: EquipmentDocument) =>
    preferred.indexOf(primary(document.language)) + 1 || Number.MAX_VALUE;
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
