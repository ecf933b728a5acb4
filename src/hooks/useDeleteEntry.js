import { useTranslation } from "react-i18next";
import { deleteEntry, restoreEntry } from "../store/record/recordWrites";
import { useRecordWrite } from "./useRecordWrite";

/** Returns a function that deletes an entry and offers Undo. */
export function useDeleteEntry() {
  const { t } = useTranslation();
  const writeRecord = useRecordWrite();
  return ({ id }) =>
    writeRecord(deleteEntry(id), { message: t("entries.deleted"), undoThunk: restoreEntry(id) });
}
