import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { NewPasswordField } from "../../components/auth/AuthFields";
import { FormIntro, FormScreen } from "../../components/common";
import { useToast } from "../../context/ToastContext";
import { useApiForm } from "../../hooks/useApiForm";
import { useChangePasswordMutation } from "../../store/auth/authApi";
import { selectUser, userUpdated } from "../../store/session/sessionSlice";
import { IDENTITY_CODE_TO_FIELD, IdentityFields } from "./IdentityFields";

export function ChangePasswordScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const user = useSelector(selectUser);
  const [changePassword] = useChangePasswordMutation();
  const form = useApiForm({
    defaultValues: { newPassword: "" },
    codeToField: IDENTITY_CODE_TO_FIELD,
    async onSubmit(values) {
      dispatch(userUpdated(await changePassword(values).unwrap()));
      showToast(t("account.changePassword.done"));
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={t(`account.changePassword.${user.hasPassword ? "title" : "firstTitle"}`)}
      form={form}
      submitLabel={t("account.changePassword.submit")}
    >
      <FormIntro
        icon="lock-outline"
        headline={t("account.changePassword.headline")}
        message={t("account.changePassword.message")}
      />
      {user.hasPassword && <IdentityFields control={form.control} user={user} />}
      <NewPasswordField control={form.control} name="newPassword" />
    </FormScreen>
  );
}
