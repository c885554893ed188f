import { needsManualRetry } from '@fault-tracker/contract';
import ClipboardX from 'lucide-react-native/icons/clipboard-x';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/core/components';
import {
  isWaiting,
  useClosedAlarms,
  useIsOnline,
  useOrgConfig,
  useQueuedWrites,
  useServerQuery,
  useUser,
} from '@/core/sync';
import { useAlarmCommand } from '@/features/alarms/presentation/use-alarm-command';
import { useServices } from '@/wiring';

/** For managers: how many work orders wait for a retry, and one tap for all. */
export function UnsentOrdersBanner() {
  const isManager = useUser().role === 'manager';
  const mmsType = useOrgConfig()?.mmsType ?? 'none';
  const isRetryQueued = useQueuedWrites().some(
    (write) =>
      isWaiting(write) && write.command.kind === 'retry_all_work_orders',
  );
  return isManager && mmsType !== 'none' && !isRetryQueued && <UnsentOrders />;
}

function UnsentOrders() {
  const { t } = useTranslation('workOrders');
  const send = useAlarmCommand();
  const count = useUnsentCount();
  if (count === 0) return null;
  return (
    <Banner
      tone="major"
      icon={ClipboardX}
      title={t('unsent', { count })}
      action={{
        label: t('retryAll'),
        onPress: () => void send({ kind: 'retry_all_work_orders' }),
      }}
    />
  );
}

/** The server's count, asked for again whenever the replica's one changes. */
function useUnsentCount() {
  const { unsentOrders } = useServices();
  const isOnline = useIsOnline();
  const recent = useClosedAlarms().filter(needsManualRetry).length;
  const { data, isFetching } = useServerQuery(
    ['unsent-orders', recent],
    unsentOrders.count,
    { enabled: isOnline },
  );
  return isOnline && !isFetching ? (data ?? recent) : recent;
}
