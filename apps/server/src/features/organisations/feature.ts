import { organisationApi } from '@fault-tracker/contract';

import type { Feature } from '../../core/feature';
import { route } from '../../core/http/route';
import { readOrgConfig } from './organisations';
import { organisations } from './tables';

export const organisationsFeature: Feature = {
  routes: [route(organisationApi.config, ({ scope }) => readOrgConfig(scope))],
  syncSources: [
    {
      audience: 'organisation',
      tables: [organisations],
      read: async (scope) => ({ orgConfig: await readOrgConfig(scope) }),
    },
  ],
};
