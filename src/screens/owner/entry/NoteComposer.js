import { LIMITS } from "@homestamp/domain/limits";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import { Button, Row, TextField } from "../../../components/common";
import { useServices } from "../../../context/ServicesContext";
import { useSaveFeedback } from "../../../hooks/useSaveFeedback";
import { useUnsavedChangesGuard } from "../../../hooks/useUnsavedChangesGuard";
import { selectToday } from "../../../store/device/deviceSlice";
import { createEntry } from "../../../store/record/recordWrites";

/** Writes an annotation, which is a note entry whose parent is `entry`. */
export function NoteComposer({ entry, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const saveWithFeedback = useSaveFeedback();
  const today = useSelector(selectToday);
  const [noteId] = useState(useServices().createId);
  const { control, formState, handleSubmit } = useForm({ defaultValues: { description: "" } });
  useUnsavedChangesGuard(formState.isDirty);

  async function saveNote({ description }) {
    const note = {
      id: noteId,
      type: "note",
      date: today,
      description: description.trim(),
      systemId: entry.systemId,
      parentEntryId: entry.id,
    };
    const write = () => dispatch(createEntry(note));
    if (await saveWithFeedback(write, t("entries.detail.noteSaved"))) onClose();
  }

  return (
    <>
      <TextField
        autoFocus
        multiline
        control={control}
        name="description"
        label={t("entries.detail.noteLabel")}
        rules={{
          maxLength: LIMITS.textLength,
          validate: (text) => text.trim() !== "" || t("common.field.required"),
        }}
      />
      <Row>
        <Button compact fill variant="tonal" label={t("common.cancel")} onPress={onClose} />
        <Button
          compact
          fill
          label={t("entries.detail.saveNote")}
          loading={formState.isSubmitting}
          onPress={handleSubmit(saveNote)}
        />
      </Row>
    </>
  );
}
