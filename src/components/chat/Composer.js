import { LIMITS } from "@homestamp/domain/limits";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { useIsLargeText } from "../../hooks/useIsLargeText";
import { radii, sizes, spacing } from "../../styles/tokens";
import { IconButton, Input } from "../common";

const MAX_INPUT_HEIGHT = 120;

export function Composer({ text, onChangeText, canSend, onSend }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const [isFocused, setIsFocused] = useState(false);
  const isSendEnabled = canSend && text.trim() !== "";
  const borderColor = isFocused ? colors.primary : colors.outline;
  return (
    <View style={[styles.frame, { backgroundColor: colors.surface, borderColor }]}>
      <Input
        multiline
        rows={text === "" ? 1 : undefined}
        aria-label={t("agent.composer.label")}
        placeholder={t(isLargeText ? "agent.composer.shortLabel" : "agent.composer.label")}
        maxLength={LIMITS.textLength}
        enterKeyHint="send"
        submitBehavior="submit"
        value={text}
        onChangeText={onChangeText}
        onSubmitEditing={isSendEnabled ? onSend : undefined}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      <IconButton
        variant="filled"
        icon="arrow-up"
        label={t("agent.composer.send")}
        disabled={!isSendEnabled}
        onPress={onSend}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: "row",
    alignItems: "flex-end",
    gap: spacing.sm,
    minHeight: sizes.input,
    padding: spacing.sm - 1,
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: MAX_INPUT_HEIGHT,
    marginTop: 0,
    paddingTop: spacing.gap,
    paddingBottom: spacing.sm,
  },
});
