import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { shallowEqual, useSelector } from "react-redux";

import { Card, Row, SectionHeader, Text } from "../../../components/common";
import { SyncBadge } from "../../../components/sync/SyncBadge";
import { selectEntries } from "../../../store/record/recordSelectors";
import { spacing } from "../../../styles/tokens";
import { formatDate } from "../../../utils/format";

/** The annotations of one entry, oldest first. */
export function EntryNotes({ entryId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const notes = useSelector(
    (state) =>
      selectEntries(state)
        .filter((entry) => entry.parentEntryId === entryId)
        .reverse(),
    shallowEqual,
  );
  if (notes.length === 0) return null;

  return (
    <>
      <SectionHeader title={t("entries.detail.notes")} />
      {notes.map((note) => (
        <Card
          key={note.id}
          style={styles.note}
          onPress={() => navigation.push("EntryDetail", { entryId: note.id })}
        >
          <Row wrap justify="space-between">
            <Text variant="label">{formatDate(note.date)}</Text>
            <SyncBadge rowId={note.id} />
          </Row>
          <Text>{note.description}</Text>
        </Card>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  note: { gap: spacing.xs },
});
