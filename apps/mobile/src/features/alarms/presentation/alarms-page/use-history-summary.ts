import { useTranslation } from 'react-i18next';

import {
  useAssetLookup,
  useClosedAlarms,
  useIsOnline,
  useServerQuery,
} from '@/core/sync';
import { dotted, useFormat } from '@/core/translations';
import { useServices } from '@/wiring';

import { summaryOf } from '../../domain/history';
import {
  filterAlarms,
  type ListFilter,
  toHistoryFilter,
} from '../../domain/list-filter';

const HOUR = 3_600_000;

/** "128 closed · mean time to repair 47 min", asked for apart from the list. */
export function useHistorySummary(filter: ListFilter) {
  const { t } = useTranslation('alarms');
  const format = useFormat();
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
  const summary = filter.stillFailing
    ? summaryOf(filterAlarms(closed, filter, findAsset))
    : data;
  if (!summary) return t('historicOrder');
  const { count, mttrHours, isCutShort } = summary;
  return dotted(
    t('history.count', {
      count,
      value: format.number(count) + (isCutShort ? '+' : ''),
    }),
    mttrHours !== null &&
      t('history.mttr', { time: format.elapsed(Math.round(mttrHours * HOUR)) }),
  );
}
