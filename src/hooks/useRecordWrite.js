import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";

import { useSaveFeedback } from "./useSaveFeedback";

/**
 * Returns `writeRecord(thunk, {message, undoThunk})`, which dispatches `thunk`, confirms it with
 * `message` and offers Undo when `undoThunk` is given. It resolves to whether the write was stored.
 */
export function useRecordWrite() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const saveWithFeedback = useSaveFeedback();

  return function writeRecord(thunk, { message, undoThunk }) {
    const undoAction = undoThunk && {
      actionLabel: t("common.undo"),
      onAction: () => saveWithFeedback(() => dispatch(undoThunk), t("tasks.results.undone")),
    };
    return saveWithFeedback(() => dispatch(thunk), message, undoAction);
  };
}
