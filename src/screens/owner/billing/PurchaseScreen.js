import { FREE_DIAGNOSIS_COUNT, PRODUCT_IDS } from "@homestamp/domain/plan";
import { useTranslation } from "react-i18next";

import { LegalLinks } from "../../../components/billing/LegalLinks";
import { UnsettledPurchaseBanner } from "../../../components/billing/UnsettledPurchaseBanner";
import {
  Banner,
  Column,
  IconTile,
  LinkRow,
  Row,
  SheetFrame,
  Skeleton,
  Text,
  TextLink,
} from "../../../components/common";
import { HazardBanner } from "../../../components/diagnosis/HazardBanner";
import { useGetProductsQuery } from "../../../store/billing/billingApi";
import { spacing } from "../../../styles/tokens";
import { ProductChoice } from "./ProductChoice";
import { useRestorePurchases } from "./useRestorePurchases";

const OFFERS = {
  diagnoses: { icon: "camera-iris", productIds: [PRODUCT_IDS.plus, PRODUCT_IDS.diagnosis] },
  plan: { icon: "star-four-points", productIds: [PRODUCT_IDS.plus, PRODUCT_IDS.diagnosis] },
  agent: { icon: "star-four-points", productIds: [PRODUCT_IDS.plus] },
};

function OfferedProducts({ productIds, onPurchased }) {
  const { t } = useTranslation();
  const { data = [], isFetching, refetch } = useGetProductsQuery();
  const products = productIds.flatMap((id) => data.filter((product) => product.id === id));

  if (products.length > 0) return <ProductChoice products={products} onPurchased={onPurchased} />;
  if (isFetching) return <Skeleton rowCount={2} />;
  return (
    <Banner
      tone="warning"
      message={t("billing.purchase.unavailable")}
      actionLabel={t("common.retry")}
      onAction={() => refetch()}
    />
  );
}

/** `route.params.hazards` are shown first, so that the sheet never hides a safety warning. */
export function PurchaseScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { reason, hazards = [] } = route.params;
  const { icon, productIds } = OFFERS[reason];
  const { restorePurchases } = useRestorePurchases();

  function closeSheet() {
    // A purchase can finish after the user has already left.
    if (navigation.isFocused()) navigation.goBack();
  }

  async function restoreAndClose() {
    if (await restorePurchases()) closeSheet();
  }

  const restoreLink = { label: t("billing.purchase.restore"), onPress: restoreAndClose };
  const freeHelpLinks = [
    { label: t("guides.browse"), onPress: () => navigation.replace("GuideLibrary") },
    { label: t("diagnosis.links.emergency"), onPress: () => navigation.replace("Emergency") },
  ];

  return (
    <SheetFrame onClose={closeSheet}>
      <HazardBanner hazards={hazards} />
      <Row justify="space-between">
        <IconTile icon={icon} tone="accent" size={56} />
        <TextLink label={t("billing.purchase.notNow")} onPress={closeSheet} />
      </Row>
      <Column gap={spacing.xs}>
        <Text role="heading" variant="headline">
          {t(`billing.purchase.title.${reason}`, { count: FREE_DIAGNOSIS_COUNT })}
        </Text>
        <Text color="textSecondary">{t("billing.purchase.message")}</Text>
      </Column>
      <UnsettledPurchaseBanner />
      <OfferedProducts productIds={productIds} onPurchased={closeSheet} />
      <Column gap={0}>
        <LinkRow links={freeHelpLinks} />
        <LegalLinks leadingLinks={[restoreLink]} />
      </Column>
    </SheetFrame>
  );
}
