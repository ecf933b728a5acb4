import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useDispatch } from "react-redux";

import { Card, Text } from "../../../components/common";
import { useConfirm } from "../../../context/ConfirmContext";
import {
  DELETED_ELSEWHERE,
  EDIT_CONFLICT,
  HOME_UNAVAILABLE,
} from "../../../store/syncQueue/queueItems";
import { discardRow } from "../../../store/syncQueue/syncQueueThunks";
import { getErrorMessage } from "../../../utils/errors";
import { ConflictChoice } from "./ConflictChoice";
import { RetryActions } from "./RetryActions";
import { ShareActions } from "./ShareActions";
import { UnsyncedRow } from "./UnsyncedRow";

/** A row whose writes cannot sync: the cause, and what the user can do about it. */
export function AttentionCard({ row }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const error = row.failedItem?.error;

  async function discardChanges() {
    const isConfirmed = await confirm({
      title: t("sync.discardTitle"),
      message: t("sync.discardMessage"),
      confirmLabel: t("sync.discardConfirm"),
      isDestructive: true,
    });
    if (isConfirmed) await dispatch(discardRow(row.id));
  }

  function renderActions() {
    if (error?.code === HOME_UNAVAILABLE) {
      return <ShareActions row={row} onDiscard={discardChanges} />;
    }
    if ([EDIT_CONFLICT, DELETED_ELSEWHERE].includes(error?.code) && row.serverRow) {
      return <ConflictChoice row={row} onKeepTheirs={discardChanges} />;
    }
    return <RetryActions row={row} onDiscard={discardChanges} />;
  }

  return (
    <Card>
      <UnsyncedRow row={row} tone="error" style={styles.row} />
      <Text variant="notice" color="error">
        {error ? getErrorMessage(error) : t("sync.blocked")}
      </Text>
      {renderActions()}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 0 },
});
