import type { PointsPrediction } from '@fault-tracker/contract';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';

import {
  ASSET_TYPE_ICONS,
  EmptyState,
  List,
  ListRow,
  Page,
} from '@/core/components';
import { useAsset, useServerPages } from '@/core/sync';
import { dotted, useFormat } from '@/core/translations';
import { usePlace } from '@/features/assets/presentation/use-place';
import { useServices } from '@/wiring';

import { LoadFailure } from './load-failure';
import { RiskBadge } from './risk-badge';

function MachineRow({ assetId: id, failureProb7d }: PointsPrediction) {
  const { t } = useTranslation('points');
  const format = useFormat();
  const asset = useAsset(id);
  const chance = t('percent', { value: format.number(failureProb7d * 100) });
  return (
    <ListRow
      icon={ASSET_TYPE_ICONS.points}
      title={asset?.name ?? id}
      subtitle={dotted(chance, usePlace(asset))}
      badges={<RiskBadge failureProb7d={failureProb7d} />}
      onPress={() =>
        router.push({ pathname: '/asset/[id]/points', params: { id } })
      }
    />
  );
}

/** The points machines with a raised or high risk, highest first. */
export function AtRiskPage() {
  const { t } = useTranslation('points');

  const { points } = useServices();
  const { items, failure, isLoading, isFetching, loadMore, refetch } =
    useServerPages(['points-at-risk'], points.atRisk);
  return (
    <Page
      scroll={false}
      title={t('atRisk.title')}
      subtitle={t('prediction.title')}
      loading={isFetching}
    >
      <List
        data={items}
        keyExtractor={({ assetId }) => assetId}
        renderItem={({ item }) => <MachineRow {...item} />}
        onEndReached={loadMore}
        ListEmptyComponent={
          failure || isLoading ? null : (
            <EmptyState
              icon={CircleCheck}
              title={t('atRisk.none')}
              message={t('prediction.noneHint')}
            />
          )
        }
        ListFooterComponent={
          failure && <LoadFailure failure={failure} onRetry={refetch} />
        }
      />
    </Page>
  );
}
