import { useMemo } from 'react';

import {
  useAssetLookup,
  useClosedAlarms,
  useIsOnline,
  useServerPages,
} from '@/core/sync';
import { useServices } from '@/wiring';

import { mergeHistory } from '../domain/history';
import {
  filterAlarms,
  type ListFilter,
  toHistoryFilter,
} from '../domain/list-filter';

/** Closed alarms: the replica's at once, and older ones as the server answers. */
export function useHistory(filter: ListFilter) {
  const { alarmHistory } = useServices();
  const closed = useClosedAlarms();
  const findAsset = useAssetLookup();
  const isOnline = useIsOnline();
  const query = toHistoryFilter(filter);
  // The replica has every alarm that is still failing.
  const needsServer = !filter.stillFailing;
  const pages = useServerPages(
    ['alarm-history', query, needsServer],
    (cursor) => alarmHistory.page(query, cursor),
    { enabled: needsServer && isOnline },
  );
  const isPartial = needsServer && (!isOnline || !!pages.failure);
  const { items, hasMore } = pages;
  const alarms = useMemo(
    () =>
      mergeHistory(
        filterAlarms(closed, filter, findAsset),
        items,
        hasMore && !isPartial,
      ),
    [closed, filter, findAsset, items, hasMore, isPartial],
  );
  return { ...pages, alarms, isPartial };
}
