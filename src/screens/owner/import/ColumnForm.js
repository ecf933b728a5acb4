import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button, PickerField } from "../../../components/common";

const OPTIONAL_FIELDS = ["description", "cost", "vendor", "type", "system", "notes"];

export function ColumnForm({ layout, options, onChoose }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({ defaultValues: layout.columns });
  const columns = useWatch({ control });

  function getFieldProps(name) {
    const example = layout.examples[columns[name]];
    const hint = example ? t("import.columns.example", { example }) : undefined;
    return { control, name, hint, label: t(`import.columns.fields.${name}`) };
  }

  return (
    <>
      <PickerField
        {...getFieldProps("date")}
        options={options}
        rules={{ validate: (index) => index !== null || t("import.columns.dateRequired") }}
      />
      {OPTIONAL_FIELDS.map((name) => (
        <PickerField
          key={name}
          {...getFieldProps(name)}
          options={[{ value: null, label: t("import.columns.none") }, ...options]}
        />
      ))}
      <Button label={t("import.columns.apply")} onPress={handleSubmit(onChoose)} />
    </>
  );
}
