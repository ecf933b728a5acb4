import { useNavigation } from "@react-navigation/native";
import { useFormState } from "react-hook-form";

import { useServices } from "../context/ServicesContext";
import { useToast } from "../context/ToastContext";
import { useApiForm } from "./useApiForm";
import { useUnsavedChangesGuard } from "./useUnsavedChangesGuard";

/** An API form that guards its typed text, and closes with `doneMessage` once `onSubmit` resolves. */
export function useClosingApiForm({ onSubmit, doneMessage, ...formOptions }) {
  const navigation = useNavigation();
  const showToast = useToast();
  const { haptics } = useServices();

  const form = useApiForm({ ...formOptions, onSubmit: submitAndClose });
  const allowExit = useUnsavedChangesGuard(useFormState({ control: form.control }).isDirty);

  async function submitAndClose(values) {
    await onSubmit(values);
    haptics.notifySuccess();
    showToast(doneMessage);
    // The user may have left while the request was running.
    if (!navigation.isFocused()) return;
    allowExit();
    navigation.goBack();
  }

  return form;
}
