import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import { NewPasswordField } from "../../components/auth/AuthFields";
import { CodeEntryScreen } from "../../components/auth/CodeEntryScreen";
import { useApiForm } from "../../hooks/useApiForm";
import { useResetPasswordMutation } from "../../store/auth/authApi";
import { startSession } from "../../store/session/sessionThunks";
import { CodeFlow } from "./CodeFlow";

function NewPasswordStep(stepProps) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [resetPassword] = useResetPasswordMutation();
  const form = useApiForm({
    defaultValues: { code: "", password: "" },
    codeToField: { wrong_code: "code" },
    async onSubmit(values) {
      const session = await resetPassword({ email: stepProps.email, ...values }).unwrap();
      await dispatch(startSession(session));
    },
  });

  return (
    <CodeEntryScreen form={form} submitLabel={t("auth.reset.submit")} {...stepProps}>
      <NewPasswordField control={form.control} enterKeyHint="go" onSubmitEditing={form.submit} />
    </CodeEntryScreen>
  );
}

export function PasswordResetScreen({ route }) {
  const { t } = useTranslation();
  return (
    <CodeFlow
      title={t("auth.reset.title")}
      icon="lock-reset"
      headline={t("auth.reset.headline")}
      message={t("auth.reset.message")}
      initialEmail={route.params?.email}
    >
      {(stepProps) => <NewPasswordStep {...stepProps} />}
    </CodeFlow>
  );
}
