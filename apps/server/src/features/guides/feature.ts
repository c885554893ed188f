import { guidesApi } from '@fault-tracker/contract';
import {
  adminGuidesApi,
  GUIDE_FILE_LIMITS,
} from '@fault-tracker/contract/admin';

import type { Feature } from '../../core/feature';
import { route } from '../../core/http/route';
import { listMissingGuides } from './missing-guides';
import { recordOutcome } from './outcomes';
import {
  getGuide,
  listGuides,
  published,
  readGuideChanges,
} from './read-guides';
import { guides } from './tables';
import { deleteGuide, importGuides, saveGuide } from './write-guides';

export const guidesFeature: Feature = {
  routes: [
    route(guidesApi.get, async ({ scope, params }) =>
      published(await getGuide(scope, params.faultCode)),
    ),
    route(guidesApi.recordOutcome, ({ commit, params, body }) =>
      commit(async (tx) => {
        await recordOutcome(tx, params.faultCode, body);
        return { ok: true };
      }),
    ),
    route(adminGuidesApi.list, ({ scope, query }) => listGuides(scope, query)),
    route(adminGuidesApi.missing, ({ scope }) => listMissingGuides(scope)),
    route(adminGuidesApi.save, ({ commit, body }) =>
      commit((tx) => saveGuide(tx, body.guide, body.version)),
    ),
    route(adminGuidesApi.remove, ({ commit, params }) =>
      commit(async (tx) => {
        await deleteGuide(tx, params.faultCode);
        return { ok: true };
      }),
    ),
    route(
      adminGuidesApi.import,
      ({ scope, body }) => importGuides(scope, body.guides),
      { maxBytes: GUIDE_FILE_LIMITS.bytes },
    ),
  ],
  syncSources: [
    { audience: 'organisation', tables: [guides], read: readGuideChanges },
  ],
};
