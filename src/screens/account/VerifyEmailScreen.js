import { LIMITS } from "@homestamp/domain/limits";
import { differenceInSeconds } from "date-fns";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { CodeEntryScreen } from "../../components/auth/CodeEntryScreen";
import { useSendCode } from "../../components/auth/useSendCode";
import { useToast } from "../../context/ToastContext";
import { useApiForm } from "../../hooks/useApiForm";
import { useVerifyEmailMutation } from "../../store/auth/authApi";
import { selectUser, userUpdated } from "../../store/session/sessionSlice";

/** Mails a new code when the screen opens after the code from sign-up has expired. */
function useFreshCode({ email, createdAt }, isCodeSent) {
  const sendCode = useSendCode();
  const replaceExpiredCode = useEffectEvent(() => {
    const accountAgeSeconds = differenceInSeconds(new Date(), createdAt);
    if (!isCodeSent && accountAgeSeconds >= LIMITS.emailCodeLifetimeSeconds) sendCode(email);
  });
  useEffect(() => replaceExpiredCode(), []);
}

export function VerifyEmailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const user = useSelector(selectUser);
  const [verifyEmail] = useVerifyEmailMutation();
  useFreshCode(user, route.params?.isCodeSent);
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
