import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useForm } from "react-hook-form";

import { useServices } from "../context/ServicesContext";
import { useRecordWrite } from "./useRecordWrite";
import { useUnsavedChangesGuard } from "./useUnsavedChangesGuard";

/**
 * A form that writes to the record and then closes its screen. It asks before discarding input.
 * @returns react-hook-form's result, plus `save` and `saveAndClose`, which take the arguments of
 *   `useRecordWrite`'s function, and `newRowId`, which is stable so that a retry adds no second row.
 */
export function useRecordForm(defaultValues) {
  const navigation = useNavigation();
  const { createId } = useServices();
  const writeRecord = useRecordWrite();
  const form = useForm({ defaultValues });
  const allowExit = useUnsavedChangesGuard(form.formState.isDirty);
  const [newRowId] = useState(createId);

  function close() {
    // A tap during the closing animation must not close the screen below.
    if (!navigation.isFocused()) return;
    allowExit();
    navigation.goBack();
  }

  async function saveAndClose(thunk, feedback) {
    if (await writeRecord(thunk, feedback)) close();
  }

  return { ...form, newRowId, close, save: writeRecord, saveAndClose };
}
