import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native-paper";
import { useSelector } from "react-redux";

import { LegalLinks } from "../../../components/billing/LegalLinks";
import { UnsettledPurchaseBanner } from "../../../components/billing/UnsettledPurchaseBanner";
import {
  Banner,
  Button,
  ErrorBanner,
  ListCard,
  ListRow,
  Screen,
  Text,
} from "../../../components/common";
import { useIsOnline } from "../../../hooks/useIsOnline";
import { usePullToRefresh } from "../../../hooks/usePullToRefresh";
import {
  useGetEntitlementQuery,
  useOpenSubscriptionSettingsMutation,
} from "../../../store/billing/billingApi";
import { selectUser } from "../../../store/session/sessionSlice";
import { PlanSummary } from "./PlanSummary";
import { useRestorePurchases } from "./useRestorePurchases";

export function PlanScreen({ navigation }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  // The stored user shows at once, also offline. The query replaces it with the server's.
  const user = useSelector(selectUser);
  const entitlement = useGetEntitlementQuery(undefined, { refetchOnMountOrArgChange: true });
  const refreshProps = usePullToRefresh(entitlement.refetch);
  const { restorePurchases, isRestoring } = useRestorePurchases();
  const [openSubscriptionSettings, settingsRequest] = useOpenSubscriptionSettingsMutation();

  const upgradeButton = user.plan !== "plus" && (
    <Button
      icon="star-four-points"
      label={t("billing.plan.upgrade")}
      onPress={() => navigation.navigate("Purchase", { reason: "plan" })}
    />
  );

  return (
    <Screen title={t("billing.plan.title")} footer={upgradeButton} {...refreshProps}>
      <UnsettledPurchaseBanner />
      {entitlement.isError && isOnline && (
        <Banner
          tone="warning"
          message={t("billing.plan.refreshFailed")}
          actionLabel={t("common.retry")}
          onAction={() => entitlement.refetch()}
        />
      )}
      <PlanSummary user={user} />
      <ListCard>
        <ListRow
          icon="credit-card-outline"
          title={t("billing.plan.manage")}
          subtitle={t("billing.plan.manageDetail")}
          onPress={() => openSubscriptionSettings()}
        />
        <ListRow
          icon="restore"
          title={t("billing.restore.action")}
          subtitle={t("billing.restore.detail")}
          accessory={
            isRestoring ? <ActivityIndicator aria-label={t("common.loading")} /> : undefined
          }
          onPress={restorePurchases}
        />
      </ListCard>
      <ErrorBanner error={settingsRequest.error} />
      <Text variant="secondary" align="center">
        {t("billing.plan.renewalNotice")}
      </Text>
      <LegalLinks />
    </Screen>
  );
}
