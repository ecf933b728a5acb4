import { ErrorState } from "./ErrorState";
import { Skeleton } from "./Skeleton";

/**
 * Renders the loading, error, empty or loaded state of an RTK Query result. Loaded data stays
 * visible when a refetch cannot reach the server, but not when the server refuses it.
 * @param {(data: any) => import("react").ReactNode} props.children
 */
export function QueryState({ query, isEmpty, empty, children }) {
  const { currentData, error, isFetching, refetch } = query;
  const hasData = currentData !== undefined;
  const isRefused = error?.status >= 400 && error?.status < 500;

  if (error && !isFetching && (!hasData || isRefused)) {
    return <ErrorState error={error} onRetry={() => refetch()} />;
  }
  if (!hasData) {
    return <Skeleton />;
  }
  return isEmpty?.(currentData) ? empty : children(currentData);
}
