import { LIMITS } from "@homestamp/domain/limits";
import { useTranslation } from "react-i18next";

import { TextField } from "../common";

/** A required one-line name. Spaces alone count as empty. */
export function NameField(fieldProps) {
  const { t } = useTranslation();
  const rules = {
    maxLength: LIMITS.nameLength,
    validate: (text) => text.trim() !== "" || t("common.field.required"),
  };
  return <TextField rules={rules} {...fieldProps} />;
}
