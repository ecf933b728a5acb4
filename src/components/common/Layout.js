import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { spacing } from "../../styles/tokens";

export function Row({ gap = spacing.gap, justify, wrap, style, ...viewProps }) {
  return (
    <View
      style={[styles.row, { gap, justifyContent: justify }, wrap && styles.wrap, style]}
      {...viewProps}
    />
  );
}

export function Column({ gap = spacing.gap, fill, style, ...viewProps }) {
  return <View style={[{ gap }, fill && styles.fill, style]} {...viewProps} />;
}

export function Divider() {
  const { colors } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors.outline }]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  wrap: { flexWrap: "wrap" },
  fill: { flex: 1 },
  divider: { height: 1 },
});
