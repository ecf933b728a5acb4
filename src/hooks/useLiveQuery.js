import { useIsFocused } from "@react-navigation/native";

import { usePullToRefresh } from "./usePullToRefresh";
import { useRefetchOnScreenFocus } from "./useRefetchOnScreenFocus";

const POLLING_INTERVAL_MS = 10_000;

/**
 * Runs an RTK Query hook for data that another person changes: again when the screen gains
 * focus, and on a timer while the screen is visible.
 * @returns The query's result, with `refreshProps` for the pull to refresh of a `Screen`.
 */
export function useLiveQuery(useQuery, queryArgument, intervalMs = POLLING_INTERVAL_MS) {
  const isFocused = useIsFocused();

  const query = useQuery(queryArgument, {
    pollingInterval: isFocused ? intervalMs : 0,
    skipPollingIfUnfocused: true,
    refetchOnMountOrArgChange: true,
  });

  useRefetchOnScreenFocus(query);

  return { ...query, refreshProps: usePullToRefresh(query.refetch) };
}
