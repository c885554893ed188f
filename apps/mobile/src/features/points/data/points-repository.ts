import { pointsApi } from '@fault-tracker/contract';

import type { Api } from '@/core/http';

import type { PointsRepository } from '../domain/points-repository';

export const createPointsRepository = (api: Api): PointsRepository => ({
  analyse: (assetId, days) =>
    api.call(pointsApi.analysis, { params: { assetId }, query: { days } }),
});
