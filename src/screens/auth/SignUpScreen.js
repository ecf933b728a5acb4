import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { EmailField, NewPasswordField } from "../../components/auth/AuthFields";
import { Button, FormIntro, FormScreen, TextLink } from "../../components/common";
import { DraftScorePanel } from "../../components/home/DraftScorePanel";
import { useApiForm } from "../../hooks/useApiForm";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useSignUpMutation } from "../../store/auth/authApi";
import { selectDraft, selectDraftUploadStatus } from "../../store/onboarding/onboardingSlice";
import { startSession } from "../../store/session/sessionThunks";

const ROLE_ICONS = { owner: "home-plus-outline", pro: "account-hard-hat-outline" };

function SignUpIntro({ role }) {
  const { t } = useTranslation();
  const draft = useSelector(selectDraft);
  const isDraftSubmitted = useSelector(selectDraftUploadStatus) === "uploading";

  if (role === "owner" && isDraftSubmitted) {
    return (
      <>
        <DraftScorePanel draft={draft} />
        <FormIntro
          headline={t("auth.signUp.draftHeadline")}
          message={t("auth.signUp.ownerMessage")}
        />
      </>
    );
  }
  return (
    <FormIntro
      icon={ROLE_ICONS[role]}
      tone={role === "pro" ? "accent" : "primary"}
      headline={t(`auth.signUp.${role}Headline`)}
      message={t(`auth.signUp.${role}Message`)}
    />
  );
}

function useResubmitOnReconnect(form) {
  const isOnline = useIsOnline();
  const resubmit = useEffectEvent(() => form.error?.isNetworkError && form.submit());
  useEffect(() => {
    if (isOnline) {
      resubmit();
    }
  }, [isOnline]);
}

export function SignUpScreen({ navigation, route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const role = route.params?.role === "pro" ? "pro" : "owner";
  const [signUp] = useSignUpMutation();
  const form = useApiForm({
    defaultValues: { email: "", password: "" },
    codeToField: { email_taken: "email" },
    async onSubmit(credentials) {
      await dispatch(startSession(await signUp({ ...credentials, role }).unwrap()));
    },
  });
  useResubmitOnReconnect(form);

  return (
    <FormScreen
      title={t("auth.signUp.title")}
      offlineMessage={t("auth.signUp.offline")}
      form={form}
      submitLabel={t("auth.signUp.submit")}
    >
      <SignUpIntro role={role} />
      <EmailField
        control={form.control}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <NewPasswordField
        control={form.control}
        label={t("auth.password")}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <Button
        compact
        variant="tonal"
        icon="email-outline"
        label={t("auth.useCode")}
        onPress={() => navigation.navigate("CodeSignIn", { email: form.getValues("email"), role })}
      />
      <TextLink
        label={t("auth.signUp.haveAccount")}
        onPress={() => navigation.navigate("SignIn", { email: form.getValues("email") })}
      />
    </FormScreen>
  );
}
