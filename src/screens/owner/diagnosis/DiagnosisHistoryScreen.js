import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { Button, EmptyState, ListCard, QueryState, Screen } from "../../../components/common";
import { useListDiagnosesInfiniteQuery } from "../../../store/diagnosis/diagnosisApi";
import { selectCurrentHomeId } from "../../../store/record/recordSelectors";
import { DiagnosisRow } from "./DiagnosisRow";

export function DiagnosisHistoryScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useListDiagnosesInfiniteQuery(useSelector(selectCurrentHomeId));

  const emptyState = (
    <EmptyState
      icon="home-search-outline"
      title={t("diagnosis.history.emptyTitle")}
      message={t("diagnosis.history.emptyMessage")}
      actionLabel={t("diagnosis.history.emptyAction")}
      actionIcon="camera"
      onAction={() => navigation.popTo("Tabs", { screen: "Diagnose" })}
    />
  );

  return (
    <Screen title={t("diagnosis.history.title")} onRefresh={query.refetch}>
      <QueryState
        query={query}
        isEmpty={({ pages }) => pages[0].items.length === 0}
        empty={emptyState}
      >
        {({ pages }) => (
          <ListCard>
            {pages
              .flatMap((page) => page.items)
              .map((diagnosis) => (
                <DiagnosisRow
                  key={diagnosis.id}
                  diagnosis={diagnosis}
                  onPress={() => navigation.navigate("Diagnosis", { diagnosisId: diagnosis.id })}
                />
              ))}
          </ListCard>
        )}
      </QueryState>
      {query.hasNextPage && (
        <Button
          variant="tonal"
          label={t("diagnosis.history.showMore")}
          loading={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </Screen>
  );
}
