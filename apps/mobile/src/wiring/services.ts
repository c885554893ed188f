import { createCore } from '@/core/create-core';
import { createDrafts } from '@/core/drafts/drafts';
import type { CorePorts } from '@/core/ports/types';
import type { Timing } from '@/core/timing';
import { createAlarmHistory } from '@/features/alarms/data/alarm-history';
import { CLOSE_DRAFTS, REPORT_DRAFTS } from '@/features/alarms/domain/drafts';
import { type AlertPorts, createAlerts } from '@/features/alerts/data/alerts';
import { FEEDBACK_DRAFTS } from '@/features/feedback/domain/draft';
import { createFixRepository } from '@/features/guides/data/fix-repository';
import { GuidedFixes } from '@/features/guides/domain/guided-fixes';
import { createTrackRepository } from '@/features/map/data/track-repository';
import { createRouteRepository } from '@/features/navigation/data/route-repository';
import type { LocationPort } from '@/features/location/domain/location';
import { createPointsRepository } from '@/features/points/data/points-repository';
import { createLogbookRepository } from '@/features/logbook/data/logbook-repository';
import { createUnsentOrders } from '@/features/work-orders/data/unsent-orders';

/** Everything that the app needs from the device. */
export type AppPorts = CorePorts & AlertPorts & { location: LocationPort };

export type Services = ReturnType<typeof createServices>;

/** The composition root. It runs in plain Node, given other ports. */
export function createServices(ports: AppPorts, timing?: Timing) {
  const core = createCore(ports, timing);

  const fixes = new GuidedFixes({
    ...core,
    repository: createFixRepository(core.userStore),
  });
  core.session.whileSignedIn(() => fixes.run());

  const tracks = createTrackRepository({ ...core, storage: ports.storage });
  core.session.whileSignedIn(tracks.keepCurrent);

  return {
    ...core,
    tracks,
    location: ports.location,
    routes: createRouteRepository(core.api),
    points: createPointsRepository(core.api),
    fixes,
    logbook: createLogbookRepository(core),
    closeDrafts: createDrafts(core, CLOSE_DRAFTS),
    reportDrafts: createDrafts(core, REPORT_DRAFTS),
    feedbackDrafts: createDrafts(core, FEEDBACK_DRAFTS),
    alerts: createAlerts(core, ports),
    unsentOrders: createUnsentOrders(core.api),
    alarmHistory: createAlarmHistory(core.api),
  };
}
