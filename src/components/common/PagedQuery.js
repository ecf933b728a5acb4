import { useTranslation } from "react-i18next";

import { Button } from "./Button";
import { QueryState } from "./QueryState";

/**
 * Renders an infinite query's state, its items and a button for the next page.
 * @param {(items: object[]) => import("react").ReactNode} props.children
 */
export function PagedQuery({ query, empty, children }) {
  const { t } = useTranslation();
  return (
    <>
      <QueryState query={query} isEmpty={({ pages }) => pages[0].items.length === 0} empty={empty}>
        {({ pages }) => children(pages.flatMap((page) => page.items))}
      </QueryState>
      {query.hasNextPage && (
        <Button
          variant="tonal"
          label={t("common.showMore")}
          loading={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </>
  );
}
