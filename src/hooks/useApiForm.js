import { useState } from "react";
import { useForm } from "react-hook-form";
import { setFieldErrors } from "../utils/errors";

/**
 * A form whose `onSubmit(values)` calls the API. A rejection shows beside the field that caused
 * it, or else is returned as `error`, for an `ErrorBanner`.
 * @param {Record<string, string>} [options.codeToField] field name for each API error code
 */
export function useApiForm({ defaultValues, codeToField, onSubmit }) {
  const form = useForm({ defaultValues });
  const [error, setError] = useState(null);

  async function submitValues(values) {
    setError(null);
    try {
      await onSubmit(values);
    } catch (submitError) {
      const fieldNames = Object.keys(defaultValues);
      if (!setFieldErrors(form.setError, submitError, { codeToField, fieldNames })) {
        setError(submitError);
      }
    }
  }

  const { isSubmitting } = form.formState;
  return {
    control: form.control,
    getValues: form.getValues,
    setFocus: form.setFocus,
    submit: () => !isSubmitting && form.handleSubmit(submitValues)(),
    isSubmitting,
    error,
  };
}
