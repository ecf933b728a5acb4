import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { Button, EmptyState, ErrorBanner, QueryState, Screen } from "../../../components/common";
import {
  isCompletedSale,
  isTransferLive,
  useTransfers,
} from "../../../components/transfers/useTransfers";
import { selectHomes } from "../../../store/record/recordSelectors";
import { currentHomeChanged } from "../../../store/settings/settingsSlice";
import { useAcceptTransferMutation } from "../../../store/transfers/transfersApi";
import { spacing } from "../../../styles/tokens";
import { splitAddress } from "../../../utils/format";
import { CancelTransferButton } from "./CancelTransferButton";
import { SoldNotice } from "./SoldNotice";
import { TransferSummary } from "./TransferSummary";
import { TransferTerms } from "./TransferTerms";

function OfferContent({ transfer, navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isDownloaded = useSelector(selectHomes).some(({ id }) => id === transfer?.homeId);

  function openRecord() {
    dispatch(currentHomeChanged(transfer.homeId));
    navigation.popTo("Tabs", { screen: "Timeline" });
  }

  if (transfer && isTransferLive(transfer)) {
    return (
      <>
        <TransferSummary transfer={transfer} />
        <TransferTerms side="buyer" />
        <CancelTransferButton transfer={transfer} />
      </>
    );
  }
  if (transfer?.status === "completed") {
    const { street } = splitAddress(transfer.address);
    return (
      <EmptyState
        title={t("transfers.done.buyer")}
        message={t("transfers.done.buyerMessage", { street })}
      >
        <Button
          label={t("transfers.done.open")}
          loading={!isDownloaded}
          onPress={openRecord}
          style={styles.action}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="key-remove"
      title={t("transfers.offer.closedTitle")}
      message={t("transfers.offer.closedMessage")}
      actionLabel={t("common.done")}
      onAction={() => navigation.goBack()}
    />
  );
}

/** The buyer's side of a transfer. Params: `transferId`. */
export function TransferOfferScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useTransfers();
  const [acceptTransfer, { isLoading, error }] = useAcceptTransferMutation();
  const transfer = query.data?.find(
    ({ id, side }) => id === route.params.transferId && side === "buyer",
  );
  // An old activity can open the purchase of a home that this account has sold since.
  const latest = query.data?.find(({ homeId }) => homeId === transfer?.homeId);

  const footer = transfer?.status === "pending" && (
    <>
      <ErrorBanner error={error} />
      <Button
        label={t("transfers.offer.accept")}
        loading={isLoading}
        onPress={() => acceptTransfer(transfer.id)}
      />
    </>
  );
  return (
    <Screen
      title={t("transfers.offer.title")}
      offlineMessage={t("transfers.offline")}
      footer={footer}
    >
      <QueryState query={query}>
        {() =>
          isCompletedSale(latest) ? (
            <SoldNotice transfer={latest} />
          ) : (
            <OfferContent transfer={transfer} navigation={navigation} />
          )
        }
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  action: { marginTop: spacing.gap },
});
