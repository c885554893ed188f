import type { SyncPage } from '@fault-tracker/contract';
import type { FastifyInstance } from 'fastify';

import type { Route } from './http/route';
import type { Worker } from './jobs/worker';
import type { Runtime } from './runtime';
import type { OrgTable, Reader } from './scope/reader';
import type { Scope } from './scope/scope';

/** A small part of the phones' replica, sent without paging. */
export interface SyncSource {
  /** It is read for a first sync, and after one of these was written. */
  tables: OrgTable[];
  /** `since` is the revision that the phone has; 0 when it has nothing. */
  read(
    scope: Reader,
    since: number,
  ): Promise<
    Partial<
      Pick<
        SyncPage,
        | 'orgConfig'
        | 'colleagues'
        | 'documents'
        | 'tracksVersion'
        | 'guides'
        | 'plannedWork'
        | 'roster'
        | 'messages'
      >
    > & { removedGuides?: string[] }
  >;
}

export type Background = Pick<
  Runtime,
  'services' | 'scopeOf' | 'organisationIds' | 'changes'
>;

export interface Feature {
  routes?: Route[];
  workers?: Worker[];
  syncSources?: SyncSource[];
  /** Completes an organisation's migrated data, before the first request. */
  prepare?: (scope: Scope) => Promise<void>;
  /** Starts work of its own once the server listens; returns how to stop it. */
  start?: (background: Background) => () => Promise<void>;
  /** For what is not a call of the contract, such as a WebSocket. */
  plugin?: (app: FastifyInstance) => Promise<void>;
}
