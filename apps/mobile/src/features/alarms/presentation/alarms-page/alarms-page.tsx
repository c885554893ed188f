import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { IconButton, Page, SegmentedControl } from '@/core/components';
import {
  useAssetLookup,
  useCurrentAlarms,
  useHasAllAlarms,
  useHasAllData,
} from '@/core/sync';
import { AfterFirstSync } from '@/core/sync/after-first-sync';
import { useFormat } from '@/core/translations';

import { filterAlarms } from '../../domain/list-filter';
import {
  SelectionActions,
  StopSelecting,
} from '../selection/selection-actions';
import { useSelection } from '../selection/use-selection';
import { useAlarmsIn } from '../use-standing';
import { CurrentList, HistoricList } from './alarm-lists';
import { FilterBar } from './filter-bar';
import { useHistorySummary } from './use-history-summary';
import { useListFilter } from './use-list-filter';

const VIEWS = ['current', 'historic'] as const;

export function AlarmsPage() {
  const { t } = useTranslation(['alarms', 'common']);
  const format = useFormat();
  const filtering = useListFilter();
  const { filter } = filtering;
  const { view = 'current', scope = 'all' } = filter;
  const total = useCurrentAlarms().length;
  const inScope = useAlarmsIn(scope);
  const findAsset = useAssetLookup();
  const alarms =
    view === 'current' ? filterAlarms(inScope, filter, findAsset) : [];
  const selection = useSelection(alarms);
  const summary = useHistorySummary(filter);
  const hasAllAlarms = useHasAllAlarms();
  const hasAllData = useHasAllData();
  const isComplete = view === 'current' ? hasAllAlarms : hasAllData;

  function describeList() {
    if (view === 'historic') {
      if (!summary) return t('historicOrder');
      const { count, isCutShort } = summary;
      return t('history.count', {
        count,
        value: format.number(count) + (isCutShort ? '+' : ''),
      });
    }
    if (selection.ids)
      return t('select.count', { value: selection.selected.length });
    return alarms.length < total
      ? t('countOf', { shown: alarms.length, count: total })
      : t('count', { count: total });
  }

  const isSelecting = view === 'current' && !!selection.ids;
  return (
    <Page
      tab
      scroll={false}
      title={t('common:tabs.alarms')}
      subtitle={isComplete ? describeList() : t('incomplete')}
      loading={!isComplete}
      action={
        isSelecting ? (
          <StopSelecting selection={selection} />
        ) : (
          <IconButton
            icon={Plus}
            tone="action"
            label={t('report.title')}
            onPress={() => router.push('/report-fault')}
          />
        )
      }
      footer={isSelecting && <SelectionActions selection={selection} />}
    >
      <SegmentedControl
        label={t('view.label')}
        options={VIEWS.map((value) => ({ value, label: t(`view.${value}`) }))}
        value={view}
        onChange={(view) => filtering.onChange({ view })}
      />
      <FilterBar {...filtering} />
      <AfterFirstSync
        isEnough={isComplete || (view === 'current' && total > 0)}
      >
        {view === 'current' ? (
          <CurrentList {...filtering} alarms={alarms} selection={selection} />
        ) : (
          <HistoricList {...filtering} mttrHours={summary?.mttrHours} />
        )}
      </AfterFirstSync>
    </Page>
  );
}
