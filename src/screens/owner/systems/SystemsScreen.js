import { SYSTEM_KINDS } from "@homestamp/domain/systemTypes";
import { getSystemHealth } from "@homestamp/domain/health";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { EmptyState, IconButton, Screen, SectionHeader } from "../../../components/common";
import { SyncBanner } from "../../../components/sync/SyncBanner";
import { useRecordRefresh } from "../../../hooks/useRecordRefresh";
import { selectToday } from "../../../store/device/deviceSlice";
import { selectCurrentHomeId, selectSystems } from "../../../store/record/recordSelectors";
import { AddSystemSheet } from "./AddSystemSheet";
import { SystemCard } from "./SystemCard";
import { TenYearPlanCard } from "./TenYearPlanCard";

const HEALTH_ORDER = ["replace_soon", "watch", "good", null];

function sortByUrgency(systems, today) {
  const getRank = (system) => HEALTH_ORDER.indexOf(getSystemHealth(system, today));
  return [...systems].sort(
    (first, second) =>
      getRank(first) - getRank(second) ||
      SYSTEM_KINDS.indexOf(first.kind) - SYSTEM_KINDS.indexOf(second.kind),
  );
}

export function SystemsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isRefreshing, refresh } = useRecordRefresh();
  const homeId = useSelector(selectCurrentHomeId);
  const systems = sortByUrgency(useSelector(selectSystems), useSelector(selectToday));
  const [isAdding, setIsAdding] = useState(false);

  const majorSystems = systems.filter(({ kind }) => kind !== "appliance");
  const appliances = systems.filter(({ kind }) => kind === "appliance");
  const renderCard = (system) => <SystemCard key={system.id} system={system} />;

  return (
    <Screen
      large
      title={t("systems.title")}
      right={<IconButton icon="plus" label={t("systems.add")} onPress={() => setIsAdding(true)} />}
      offlineMessage={null}
      onRefresh={refresh}
      isRefreshing={isRefreshing}
    >
      <SyncBanner />
      {systems.length === 0 ? (
        <EmptyState
          title={t("systems.emptyTitle")}
          message={t("systems.emptyMessage")}
          actionLabel={t("systems.addSystem")}
          actionIcon="plus"
          onAction={() => navigation.navigate("SystemForm")}
        />
      ) : (
        <TenYearPlanCard key={homeId} systems={systems} />
      )}
      {majorSystems.map(renderCard)}
      {appliances.length > 0 && <SectionHeader title={t("systems.appliances")} />}
      {appliances.map(renderCard)}
      <AddSystemSheet visible={isAdding} onClose={() => setIsAdding(false)} />
    </Screen>
  );
}
