import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Card, FieldRow, IconTile, Text } from "../../../components/common";
import { spacing } from "../../../styles/tokens";
import { SNAP_RECEIPT_PARAMS } from "../../../utils/entries";

function QuickAction({ icon, label, onPress }) {
  return (
    <Card onPress={onPress} style={styles.card}>
      <IconTile icon={icon} size={38} />
      <Text variant="rowTitle" style={styles.label}>
        {label}
      </Text>
    </Card>
  );
}

export function QuickActions() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <>
      <FieldRow>
        <QuickAction
          icon="receipt-text-outline"
          label={t("home.quickActions.snapReceipt")}
          onPress={() => navigate("EntryForm", SNAP_RECEIPT_PARAMS)}
        />
        <QuickAction
          icon="wrench-outline"
          label={t("home.quickActions.logFix")}
          onPress={() => navigate("EntryForm", { initialValues: { type: "repair" } })}
        />
      </FieldRow>
      <FieldRow>
        <QuickAction
          icon="tag-outline"
          label={t("home.quickActions.tagAppliance")}
          onPress={() => navigate("TagAppliance")}
        />
        <QuickAction
          icon="camera-outline"
          label={t("home.quickActions.diagnose")}
          onPress={() => navigate("Diagnose")}
        />
      </FieldRow>
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    padding: spacing.gap,
    paddingRight: spacing.xs,
  },
  label: { flex: 1, fontSize: 14, lineHeight: 19 },
});
