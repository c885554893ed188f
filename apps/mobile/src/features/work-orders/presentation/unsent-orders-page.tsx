import {
  type Alarm,
  needsDecision,
  parseWorkOrderError,
} from '@fault-tracker/contract';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ClipboardX from 'lucide-react-native/icons/clipboard-x';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  List,
  ListRow,
  Page,
  Text,
} from '@/core/components';
import { useAsset, useUser } from '@/core/sync';
import { AfterFirstSync } from '@/core/sync/after-first-sync';
import { dotted, useFormat } from '@/core/translations';
import { openAlarm } from '@/features/alarms/presentation/alarm-row';
import { useAlarmCommand } from '@/features/alarms/presentation/use-alarm-command';

import { useUnsentOrders } from './use-unsent-orders';

export function UnsentOrdersPage() {
  const { t } = useTranslation('workOrders');
  const send = useAlarmCommand();
  const alarms = useUnsentOrders();
  const canRetryAll = useUser().role === 'manager' && alarms.length > 0;
  return (
    <Page
      title={t('list.title')}
      subtitle={alarms.length > 0 ? t('list.subtitle') : undefined}
      scroll={false}
      footer={
        canRetryAll && (
          <Button
            icon={RefreshCw}
            label={t('retryAll')}
            onPress={() => void send({ kind: 'retry_all_work_orders' })}
          />
        )
      }
    >
      <AfterFirstSync>
        <List
          data={alarms}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <UnsentOrderRow alarm={item} />}
          ListEmptyComponent={
            <EmptyState
              icon={ClipboardCheck}
              title={t('list.empty')}
              message={t('list.emptyMessage')}
            />
          }
        />
      </AfterFirstSync>
    </Page>
  );
}

function UnsentOrderRow({ alarm }: { alarm: Alarm }) {
  const { t } = useTranslation('workOrders');
  const format = useFormat();
  const asset = useAsset(alarm.assetId);
  const { code, detail } = parseWorkOrderError(alarm.workOrderError ?? '');
  return (
    <ListRow
      icon={ClipboardX}
      tone="critical"
      title={asset?.name ?? alarm.assetId}
      subtitle={dotted(
        alarm.faultCode,
        alarm.closedAt && format.when(alarm.closedAt),
      )}
      onPress={() => openAlarm(alarm.id)}
    >
      <Text variant="detail">{t(`reason.${code}`)}</Text>
      {!!detail && (
        <Text variant="caption" muted numberOfLines={2}>
          {t('detail', { detail })}
        </Text>
      )}
      {needsDecision(alarm) && (
        <Text variant="caption" strong tone="major">
          {t('decision.byManager')}
        </Text>
      )}
    </ListRow>
  );
}
