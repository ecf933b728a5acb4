import { ActivityIndicator, StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";
import { useIsLargeText } from "../../hooks/useIsLargeText";
import { radii, sizes, spacing } from "../../styles/tokens";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const VARIANTS = {
  primary: { content: "onPrimary", container: "primary" },
  tonal: { content: "link", container: "linkContainer" },
  text: { content: "link" },
  danger: { content: "onPrimary", container: "hazard" },
  dangerText: { content: "error" },
  inverse: { content: "hazard", container: "onPrimary" },
  inverseOutline: { content: "onPrimary", border: "onPrimary" },
};

export function Button({
  label,
  variant = "primary",
  icon,
  compact,
  loading,
  disabled,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { content, container, border } = VARIANTS[variant];
  return (
    <Touchable
      aria-busy={loading}
      disabled={disabled || loading}
      style={[
        styles.button,
        { backgroundColor: colors[container] },
        border && [styles.outlined, { borderColor: colors[border] }],
        compact && styles.compact,
        style,
      ]}
      {...touchableProps}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !loading && !isLargeText && <Icon name={icon} size={20} color={content} />}
      <Text
        variant={compact ? "rowTitle" : "button"}
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  outlined: { borderWidth: 1.5 },
  compact: { minHeight: sizes.compactButton },
  label: { flexShrink: 1 },
});
