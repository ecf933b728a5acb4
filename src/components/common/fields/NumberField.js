import { LIMITS } from "@homestamp/domain/limits";
import { useTranslation } from "react-i18next";
import { formatNumber } from "../../../utils/format";
import { parseNumber } from "../../../utils/parseNumber";
import { ParsedField } from "./ParsedField";

export function NumberField({ min = 0, max = Infinity, decimal, ...fieldProps }) {
  const { t } = useTranslation();

  function validateNumber(value) {
    if (Number.isNaN(value)) {
      return t("common.field.number");
    }
    if (!decimal && !Number.isInteger(value)) {
      return t("common.field.wholeNumber");
    }
    if (value < min) {
      return t("common.field.min", { min: formatNumber(min) });
    }
    return value <= max || t("common.field.max", { max: formatNumber(max) });
  }

  return (
    <ParsedField
      inputMode={decimal ? "decimal" : "numeric"}
      parseText={parseNumber}
      formatValue={formatNumber}
      validateValue={validateNumber}
      {...fieldProps}
    />
  );
}

export function YearField({
  min = LIMITS.earliestYear,
  max = new Date().getFullYear(),
  ...fieldProps
}) {
  const { t } = useTranslation();

  function validateYear(year) {
    const isValid = Number.isInteger(year) && year >= min && year <= max;
    return isValid || t("common.field.yearRange", { min, max });
  }

  return (
    <ParsedField
      inputMode="numeric"
      maxLength={4}
      placeholder={t("common.field.year")}
      parseText={parseNumber}
      formatValue={String}
      validateValue={validateYear}
      {...fieldProps}
    />
  );
}
