import { StyleSheet } from "react-native";

import { useIsLargeText } from "../../hooks/useIsLargeText";
import { Column, Row, Text } from "../common";

/** A labelled value, or nothing when there is no value. */
export function Fact({ label, value, variant = "rowTitle", style }) {
  if (!value) return null;
  return (
    <Column gap={0} style={style}>
      <Text variant="secondary">{label}</Text>
      <Text variant={variant}>{value}</Text>
    </Column>
  );
}

/**
 * Facts in two columns, or in one when the text is large.
 * @param {{label: string, value: ?string}[]} props.facts
 */
export function FactGrid({ facts }) {
  const cellStyle = useIsLargeText() ? styles.fullWidth : styles.halfWidth;
  return (
    <Row wrap style={styles.grid}>
      {facts.map((fact) => (
        <Fact key={fact.label} {...fact} style={cellStyle} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: "flex-start" },
  halfWidth: { flexGrow: 1, flexBasis: "45%" },
  fullWidth: { width: "100%" },
});
