import { openURL } from "expo-linking";
import { useTranslation } from "react-i18next";

import { useToast } from "../context/ToastContext";

/** Returns `openUrl(url, failureMessage?)`, which shows a toast when no app handles `url`. */
export function useOpenUrl() {
  const { t } = useTranslation();
  const showToast = useToast();
  return (url, failureMessage = t("common.noAppForLink")) =>
    openURL(url).catch(() => showToast(failureMessage));
}
