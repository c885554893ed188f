import CloudCheck from 'lucide-react-native/icons/cloud-check';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, Button, EmptyState, List, Page } from '@/core/components';
import { useFailureNotice } from '@/core/failures/use-failure-notice';
import {
  isWaiting,
  useIsCacheBehind,
  useIsSyncing,
  useQueuedWrites,
  useUnreadableIds,
} from '@/core/sync';
import { spacing } from '@/core/theme';
import { useServices } from '@/wiring';

import { UnreadableWrites } from './unreadable-writes';
import { WriteCard } from './write-card';

export function UnsentPage() {
  const { t } = useTranslation('sync');
  const { sync } = useServices();
  const noticeFailure = useFailureNotice();
  const isSyncing = useIsSyncing();
  const isCacheBehind = useIsCacheBehind();
  const writes = useQueuedWrites();
  const unreadableIds = useUnreadableIds();
  const hasUnreadable = unreadableIds.length > 0;
  const waiting = writes.filter(isWaiting);
  const refused = writes.filter((write) => !isWaiting(write));

  return (
    <Page
      title={t('unsent.title')}
      subtitle={writes.length > 0 ? t('unsent.subtitle') : undefined}
      scroll={false}
      loading={isSyncing}
      footer={
        <Button
          icon={RefreshCw}
          label={t('unsent.syncNow')}
          busy={isSyncing}
          onPress={async () => noticeFailure(await sync.syncNow())}
        />
      }
    >
      {isCacheBehind && (
        <Banner
          tone="major"
          icon={HardDrive}
          title={t('unsent.storageLow')}
          message={t('unsent.storageLowMessage')}
        />
      )}
      <List
        data={[...refused, ...waiting]}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <WriteCard write={item} />
          </View>
        )}
        ListHeaderComponent={
          hasUnreadable ? (
            <View style={styles.item}>
              <UnreadableWrites ids={unreadableIds} />
            </View>
          ) : null
        }
        ListEmptyComponent={
          hasUnreadable ? null : (
            <EmptyState
              icon={CloudCheck}
              tone="success"
              title={t('unsent.empty')}
              message={t('unsent.emptyMessage')}
            />
          )
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({ item: { paddingBottom: spacing.sm } });
