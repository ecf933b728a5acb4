import { normalizePhoneNumber } from "@homestamp/domain/phoneNumber";
import { useTranslation } from "react-i18next";

import { TextField } from "../common";

export function PhoneField(fieldProps) {
  const { t } = useTranslation();
  const validate = (text) =>
    text === "" || normalizePhoneNumber(text) !== null || t("pros.errors.invalid_phone");
  return <TextField inputMode="tel" autoComplete="tel" rules={{ validate }} {...fieldProps} />;
}
