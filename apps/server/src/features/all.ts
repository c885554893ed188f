import type { Feature } from '../core/feature';
import type { Runtime } from '../core/runtime';
import { accountsFeature } from './accounts/feature';
import { adminFeature } from './admin/feature';
import { alarmsFeature } from './alarms/feature';
import { alertsFeature } from './alerts/feature';
import { assetImportFeature } from './asset-import/feature';
import { assetsFeature } from './assets/feature';
import { batchFeature } from './batch/feature';
import { documentsFeature } from './documents/feature';
import { feedFeature } from './feed/feature';
import { feedbackFeature } from './feedback/feature';
import { guidesFeature } from './guides/feature';
import { healthFeature } from './health/feature';
import { logbookFeature } from './logbook/feature';
import { mediaFeature } from './media/feature';
import { organisationsFeature } from './organisations/feature';
import { plannedWorkFeature } from './planned-work/feature';
import { pointsFeature } from './points/feature';
import { routingFeature } from './routing/feature';
import { syncFeature } from './sync/feature';
import { tracksFeature } from './tracks/feature';
import { workOrdersFeature } from './work-orders/feature';

/** These see the database only through the scope of a request or job. */
const scopedFeatures: Feature[] = [
  adminFeature,
  alarmsFeature,
  assetImportFeature,
  assetsFeature,
  batchFeature,
  documentsFeature,
  feedbackFeature,
  guidesFeature,
  logbookFeature,
  mediaFeature,
  organisationsFeature,
  plannedWorkFeature,
  pointsFeature,
  tracksFeature,
  workOrdersFeature,
];

export function createFeatures(runtime: Runtime): Feature[] {
  const scoped = [...scopedFeatures, alertsFeature(runtime.services.config)];
  return [
    healthFeature(runtime),
    accountsFeature(runtime),
    feedFeature(runtime.services.config),
    routingFeature(runtime.services.config),
    syncFeature(runtime, scoped),
    ...scoped,
  ];
}
