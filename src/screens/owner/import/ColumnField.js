import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { PickerField } from "../../../components/common";

/** Chooses the column for one field. Only the date is required. */
export function ColumnField({ control, field, options, examples }) {
  const { t } = useTranslation();
  const example = examples[useWatch({ control, name: field })];
  const isRequired = field === "date";
  return (
    <PickerField
      control={control}
      name={field}
      label={t(`import.columns.fields.${field}`)}
      options={
        isRequired ? options : [{ value: null, label: t("import.columns.none") }, ...options]
      }
      hint={example ? t("import.columns.example", { example }) : undefined}
      rules={{
        validate: (index) => !isRequired || index !== null || t("import.columns.dateRequired"),
      }}
    />
  );
}
