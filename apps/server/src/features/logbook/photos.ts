import { mediaIdOf } from '@fault-tracker/contract';
import { arrayContains, eq, sql } from 'drizzle-orm';

import { anyOf } from '../../core/database/columns';
import type { Reader } from '../../core/scope/reader';
import type { Writer } from '../../core/scope/writer';
import { assets } from '../assets/tables';
import { documents } from '../documents/tables';
import { feedback } from '../feedback/tables';
import { guides } from '../guides/tables';
import { requireOwnMedia } from '../media/store';
import { media } from '../media/tables';
import { logbookEntries } from './tables';

async function setRemoved(tx: Writer, urls: string[], removed: boolean) {
  const ids = urls.flatMap((url) => mediaIdOf(url) ?? []);
  if (ids.length > 0) await tx.update(media, anyOf(media.id, ids), { removed });
}

/** An edit that waited in a phone may bring back a photo that was removed. */
export async function attachPhotos(tx: Writer, urls: string[]) {
  await requireOwnMedia(tx, 'photoUrls', urls);
  await setRemoved(tx, urls, false);
}

/** Call it after an entry has changed, with the photos that it had before. */
export async function removeUnusedPhotos(tx: Writer, urls: string[]) {
  for (const url of urls) {
    if (!(await isInUse(tx, url))) await setRemoved(tx, [url], true);
  }
}

const isInUse = async (scope: Reader, url: string) =>
  (await scope.find(
    logbookEntries,
    arrayContains(logbookEntries.photoUrls, [url]),
  )) ??
  (await scope.find(guides, sql`strpos(${guides.draft}::text, ${url}) > 0`)) ??
  (await scope.find(documents, eq(documents.url, url))) ??
  (await scope.find(feedback, eq(feedback.screenshotUrl, url))) ??
  (await scope.find(assets, arrayContains(assets.guidePhotos, [url])));
