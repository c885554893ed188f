import {
  type AssetType,
  type EquipmentDocument,
  mediaIdOf,
} from '@fault-tracker/contract';
import type { DocumentDetails } from '@fault-tracker/contract/admin';
import { eq } from 'drizzle-orm';

import type { Config } from '../../core/config';
import type { Reader } from '../../core/scope/reader';
import type { Writer } from '../../core/scope/writer';
import { unusedAmong } from '../media/removal';
import {
  addMedia,
  mediaAt,
  removeMediaFile,
  writeMediaFile,
} from '../media/store';
import { media } from '../media/tables';
import { fileTypeOf } from './file-type';
import { documents } from './tables';

type Commit<Result> = (
  work: (tx: Writer) => Promise<Result>,
) => Promise<Result>;

export async function listDocuments(
  scope: Reader,
  type?: AssetType,
): Promise<EquipmentDocument[]> {
  const { id, assetType, title, kind, url, language } = documents;
  return scope
    .selectFields(
      { id, assetType, title, kind, url, language },
      documents,
      type && eq(assetType, type),
    )
    .orderBy(id);
}

/** Stores a PDF or a video as a document; `commit` runs the transaction. */
export async function addDocumentFile(
  config: Config,
  commit: Commit<EquipmentDocument>,
  file: Buffer,
  details: DocumentDetails,
): Promise<EquipmentDocument> {
  const { kind, contentType } = fileTypeOf(file);
  const mediaId = await writeMediaFile(config, file);
  return commit(async (tx) => {
    const url = await addMedia(tx, mediaId, contentType);
    return tx.insert(documents, { ...details, kind, url });
  });
}

/** The stored file goes too, unless another record shows it. */
export async function removeDocument(
  config: Config,
  commit: Commit<{ ok: true }>,
  id: string,
) {
  let mediaId: string | undefined;
  const answer = await commit(async (tx) => {
    const { url } = await tx.get(documents, eq(documents.id, id), 'Document');
    await tx.delete(documents, eq(documents.id, id));
    if (await tx.delete(media, unusedAmong(tx, mediaAt([url])))) {
      mediaId = mediaIdOf(url);
    }
    return { ok: true };
  });
  if (mediaId) await removeMediaFile(config, mediaId);
  return answer;
}
