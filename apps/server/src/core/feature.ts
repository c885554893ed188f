import type { SyncPage } from '@fault-tracker/contract';
import type { FastifyInstance } from 'fastify';

import type { Route } from './http/route';
import type { Worker } from './jobs/worker';
import type { Runtime } from './runtime';
import type { OrgTable } from './scope/reader';
import type { Scope } from './scope/scope';

/**
 * A part of the phones' replica. What is read for an `organisation` is shared
 * between its phones, so only a stream for a `user` is told who asks.
 */
export type SyncStream<From, Result> = {
  /** It is read for a first sync, and after one of these was written. */
  tables: OrgTable[];
} & (
  | {
      audience: 'organisation';
      read: (scope: Scope, from: From) => Promise<Result>;
    }
  | {
      audience: 'user';
      read: (scope: Scope, from: From, userId: string) => Promise<Result>;
    }
);

/** The parts of a sync page that are sent without paging. */
export type SyncParts = Partial<
  Omit<
    SyncPage,
    | 'cursor'
    | 'hasMore'
    | 'hasAllAlarms'
    | 'reset'
    | 'serverTime'
    | 'feed'
    | 'assets'
    | 'alarms'
    | 'logbook'
    | 'removed'
  >
> & { removedGuides?: string[] };

/** A small stream. It reads from the phone's revision, which is 0 at first. */
export type SyncSource = SyncStream<number, SyncParts>;

export type Background = Pick<
  Runtime,
  'services' | 'scopeOf' | 'organisationIds' | 'changes'
>;

export interface Feature {
  routes?: Route[];
  workers?: Worker[];
  syncSources?: SyncSource[];
  /** Brings an organisation's stored data up to date, before the first request. */
  prepare?: (scope: Scope) => Promise<void>;
  /** Starts work of its own once the server listens; returns how to stop it. */
  start?: (background: Background) => () => Promise<void>;
  /** For what is not a call of the contract, such as a WebSocket. */
  plugin?: (app: FastifyInstance) => Promise<void>;
}
