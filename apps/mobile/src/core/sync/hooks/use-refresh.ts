import { useState } from 'react';

import { useCore } from '../../core-context';

/** Pull to refresh. A failure shows in the offline bar. */
export function useRefresh() {
  const { sync } = useCore();
  const [refreshing, setRefreshing] = useState(false);
  async function onRefresh() {
    setRefreshing(true);
    await sync.syncNow();
    setRefreshing(false);
  }
  return { refreshing, onRefresh };
}
