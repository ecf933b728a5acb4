import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import { Column, EmptyState, Screen, SearchInput } from "../../../components/common";
import { SyncBanner } from "../../../components/sync/SyncBanner";
import { useRecordRefresh } from "../../../hooks/useRecordRefresh";
import {
  selectAllSystems,
  selectCurrentHomeId,
  selectEntries,
} from "../../../store/record/recordSelectors";
import { refreshRequested } from "../../../store/syncQueue/syncQueueSlice";
import { spacing } from "../../../styles/tokens";
import { EmptyTimeline } from "./EmptyTimeline";
import { TimelineFilters } from "./TimelineFilters";
import { TimelineHeader } from "./TimelineHeader";
import { TimelineList } from "./TimelineList";
import { filterEntries, resolveSystemFilter } from "./timelineRows";

const NO_FILTERS = { type: undefined, systemId: undefined, year: undefined };

/** The route's params are the filters, so that other screens can open a filtered timeline. */
export function TimelineScreen({ navigation, route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { isRefreshing, refresh } = useRecordRefresh();
  const homeId = useSelector(selectCurrentHomeId);
  const entries = useSelector(selectEntries);
  const systems = useSelector(selectAllSystems);
  // Null while the search field is closed.
  const [query, setQuery] = useState(null);
  const deferredQuery = useDeferredValue(query ?? "");
  const { type, year } = route.params ?? NO_FILTERS;
  const systemId = resolveSystemFilter(route.params?.systemId, systems);

  const matchingEntries = useMemo(
    () => filterEntries(entries, { type, systemId, year, query: deferredQuery }, systems),
    [deferredQuery, entries, systemId, systems, type, year],
  );

  // A pro or another phone may have added to the record since the last look.
  useFocusEffect(
    useCallback(() => {
      dispatch(refreshRequested());
    }, [dispatch]),
  );

  function clearFilters() {
    setQuery(null);
    navigation.setParams(NO_FILTERS);
  }

  const hasEntries = entries.length > 0;
  const hasMatches = matchingEntries.length > 0;
  const header = (
    <Column gap={spacing.sm}>
      <TimelineHeader
        canSearch={hasEntries}
        isSearching={query !== null}
        onToggleSearch={() => setQuery(query === null ? "" : null)}
      />
      {hasEntries && query !== null && (
        <SearchInput autoFocus label={t("timeline.search")} value={query} onChangeText={setQuery} />
      )}
      {hasEntries && (
        <TimelineFilters filters={{ type, systemId, year }} onChange={navigation.setParams} />
      )}
      <SyncBanner />
    </Column>
  );

  return (
    <Screen
      header={header}
      offlineMessage={null}
      scroll={!hasMatches}
      onRefresh={refresh}
      isRefreshing={isRefreshing}
    >
      {!hasEntries && <EmptyTimeline />}
      {hasEntries && !hasMatches && (
        <EmptyState
          icon="text-search"
          title={t("timeline.noMatchTitle")}
          message={t("timeline.noMatchMessage")}
          actionLabel={t("timeline.clearFilters")}
          onAction={clearFilters}
        />
      )}
      {/* The key returns the list to its top when it shows a different set of entries. */}
      {hasMatches && (
        <TimelineList key={[homeId, type, systemId, year].join()} entries={matchingEntries} />
      )}
    </Screen>
  );
}
