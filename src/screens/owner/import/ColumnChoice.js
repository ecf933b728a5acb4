import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button, Icon, ListCard, ListRow } from "../../../components/common";
import { ColumnField } from "./ColumnField";

const FIELDS = ["date", "description", "cost", "vendor", "type", "system", "notes"];

/** Names the columns that are imported, and expands to a form that corrects them. */
export function ColumnChoice({ layout, isInitiallyOpen, onChoose }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  const { control, handleSubmit } = useForm({ defaultValues: layout.columns });

  // A spreadsheet saves its formatted but empty columns too.
  const columns = layout.headers
    .map((header, index) => ({
      index,
      name: header || t("import.columns.unnamed", { number: index + 1 }),
      isEmpty: !header && !layout.examples[index],
    }))
    .filter((column) => !column.isEmpty);
  const options = columns.map(({ index, name }) => ({ value: index, label: name }));
  const usedIndexes = Object.values(layout.columns);
  const unusedNames = columns
    .filter(({ index }) => !usedIndexes.includes(index))
    .map(({ name }) => name);

  return (
    <>
      <ListCard>
        <ListRow
          icon="table-column"
          title={t("import.columns.title")}
          subtitle={
            unusedNames.length === 0
              ? t("import.columns.allUsed")
              : t("import.columns.unused", { names: unusedNames.join(", ") })
          }
          aria-expanded={isOpen}
          right={<Icon name={isOpen ? "chevron-up" : "chevron-down"} color="textSecondary" />}
          onPress={() => setIsOpen(!isOpen)}
        />
      </ListCard>
      {isOpen && (
        <>
          {FIELDS.map((field) => (
            <ColumnField
              key={field}
              control={control}
              field={field}
              options={options}
              examples={layout.examples}
            />
          ))}
          <Button label={t("import.columns.apply")} onPress={handleSubmit(onChoose)} />
        </>
      )}
    </>
  );
}
