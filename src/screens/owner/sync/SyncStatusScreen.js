import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import {
  Banner,
  Button,
  EmptyState,
  ListCard,
  Screen,
  SectionHeader,
  Text,
} from "../../../components/common";
import { SyncBadge } from "../../../components/sync/SyncBadge";
import { useRecordRefresh } from "../../../hooks/useRecordRefresh";
import { selectIsOnline } from "../../../store/device/deviceSlice";
import { selectSyncError } from "../../../store/syncQueue/syncQueueSlice";
import { selectUnsyncedRows } from "../../../store/syncQueue/syncSelectors";
import { getErrorMessage } from "../../../utils/errors";
import { AttentionCard } from "./AttentionCard";
import { UnsyncedRow } from "./UnsyncedRow";

// A restored server can leave thousands of rows queued. More appear as these are cleared.
const MAX_ROWS_PER_SECTION = 30;

function Section({ title, rows, children }) {
  const { t } = useTranslation();
  const hiddenCount = rows.length - MAX_ROWS_PER_SECTION;
  if (rows.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      {children(rows.slice(0, MAX_ROWS_PER_SECTION))}
      {hiddenCount > 0 && (
        <Text variant="secondary" align="center">
          {t("sync.more", { count: hiddenCount })}
        </Text>
      )}
    </>
  );
}

export function SyncStatusScreen() {
  const { t } = useTranslation();
  const { isRefreshing, refresh } = useRecordRefresh();
  const rows = useSelector(selectUnsyncedRows);
  const isOnline = useSelector(selectIsOnline);
  const syncError = useSelector(selectSyncError);
  const isConnected = isOnline && !syncError;
  const stoppedRows = rows.filter((row) => row.status === "needsAttention");
  const pendingRows = rows.filter((row) => row.status === "pending");

  const syncButton = isOnline && (
    <Button
      variant="tonal"
      icon="sync"
      label={t("sync.syncNow")}
      loading={isRefreshing}
      onPress={refresh}
    />
  );

  return (
    <Screen title={t("sync.title")} footer={syncButton}>
      {isOnline && syncError && <Banner tone="warning" message={getErrorMessage(syncError)} />}
      {rows.length === 0 && (
        <EmptyState
          icon={isConnected ? "cloud-check-outline" : "cloud-outline"}
          tone={isConnected ? "success" : "primary"}
          title={t("sync.doneTitle")}
          message={t("sync.doneMessage")}
        />
      )}
      <Section title={t("sync.needsAttention")} rows={stoppedRows}>
        {(shownRows) => shownRows.map((row) => <AttentionCard key={row.id} row={row} />)}
      </Section>
      <Section title={t("sync.waiting")} rows={pendingRows}>
        {(shownRows) => (
          <ListCard>
            {shownRows.map((row) => (
              <UnsyncedRow
                key={row.id}
                row={row}
                stacksWhenNarrow
                right={<SyncBadge rowId={row.id} />}
              />
            ))}
          </ListCard>
        )}
      </Section>
    </Screen>
  );
}
