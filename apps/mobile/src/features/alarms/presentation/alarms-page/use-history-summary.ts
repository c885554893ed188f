import {
  useAssetLookup,
  useClosedAlarms,
  useIsOnline,
  useServerQuery,
} from '@/core/sync';
import { useServices } from '@/wiring';

import { summaryOf } from '../../domain/history';
import {
  filterAlarms,
  type ListFilter,
  toHistoryFilter,
} from '../../domain/list-filter';

/** The figures of Historic, asked for apart from its list; undefined until known. */
export function useHistorySummary(filter: ListFilter) {
  const { alarmHistory } = useServices();
  const closed = useClosedAlarms();
  const findAsset = useAssetLookup();
  const isOnline = useIsOnline();
  const query = toHistoryFilter(filter);
  const { data } = useServerQuery(
    // The last close changes the figures, once the server has it.
    ['alarm-summary', query, closed[0]?.updatedAt],
    () => alarmHistory.summary(query),
    { enabled: filter.view === 'historic' && isOnline && !filter.stillFailing },
  );
  // The replica has every alarm that is still failing.
  return filter.stillFailing
    ? summaryOf(filterAlarms(closed, filter, findAsset))
    : data;
}
