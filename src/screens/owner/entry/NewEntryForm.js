import { LIMITS } from "@homestamp/domain/limits";
import { qualifiesForStreak } from "@homestamp/domain/streak";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import { StreakHint } from "../../../components/cards/StreakHint";
import { Button, Screen } from "../../../components/common";
import { PhotoField } from "../../../components/photos/PhotoField";
import { ReceiptReader } from "../../../components/reading/ReceiptReader";
import { useServices } from "../../../context/ServicesContext";
import { useSaveFeedback } from "../../../hooks/useSaveFeedback";
import { useUnsavedChangesGuard } from "../../../hooks/useUnsavedChangesGuard";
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
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { createId } = useServices();
  const saveWithFeedback = useSaveFeedback();
  const today = useSelector(selectToday);
  const currentHomeId = useSelector(selectCurrentHomeId);
  // Fixed for the life of the form: a double tap saves one entry, to the home that was showing.
  const [ids] = useState(() => ({ id: initialValues.id ?? createId(), homeId: currentHomeId }));
  const form = useForm({ defaultValues: toFormValues(initialValues, today) });
  const { control, formState, handleSubmit } = form;
  const allowExit = useUnsavedChangesGuard(formState.isDirty);

  function saveEntry(values) {
    const write = () => dispatch(createEntry({ ...ids, ...toEntryValues(values) }));
    return saveWithFeedback(write, t("entries.form.saved"));
  }

  async function saveAndClose(values) {
    if (!(await saveEntry(values)) || !navigation.isFocused()) return;
    allowExit();
    navigation.goBack();
  }

  async function saveAndAddAnother(values) {
    if (await saveEntry(values)) onAddAnother(values);
  }

  return (
    <Screen
      title={t("entries.form.addTitle")}
      offlineMessage={t("entries.form.offline")}
      footer={
        <Button
          label={t("entries.form.save")}
          loading={formState.isSubmitting}
          onPress={handleSubmit(saveAndClose)}
        />
      }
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
        disabled={formState.isSubmitting}
        onPress={handleSubmit(saveAndAddAnother)}
      />
    </Screen>
  );
}
