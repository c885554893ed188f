import { createCore } from '@/core/create-core';
import { createDrafts } from '@/core/drafts/drafts';
import type { CorePorts } from '@/core/ports/types';
import type { Timing } from '@/core/timing';
import {
  HOLD_DRAFTS,
  RELEASE_DRAFTS,
} from '@/features/alarm-detail/domain/drafts';
import { createAlarmHistory } from '@/features/alarms/data/alarm-history';
import { CLOSE_DRAFTS, REPORT_DRAFTS } from '@/features/alarms/domain/drafts';
import { type AlertPorts, createAlerts } from '@/features/alerts/data/alerts';
import { FEEDBACK_DRAFTS } from '@/features/feedback/domain/draft';
import { createFixRepository } from '@/features/guides/data/fix-repository';
import { createGuidePictures } from '@/features/guides/data/guide-pictures';
import { GuidedFixes } from '@/features/guides/domain/guided-fixes';
import type { PictureFiles } from '@/features/guides/domain/picture-files';
import { createTrackRepository } from '@/features/map/data/track-repository';
import { createRouteRepository } from '@/features/navigation/data/route-repository';
import type { LocationPort } from '@/features/location/domain/location';
import { createPlannedWorkRepository } from '@/features/planned-work/data/planned-work-repository';
import { createPointsRepository } from '@/features/points/data/points-repository';
import { createLogbookRepository } from '@/features/logbook/data/logbook-repository';
import { createBackgroundSending } from '@/features/unsent/data/background-sending';
import type { Background } from '@/features/unsent/domain/background';

/** Everything that the app needs from the device. */
export type AppPorts = CorePorts &
  AlertPorts & {
    background: Background;
    location: LocationPort;
    pictureFiles: PictureFiles;
  };

export type Services = ReturnType<typeof createServices>;

/** The composition root. It runs in plain Node, given other ports. */
export function createServices(ports: AppPorts, timing?: Timing) {
  const core = createCore(ports, timing);

  const storedFixes = createFixRepository(core.userStore);
  const fixes = new GuidedFixes({ ...core, repository: storedFixes });
  core.session.whileSignedIn(() => fixes.run());

  const guidePictures = createGuidePictures(
    core,
    ports.pictureFiles,
    storedFixes,
  );
  core.session.whileSignedIn(guidePictures.keepCurrent);

  const tracks = createTrackRepository({ ...core, storage: ports.storage });
  core.session.whileSignedIn(tracks.keepCurrent);

  return {
    ...core,
    tracks,
    location: ports.location,
    routes: createRouteRepository(core.api),
    plannedWork: createPlannedWorkRepository(core),
    points: createPointsRepository(core.api),
    fixes,
    guidePictures,
    logbook: createLogbookRepository(core),
    closeDrafts: createDrafts(core, CLOSE_DRAFTS),
    holdDrafts: createDrafts(core, HOLD_DRAFTS),
    releaseDrafts: createDrafts(core, RELEASE_DRAFTS),
    reportDrafts: createDrafts(core, REPORT_DRAFTS),
    feedbackDrafts: createDrafts(core, FEEDBACK_DRAFTS),
    alerts: createAlerts(core, ports),
    backgroundSending: createBackgroundSending(core, ports),
    alarmHistory: createAlarmHistory(core.api),
  };
}
