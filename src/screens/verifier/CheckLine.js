import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Column, Icon, Row, Text } from "../../components/common";
import { getBlockDate } from "../../components/passport/verdictText";
import { spacing } from "../../styles/tokens";
import { formatDate, joinDetails } from "../../utils/format";

const APPEARANCE_BY_OUTCOME = {
  authentic: { color: "success", icon: "check-decagram" },
  removed: { color: "warning", icon: "minus-circle-outline" },
  newer: { color: "link", icon: "clock-outline" },
  edited: { color: "warning", icon: "alert-circle-outline" },
  mismatch: { color: "error", icon: "alert-circle-outline" },
  missing: { color: "error", icon: "alert-circle-outline" },
};

/** Words the API's CheckResult. The date is the first anchor's block time, which the ledger proves. */
export function CheckLine({ check: { status, reason, firstBlockTime, isEdited } }) {
  const { t } = useTranslation();
  const { color, icon } = APPEARANCE_BY_OUTCOME[reason ?? status];
  const isDated = firstBlockTime && (!reason || reason === "edited");
  const detail = joinDetails([
    isDated &&
      t(`verify.check.${status === "removed" ? "from" : "since"}`, {
        date: formatDate(getBlockDate(firstBlockTime)),
      }),
    status === "authentic" && isEdited && t("verify.check.editedSince"),
    reason && t(`verify.check.${reason}`),
  ]);
  return (
    <Row gap={spacing.xs} style={styles.line}>
      <Icon name={icon} size={18} color={color} />
      <Column fill gap={0}>
        <Text variant="notice" color={color}>
          {t(`verify.status.${status}`)}
        </Text>
        <Text variant="secondary">{detail}</Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: "flex-start" },
});
