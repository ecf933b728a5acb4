import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { CodeEntryScreen } from "../../components/auth/CodeEntryScreen";
import { useToast } from "../../context/ToastContext";
import { useApiForm } from "../../hooks/useApiForm";
import { useVerifyEmailMutation } from "../../store/auth/authApi";
import { selectUser, userUpdated } from "../../store/session/sessionSlice";

export function VerifyEmailScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const user = useSelector(selectUser);
  const [verifyEmail] = useVerifyEmailMutation();
  const form = useApiForm({
    defaultValues: { code: "" },
    codeToField: { wrong_confirmation_code: "code" },
    async onSubmit(values) {
      dispatch(userUpdated(await verifyEmail(values).unwrap()));
      showToast(t("account.verifyEmail.done"));
      navigation.goBack();
    },
  });

  return (
    <CodeEntryScreen
      title={t("account.verifyEmail.title")}
      form={form}
      email={user.pendingEmail ?? user.email}
      submitLabel={t("account.verifyEmail.submit")}
      onChangeEmail={() => navigation.navigate("ChangeEmail")}
    />
  );
}
