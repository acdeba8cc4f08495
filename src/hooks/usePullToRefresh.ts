import { onlineManager } from '@tanstack/react-query';
import { useState } from 'react';

import { useRuntime } from '../runtime';

/** Props for a list or a RefreshControl that refetch every mounted query. */
export function usePullToRefresh(): { refreshing: boolean; onRefresh: () => void } {
  const { queryClient, queue } = useRuntime();
  const [refreshing, setRefreshing] = useState(false);

  function handleRefresh(): void {
    if (!onlineManager.isOnline()) return;
    setRefreshing(true);
    void queue.sync();
    void queryClient.refetchQueries({ type: 'active' }).finally(() => setRefreshing(false));
  }

  return { refreshing, onRefresh: handleRefresh };
}
