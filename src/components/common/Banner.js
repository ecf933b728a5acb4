import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { useIsLargeText } from "../../hooks/useIsLargeText";
import { getToneStyle, tones } from "../../styles/colors";
import { sizes, spacing } from "../../styles/tokens";
import { getErrorMessage } from "../../utils/errors";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { TextLink } from "./TextLink";

const DEFAULT_ICONS = {
  success: "check-decagram",
  warning: "alert-outline",
  error: "alert-circle-outline",
};

export function Banner({ message, tone = "primary", icon, actionLabel, onAction }) {
  const { colors } = useTheme();
  const { content } = tones[tone];
  const isLargeText = useIsLargeText();
  const action = onAction && <TextLink label={actionLabel} color={content} onPress={onAction} />;
  return (
    <View
      role={tone === "error" ? "alert" : undefined}
      aria-live="polite"
      style={[styles.banner, getToneStyle(colors, tone)]}
    >
      <Icon name={icon ?? DEFAULT_ICONS[tone] ?? "information-outline"} size={19} color={content} />
      <View style={styles.message}>
        <Text variant="notice" color={content} style={styles.messageText}>
          {message}
        </Text>
        {isLargeText && action}
      </View>
      {!isLargeText && action}
    </View>
  );
}

/** Shows an API `error`, or nothing when there is none. */
export function ErrorBanner({ error }) {
  return error ? <Banner tone="error" message={getErrorMessage(error)} /> : null;
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: 18,
  },
  message: { flex: 1, alignItems: "flex-start" },
  messageText: { alignSelf: "stretch", paddingVertical: 10 },
});
