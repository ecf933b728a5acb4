import { useTranslation } from "react-i18next";
import { useStore } from "react-redux";

import { useServices } from "../context/ServicesContext";
import { useToast } from "../context/ToastContext";
import { selectStreak } from "../store/record/scoreSelectors";

/**
 * Returns `saveWithFeedback(thunk, message, toastOptions)`. It awaits `thunk`, then confirms
 * with a haptic and a toast that names the streak if it grew. It resolves to false when the write
 * was not stored.
 */
export function useSaveFeedback() {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const showToast = useToast();
  const store = useStore();
  const getStreakDays = () => selectStreak(store.getState()).streakDays;

  return async function saveWithFeedback(thunk, message, toastOptions) {
    const previousStreakDays = getStreakDays();
    try {
      await store.dispatch(thunk);
    } catch {
      showToast(t("entries.storageFailed"));
      return false;
    }

    const count = getStreakDays();
    if (count > previousStreakDays) {
      haptics.notifyStreak();
      showToast(t("entries.savedWithStreak", { message, count }), toastOptions);
    } else {
      haptics.notifySuccess();
      showToast(message, toastOptions);
    }
    return true;
  };
}
