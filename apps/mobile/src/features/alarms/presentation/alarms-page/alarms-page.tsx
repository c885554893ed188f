import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { IconButton, Page, SegmentedControl } from '@/core/components';
import { useCurrentAlarms, useLastSyncAt } from '@/core/sync';
import { AfterFirstSync } from '@/core/sync/after-first-sync';

import { CurrentList, HistoricList } from './alarm-lists';
import { FilterBar } from './filter-bar';
import { useListFilter } from './use-list-filter';

const VIEWS = ['current', 'historic'] as const;

export function AlarmsPage() {
  const { t } = useTranslation(['alarms', 'common']);
  const filtering = useListFilter();
  const count = useCurrentAlarms().length;
  const hasSynced = useLastSyncAt() !== null;
  const { view = 'current' } = filtering.filter;
  const subtitle =
    view === 'current' ? t('count', { count }) : t('historicOrder');
  return (
    <Page
      tab
      scroll={false}
      title={t('common:tabs.alarms')}
      subtitle={hasSynced ? subtitle : undefined}
      loading={!hasSynced}
      action={
        <IconButton
          icon={Plus}
          tone="action"
          label={t('report.title')}
          onPress={() => router.push('/report-fault')}
        />
      }
    >
      <SegmentedControl
        label={t('view.label')}
        options={VIEWS.map((value) => ({ value, label: t(`view.${value}`) }))}
        value={view}
        onChange={(view) => filtering.onChange({ view })}
      />
      <FilterBar {...filtering} />
      <AfterFirstSync>
        {view === 'current' ? (
          <CurrentList {...filtering} />
        ) : (
          <HistoricList {...filtering} />
        )}
      </AfterFirstSync>
    </Page>
  );
}
