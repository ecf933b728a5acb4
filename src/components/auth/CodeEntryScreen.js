import { useTranslation } from "react-i18next";
import { FormIntro, FormScreen, LinkRow } from "../common";
import { CodeField } from "./AuthFields";
import { useSendCode } from "./useSendCode";

/** Asks for the code that was mailed to `email`. `children` are further fields of `form`. */
export function CodeEntryScreen({ form, email, onChangeEmail, children, ...screenProps }) {
  const { t } = useTranslation();
  const sendCode = useSendCode();
  return (
    <FormScreen form={form} {...screenProps}>
      <FormIntro
        icon="email-check-outline"
        headline={t("auth.code.checkTitle")}
        message={t("auth.code.checkMessage", { email })}
      />
      <CodeField control={form.control} onSubmitEditing={form.submit} />
      {children}
      <LinkRow
        links={[
          { label: t("auth.code.resend"), onPress: () => sendCode(email) },
          { label: t("auth.code.changeEmail"), onPress: onChangeEmail },
        ]}
      />
    </FormScreen>
  );
}
