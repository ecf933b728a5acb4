import { useState } from "react";
import { useTranslation } from "react-i18next";
import { CodeField } from "../../components/auth/AuthFields";
import { useSendCode } from "../../components/auth/useSendCode";
import { PasswordField, TextLink } from "../../components/common";

export const IDENTITY_CODE_TO_FIELD = {
  wrong_password: "password",
  wrong_confirmation_code: "code",
};

/** Confirms who is asking, by `password` or by a mailed `code`. The form gets only one of them. */
export function IdentityFields({ control, user }) {
  const { t } = useTranslation();
  const sendCode = useSendCode();
  const [isCodeSent, setIsCodeSent] = useState(false);

  async function switchToCode() {
    if (await sendCode(user.email)) {
      control.unregister("password");
      setIsCodeSent(true);
    }
  }

  if (user.hasPassword && !isCodeSent) {
    return (
      <>
        <PasswordField
          required
          control={control}
          name="password"
          label={t("account.identity.password")}
        />
        <TextLink label={t("auth.useCode")} onPress={switchToCode} />
      </>
    );
  }
  return (
    <>
      <CodeField control={control} />
      <TextLink
        label={t(isCodeSent ? "auth.code.resend" : "account.identity.sendCode")}
        onPress={switchToCode}
      />
    </>
  );
}
