import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";

/**
 * Refetches an RTK Query result each time its screen comes into view, and returns `query`.
 * @param {boolean} [isReady] while false, the refetch waits
 */
export function useRefetchOnScreenFocus(query, isReady = true) {
  const isFocused = useIsFocused();
  const { refetch } = query;
  useEffect(() => {
    if (isFocused && isReady) refetch();
  }, [isFocused, isReady, refetch]);
  return query;
}
