import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";

import { QuotaBadge } from "../../../components/billing/QuotaBadge";
import { UnsettledPurchaseBanner } from "../../../components/billing/UnsettledPurchaseBanner";
import {
  Button,
  Column,
  HeroPanel,
  Icon,
  RouteRow,
  Row,
  Screen,
  Text,
} from "../../../components/common";
import { EmergencyLink } from "../../../components/diagnosis/EmergencyLink";
import { FreeHelpCard } from "../../../components/diagnosis/FreeHelpCard";
import { HazardBanner } from "../../../components/diagnosis/HazardBanner";
import { HazardSummary } from "../../../components/diagnosis/HazardSummary";
import { useIsKeyboardVisible } from "../../../hooks/useIsKeyboardVisible";
import { useIsLargeText } from "../../../hooks/useIsLargeText";
import { useIsOnline } from "../../../hooks/useIsOnline";
import { userRefreshRequested } from "../../../store/session/sessionSlice";
import { spacing } from "../../../styles/tokens";
import { DiagnoseFields } from "./DiagnoseFields";
import { DiagnosisErrorBanner } from "./DiagnosisErrorBanner";
import { DiagnosisProgress } from "./DiagnosisProgress";
import { useDiagnosisForm } from "./useDiagnosisForm";

function Introduction() {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <HeroPanel>
      <Row>
        <Column fill gap={spacing.xs}>
          <Text variant="heading" color="onPrimary">
            {t("diagnosis.capture.heroTitle")}
          </Text>
          <Text variant="secondary" color="onPrimary">
            {t("diagnosis.capture.heroMessage")}
          </Text>
        </Column>
        {!isLargeText && <Icon name="home-search-outline" size={56} color="onPrimary" />}
      </Row>
    </HeroPanel>
  );
}

export function DiagnoseScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const isLargeText = useIsLargeText();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { control, hazards, submitProblem, isDiagnosing, error } = useDiagnosisForm();
  const hasFullBanner = hazards.length > 0 && !isKeyboardVisible;

  // The quota can change on another device or at the store.
  useFocusEffect(
    useCallback(() => {
      dispatch(userRefreshRequested());
    }, [dispatch]),
  );

  const footer = (
    <>
      {isKeyboardVisible && <HazardSummary hazards={hazards} />}
      {isOnline && <DiagnosisErrorBanner error={error} />}
      {(Boolean(error) || !isOnline) && <EmergencyLink />}
      <Button label={t("diagnosis.capture.submit")} disabled={!isOnline} onPress={submitProblem} />
    </>
  );

  return (
    <Screen
      large
      title={t("diagnosis.capture.title")}
      right={!isLargeText && <QuotaBadge />}
      offlineMessage={t("diagnosis.capture.offline")}
      footer={isDiagnosing ? <EmergencyLink /> : footer}
    >
      {hasFullBanner && <HazardBanner hazards={hazards} />}
      {isDiagnosing ? (
        <DiagnosisProgress />
      ) : (
        <>
          {isLargeText && <QuotaBadge />}
          {!hasFullBanner && <Introduction />}
          <UnsettledPurchaseBanner />
          <DiagnoseFields control={control} />
          <FreeHelpCard>
            <RouteRow
              routeName="DiagnosisHistory"
              icon="history"
              title={t("diagnosis.links.history")}
              subtitle={t("diagnosis.links.historyDetail")}
            />
          </FreeHelpCard>
        </>
      )}
    </Screen>
  );
}
