import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { spacing } from "../../../styles/tokens";
import { IconButton } from "../IconButton";
import { LabeledInput } from "./LabeledInput";
import { useField } from "./useField";

export function TextField({ control, name, rules, required, ...inputProps }) {
  const { field, errorMessage } = useField({ control, name, rules, required });
  const { ref, value, onChange, onBlur } = field;
  return (
    <LabeledInput
      ref={ref}
      value={value ?? ""}
      onChangeText={onChange}
      onBlur={onBlur}
      errorMessage={errorMessage}
      {...inputProps}
    />
  );
}

export function PasswordField({ isNew, ...fieldProps }) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? "new-password" : "current-password"}
      right={
        <IconButton
          variant="plain"
          color="textSecondary"
          icon={isVisible ? "eye-off-outline" : "eye-outline"}
          label={t(isVisible ? "common.field.hidePassword" : "common.field.showPassword")}
          onPress={() => setIsVisible(!isVisible)}
          style={styles.visibilityButton}
        />
      }
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  visibilityButton: { marginRight: -spacing.sm },
});
