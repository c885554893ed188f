import { workOrdersApi } from '@fault-tracker/contract';

import type { Api } from '@/core/http';

export const createUnsentOrders = (api: Api) => ({
  /** Also counts those closed too long ago to be in the replica. */
  count: async () =>
    (await api.call(workOrdersApi.unsent, {})).map(({ count }) => count),
});
