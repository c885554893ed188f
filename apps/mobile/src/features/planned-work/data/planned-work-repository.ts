import { plannedWorkApi, type RequestOf } from '@fault-tracker/contract';

import type { Core } from '@/core/create-core';

type NewWork = RequestOf<typeof plannedWorkApi.create>['body'];

/**
 * These calls are not queued. A manager must know at once whether alarms are
 * silenced, and a silence must not begin whenever a phone finds signal.
 */
export function createPlannedWorkRepository({
  api,
  sync,
}: Pick<Core, 'api' | 'sync'>) {
  async function synced<Result extends { isOk(): boolean }>(result: Result) {
    if (result.isOk()) await sync.syncNow();
    return result;
  }
  return {
    create: (body: NewWork) =>
      api.call(plannedWorkApi.create, { body }).then(synced),
    end: (id: string) =>
      api.call(plannedWorkApi.end, { params: { id } }).then(synced),
  };
}
