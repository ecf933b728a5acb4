import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";
import { radii, sizes, spacing } from "../../../styles/tokens";
import { Icon } from "../Icon";
import { IconButton } from "../IconButton";
import { Row } from "../Layout";
import { Input } from "./Input";

export function SearchInput({ label, icon = "magnify", value, onChangeText, ...inputProps }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const borderColor = isFocused ? colors.link : colors.outline;
  return (
    <Row gap={spacing.sm} style={[styles.box, { backgroundColor: colors.surface, borderColor }]}>
      <Icon name={icon} color="link" />
      <Input
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        {...inputProps}
      />
      {value !== "" && (
        <IconButton
          variant="plain"
          color="textSecondary"
          icon="close-circle"
          label={t("common.clear")}
          onPress={() => onChangeText("")}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: {
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderWidth: 2,
    borderRadius: radii.control,
  },
  input: { flex: 1, minHeight: sizes.button },
});
