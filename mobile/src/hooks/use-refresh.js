import { useState } from 'react';

/** Tracks a refresh that the user has asked for, unlike those that run by themselves. */
export function useRefresh(onRefresh) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function startRefresh() {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  return { isRefreshing, startRefresh };
}
