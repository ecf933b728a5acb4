import { useState } from "react";

/** Returns the props of a `Screen` whose spinner stays until `refetch()` resolves. */
export function usePullToRefresh(refetch) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function onRefresh() {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }

  return { isRefreshing, onRefresh };
}
