import { useRef } from "react";
import { useTranslation } from "react-i18next";

import { useSaveFeedback } from "./useSaveFeedback";

/**
 * Returns `writeRecord(thunk, {message, undoThunk})`, which dispatches `thunk`, confirms it with
 * `message` and offers Undo when `undoThunk` is given. It resolves to whether the write was stored.
 * A call made while another is running, as from a double tap, writes nothing.
 */
export function useRecordWrite() {
  const { t } = useTranslation();

  const saveWithFeedback = useSaveFeedback();
  const isWriting = useRef(false);

  return async function writeRecord(thunk, { message, undoThunk }) {
    if (isWriting.current) return false;
    const undoAction = undoThunk && {
      actionLabel: t("common.undo"),
      onAction: () => saveWithFeedback(undoThunk, t("entries.undone")),
    };

    isWriting.current = true;
    const isStored = await saveWithFeedback(thunk, message, undoAction);
    isWriting.current = false;
    return isStored;
  };
}
