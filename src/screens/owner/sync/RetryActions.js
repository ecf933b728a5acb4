import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";

import { Button, Row } from "../../../components/common";
import { currentHomeChanged } from "../../../store/settings/settingsSlice";
import { retryRow } from "../../../store/syncQueue/syncQueueThunks";
import { spacing } from "../../../styles/tokens";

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
    <Row gap={spacing.sm}>
      {isEditable && <Button compact fill label={t("sync.edit")} onPress={editRow} />}
      {row.failedItem && (
        <Button
          compact
          fill
          variant="tonal"
          label={t("common.retry")}
          onPress={() => dispatch(retryRow(row.id))}
        />
      )}
      <Button compact fill variant="dangerText" label={t("sync.discard")} onPress={onDiscard} />
    </Row>
  );
}
