import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { EmailField } from "../../components/auth/AuthFields";
import { FormIntro, FormScreen } from "../../components/common";
import { useApiForm } from "../../hooks/useApiForm";
import { useChangeEmailMutation } from "../../store/auth/authApi";
import { selectUser, userUpdated } from "../../store/session/sessionSlice";
import { IDENTITY_CODE_TO_FIELD, IdentityFields } from "./IdentityFields";

export function ChangeEmailScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const user = useSelector(selectUser);
  const [changeEmail] = useChangeEmailMutation();
  const form = useApiForm({
    defaultValues: { email: user.isEmailVerified ? "" : user.email },
    codeToField: { email_taken: "email", ...IDENTITY_CODE_TO_FIELD },
    async onSubmit(values) {
      dispatch(userUpdated(await changeEmail(values).unwrap()));
      navigation.popTo("VerifyEmail", { isCodeSent: true });
    },
  });

  return (
    <FormScreen
      title={t("account.changeEmail.title")}
      form={form}
      submitLabel={t("account.changeEmail.submit")}
    >
      <FormIntro
        icon="email-edit-outline"
        headline={t("account.changeEmail.headline")}
        message={t("account.changeEmail.message")}
      />
      <EmailField control={form.control} label={t("account.changeEmail.label")} />
      {user.isEmailVerified && <IdentityFields control={form.control} user={user} />}
    </FormScreen>
  );
}
