import { Children } from "react";
import { StyleSheet, View } from "react-native";
import { useIsLargeText } from "../../../hooks/useIsLargeText";
import { spacing } from "../../../styles/tokens";

/**
 * Lays out its children in columns, or stacks them when the text is large.
 * @param {number[]} [props.weights] relative column widths; equal by default
 */
export function FieldRow({ weights = [], children }) {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.group, !isLargeText && styles.row]}>
      {Children.toArray(children).map((child, index) => (
        <View key={child.key} style={!isLargeText && { flex: weights[index] ?? 1 }}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.gap },
  row: { flexDirection: "row" },
});
