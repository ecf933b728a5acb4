import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";

import { QuotaBadge } from "../../../components/billing/QuotaBadge";
import { UnsettledPurchaseBanner } from "../../../components/billing/UnsettledPurchaseBanner";
import {
  Banner,
  Button,
  Column,
  HeroPanel,
  Icon,
  ListRow,
  Row,
  Screen,
  Text,
} from "../../../components/common";
import { EmergencyLink } from "../../../components/diagnosis/EmergencyLink";
import { FreeHelpCard } from "../../../components/diagnosis/FreeHelpCard";
import { HazardBanner } from "../../../components/diagnosis/HazardBanner";
import { useIsKeyboardVisible } from "../../../hooks/useIsKeyboardVisible";
import { useIsOnline } from "../../../hooks/useIsOnline";
import { userRefreshRequested } from "../../../store/session/sessionSlice";
import { spacing } from "../../../styles/tokens";
import { DiagnoseFields } from "./DiagnoseFields";
import { DiagnosisErrorBanner } from "./DiagnosisErrorBanner";
import { DiagnosisProgress } from "./DiagnosisProgress";
import { useDiagnosisForm } from "./useDiagnosisForm";

function Introduction() {
  const { t } = useTranslation();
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
        <Icon name="home-search-outline" size={56} color="onPrimary" />
      </Row>
    </HeroPanel>
  );
}

export function DiagnoseScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { control, hazards, submit, isDiagnosing, error } = useDiagnosisForm();
  const hasHazard = hazards.length > 0;
  // The full banner would push the field under the keyboard, so the footer warns while it is open.
  const hasFullBanner = hasHazard && !isKeyboardVisible;

  // The quota can change on another device or at the store.
  useFocusEffect(
    useCallback(() => {
      dispatch(userRefreshRequested());
    }, [dispatch]),
  );

  const footer = (
    <>
      {hasHazard && isKeyboardVisible && (
        <Banner
          tone="error"
          icon="hand-back-right"
          message={t("diagnosis.hazard.summary", hazards[0])}
        />
      )}
      {isOnline && <DiagnosisErrorBanner error={error} />}
      {(Boolean(error) || !isOnline) && <EmergencyLink />}
      <Button label={t("diagnosis.capture.submit")} disabled={!isOnline} onPress={submit} />
    </>
  );

  return (
    <Screen
      large
      title={t("diagnosis.capture.title")}
      right={<QuotaBadge />}
      offlineMessage={t("diagnosis.capture.offline")}
      footer={isDiagnosing ? <EmergencyLink /> : footer}
    >
      {hasFullBanner && <HazardBanner hazards={hazards} />}
      {isDiagnosing ? (
        <DiagnosisProgress />
      ) : (
        <>
          {!hasFullBanner && <Introduction />}
          <UnsettledPurchaseBanner />
          <DiagnoseFields control={control} />
          <FreeHelpCard>
            <ListRow
              icon="history"
              title={t("diagnosis.links.history")}
              subtitle={t("diagnosis.links.historyDetail")}
              onPress={() => navigation.navigate("DiagnosisHistory")}
            />
          </FreeHelpCard>
        </>
      )}
    </Screen>
  );
}
