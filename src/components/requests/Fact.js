import { Column, Text } from "../common";

/** A labelled value, or nothing when there is no value. */
export function Fact({ label, value, variant = "rowTitle", fill }) {
  if (!value) return null;
  return (
    <Column fill={fill} gap={0}>
      <Text variant="secondary">{label}</Text>
      <Text variant={variant}>{value}</Text>
    </Column>
  );
}
