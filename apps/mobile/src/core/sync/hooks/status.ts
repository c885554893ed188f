import type { QueuedWrite } from '../queue/queued-write';
import { remediesIn } from '../view/selectors';
import { useView, useViewList } from './use-view';

/** Null until the first sync has brought every current alarm. */
export const useLastSyncAt = () => useView(({ lastSyncAt }) => lastSyncAt);

/** Until then, the current alarms are only the most urgent, and cannot be counted. */
export const useHasAllAlarms = () => useView(({ lastSyncAt }) => !!lastSyncAt);

/** Whether the first sync has also brought the guides, entries, assets and closed alarms. */
export const useHasAllData = () => useView(({ hasAllData }) => hasAllData);

export const useIsOnline = () =>
  useView(({ connection }) => connection !== 'offline');

export const useIsSyncing = () => useView(({ isSyncing }) => isSyncing);
export const useSyncFailure = () => useView(({ syncFailure }) => syncFailure);
export const useIsCacheBehind = () => useView((view) => view.isCacheBehind);

/** Waiting and refused, in the order they were made. */
export const useQueuedWrites = () => useView(({ writes }) => writes);

export const useUnreadableIds = () => useView((view) => view.unreadableIds);

/** Why a waiting write failed last. */
export const useSendFailure = (writeId: string) =>
  useView(({ sendFailures }) => sendFailures.get(writeId));

/** What `sync.retry` can do for this write, the most fitting first. */
export const useRemedies = (write: QueuedWrite) =>
  useViewList((view) => remediesIn(view, write).map(({ kind }) => kind));
