import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";

import { useToast } from "../context/ToastContext";
import { deleteEntry, restoreEntry } from "../store/record/recordWrites";

/** Returns a function that deletes an entry and offers Undo. */
export function useDeleteEntry() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const showFailure = () => showToast(t("entries.storageFailed"));

  return async function deleteWithUndo(entry) {
    try {
      await dispatch(deleteEntry(entry.id));
      showToast(t("entries.deleted"), {
        actionLabel: t("common.undo"),
        onAction: () => dispatch(restoreEntry(entry.id)).catch(showFailure),
      });
    } catch {
      showFailure();
    }
  };
}
