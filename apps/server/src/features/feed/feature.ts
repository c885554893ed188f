import { feedApi, MAX_FEED_BATCH } from '@fault-tracker/contract';

import type { Config } from '../../core/config';
import type { Feature } from '../../core/feature';
import { route } from '../../core/http/route';
import { scheduled } from '../../core/jobs/worker';
import { ProblemError } from '../../core/problem';
import { createIntake } from './intake';
import { parseBatch } from './screening';
import { forgetOldEvents } from './seen-events';

/** Room for a full batch with the longest texts in any script. */
const MAX_BATCH_BYTES = 10 * 1024 * 1024;

export function feedFeature({ feedSilenceMs }: Config): Feature {
  const take = createIntake(feedSilenceMs);
  return {
    routes: [
      route(
        feedApi.events,
        ({ scope, feed, body }) => {
          if (body.events.length > MAX_FEED_BATCH) {
            const detail = `events: At most ${MAX_FEED_BATCH} in a batch`;
            throw new ProblemError('too_large', detail);
          }
          return take(scope, feed.id, parseBatch(body.events));
        },
        { maxBytes: MAX_BATCH_BYTES },
      ),
    ],
    workers: [
      scheduled('forget-feed-events', '20 3 * * *', ({ scope }) =>
        forgetOldEvents(scope),
      ),
    ],
  };
}
