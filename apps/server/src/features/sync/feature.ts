import { syncApi } from '@fault-tracker/contract';

import type { Feature, SyncSource } from '../../core/feature';
import { route } from '../../core/http/route';
import type { Runtime } from '../../core/runtime';
import { users } from '../accounts/tables';
import { listColleagues, readUser } from '../accounts/users';
import { FEED_TABLES } from '../feed/health';
import { serveLiveSignals } from './live';
import { PageReader } from './page';
import { PAGED_STREAMS } from './streams';

const ACCOUNT_SOURCES: SyncSource[] = [
  {
    audience: 'user',
    tables: [users],
    read: async (scope, _since, userId) => ({
      user: await readUser(scope, userId),
    }),
  },
  {
    audience: 'organisation',
    tables: [users],
    read: async (scope) => ({ colleagues: await listColleagues(scope) }),
  },
];

export function syncFeature(runtime: Runtime, features: Feature[]): Feature {
  const sources = [
    ...ACCOUNT_SOURCES,
    ...features.flatMap((feature) => feature.syncSources ?? []),
  ];
  const pages = new PageReader(runtime, sources);
  const tables = [...sources, ...Object.values(PAGED_STREAMS)]
    .flatMap((stream) => stream.tables)
    .concat(FEED_TABLES);
  return {
    routes: [
      route(
        syncApi.changes,
        ({ scope, user, query }) => pages.read(scope, user.id, query.cursor),
        { sharesAnswers: true },
      ),
    ],
    plugin: async (app) => serveLiveSignals(app, runtime, tables),
  };
}
