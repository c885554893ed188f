import { pointsApi } from '@fault-tracker/contract';

import type { Api } from '@/core/http';

import type { PointsRepository } from '../domain/points-repository';

export const createPointsRepository = (api: Api): PointsRepository => ({
  analyse: (assetId, days) =>
    api.call(pointsApi.analysis, { params: { assetId }, query: { days } }),
  prediction: (assetId) =>
    api.call(pointsApi.prediction, { params: { assetId } }),
  atRisk: (cursor) => api.call(pointsApi.atRisk, { query: { cursor } }),
});
