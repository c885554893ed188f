import { useIsOnline, useServerQuery, useUser } from '@/core/sync';
import { useNow } from '@/core/translations';
import { useServices } from '@/wiring';

import { wakeChecks } from '../domain/wake-checks';
import { useAlertsState } from './use-alerts-state';

export function useWakeChecks() {
  const { alerts } = useServices();
  const { platform } = alerts;
  const { data: hasGateway } = useServerQuery(
    ['push-gateway'],
    alerts.hasGateway,
    { enabled: platform !== null },
  );
  const state = useAlertsState((all) => all);
  const isOnline = useIsOnline();
  const user = useUser();
  const now = useNow();
  return wakeChecks({ ...state, platform, hasGateway, isOnline, user, now });
}
