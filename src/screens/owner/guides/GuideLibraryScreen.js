import { searchGuides } from "@homestamp/domain/catalog/searchGuides";
import { TRADES } from "@homestamp/domain/trades";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";

import {
  Badge,
  Card,
  ChipRow,
  Column,
  EmptyState,
  Screen,
  SearchInput,
} from "../../../components/common";
import { IssueRow } from "../../../components/diagnosis/IssueRow";
import { spacing } from "../../../styles/tokens";

export function GuideLibraryScreen({ navigation }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const [tradeCode, setTradeCode] = useState(null);
  const issues = searchGuides(query).filter((issue) => !tradeCode || issue.trade === tradeCode);
  const tradeOptions = [
    { value: null, label: t("guides.library.all") },
    ...TRADES.map((trade) => ({ value: trade.code, label: trade.name })),
  ];

  function clearFilters() {
    setQuery("");
    setTradeCode(null);
  }

  return (
    <Screen
      title={t("guides.library.title")}
      right={<Badge tone="success" label={t("guides.alwaysFree")} />}
      offlineMessage={null}
      scroll={false}
    >
      <Column gap={spacing.xs} style={styles.filters}>
        <SearchInput label={t("guides.library.search")} value={query} onChangeText={setQuery} />
        <ChipRow
          label={t("guides.library.category")}
          options={tradeOptions}
          value={tradeCode}
          onChange={setTradeCode}
        />
      </Column>
      <FlatList
        // The key scrolls a new category to its top.
        key={tradeCode}
        data={issues}
        keyExtractor={(issue) => issue.code}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
        renderItem={({ item }) => (
          <Card style={styles.card}>
            <IssueRow
              issue={item}
              onPress={() => navigation.navigate("Guide", { issueCode: item.code })}
            />
          </Card>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="book-search-outline"
            title={t("guides.library.emptyTitle")}
            message={t("guides.library.emptyMessage")}
            actionLabel={t("guides.library.showAll")}
            onAction={clearFilters}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: spacing.gutter },
  list: { flexGrow: 1, gap: spacing.sm, padding: spacing.gutter, paddingTop: spacing.sm },
  card: { paddingVertical: 0 },
});
