import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { EmailField } from "../../components/auth/AuthFields";
import { Button, FormIntro, FormScreen, LinkRow, PasswordField } from "../../components/common";
import { useApiForm } from "../../hooks/useApiForm";
import { useSignInMutation } from "../../store/auth/authApi";
import { selectIsSessionExpired, selectUser, sessionEnded } from "../../store/session/sessionSlice";
import { startSession } from "../../store/session/sessionThunks";

export function SignInScreen({ navigation, route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const expiredEmail = useSelector((state) =>
    selectIsSessionExpired(state) ? selectUser(state).email : null,
  );
  const [signIn] = useSignInMutation();
  const form = useApiForm({
    defaultValues: { email: route.params?.email ?? expiredEmail ?? "", password: "" },
    codeToField: { wrong_credentials: "password" },
    async onSubmit(credentials) {
      await dispatch(startSession(await signIn(credentials).unwrap()));
    },
  });

  function openWithEmail(routeName) {
    navigation.navigate(routeName, { email: form.getValues("email") });
  }

  const otherAccountLink = expiredEmail
    ? { label: t("auth.signIn.otherAccount"), onPress: () => dispatch(sessionEnded()) }
    : { label: t("auth.signIn.createAccount"), onPress: () => navigation.popTo("SignUp") };

  return (
    <FormScreen title={t("auth.signIn.title")} form={form} submitLabel={t("auth.signIn.submit")}>
      <FormIntro
        icon="home-heart"
        headline={t("auth.signIn.headline")}
        message={t(expiredEmail ? "auth.sessionExpired" : "auth.signIn.message")}
      />
      <EmailField
        control={form.control}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <PasswordField
        required
        control={form.control}
        name="password"
        label={t("auth.password")}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <Button
        compact
        variant="tonal"
        icon="email-outline"
        label={t("auth.useCode")}
        onPress={() => openWithEmail("CodeSignIn")}
      />
      <LinkRow
        links={[
          { label: t("auth.signIn.forgotPassword"), onPress: () => openWithEmail("PasswordReset") },
          otherAccountLink,
        ]}
      />
    </FormScreen>
  );
}
