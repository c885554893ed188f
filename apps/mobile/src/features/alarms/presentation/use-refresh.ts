import { useState } from 'react';

import { useServices } from '@/wiring';

/** Pull to refresh. A failure shows in the offline bar. */
export function useRefresh() {
  const { sync } = useServices();
  const [refreshing, setRefreshing] = useState(false);
  async function onRefresh() {
    setRefreshing(true);
    await sync.syncNow();
    setRefreshing(false);
  }
  return { refreshing, onRefresh };
}
