import { useTranslation } from "react-i18next";
import { useToast } from "../../context/ToastContext";
import { useRequestCodeMutation } from "../../store/auth/authApi";
import { getErrorMessage } from "../../utils/errors";

/** Returns `sendCode(email)`, which reports in a toast and resolves to whether it succeeded. */
export function useSendCode() {
  const { t } = useTranslation();
  const showToast = useToast();
  const [requestCode] = useRequestCodeMutation();

  return async function sendCode(email) {
    const { error } = await requestCode({ email });
    showToast(error ? getErrorMessage(error) : t("auth.code.sent", { email }));
    return !error;
  };
}
