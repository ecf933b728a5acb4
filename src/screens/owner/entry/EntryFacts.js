import { formatCents } from "@homestamp/domain/money";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";

import { Icon, ListCard, Row, Text, Touchable } from "../../../components/common";
import { useIsLargeText } from "../../../hooks/useIsLargeText";
import { selectEntryById, selectSystemById } from "../../../store/record/recordSelectors";
import { spacing } from "../../../styles/tokens";
import { getEntryTitle } from "../../../utils/entries";
import { formatLongDate } from "../../../utils/format";

function Fact({ label, value, onPress }) {
  const isLargeText = useIsLargeText();
  const row = (
    <Row wrap={isLargeText} style={styles.fact}>
      <Text color="textSecondary" style={isLargeText ? styles.stackedLabel : styles.label}>
        {label}
      </Text>
      <Text
        variant="rowTitle"
        align={isLargeText ? "left" : "right"}
        color={onPress && "link"}
        style={styles.value}
      >
        {value}
      </Text>
      {onPress && <Icon name="chevron-right" size={20} color="link" />}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{row}</Touchable> : row;
}

export function EntryFacts({ entry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { date, costCents, quotedCents, vendor, systemId, parentEntryId } = entry;
  const system = useSelector((state) => selectSystemById(state, systemId));
  const parent = useSelector((state) => parentEntryId && selectEntryById(state, parentEntryId));
  const isProJob = entry.type === "pro_job";

  return (
    <ListCard>
      <Fact label={t("entries.detail.date")} value={formatLongDate(date)} />
      {quotedCents !== null && (
        <Fact label={t("entries.detail.quotedCost")} value={formatCents(quotedCents)} />
      )}
      {costCents !== null && (
        <Fact
          label={t(isProJob ? "entries.detail.finalCost" : "entries.detail.cost")}
          value={formatCents(costCents)}
        />
      )}
      {Boolean(vendor) && (
        <Fact label={t(`entries.detail.vendor.${entry.source}`)} value={vendor} />
      )}
      {system && (
        <Fact
          label={t("entries.detail.system")}
          value={system.label}
          onPress={() => navigation.navigate("SystemDetail", { systemId })}
        />
      )}
      {parent && !parent.deletedAt && (
        <Fact
          label={t("entries.detail.parent")}
          value={getEntryTitle(parent)}
          onPress={() => navigation.push("EntryDetail", { entryId: parent.id })}
        />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  fact: { gap: spacing.xs, paddingVertical: spacing.gap },
  label: { maxWidth: "40%", marginRight: spacing.sm },
  stackedLabel: { width: "100%" },
  value: { flex: 1 },
});
