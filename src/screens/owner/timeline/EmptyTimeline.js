import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button, EmptyState } from "../../../components/common";
import { SNAP_RECEIPT_PARAMS } from "../../../utils/entries";

export function EmptyTimeline() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      title={t("timeline.emptyTitle")}
      message={t("timeline.emptyMessage")}
      actionLabel={t("timeline.snapReceipt")}
      actionIcon="camera-outline"
      onAction={() => navigation.navigate("EntryForm", SNAP_RECEIPT_PARAMS)}
    >
      <Button
        compact
        variant="text"
        label={t("timeline.importSpreadsheet")}
        onPress={() => navigation.navigate("Import")}
      />
    </EmptyState>
  );
}
