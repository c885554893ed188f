export * from './hooks/alarms';
export * from './hooks/assets';
export * from './hooks/logbook';
export * from './hooks/reference';
export * from './hooks/server-reads';
export * from './hooks/status';
export * from './hooks/use-refresh';
export { ViewContext } from './hooks/use-view';
export { type Command, type CommandOf, photosOf } from './queue/commands';
export {
  entryIdOf,
  isWaiting,
  type QueuedWrite,
  type Refusal,
  relatedAlarmIdOf,
} from './queue/queued-write';
export type { AssetCounts } from './replica/asset-index';
export type { Enqueue, SyncService } from './sync-service';
export {
  type EntryFilter,
  newestEntryFirst,
  type QueueMark,
} from './view/selectors';
export type { View } from './view/view-store';
