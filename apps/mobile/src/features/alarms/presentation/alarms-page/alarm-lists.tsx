import type { Alarm, AssetStatus } from '@fault-tracker/contract';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  ASSET_STATUS_LOOKS,
  Banner,
  EmptyState,
  List,
  ListRow,
  Shimmer,
} from '@/core/components';
import {
  useAssetCounts,
  useAssetLookup,
  useCurrentAlarms,
  useRefresh,
} from '@/core/sync';
import { spacing } from '@/core/theme';
import { SilentFeedBanner } from '@/features/assets/presentation/silent-feed-banner';

import { filterAlarms, isNarrowed, NO_FILTER } from '../../domain/list-filter';
import { AlarmRow } from '../alarm-row';
import { NoActiveAlarms } from '../no-active-alarms';
import { useHistory } from '../use-history';
import type { FilterProps } from './use-list-filter';

const rows = {
  keyExtractor: (alarm: Alarm) => alarm.id,
  renderItem: ({ item }: { item: Alarm }) => <AlarmRow alarm={item} />,
};

export function CurrentList({ filter, onChange }: FilterProps) {
  const current = useCurrentAlarms();
  const findAsset = useAssetLookup();
  const alarms = useMemo(
    () => filterAlarms(current, filter, findAsset),
    [current, filter, findAsset],
  );
  return (
    <List
      {...rows}
      {...useRefresh()}
      subject={JSON.stringify(filter)}
      data={alarms}
      ListHeaderComponent={
        filter.assetStatus && <AssetsLink status={filter.assetStatus} />
      }
      ListEmptyComponent={
        isNarrowed(filter) ? (
          <NoMatch onChange={onChange} />
        ) : (
          <>
            <SilentFeedBanner />
            <NoActiveAlarms />
          </>
        )
      }
    />
  );
}

export function HistoricList({ filter, onChange }: FilterProps) {
  const { t } = useTranslation('alarms');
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
        {...rows}
        subject={JSON.stringify(filter)}
        data={alarms}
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
  if (count === 0) return null;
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
