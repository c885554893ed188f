import { mediaUrlOf } from '@fault-tracker/contract';
import { subDays } from 'date-fns/subDays';
import { millisecondsInDay } from 'date-fns/constants';
import { and, eq, lt, type SQL, sql } from 'drizzle-orm';

import { defineJob } from '../../core/jobs/job';
import { scheduled, worker } from '../../core/jobs/worker';
import type { Reader } from '../../core/scope/reader';
import type { Writer } from '../../core/scope/writer';
import { assets } from '../assets/tables';
import { documents } from '../documents/tables';
import { feedback } from '../feedback/tables';
import { guides } from '../guides/tables';
import { logbookEntries } from '../logbook/tables';
import { mediaAt, removeMediaFile } from './store';
import { media } from './tables';

/** An edit that waited in a phone may bring back a removed photo for this long. */
export const REMOVED_FILE_DAYS = 30;
/** An upload is served for this long, although no record shows it yet. */
export const UNUSED_UPLOAD_DAYS = 7;

const deleteFileJob = defineJob<string>('delete-media-file');

/**
 * The condition for those of some files that no record shows. As a difference
 * of sets, it reads each table only once, however many files there are.
 */
export const unusedAmong = (scope: Reader, where: SQL | undefined) => sql`
  ${media.id} = any(array(select right(url, 36)::uuid from (
    select ${mediaUrlOf('')} || id as url from ${media} where ${scope.owns(media, where)}
    except (
      select unnest(photo_urls) from ${logbookEntries} where ${scope.owns(logbookEntries)}
      union all select unnest(guide_photos) from ${assets} where ${scope.owns(assets)}
      union all select jsonb_path_query(draft, '$.nodes[*].mediaUrl') #>> '{}' from ${guides} where ${scope.owns(guides)}
      union all select url from ${documents} where ${scope.owns(documents)}
      union all select screenshot_url from ${feedback} where ${scope.owns(feedback)}
    )) as unused))`;

const hideUnused = (tx: Writer, where: SQL | undefined) =>
  tx.update(media, unusedAmong(tx, where), { removed: true });

/** Call it after an entry has changed, with the photos that it no longer has. */
export async function removePhotos(tx: Writer, urls: string[]) {
  if (urls.length === 0) return;
  const delayMs = REMOVED_FILE_DAYS * millisecondsInDay;
  for (const { id } of await hideUnused(tx, mediaAt(urls))) {
    tx.enqueue(deleteFileJob, id, { key: id, delayMs });
  }
}

export const removalWorkers = [
  // The row goes first, so that no record can take up a file that is gone.
  worker(deleteFileJob, async ({ config, scope, write }, [id]) => {
    const thisFile = eq(media.id, id);
    await write((tx) =>
      tx.delete(media, and(thisFile, eq(media.removed, true))),
    );
    if (!(await scope.find(media, thisFile))) await removeMediaFile(config, id);
  }),

  // These files stay on the disk: a phone may still hold the entry of one.
  scheduled('hide-unused-media', '50 3 * * *', ({ scope }) =>
    scope.write((tx) => {
      const oldest = subDays(tx.now, UNUSED_UPLOAD_DAYS).toISOString();
      return hideUnused(
        tx,
        and(eq(media.removed, false), lt(media.createdAt, oldest)),
      );
    }, 'background'),
  ),
];
