import { plannedWorkApi, type RequestOf } from '@fault-tracker/contract';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import type { Core } from '@/core/create-core';
import type { Outcome } from '@/core/failures';

type NewWork = Omit<RequestOf<typeof plannedWorkApi.create>['body'], 'id'>;

/**
 * These calls are not queued. A manager must know at once whether alarms are
 * silenced, and a silence must not begin whenever a phone finds signal.
 */
export function createPlannedWorkRepository({
  api,
  sync,
  newId,
}: Pick<Core, 'api' | 'sync' | 'newId'>) {
  async function synced<Result extends { isOk(): boolean }>(result: Result) {
    if (result.isOk()) await sync.syncNow();
    return result;
  }

  const end = (id: string) =>
    api.call(plannedWorkApi.end, { params: { id } }).then(synced);

  return {
    end,

    /**
     * Gives the function that saves one form. A try whose reply was lost may have
     * arrived, so the same work keeps its id, and changed work calls that off.
     */
    createSaver() {
      let last: { id: string; work: NewWork } | undefined;
      return async (work: NewWork): Outcome<unknown> => {
        if (last && !isEqual(last.work, work)) {
          const ended = await end(last.id);
          if (ended.isErr() && ended.error.kind !== 'notFound') return ended;
          last = undefined;
        }
        last ??= { id: newId(), work };
        const body = { ...work, id: last.id };
        return api.call(plannedWorkApi.create, { body }).then(synced);
      };
    },
  };
}
