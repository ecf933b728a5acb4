import { useTranslation } from "react-i18next";

import { TextField } from "./TextField";

/** A text field that also refuses white space alone. */
export function RequiredTextField({ maxLength, ...fieldProps }) {
  const { t } = useTranslation();
  const validate = (text) => text.trim() !== "" || t("common.field.required");
  return <TextField rules={{ validate, maxLength }} {...fieldProps} />;
}
