import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { EmptyState, ListCard, PagedQuery, Screen } from "../../../components/common";
import { usePullToRefresh } from "../../../hooks/usePullToRefresh";
import { useListDiagnosesInfiniteQuery } from "../../../store/diagnosis/diagnosisApi";
import { selectCurrentHomeId } from "../../../store/record/recordSelectors";
import { DiagnosisRow } from "./DiagnosisRow";

export function DiagnosisHistoryScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useListDiagnosesInfiniteQuery(useSelector(selectCurrentHomeId));
  const refreshProps = usePullToRefresh(query.refetch);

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
    <Screen title={t("diagnosis.history.title")} {...refreshProps}>
      <PagedQuery query={query} empty={emptyState}>
        {(diagnoses) => (
          <ListCard>
            {diagnoses.map((diagnosis) => (
              <DiagnosisRow
                key={diagnosis.id}
                diagnosis={diagnosis}
                onPress={() => navigation.navigate("Diagnosis", { diagnosisId: diagnosis.id })}
              />
            ))}
          </ListCard>
        )}
      </PagedQuery>
    </Screen>
  );
}
