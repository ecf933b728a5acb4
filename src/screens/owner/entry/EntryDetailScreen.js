import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { Badge, Button, FieldRow, IconButton, Screen, Text } from "../../../components/common";
import { MissingRowScreen } from "../../../components/record/MissingRowScreen";
import { useDeleteEntry } from "../../../hooks/useDeleteEntry";
import { selectEntryById } from "../../../store/record/recordSelectors";
import { ENTRY_ICONS, getEntryTitle, isEntryEditable } from "../../../utils/entries";
import { EntryFacts } from "./EntryFacts";
import { EntryNotes } from "./EntryNotes";
import { EntryPhotos } from "./EntryPhotos";
import { EntryStatus } from "./EntryStatus";
import { NoteComposer } from "./NoteComposer";

const MAX_HEADLINE_LENGTH = 40;
const MAX_HEADING_LENGTH = 100;

/** The first line is the heading unless it is long; the other lines are body text. */
function EntryDescription({ entry }) {
  const title = getEntryTitle(entry);
  if (title.length > MAX_HEADING_LENGTH) {
    return <Text selectable>{entry.description || title}</Text>;
  }

  const body = entry.description.trim().slice(title.length).trim();
  return (
    <>
      <Text
        selectable
        role="heading"
        variant={title.length > MAX_HEADLINE_LENGTH ? "heading" : "headline"}
      >
        {title}
      </Text>
      {body !== "" && <Text selectable>{body}</Text>}
    </>
  );
}

export function EntryDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const deleteWithUndo = useDeleteEntry();
  const entry = useSelector((state) => selectEntryById(state, route.params.entryId));
  const [isWritingNote, setIsWritingNote] = useState(false);
  // Keeps the entry on screen during the closing transition.
  const [isClosing, setIsClosing] = useState(false);
  if (!entry || (entry.deletedAt && !isClosing)) return <MissingRowScreen resource="entry" />;
  const isEditable = isEntryEditable(entry);

  function deleteAndClose() {
    setIsClosing(true);
    navigation.goBack();
    deleteWithUndo(entry);
  }

  const deleteButton = isEditable && !isWritingNote && (
    <IconButton
      icon="trash-can-outline"
      color="error"
      label={t("entries.detail.deleteLabel")}
      disabled={isClosing}
      onPress={deleteAndClose}
    />
  );
  const actions = (
    <FieldRow>
      <Button
        variant="tonal"
        label={t("entries.detail.addNote")}
        onPress={() => setIsWritingNote(true)}
      />
      {isEditable && (
        <Button
          icon="pencil-outline"
          label={t("entries.edit")}
          onPress={() => navigation.navigate("EntryForm", { entryId: entry.id })}
        />
      )}
    </FieldRow>
  );

  return (
    <Screen
      title={t(`entries.types.${entry.type}`)}
      right={deleteButton}
      offlineMessage={null}
      footer={
        isWritingNote ? (
          <NoteComposer entry={entry} onClose={() => setIsWritingNote(false)} />
        ) : (
          actions
        )
      }
    >
      {entry.photoIds.length > 0 && <EntryPhotos photoIds={entry.photoIds} />}
      {entry.source === "pro" && (
        <Badge icon={ENTRY_ICONS.pro_job} tone="accent" label={t("entries.detail.recordedByPro")} />
      )}
      <EntryDescription entry={entry} />
      <EntryStatus entry={entry} />
      <EntryFacts entry={entry} />
      {!isEditable && (
        <Text variant="secondary">{t(`entries.detail.readOnly.${entry.source}`)}</Text>
      )}
      <EntryNotes entryId={entry.id} />
    </Screen>
  );
}
