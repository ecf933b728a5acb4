import { formatCents } from "@homestamp/domain/money";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";

import { useRecordWrite } from "../../hooks/useRecordWrite";
import { selectToday } from "../../store/device/deviceSlice";
import { selectEntryById, selectSystemById } from "../../store/record/recordSelectors";
import { createEntry } from "../../store/record/recordWrites";
import { ENTRY_ICONS, formatEntryDate, getEntryTitle } from "../../utils/entries";
import { joinDetails } from "../../utils/format";
import { Banner, Button, Card, FieldRow, ListRow } from "../common";

function EntrySummary({ entry }) {
  const today = useSelector(selectToday);
  const system = useSelector((state) => selectSystemById(state, entry.systemId));
  const cost = Number.isInteger(entry.costCents) && formatCents(entry.costCents);
  const details = [formatEntryDate(entry.date, today), system?.label, entry.vendor, cost];
  return (
    <ListRow
      icon={ENTRY_ICONS[entry.type]}
      title={getEntryTitle(entry)}
      titleLines={3}
      subtitle={joinDetails(details)}
      style={styles.summary}
    />
  );
}

/** The entry takes the draft's id, so a draft is added at most once, from any phone. */
export function DraftCard({ draft }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const writeRecord = useRecordWrite();
  const savedEntry = useSelector((state) => selectEntryById(state, draft.id));

  const editDraft = () => navigation.navigate("EntryForm", { initialValues: draft });
  const openEntry = () => navigation.navigate("EntryDetail", { entryId: draft.id });
  const addEntry = () => writeRecord(createEntry(draft), { message: t("entries.form.saved") });

  return (
    <Card style={styles.card}>
      <EntrySummary entry={savedEntry ?? draft} />
      {!savedEntry && (
        <FieldRow>
          <Button compact variant="tonal" label={t("agent.draft.edit")} onPress={editDraft} />
          <Button compact label={t("agent.draft.add")} onPress={addEntry} />
        </FieldRow>
      )}
      {savedEntry?.deletedAt && <Banner icon="delete-outline" message={t("agent.draft.deleted")} />}
      {savedEntry && !savedEntry.deletedAt && (
        <Banner
          tone="success"
          message={t("agent.draft.added")}
          actionLabel={t("agent.draft.view")}
          onAction={openEntry}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { width: "92%" },
  summary: { paddingVertical: 0 },
});
