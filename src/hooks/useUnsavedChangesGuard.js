import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { useConfirm } from "../context/ConfirmContext";

/**
 * Asks before the screen closes while `isDirty` is true.
 * @returns {() => void} `allowExit`, to call before navigating away after a save
 */
export function useUnsavedChangesGuard(isDirty) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isExitAllowed = useRef(false);

  function confirmDiscard() {
    return confirm({
      title: t("common.unsavedChanges.title"),
      message: t("common.unsavedChanges.message"),
      confirmLabel: t("common.unsavedChanges.discard"),
      cancelLabel: t("common.unsavedChanges.keepEditing"),
      isDestructive: true,
    });
  }

  usePreventRemove(isDirty, async ({ data }) => {
    if (isExitAllowed.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return function allowExit() {
    isExitAllowed.current = true;
  };
}
