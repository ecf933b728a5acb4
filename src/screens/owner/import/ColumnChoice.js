import { useState } from "react";
import { useTranslation } from "react-i18next";

import { BottomSheet, ListCard, ListRow } from "../../../components/common";
import { ColumnForm } from "./ColumnForm";

/** Names the columns that are not imported, and opens a form that corrects the choice. */
export function ColumnChoice({ layout, isInitiallyOpen, onChoose }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);

  // A spreadsheet also saves its formatted but empty columns.
  const options = [...layout.headers.keys()]
    .filter((index) => layout.headers[index] || layout.examples[index])
    .map((index) => ({
      value: index,
      label: layout.headers[index] || t("import.columns.unnamed", { number: index + 1 }),
    }));
  const usedIndexes = Object.values(layout.columns);
  const names = options
    .filter(({ value }) => !usedIndexes.includes(value))
    .map(({ label }) => label)
    .join(", ");

  return (
    <>
      <ListCard>
        <ListRow
          icon="table-column"
          title={t("import.columns.title")}
          subtitle={names ? t("import.columns.unused", { names }) : t("import.columns.allUsed")}
          onPress={() => setIsOpen(true)}
        />
      </ListCard>
      <BottomSheet
        visible={isOpen}
        title={t("import.columns.question")}
        onClose={() => setIsOpen(false)}
      >
        <ColumnForm layout={layout} options={options} onChoose={onChoose} />
      </BottomSheet>
    </>
  );
}
