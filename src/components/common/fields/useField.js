import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

/** Connects a field to its form, and supplies the standard validation messages. */
export function useField({ control, name, rules, required }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control,
    name,
    rules: { required, ...rules },
  });

  function getStandardMessage({ type }) {
    if (type === "maxLength") {
      return t("common.field.maxLength", { count: rules.maxLength });
    }
    return t(type === "required" ? "common.field.required" : "common.field.invalid");
  }

  const { error } = fieldState;
  return { field, errorMessage: error && (error.message || getStandardMessage(error)) };
}
