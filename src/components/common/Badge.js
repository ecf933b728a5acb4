import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { getToneStyle, tones } from "../../styles/colors";
import { radii, spacing } from "../../styles/tokens";
import { Icon } from "./Icon";
import { Text } from "./Text";

export function Badge({ label, tone = "primary", icon, style }) {
  const { colors } = useTheme();
  const { content } = tones[tone];
  // The outer row keeps the pill at its content's width inside a column.
  return (
    <View style={[styles.container, style]}>
      <View style={[styles.pill, getToneStyle(colors, tone)]}>
        {icon && <Icon name={icon} size={14} color={content} />}
        <Text variant="label" color={content} maxFontSizeMultiplier={1.5} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: "row", maxWidth: "100%" },
  pill: {
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
