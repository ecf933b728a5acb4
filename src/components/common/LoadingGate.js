import { QueryState } from "./QueryState";
import { Screen } from "./Screen";

/**
 * Shows a screen with the loading or error state of `query`, and then `children(data)`.
 * A failed refetch never closes the form that `children` renders.
 */
export function LoadingGate({ title, query, children }) {
  if (query.currentData !== undefined) return children(query.currentData);
  return (
    <Screen title={title}>
      <QueryState query={query} />
    </Screen>
  );
}
