import { useScrollToTop } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useMemo, useRef } from "react";
import { RefreshControl, StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";

import { useRecordRefresh } from "../../../hooks/useRecordRefresh";
import { spacing } from "../../../styles/tokens";
import { MonthHeading } from "./MonthHeading";
import { TimelineEntry } from "./TimelineEntry";
import { groupByMonth } from "./timelineRows";
import { useListWindow } from "./useListWindow";

// The default keeps the visible rows in place, which would leave a new entry above the viewport.
const VISIBLE_CONTENT_POSITION = { disabled: true };

const getRowKey = (row) => row.key;
const getRowKind = (row) => row.kind;

function renderRow({ item: row }) {
  return row.kind === "month" ? (
    <MonthHeading month={row.month} totalCents={row.totalCents} />
  ) : (
    <TimelineEntry entry={row.entry} isFirst={row.isFirst} isLast={row.isLast} />
  );
}

export function TimelineList({ entries }) {
  const { colors } = useTheme();
  const { isRefreshing, refresh } = useRecordRefresh();
  const rows = useMemo(() => groupByMonth(entries), [entries]);
  const listRef = useRef(null);
  const windowProps = useListWindow(listRef, rows);
  useScrollToTop(listRef);

  return (
    <FlashList
      ref={listRef}
      {...windowProps}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      getItemType={getRowKind}
      maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refresh}
          tintColor={colors.link}
          colors={[colors.primary]}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xl },
});
