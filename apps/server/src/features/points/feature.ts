import { computeKpis, pointsApi } from '@fault-tracker/contract';
import { millisecondsInDay } from 'date-fns/constants';
import { eq } from 'drizzle-orm';

import { iso } from '../../core/clock';
import type { Feature } from '../../core/feature';
import { route } from '../../core/http/route';
import { scheduled } from '../../core/jobs/worker';
import { readKpiAlarms } from '../alarms/kpi-alarms';
import { readAsset } from '../assets/records';
import { listAtRisk } from './at-risk';
import { predictFailures } from './predict';
import { pointsPredictions } from './tables';
import { listThrows, summariseThrows } from './throws';

const predictionOf = (assetId: string) =>
  eq(pointsPredictions.assetId, assetId);

const analysisRoute = route(
  pointsApi.analysis,
  async ({ scope, params: { assetId }, query }) => {
    await readAsset(scope, assetId);
    const now = Date.parse(scope.now);
    // Time that has not passed yet would count as time in service.
    const to = query.to ? Math.min(Date.parse(query.to), now) : now;
    const period = { from: to - query.days * millisecondsInDay, to };
    const span = { from: iso(period.from), to: iso(to) };

    const alarms = await readKpiAlarms(scope, assetId, period);
    const prediction = await scope.find(
      pointsPredictions,
      predictionOf(assetId),
    );
    return {
      ...span,
      ...(await summariseThrows(scope, assetId, span)),
      kpis: computeKpis(alarms, period, now),
      prediction: prediction ?? null,
    };
  },
);

export const pointsFeature: Feature = {
  routes: [
    route(pointsApi.samples, async ({ scope, params, query }) => {
      await readAsset(scope, params.assetId);
      return listThrows(scope, params.assetId, query);
    }),
    route(pointsApi.prediction, ({ scope, params }) =>
      scope.get(pointsPredictions, predictionOf(params.assetId), 'Prediction'),
    ),
    route(pointsApi.atRisk, ({ scope, query }) => listAtRisk(scope, query)),
    analysisRoute,
  ],
  workers: [
    scheduled('predict-points-failures', '30 2 * * *', ({ scope, signal }) =>
      predictFailures(scope, signal),
    ),
  ],
};
