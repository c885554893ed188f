import { alarmsApi } from '@fault-tracker/contract';

import type { Api } from '@/core/http';

import type { AlarmHistory } from '../domain/history';

const PAGE_SIZE = 50;

export const createAlarmHistory = (api: Api): AlarmHistory => ({
  page: (filter, cursor) =>
    api.call(alarmsApi.list, {
      query: { ...filter, cursor, limit: PAGE_SIZE },
    }),
  summary: (query) => api.call(alarmsApi.summary, { query }),
});
