import { LIMITS } from "@homestamp/domain/limits";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";

import { Button, Screen } from "../../../components/common";
import { PhotoField } from "../../../components/photos/PhotoField";
import { useSaveFeedback } from "../../../hooks/useSaveFeedback";
import { useUnsavedChangesGuard } from "../../../hooks/useUnsavedChangesGuard";
import { updateEntry } from "../../../store/record/recordWrites";
import { EntryFields } from "./EntryFields";
import { toEntryValues, toFormValues } from "./entryFormValues";

export function EditEntryForm({ entry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const saveWithFeedback = useSaveFeedback();
  // A change that syncs in while the form is open must count as a conflict, not be overwritten.
  const [baseEntry] = useState(entry);
  const { control, formState, handleSubmit } = useForm({ defaultValues: toFormValues(baseEntry) });
  const allowExit = useUnsavedChangesGuard(formState.isDirty);

  async function saveChanges(values) {
    const write = () => dispatch(updateEntry(baseEntry, toEntryValues(values)));
    const isSaved = await saveWithFeedback(write, t("entries.form.changesSaved"));
    if (!isSaved || !navigation.isFocused()) return;
    allowExit();
    navigation.goBack();
  }

  return (
    <Screen
      title={t("entries.form.editTitle")}
      offlineMessage={t("entries.form.offline")}
      footer={
        <Button
          label={t("entries.form.saveChanges")}
          loading={formState.isSubmitting}
          onPress={handleSubmit(saveChanges)}
        />
      }
    >
      <PhotoField control={control} name="photos" maxCount={LIMITS.photosPerEntry} />
      <EntryFields control={control} isAnnotation={baseEntry.parentEntryId !== null} />
    </Screen>
  );
}
