import { normalizeEmail } from "@homestamp/domain/emailAddress";
import { LIMITS } from "@homestamp/domain/limits";
import { useTranslation } from "react-i18next";
import { PasswordField, TextField } from "../common";

// The server ignores spaces and hyphens, which a pasted code may have.
const CODE_PATTERN = /^[\s-]*(\d[\s-]*){6}$/;

export function EmailField(fieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      required
      name="email"
      label={t("auth.email")}
      placeholder={t("auth.emailPlaceholder")}
      rules={{
        validate: (text) => normalizeEmail(text) !== null || t("auth.errors.invalid_email"),
      }}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}

export function NewPasswordField(fieldProps) {
  const { t } = useTranslation();
  const count = LIMITS.minPasswordLength;
  return (
    <PasswordField
      required
      isNew
      name="password"
      label={t("auth.newPassword")}
      hint={t("auth.passwordHint", { count })}
      rules={{ minLength: { value: count, message: t("auth.passwordTooShort", { count }) } }}
      {...fieldProps}
    />
  );
}

export function CodeField(fieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      required
      name="code"
      label={t("auth.code.label")}
      rules={{ pattern: { value: CODE_PATTERN, message: t("auth.code.invalid") } }}
      inputMode="numeric"
      autoComplete="one-time-code"
      {...fieldProps}
    />
  );
}
