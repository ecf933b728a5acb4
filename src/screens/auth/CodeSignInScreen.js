import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import { CodeEntryScreen } from "../../components/auth/CodeEntryScreen";
import { useApiForm } from "../../hooks/useApiForm";
import { useSignInWithCodeMutation } from "../../store/auth/authApi";
import { startSession } from "../../store/session/sessionThunks";
import { CodeFlow } from "./CodeFlow";

function CodeStep({ role, ...stepProps }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [signInWithCode] = useSignInWithCodeMutation();

  const form = useApiForm({
    defaultValues: { code: "" },
    codeToField: { wrong_code: "code" },
    async onSubmit({ code }) {
      const session = await signInWithCode({ email: stepProps.email, code, role }).unwrap();
      await dispatch(startSession(session));
    },
  });

  return <CodeEntryScreen form={form} submitLabel={t("common.continue")} {...stepProps} />;
}

export function CodeSignInScreen({ route }) {
  const { t } = useTranslation();
  return (
    <CodeFlow
      title={t("auth.codeSignIn.title")}
      icon="email-fast-outline"
      headline={t("auth.codeSignIn.headline")}
      message={t("auth.codeSignIn.message")}
      initialEmail={route.params?.email}
    >
      {(stepProps) => <CodeStep role={route.params?.role} {...stepProps} />}
    </CodeFlow>
  );
}
