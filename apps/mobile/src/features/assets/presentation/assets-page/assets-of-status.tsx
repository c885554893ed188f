import type { AssetStatus } from '@fault-tracker/contract';
import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { Chip, EmptyState, List, Row, Text } from '@/core/components';
import { useAssetIdsOfStatus } from '@/core/sync';

import { AssetListRow } from '../asset-list-row';
import { openAsset } from '../open-asset';

export function AssetsOfStatus({ status }: { status: AssetStatus }) {
  const { t } = useTranslation(['assets', 'alarms', 'common']);
  const ids = useAssetIdsOfStatus(status);
  const name = t(`common:assetStatus.${status}`);
  return (
    <>
      <Row wrap gap="md">
        <Chip
          selected
          icon={X}
          label={name}
          aria-label={t('alarms:filter.remove', { name })}
          onPress={() => router.setParams({ status: undefined })}
        />
        <Text variant="detail" muted>
          {t('count', { count: ids.length })}
        </Text>
      </Row>
      <List
        key={status}
        data={ids}
        keyExtractor={(id) => id}
        renderItem={({ item }) => (
          <AssetListRow id={item} onPress={openAsset} />
        )}
        ListEmptyComponent={
          <EmptyState icon={SearchX} title={t('picker.none')} />
        }
      />
    </>
  );
}
