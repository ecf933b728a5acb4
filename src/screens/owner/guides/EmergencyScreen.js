import { EMERGENCIES } from "@homestamp/domain/catalog/emergencies";
import { useTranslation } from "react-i18next";

import { Screen, SectionHeader, Text } from "../../../components/common";
import { StopPanel } from "../../../components/diagnosis/StopPanel";
import { EmergencyCard } from "./EmergencyCard";

export function EmergencyScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t("guides.emergency.title")} offlineMessage={null}>
      <StopPanel title={t("guides.emergency.heroTitle")}>
        <Text color="onPrimary">{t("guides.emergency.heroMessage")}</Text>
      </StopPanel>
      <SectionHeader title={t("guides.emergency.choose")} />
      {EMERGENCIES.map((emergency) => (
        <EmergencyCard key={emergency.code} emergency={emergency} />
      ))}
    </Screen>
  );
}
