export * from './hooks/alarms';
export * from './hooks/assets';
export * from './hooks/logbook';
export * from './hooks/reference';
export * from './hooks/server-reads';
export * from './hooks/status';
export * from './hooks/use-refresh';
export { type Command, photosOf, typedTextOf } from './queue/commands';
export {
  isWaiting,
  type QueuedWrite,
  relatedAlarmIdOf,
} from './queue/queued-write';
export type { Enqueue, SyncService } from './sync-service';
export { type EntryFilter, newestEntryFirst } from './view/selectors';
export type { View } from './view/view-store';
