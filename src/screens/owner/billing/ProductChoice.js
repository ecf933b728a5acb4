import { PRODUCT_IDS } from "@homestamp/domain/plan";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Banner, Button, Column, ErrorBanner, RadioCard, Text } from "../../../components/common";
import { useServices } from "../../../context/ServicesContext";
import { useToast } from "../../../context/ToastContext";
import { useIsOnline } from "../../../hooks/useIsOnline";
import { usePurchaseProductMutation } from "../../../store/billing/billingApi";
import { isUnsettled } from "../../../store/billing/billingSlice";
import { PlusBenefits } from "./PlusBenefits";

function ProductCard({ product, ...radioProps }) {
  const { t } = useTranslation();
  const { displayPrice } = product;
  if (product.id !== PRODUCT_IDS.plus) {
    const price = <Text variant="rowTitle">{displayPrice}</Text>;
    return <RadioCard label={t("billing.purchase.diagnosis.name")} right={price} {...radioProps} />;
  }
  const monthlyPrice = t("billing.purchase.monthlyPrice", { price: displayPrice });
  return (
    <RadioCard
      label={t("billing.plus")}
      right={<Text variant="rowTitle">{monthlyPrice}</Text>}
      {...radioProps}
    >
      <PlusBenefits />
    </RadioCard>
  );
}

/** @param {{id: string, displayPrice: string}[]} props.products The first is preselected. */
export function ProductChoice({ products, onPurchased }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const [selectedProduct, setSelectedProduct] = useState(products[0]);
  const { id: productId, displayPrice } = selectedProduct;
  const [purchaseProduct, { data: lastResult, error, isLoading }] = usePurchaseProductMutation();
  const textKey = `billing.purchase.${productId === PRODUCT_IDS.plus ? "plus" : "diagnosis"}`;

  async function buySelectedProduct() {
    const { data: result } = await purchaseProduct(productId);
    if (result?.status === "delivered") {
      haptics.notifySuccess();
      showToast(t(`${textKey}.delivered`));
      onPurchased();
    } else if (result && isUnsettled(result)) {
      showToast(t("billing.purchase.pending"));
      onPurchased();
    }
  }

  return (
    <>
      <Column role="radiogroup" aria-label={t("billing.purchase.options")}>
        {products.map((product) => (
          <ProductCard
            key={product.id}
            product={product}
            selected={product.id === productId}
            disabled={isLoading}
            onPress={() => setSelectedProduct(product)}
          />
        ))}
      </Column>
      {!isOnline && (
        <Banner tone="warning" icon="cloud-off-outline" message={t("billing.purchase.offline")} />
      )}
      <ErrorBanner
        error={lastResult?.status === "rejected" ? { code: lastResult.errorCode } : error}
      />
      <Button
        label={t(`${textKey}.action`)}
        loading={isLoading}
        disabled={!isOnline}
        onPress={buySelectedProduct}
      />
      <Text variant="secondary" align="center">
        {t(`${textKey}.terms`, { price: displayPrice })}
      </Text>
    </>
  );
}
