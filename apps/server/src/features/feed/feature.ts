import { feedApi, MAX_FEED_BATCH } from '@fault-tracker/contract';

import type { Config } from '../../core/config';
import type { Feature } from '../../core/feature';
import { route } from '../../core/http/route';
import { purge } from '../../core/jobs/purge';
import { repeating } from '../../core/jobs/worker';
import { ProblemError } from '../../core/problem';
import type { Scope } from '../../core/scope/scope';
import { callOfWebhook } from './alertmanager';
import { createIntake } from './intake';
import { refusedCall, storeRejections } from './rejections';
import { parseBatch } from './screening';
import { reportSilentKeys } from './silence';
import { seenEvents } from './tables';

const FEED_ROUTE = {
  /** Room for a full batch with the longest texts in any script. */
  maxBytes: 10 * 1024 * 1024,
  onRefused: (scope: Scope, { message }: ProblemError) =>
    scope.write((tx) => storeRejections(tx, [refusedCall(message)])),
};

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
          const batch = parseBatch(body.events);
          return take(scope, feed.id, { ...batch, isHeartbeat: true });
        },
        FEED_ROUTE,
      ),
      // Alertmanager never sends a refused call again, so it may send far more.
      route(
        feedApi.alertmanager,
        ({ scope, feed, body }) =>
          take(scope, feed.id, callOfWebhook(body, scope.now)),
        FEED_ROUTE,
      ),
    ],
    workers: [
      repeating('report-silent-feeds', feedSilenceMs / 10, ({ scope }) =>
        reportSilentKeys(scope, feedSilenceMs),
      ),
      purge('forget-feed-events', seenEvents, seenEvents.receivedAt, 30),
    ],
  };
}
