import { syncApi } from '@fault-tracker/contract';

import type { Feature, SyncSource } from '../../core/feature';
import { route } from '../../core/http/route';
import type { Runtime } from '../../core/runtime';
import { users } from '../accounts/tables';
import { listColleagues } from '../accounts/users';
import { alarms } from '../alarms/tables';
import { ASSET_TABLES } from '../assets/sync-rows';
import { FEED_TABLES } from '../feed/health';
import { logbookEntries } from '../logbook/tables';
import { serveLiveSignals } from './live';
import { PageReader } from './page';

const colleagues: SyncSource = {
  tables: [users],
  read: async (scope) => ({ colleagues: await listColleagues(scope) }),
};

export function syncFeature(runtime: Runtime, features: Feature[]): Feature {
  const sources = [
    colleagues,
    ...features.flatMap((feature) => feature.syncSources ?? []),
  ];
  const pages = new PageReader(runtime, sources);
  const tables = [
    ...[alarms, ...ASSET_TABLES, logbookEntries, ...FEED_TABLES],
    ...sources.flatMap((source) => source.tables),
  ];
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
