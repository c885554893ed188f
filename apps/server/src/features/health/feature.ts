import { doneSchema } from '@fault-tracker/contract';
import { withTimeout } from 'es-toolkit';
import { LRUCache } from 'lru-cache';

import type { Feature } from '../../core/feature';
import { route } from '../../core/http/route';
import { ProblemError } from '../../core/problem';
import type { Runtime } from '../../core/runtime';

const TIMEOUT_MS = 3000;
/** Anyone may call, so calls within this time share one check. */
const SHARED_MS = 1000;

const health = {
  method: 'GET',
  path: '/health',
  summary: 'Whether the server can store an alarm',
  access: 'public',
  response: doneSchema,
} as const;

/** Takes each organisation's write lock and commits, as an alarm must. */
async function tryWriting({ database, organisationIds, scopeOf }: Runtime) {
  await database.checkSpace();
  for (const orgId of await organisationIds()) {
    await scopeOf(orgId).write(async () => undefined, 'urgent');
  }
}

export function healthFeature(runtime: Runtime): Feature {
  const checks = new LRUCache<'health', boolean>({
    max: 1,
    ttl: SHARED_MS,
    fetchMethod: () =>
      withTimeout(() => tryWriting(runtime), TIMEOUT_MS).then(
        () => true,
        (err: unknown) => {
          runtime.services.log.error({ err }, 'Cannot store an alarm');
          return false;
        },
      ),
  });
  return {
    routes: [
      route(health, async () => {
        if (await checks.fetch('health')) return { ok: true } as const;
        throw new ProblemError(
          'unavailable',
          'The server cannot store an alarm; its log says why',
        );
      }),
    ],
  };
}
