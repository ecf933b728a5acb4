import { useTranslation } from "react-i18next";
import { useConfirm } from "../context/ConfirmContext";

/** Returns `confirmDiscard()`, which resolves to whether the user agrees to lose unsaved input. */
export function useConfirmDiscard() {
  const { t } = useTranslation();
  const confirm = useConfirm();

  return function confirmDiscard() {
    return confirm({
      title: t("common.unsavedChanges.title"),
      message: t("common.unsavedChanges.message"),
      confirmLabel: t("common.unsavedChanges.discard"),
      cancelLabel: t("common.unsavedChanges.keepEditing"),
      isDestructive: true,
    });
  };
}
