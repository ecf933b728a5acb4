import { LIMITS } from "@homestamp/domain/limits";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { PhotoField } from "../../../components/photos/PhotoField";
import { RecordFormScreen } from "../../../components/record/RecordFormScreen";
import { useRecordForm } from "../../../hooks/useRecordForm";
import { updateEntry } from "../../../store/record/recordWrites";
import { EntryFields } from "./EntryFields";
import { toEntryValues, toFormValues } from "./entryFormValues";

export function EditEntryForm({ entry }) {
  const { t } = useTranslation();
  // A change that syncs in while the form is open must count as a conflict, not be overwritten.
  const [baseEntry] = useState(entry);
  const form = useRecordForm(toFormValues(baseEntry));
  const { control } = form;

  function saveChanges(values) {
    const message = t("entries.form.changesSaved");
    return form.saveAndClose(updateEntry(baseEntry, toEntryValues(values)), { message });
  }

  return (
    <RecordFormScreen
      title={t("entries.form.editTitle")}
      form={form}
      saveLabel={t("entries.form.saveChanges")}
      onSave={saveChanges}
    >
      <PhotoField control={control} name="photos" maxCount={LIMITS.photosPerEntry} />
      <EntryFields control={control} isAnnotation={baseEntry.parentEntryId !== null} />
    </RecordFormScreen>
  );
}
