import type { Alarm, AssetStatus } from '@fault-tracker/contract';
import { millisecondsInHour } from 'date-fns/constants';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ListChecks from 'lucide-react-native/icons/list-checks';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  ASSET_STATUS_LOOKS,
  Banner,
  Column,
  EmptyState,
  Fact,
  IconButton,
  List,
  ListRow,
  Row,
  SegmentedControl,
  Shimmer,
} from '@/core/components';
import {
  useAssetCounts,
  useHasAllAlarms,
  useHasAllData,
  useRefresh,
} from '@/core/sync';
import { AfterFirstSync } from '@/core/sync/after-first-sync';
import { spacing } from '@/core/theme';
import { useFormat } from '@/core/translations';
import { SilentFeedBanner } from '@/features/assets/presentation/silent-feed-banner';

import {
  isNarrowed,
  NO_FILTER,
  type Scope,
  SCOPES,
} from '../../domain/list-filter';
import { AlarmRow } from '../alarm-row';
import { NoActiveAlarms } from '../no-active-alarms';
import type { Selection } from '../selection/use-selection';
import { useHistory } from '../use-history';
import { useRelatedAlarms } from '../use-related';
import type { FilterProps } from './use-list-filter';

const idOf = (alarm: Alarm) => alarm.id;

interface CurrentListProps extends FilterProps {
  alarms: Alarm[];
  selection: Selection;
}

export function CurrentList({
  filter,
  onChange,
  alarms,
  selection,
}: CurrentListProps) {
  const { t } = useTranslation('alarms');
  const relatedTo = useRelatedAlarms();
  const hasAllAlarms = useHasAllAlarms();
  const { scope = 'all' } = filter;
  const { ids, toggle } = selection;
  return (
    <List
      {...useRefresh()}
      subject={JSON.stringify(filter)}
      data={alarms}
      keyExtractor={idOf}
      renderItem={({ item }) => (
        <AlarmRow
          alarm={item}
          relatedCount={relatedTo(item).otherCount}
          isSelected={!!ids?.has(item.id)}
          onToggle={ids ? toggle : undefined}
        />
      )}
      ListHeaderComponent={
        <>
          <Row>
            <Column fill>
              <SegmentedControl
                label={t('scope.label')}
                options={SCOPES.map((value) => ({
                  value,
                  label: t(`scope.${value}`),
                }))}
                value={scope}
                onChange={(scope) => onChange({ scope })}
              />
            </Column>
            <IconButton
              icon={ListChecks}
              label={t('select.start')}
              disabled={!!ids || alarms.length === 0}
              onPress={selection.start}
            />
          </Row>
          {filter.assetStatus && <AssetsLink status={filter.assetStatus} />}
        </>
      }
      ListEmptyComponent={
        <AfterFirstSync isEnough={hasAllAlarms}>
          {isNarrowed(filter) ? (
            <NoMatch onChange={onChange} />
          ) : (
            <NoneIn scope={scope} />
          )}
        </AfterFirstSync>
      }
    />
  );
}

function NoneIn({ scope }: { scope: Scope }) {
  const { t } = useTranslation('alarms');
  return (
    <Column style={{ marginTop: spacing.sm }}>
      <SilentFeedBanner />
      {scope === 'all' ? (
        <NoActiveAlarms />
      ) : (
        <EmptyState
          icon={CircleCheck}
          tone="success"
          title={t(`empty.${scope}`)}
        />
      )}
    </Column>
  );
}

interface HistoricListProps extends FilterProps {
  mttrHours: number | null | undefined;
}

export function HistoricList({
  filter,
  onChange,
  mttrHours,
}: HistoricListProps) {
  const { t } = useTranslation('alarms');
  const format = useFormat();
  const { alarms, isFetching, isPartial, loadMore, refetch } =
    useHistory(filter);
  const empty = isNarrowed(filter) ? (
    <NoMatch onChange={onChange} />
  ) : (
    <EmptyState icon={Archive} title={t('empty.historic')} />
  );
  return (
    <>
      <View style={{ marginBottom: -spacing.sm }}>
        {isFetching && <Shimmer />}
      </View>
      {isPartial && (
        <Banner tone="neutral" icon={CloudOff} title={t('olderMissing')} />
      )}
      <List
        keyExtractor={idOf}
        renderItem={({ item }) => <AlarmRow alarm={item} />}
        subject={JSON.stringify(filter)}
        data={alarms}
        ListHeaderComponent={
          <Fact
            label={t('history.mttr')}
            value={
              mttrHours == null
                ? '–'
                : format.elapsed(Math.round(mttrHours * millisecondsInHour))
            }
          />
        }
        refreshing={false}
        onRefresh={refetch}
        onEndReached={isPartial ? undefined : loadMore}
        ListEmptyComponent={isFetching ? null : empty}
      />
    </>
  );
}

/** An asset can have a status without an alarm: most unknown and all sound ones. */
function AssetsLink({ status }: { status: AssetStatus }) {
  const { t } = useTranslation(['alarms', 'assets']);
  const count = useAssetCounts()[status];
  if (!useHasAllData() || count === 0) return null;
  return (
    <ListRow
      {...ASSET_STATUS_LOOKS[status]}
      title={t('assets:count', { count })}
      subtitle={t('filter.listAssets')}
      onPress={() =>
        router.navigate({ pathname: '/equipment', params: { status } })
      }
    />
  );
}

function NoMatch({ onChange }: Pick<FilterProps, 'onChange'>) {
  const { t } = useTranslation('alarms');
  return (
    <EmptyState
      icon={SearchX}
      title={t('empty.filtered')}
      action={{ label: t('filter.clear'), onPress: () => onChange(NO_FILTER) }}
    />
  );
}
