import { LIMITS } from "@homestamp/domain/limits";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { Button, FieldRow, RequiredTextField } from "../../../components/common";
import { useServices } from "../../../context/ServicesContext";
import { useConfirmDiscard } from "../../../hooks/useConfirmDiscard";
import { useRecordWrite } from "../../../hooks/useRecordWrite";
import { useUnsavedChangesGuard } from "../../../hooks/useUnsavedChangesGuard";
import { selectToday } from "../../../store/device/deviceSlice";
import { createEntry } from "../../../store/record/recordWrites";

/** Writes an annotation, which is a note entry whose parent is `entry`. */
export function NoteComposer({ entry, onClose }) {
  const { t } = useTranslation();
  const writeRecord = useRecordWrite();
  const confirmDiscard = useConfirmDiscard();
  const today = useSelector(selectToday);
  const [noteId] = useState(useServices().createId);
  const { control, formState, handleSubmit } = useForm({ defaultValues: { description: "" } });
  useUnsavedChangesGuard(formState.isDirty);

  async function cancelNote() {
    if (!formState.isDirty || (await confirmDiscard())) onClose();
  }

  async function saveNote({ description }) {
    const note = {
      id: noteId,
      type: "note",
      date: today,
      description: description.trim(),
      systemId: entry.systemId,
      parentEntryId: entry.id,
    };
    if (await writeRecord(createEntry(note), { message: t("entries.detail.noteSaved") })) onClose();
  }

  return (
    <>
      <RequiredTextField
        autoFocus
        multiline
        control={control}
        name="description"
        label={t("entries.detail.noteLabel")}
        maxLength={LIMITS.textLength}
      />
      <FieldRow>
        <Button compact variant="tonal" label={t("common.cancel")} onPress={cancelNote} />
        <Button
          compact
          label={t("entries.detail.saveNote")}
          loading={formState.isSubmitting}
          onPress={handleSubmit(saveNote)}
        />
      </FieldRow>
    </>
  );
}
