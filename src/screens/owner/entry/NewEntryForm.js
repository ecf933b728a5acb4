import { LIMITS } from "@homestamp/domain/limits";
import { qualifiesForStreak } from "@homestamp/domain/streak";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { StreakHint } from "../../../components/cards/StreakHint";
import { Button } from "../../../components/common";
import { PhotoField } from "../../../components/photos/PhotoField";
import { ReceiptReader } from "../../../components/reading/ReceiptReader";
import { RecordFormScreen } from "../../../components/record/RecordFormScreen";
import { useRecordForm } from "../../../hooks/useRecordForm";
import { selectToday } from "../../../store/device/deviceSlice";
import { selectCurrentHomeId } from "../../../store/record/recordSelectors";
import { createEntry } from "../../../store/record/recordWrites";
import { EntryFields } from "./EntryFields";
import { toEntryValues, toFormValues } from "./entryFormValues";

function FormStreakHint({ control }) {
  const [type, costCents, photos] = useWatch({ control, name: ["type", "costCents", "photos"] });
  const photoIds = photos.map((photo) => photo.id);
  return <StreakHint qualifies={qualifiesForStreak({ type, costCents, photoIds })} />;
}

/** @param {(savedValues: object) => void} props.onAddAnother */
export function NewEntryForm({ initialValues, startWithCamera, onAddAnother }) {
  const { t } = useTranslation();
  const today = useSelector(selectToday);
  const form = useRecordForm(toFormValues(initialValues, today));
  const { control } = form;
  // The entry goes to the home that was showing when the form opened.
  const [homeId] = useState(useSelector(selectCurrentHomeId));
  const id = initialValues.id ?? form.newRowId;
  const feedback = { message: t("entries.form.saved") };

  const buildWrite = (values) => createEntry({ id, homeId, ...toEntryValues(values) });
  const saveAndClose = (values) => form.saveAndClose(buildWrite(values), feedback);

  async function saveAndAddAnother(values) {
    if (await form.save(buildWrite(values), feedback)) onAddAnother(values);
  }

  return (
    <RecordFormScreen
      title={t("entries.form.addTitle")}
      form={form}
      saveLabel={t("entries.form.save")}
      onSave={saveAndClose}
    >
      <PhotoField
        control={control}
        name="photos"
        maxCount={LIMITS.photosPerEntry}
        startWithCamera={startWithCamera}
      />
      <ReceiptReader form={form} />
      <EntryFields control={control} />
      <FormStreakHint control={control} />
      <Button
        compact
        variant="text"
        icon="plus"
        label={t("entries.form.saveAndAddAnother")}
        disabled={form.formState.isSubmitting}
        onPress={form.handleSubmit(saveAndAddAnother)}
      />
    </RecordFormScreen>
  );
}
