import { Children } from "react";
import { StyleSheet, View } from "react-native";
import { useIsLargeText } from "../../../hooks/useIsLargeText";
import { spacing } from "../../../styles/tokens";

/** Lays out its children in equal columns, or stacks them when the text is large. */
export function FieldRow({ children }) {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.group, !isLargeText && styles.row]}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={!isLargeText && styles.column}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.gap },
  row: { flexDirection: "row" },
  column: { flex: 1 },
});
