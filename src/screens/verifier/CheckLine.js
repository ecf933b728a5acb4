import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Column, Icon, Row, Text } from "../../components/common";
import { getBlockDate } from "../../components/passport/verdictText";
import { spacing } from "../../styles/tokens";
import { formatDate } from "../../utils/format";

const APPEARANCE_BY_OUTCOME = {
  authentic: { color: "success", icon: "check-decagram" },
  removed: { color: "warning", icon: "minus-circle-outline" },
  newer: { color: "link", icon: "clock-outline" },
  edited: { color: "warning", icon: "alert-circle-outline" },
  mismatch: { color: "error", icon: "alert-circle-outline" },
  missing: { color: "error", icon: "alert-circle-outline" },
};

/** Describes the API's CheckResult. The date is the first anchor's block time, which the ledger proves. */
function describeCheck({ status, reason, firstBlockTime, isEdited }, t) {
  const date = firstBlockTime && formatDate(getBlockDate(firstBlockTime));
  if (status === "authentic" && !isEdited) {
    return { label: t("verify.check.authenticSince", { date }) };
  }
  const outcome = status === "authentic" ? "anchoredEdit" : (reason ?? status);
  return { label: t(`verify.status.${status}`), detail: t(`verify.check.${outcome}`, { date }) };
}

export function CheckLine({ check }) {
  const { t } = useTranslation();
  const { color, icon } = APPEARANCE_BY_OUTCOME[check.reason ?? check.status];
  const { label, detail } = describeCheck(check, t);
  return (
    <Row gap={spacing.xs} style={styles.line}>
      <Icon name={icon} size={18} color={color} />
      <Column fill gap={0}>
        <Text variant="notice" color={color}>
          {label}
        </Text>
        {Boolean(detail) && <Text variant="secondary">{detail}</Text>}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: "flex-start" },
});
