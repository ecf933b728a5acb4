import { StyleSheet } from "react-native";
import { Column, IconTile, Row, Text } from "../../components/common";
import { useIsCompactLayout } from "../../hooks/useIsCompactLayout";
import { useIsLargeText } from "../../hooks/useIsLargeText";
import { spacing } from "../../styles/tokens";
import { CheckLine } from "./CheckLine";

/** A row of a shared record: a system or an entry, with the result of its check. */
export function SharedItem({ icon, tone, title, subtitle, right, check, children }) {
  const isLargeText = useIsLargeText();
  const isCompact = useIsCompactLayout();
  return (
    <Row style={styles.item}>
      {!isCompact && <IconTile icon={icon} tone={tone} />}
      <Column fill gap={spacing.xs}>
        <Column gap={0}>
          <Row wrap justify="space-between" gap={0}>
            <Text variant="rowTitle" style={isLargeText ? styles.stackedTitle : styles.title}>
              {title}
            </Text>
            {right}
          </Row>
          {Boolean(subtitle) && <Text variant="secondary">{subtitle}</Text>}
        </Column>
        {children}
        <CheckLine check={check} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  item: { alignItems: "flex-start", paddingVertical: spacing.gap },
  stackedTitle: { width: "100%" },
  title: { flexGrow: 1, flexBasis: 90, paddingRight: spacing.sm },
});
