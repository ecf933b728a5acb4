import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";

import { Button, FieldRow } from "../../../components/common";
import { currentHomeChanged } from "../../../store/settings/settingsSlice";
import { retryRow } from "../../../store/syncQueue/syncQueueThunks";

const EDIT_ROUTES = {
  entry: (entryId) => ["EntryForm", { entryId }],
  system: (systemId) => ["SystemForm", { systemId }],
  task: (taskId) => ["TaskForm", { taskId }],
  home: () => ["HomeDetails"],
};

export function RetryActions({ row, onDiscard }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { localRow } = row;
  const isEditable = Boolean(localRow) && !localRow.deletedAt && !localRow.isArchived;

  function editRow() {
    dispatch(currentHomeChanged(row.homeId));
    navigation.navigate(...EDIT_ROUTES[row.resource](row.id));
  }

  return (
    <FieldRow>
      {isEditable && <Button compact label={t("sync.edit")} onPress={editRow} />}
      {row.failedItem && (
        <Button
          compact
          variant="tonal"
          label={t("common.retry")}
          onPress={() => dispatch(retryRow(row.id))}
        />
      )}
      <Button compact variant="dangerText" label={t("sync.discard")} onPress={onDiscard} />
    </FieldRow>
  );
}
