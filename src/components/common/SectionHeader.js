import { StyleSheet } from "react-native";
import { useIsLargeText } from "../../hooks/useIsLargeText";
import { spacing } from "../../styles/tokens";
import { Row } from "./Layout";
import { Text } from "./Text";
import { TextLink } from "./TextLink";

export function SectionHeader({ title, detail, actionLabel, onAction }) {
  const isLargeText = useIsLargeText();
  return (
    <Row wrap={isLargeText} style={styles.header}>
      <Text role="heading" variant="section" style={styles.title}>
        {title}
      </Text>
      {Boolean(detail) && <Text variant="secondary">{detail}</Text>}
      {onAction && (
        <TextLink label={actionLabel} onPress={onAction} style={!isLargeText && styles.action} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: spacing.sm, marginBottom: -spacing.xs, paddingHorizontal: spacing.xs },
  title: { flexGrow: 1, flexShrink: 1 },
  // The touch target overflows the row, so a header has one height with or without an action.
  action: { marginVertical: -spacing.gap },
});
