import type { QueuedWrite } from '../queue/queued-write';
import { remediesIn } from '../view/selectors';
import { useView, useViewList } from './use-view';

/** Null until the first sync is complete. */
export const useLastSyncAt = () => useView(({ lastSyncAt }) => lastSyncAt);

export const useIsOnline = () =>
  useView(({ connection }) => connection !== 'offline');

export const useIsSyncing = () => useView(({ isSyncing }) => isSyncing);
export const useSyncFailure = () => useView(({ syncFailure }) => syncFailure);
export const useIsCacheBehind = () => useView((view) => view.isCacheBehind);

/** Waiting and refused, in the order they were made. */
export const useQueuedWrites = () => useView(({ writes }) => writes);

export const useUnreadableIds = () => useView((view) => view.unreadableIds);

/** Why a waiting write failed last. */
export const useSetback = (writeId: string) =>
  useView(({ setbacks }) => setbacks.get(writeId));

/** What `sync.retry` can do for this write, the most fitting first. */
export const useRemedies = (write: QueuedWrite) =>
  useViewList((view) => remediesIn(view, write).map(({ kind }) => kind));
