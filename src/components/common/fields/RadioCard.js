import { StyleSheet } from "react-native";
import { useIsLargeText } from "../../../hooks/useIsLargeText";
import { spacing } from "../../../styles/tokens";
import { Card } from "../Card";
import { Icon } from "../Icon";
import { Column, Row } from "../Layout";
import { Text } from "../Text";

const ICON_SIZE = 24;

export function RadioCard({ label, description, selected, right, children, ...cardProps }) {
  const isLargeText = useIsLargeText();
  return (
    <Card
      role="radio"
      aria-checked={selected}
      selected={selected}
      style={styles.card}
      {...cardProps}
    >
      <Row>
        <Icon
          name={selected ? "radiobox-marked" : "radiobox-blank"}
          size={ICON_SIZE}
          color={selected ? "link" : "textSecondary"}
        />
        <Column fill gap={0}>
          <Text variant="button">{label}</Text>
          {Boolean(description) && <Text variant="secondary">{description}</Text>}
          {isLargeText && right}
        </Column>
        {!isLargeText && right}
      </Row>
      {Boolean(children) && (
        <Column gap={spacing.xs} style={styles.details}>
          {children}
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  details: { paddingLeft: ICON_SIZE + spacing.gap },
});
