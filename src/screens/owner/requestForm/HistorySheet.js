import { REQUEST_LIMITS } from "@homestamp/domain/proRequests";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import {
  BottomSheet,
  Button,
  CheckboxRow,
  ListCard,
  SwitchField,
  Text,
} from "../../../components/common";
import { getEntryTitle } from "../../../utils/entries";
import { formatDate, joinDetails } from "../../../utils/format";

const PAGE_SIZE = 8;

function EntryChoices({ entries, systemId, selectedIds, onChange }) {
  const { t } = useTranslation();
  const [initialSelectedIds] = useState(selectedIds);
  const [rowCount, setRowCount] = useState(Math.max(PAGE_SIZE, selectedIds.length));
  const isFull = selectedIds.length >= REQUEST_LIMITS.historyCount;

  const isRelated = (entry) =>
    initialSelectedIds.includes(entry.id) || (systemId !== null && entry.systemId === systemId);
  const orderedEntries = [
    ...entries.filter(isRelated),
    ...entries.filter((row) => !isRelated(row)),
  ];

  function toggleEntry(entryId, isSelected) {
    onChange(isSelected ? [...selectedIds, entryId] : selectedIds.filter((id) => id !== entryId));
  }

  return (
    <>
      {isFull && (
        <Text variant="secondary">
          {t("requests.history.limit", { count: REQUEST_LIMITS.historyCount })}
        </Text>
      )}
      <ListCard>
        {orderedEntries.slice(0, rowCount).map((entry) => (
          <CheckboxRow
            key={entry.id}
            label={getEntryTitle(entry)}
            titleLines={2}
            description={joinDetails([t(`entries.types.${entry.type}`), formatDate(entry.date)])}
            value={selectedIds.includes(entry.id)}
            disabled={isFull && !selectedIds.includes(entry.id)}
            onChange={(isSelected) => toggleEntry(entry.id, isSelected)}
          />
        ))}
      </ListCard>
      {rowCount < entries.length && (
        <Button
          variant="text"
          label={t("common.showMore")}
          onPress={() => setRowCount(rowCount * 2)}
        />
      )}
    </>
  );
}

export function HistorySheet({ control, visible, onClose, ...choiceProps }) {
  const { t } = useTranslation();
  return (
    <BottomSheet visible={visible} title={t("requests.history.sheetTitle")} onClose={onClose}>
      <ListCard>
        <SwitchField control={control} name="sharesCosts" label={t("requests.history.costs")} />
        <SwitchField control={control} name="sharesPhotos" label={t("requests.history.photos")} />
      </ListCard>
      <EntryChoices {...choiceProps} />
      <Button label={t("common.done")} onPress={onClose} />
    </BottomSheet>
  );
}
