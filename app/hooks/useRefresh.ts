import { useState } from 'react';

export interface Refresh {
  isRefreshing: boolean;
  onRefresh: () => void;
}

/** Pull-to-refresh state. Background refetches do not set it, so they show no spinner. */
export function useRefresh(refresh: () => Promise<unknown>): Refresh {
  const [isRefreshing, setIsRefreshing] = useState(false);
  return {
    isRefreshing,
    onRefresh: () => {
      setIsRefreshing(true);
      refresh().finally(() => setIsRefreshing(false));
    },
  };
}
