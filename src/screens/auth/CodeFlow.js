import { useState } from "react";
import { useTranslation } from "react-i18next";
import { EmailField } from "../../components/auth/AuthFields";
import { FormIntro, FormScreen } from "../../components/common";
import { useApiForm } from "../../hooks/useApiForm";
import { useRequestCodeMutation } from "../../store/auth/authApi";

/**
 * Asks for an address and mails it a code, then renders the second step.
 * @param {(step: {title, email, onChangeEmail}) => import("react").ReactNode} props.children
 */
export function CodeFlow({ title, initialEmail = "", children, ...introProps }) {
  const { t } = useTranslation();
  const [requestCode] = useRequestCodeMutation();
  const [recipient, setRecipient] = useState(null);
  const form = useApiForm({
    defaultValues: { email: initialEmail },
    async onSubmit({ email }) {
      await requestCode({ email }).unwrap();
      setRecipient(email.trim());
    },
  });

  if (recipient) {
    return children({ title, email: recipient, onChangeEmail: () => setRecipient(null) });
  }
  return (
    <FormScreen title={title} form={form} submitLabel={t("auth.code.send")}>
      <FormIntro {...introProps} />
      <EmailField control={form.control} enterKeyHint="send" onSubmitEditing={form.submit} />
    </FormScreen>
  );
}
