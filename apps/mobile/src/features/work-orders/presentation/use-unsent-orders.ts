import { useClosedAlarms, useOrgConfig, useUser } from '@/core/sync';

import { unsentOrdersOf } from '../domain/work-order-state';

/** The replica keeps every alarm with an unsent order, however old it is. */
export function useUnsentOrders() {
  const alarms = unsentOrdersOf(useClosedAlarms(), useUser());
  return useOrgConfig()?.mmsType === 'none' ? [] : alarms;
}
