import { listRelatedEntryIds } from "@homestamp/domain/requestDefaults";
import { useState } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { PickerField, SectionHeader, Text } from "../../../components/common";
import { SharedHistory } from "../../../components/requests/SharedHistory";
import { HistorySheet } from "./HistorySheet";

/** The system that the job is about, and the entries that the pros get. */
export function HistorySection({ control, record, history }) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { field: entryIdsField } = useController({ control, name: "entryIds" });
  const systemId = useWatch({ control, name: "systemId" });

  const systemOptions = [
    { value: null, label: t("requests.history.noSystem") },
    ...record.systems.map(({ id, label }) => ({ value: id, label })),
  ];

  function preselectEntries({ target }) {
    entryIdsField.onChange(listRelatedEntryIds(record.entries, target.value));
  }

  return (
    <>
      <SectionHeader
        title={t("requests.history.title")}
        actionLabel={t("requests.history.edit")}
        onAction={record.entries.length > 0 ? () => setIsSheetVisible(true) : undefined}
      />
      <PickerField
        control={control}
        name="systemId"
        label={t("requests.facts.system")}
        options={systemOptions}
        rules={{ onChange: preselectEntries }}
      />
      <SharedHistory history={history} />
      {history.length === 0 && <Text variant="secondary">{t("requests.history.none")}</Text>}
      <HistorySheet
        control={control}
        entries={record.entries}
        systemId={systemId}
        selectedIds={history.map(({ id }) => id)}
        onChange={entryIdsField.onChange}
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
