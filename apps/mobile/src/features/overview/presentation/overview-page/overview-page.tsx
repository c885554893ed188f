import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import { IconButton, Page } from '@/core/components';
import {
  useHasAllData,
  useHasAssets,
  useLastSyncAt,
  useRefresh,
  useSyncFailure,
} from '@/core/sync';
import { AfterFirstSync } from '@/core/sync/after-first-sync';
import { useFormat } from '@/core/translations';
import { NoMaintainerBanner } from '@/features/alerts/presentation/no-maintainer-banner';
import { NotificationBanner } from '@/features/alerts/presentation/notification-banner';
import { NoAssets } from '@/features/assets/presentation/no-assets';
import { SilentFeedBanner } from '@/features/assets/presentation/silent-feed-banner';
import { OpenFixes } from '@/features/guides/presentation/open-fixes';
import { PlannedWorkBanners } from '@/features/planned-work/presentation/planned-work-banners';
import { UnsentOrdersBanner } from '@/features/work-orders/presentation/unsent-orders-banner';

import { RejectedEventsBanner, StillFailingBanner } from './banners';
import { EquipmentBar } from './equipment-bar';
import { FirstAlarms, NewestAlarms } from './newest-alarms';
import { UntakenBanner, YourAlarms } from './responsibilities';
import { SeverityCounts } from './severity-counts';

export function OverviewPage() {
  const { t } = useTranslation(['overview', 'common']);
  const format = useFormat();
  const lastSyncAt = useLastSyncAt();
  const hasFailed = !!useSyncFailure();
  const refresh = useRefresh();
  const hasAssets = useHasAssets();
  const hasAllData = useHasAllData();
  return (
    <Page
      tab
      title={t('common:tabs.overview')}
      subtitle={
        lastSyncAt && hasAllData
          ? t('synced', { time: format.when(lastSyncAt) })
          : t(hasFailed ? 'notSynced' : 'firstSync')
      }
      action={
        <IconButton
          plain
          icon={RefreshCw}
          tone="neutral"
          label={t('common:action.refresh')}
          onPress={refresh.onRefresh}
        />
      }
      loading={!(hasAllData || hasFailed) || refresh.refreshing}
      {...refresh}
    >
      <AfterFirstSync isEnough={hasAssets}>
        {lastSyncAt ? (
          <>
            <OpenFixes />
            <UntakenBanner />
            <SilentFeedBanner />
            <NotificationBanner />
            <NoMaintainerBanner />
            <PlannedWorkBanners />
            <RejectedEventsBanner />
            {hasAllData && <UnsentOrdersBanner />}
            {hasAssets ? (
              <>
                <YourAlarms />
                <SeverityCounts />
                {hasAllData && <EquipmentBar />}
                {hasAllData && <StillFailingBanner />}
                <NewestAlarms />
              </>
            ) : (
              <NoAssets />
            )}
          </>
        ) : (
          <FirstAlarms />
        )}
      </AfterFirstSync>
    </Page>
  );
}
