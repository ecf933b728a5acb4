import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { radii, sizes, spacing } from "../../styles/tokens";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const MAX_BADGE_COUNT = 9;

const VARIANTS = {
  outlined: { content: "text", container: "surface", border: "outline" },
  filled: { content: "onPrimary", container: "primary" },
  plain: { content: "text" },
};

export function IconButton({
  icon,
  label,
  variant = "outlined",
  color,
  badgeCount = 0,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const { content, container, border } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        { backgroundColor: colors[container] },
        border && [styles.outlined, { borderColor: colors[border] }],
        style,
      ]}
      {...touchableProps}
    >
      <Icon name={icon} size={24} color={color ?? content} />
      {badgeCount > 0 && (
        <View style={[styles.badge, { backgroundColor: colors.heroAccent }]}>
          <Text variant="label" color="onPrimary" maxFontSizeMultiplier={1}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.tile,
  },
  outlined: { borderWidth: 1 },
  badge: {
    position: "absolute",
    top: -5,
    right: -5,
    minWidth: 19,
    height: 19,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
  },
});
