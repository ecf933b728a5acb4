import { LIMITS } from "@homestamp/domain/limits";
import { formatCents, formatDecimalDollars, parseCents } from "@homestamp/domain/money";
import { useTranslation } from "react-i18next";
import { ParsedField } from "./ParsedField";

/** The form value is integer cents, or null when the field is empty. */
export function MoneyField(fieldProps) {
  const { t } = useTranslation();

  function validateCents(cents) {
    if (Number.isNaN(cents)) {
      return t("common.field.money");
    }
    const max = formatCents(LIMITS.maxCostCents);
    return cents <= LIMITS.maxCostCents || t("common.field.max", { max });
  }

  return (
    <ParsedField
      inputMode="decimal"
      prefix="$"
      placeholder={formatDecimalDollars(0)}
      parseText={(text) => parseCents(text) ?? NaN}
      formatValue={formatDecimalDollars}
      validateValue={validateCents}
      {...fieldProps}
    />
  );
}
