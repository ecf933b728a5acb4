import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { getToneStyle } from "../../styles/colors";
import { radii, spacing } from "../../styles/tokens";
import { Text } from "../common";
import { AnswerText } from "./AnswerText";

const TAIL_RADIUS = 6;

/** @param {"user" | "assistant"} props.author `children` follow the text. */
export function Bubble({ author, text, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isUser = author === "user";
  const colorStyle = isUser ? { backgroundColor: colors.primary } : getToneStyle(colors, "neutral");
  return (
    <View style={[styles.bubble, styles[author], colorStyle]}>
      {isUser && (
        <Text selectable accessibilityLabel={t("agent.message.user", { text })} color="onPrimary">
          {text}
        </Text>
      )}
      {!isUser && Boolean(text) && <AnswerText text={text} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: "88%",
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.gap,
    borderRadius: radii.control,
  },
  user: { alignSelf: "flex-end", borderBottomRightRadius: TAIL_RADIUS },
  assistant: { alignSelf: "flex-start", borderWidth: 1, borderBottomLeftRadius: TAIL_RADIUS },
});
